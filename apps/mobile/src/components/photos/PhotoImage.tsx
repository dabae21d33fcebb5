import type { PhotoReference } from '@pulang/shared/contracts/photos'
import { buildPhotoPath, type PhotoSize } from '@pulang/shared/rules/photos'
import { Image, type ImageContentFit } from 'expo-image'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { JSX } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { getServerUrl } from '@/lib/server-url'
import { resolvePhotoSource, retainPhoto } from '@/services/photos/photo-cache'
import { useColors } from '@/theme/theme'
import { durations } from '@/theme/tokens'
import { Icon } from '../ui/Icon'

interface PhotoImageProps {
  /** Without a photo, a paw print is drawn. */
  readonly photo: PhotoReference | null | undefined
  readonly size?: PhotoSize
  readonly label?: string
  readonly contentFit?: ImageContentFit
  readonly style: StyleProp<ViewStyle>
}

export function PhotoImage({
  photo,
  size = 'card',
  label = '',
  contentFit,
  style,
}: PhotoImageProps): JSX.Element {
  const backgroundColor = useColors().tint
  const url = photo && `${getServerUrl()}${buildPhotoPath(photo.key, size)}`
  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {url ? (
        <Image
          source={resolvePhotoSource(url)}
          onLoad={() => void retainPhoto(url)}
          placeholder={{ thumbhash: photo.placeholder }}
          placeholderContentFit={contentFit ?? 'cover'}
          contentFit={contentFit}
          recyclingKey={photo.key}
          transition={durations.fast}
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon source={PawPrint} tone="secondary" size={28} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
