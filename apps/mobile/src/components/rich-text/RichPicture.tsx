import type { RichImage } from '@pulang/shared/rules/rich-text'
import { useState, type JSX } from 'react'
import { StyleSheet } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii } from '@/theme/tokens'
import { RetainedImage } from './RetainedImage'

/** A picture within text. It takes its own shape once loaded, and no space if it cannot load. */
export function RichPicture({ image }: { readonly image: RichImage }): JSX.Element | null {
  const backgroundColor = useColors().tint
  const [shape, setShape] = useState<{ aspectRatio: number; maxWidth: number }>()
  const [failedUrl, setFailedUrl] = useState<string>()
  if (failedUrl === image.url) return null
  return (
    <RetainedImage
      url={image.url}
      label={image.description}
      onLoad={({ source: { width, height } }) =>
        setShape({ aspectRatio: width / height, maxWidth: width })
      }
      onError={() => setFailedUrl(image.url)}
      style={[styles.picture, { backgroundColor }, shape]}
    />
  )
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: '100%', aspectRatio: 16 / 9, borderRadius: radii.control },
})
