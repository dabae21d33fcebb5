import { Image, type ImageProps } from 'expo-image'
import type { JSX } from 'react'
import { resolvePhotoSource, retainPhoto } from '@/services/photos/photo-cache'

interface RetainedImageProps extends Pick<ImageProps, 'style' | 'onLoad' | 'onError'> {
  readonly url: string
  /** Without a label, the image is decorative. */
  readonly label?: string
}

/** A remote image that stays available offline once it has been shown. */
export function RetainedImage({
  url,
  label = '',
  onLoad,
  ...props
}: RetainedImageProps): JSX.Element {
  return (
    <Image
      source={resolvePhotoSource(url)}
      recyclingKey={url}
      accessible={label !== ''}
      accessibilityLabel={label}
      onLoad={(event) => {
        void retainPhoto(url)
        onLoad?.(event)
      }}
      {...props}
    />
  )
}
