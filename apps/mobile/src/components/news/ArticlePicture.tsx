import type { Article } from '@pulang/shared/contracts/news'
import type { PhotoSize } from '@pulang/shared/rules/photos'
import type { JSX } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { PhotoImage } from '../photos/PhotoImage'
import { RetainedImage } from '../rich-text/RetainedImage'

interface ArticlePictureProps {
  readonly article: Pick<Article, 'photo' | 'imageUrl'>
  readonly size?: PhotoSize
  readonly style: ViewStyle
}

/** An uploaded photo, or the publisher's image over the placeholder that shows if it cannot load. */
export function ArticlePicture({
  article: { photo, imageUrl },
  size,
  style,
}: ArticlePictureProps): JSX.Element {
  return (
    <View style={[styles.frame, style]}>
      <PhotoImage photo={photo} size={size} style={StyleSheet.absoluteFill} />
      {!photo && imageUrl !== null && (
        <RetainedImage url={imageUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
})
