import { buildGuidePicturePath } from '@pulang/shared/rules/guides'
import { Image, type ImageStyle } from 'expo-image'
import type { JSX } from 'react'
import { FIRST_AID_PICTURES } from '@/lib/first-aid'
import { getServerUrl } from '@/lib/server-url'
import { useColors } from '@/theme/theme'

interface GuidePictureProps {
  readonly name: string
  readonly style?: ImageStyle
}

export function GuidePicture({ name, style }: GuidePictureProps): JSX.Element {
  const backgroundColor = useColors().tint
  return (
    <Image
      source={FIRST_AID_PICTURES[name] ?? `${getServerUrl()}${buildGuidePicturePath(name)}`}
      accessible={false}
      accessibilityLabel=""
      style={[{ aspectRatio: 16 / 9, backgroundColor }, style]}
    />
  )
}
