import type { PhotoReference } from '@pulang/shared/contracts/photos'
import { Image } from 'expo-image'
import { useEffect, useState, type ComponentProps, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { isLocalPhoto, type LocalPhoto } from '@/lib/draft-photo'
import { getPhotoFileUri } from '@/services/photos/photo-files'
import { useUploadStore } from '@/store/upload-store'
import { PhotoImage } from './PhotoImage'

type ImageProps = Omit<ComponentProps<typeof PhotoImage>, 'photo'>

function LocalPhotoImage({
  photo,
  ...imageProps
}: ImageProps & { readonly photo: LocalPhoto }): JSX.Element {
  // Undefined while loading; null if the file is missing or cannot be decoded here.
  const [uri, setUri] = useState<string | null>()
  const upload = useUploadStore((uploads) => uploads[photo.id])
  useEffect(() => void getPhotoFileUri(photo.id).then(setUri), [photo.id])

  // Most browsers cannot draw HEIC, so they show the server's copy once it exists.
  if (uri === null) {
    return (
      <PhotoImage photo={upload?.status === 'uploaded' ? upload.photo : null} {...imageProps} />
    )
  }
  const { label = '', contentFit, style } = imageProps
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={uri}
        contentFit={contentFit}
        cachePolicy="memory"
        accessible={label !== ''}
        accessibilityLabel={label}
        onError={() => setUri(null)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

/** A `PhotoImage` that also draws a photo that is only on this device. */
export function DraftPhotoImage({
  photo,
  ...imageProps
}: ImageProps & { readonly photo: LocalPhoto | PhotoReference | null | undefined }): JSX.Element {
  if (photo && isLocalPhoto(photo)) {
    return <LocalPhotoImage key={photo.id} photo={photo} {...imageProps} />
  }
  return <PhotoImage photo={photo} {...imageProps} />
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
})
