import { buildGuidePicturePath } from '@pulang/shared/rules/guides'
import { Image, type ImageStyle } from 'expo-image'
import type { JSX } from 'react'
import { FIRST_AID_PICTURES } from '@/lib/first-aid'
import { getServerUrl } from '@/lib/server-url'
import { useColors } from '@/theme/theme'
import { RetainedImage } from '../rich-text/RetainedImage'

interface GuidePictureProps {
  readonly name: string
  readonly style?: ImageStyle
}

export function GuidePicture({ name, style }: GuidePictureProps): JSX.Element {
  const pictureStyle = [{ aspectRatio: 16 / 9, backgroundColor: useColors().tint }, style]
  const asset = FIRST_AID_PICTURES[name]
  if (asset) return <Image source={asset} accessibilityLabel="" style={pictureStyle} />
  return (
    <RetainedImage url={`${getServerUrl()}${buildGuidePicturePath(name)}`} style={pictureStyle} />
  )
}
