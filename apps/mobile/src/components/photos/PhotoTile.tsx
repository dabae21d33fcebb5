import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Star from 'lucide-react-native/icons/star'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { DraftPhoto } from '@/lib/draft-photo'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { showErrorToast } from '@/store/overlay-store'
import { useUploadStore } from '@/store/upload-store'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Badge } from '../ui/Badge'
import { IconButton } from '../ui/IconButton'
import { Touchable } from '../ui/Touchable'
import { DraftPhotoImage } from './DraftPhotoImage'

interface PhotoTileProps {
  readonly photo: DraftPhoto
  readonly label: string
  readonly isCover: boolean
  readonly onPress: () => void
}

export function PhotoTile({ photo, label, isCover, onPress }: PhotoTileProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const upload = useUploadStore((uploads) => uploads[photo.id])
  const percent = upload?.status === 'uploading' ? Math.round(upload.progress * 100) : null
  return (
    <>
      <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
        <DraftPhotoImage photo={photo} style={styles.image} />
        {isCover && <Badge label={t('photos.cover')} icon={Star} style={styles.cover} />}
      </Touchable>
      {percent !== null && (
        <View
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.card }]}
        >
          <View style={{ width: `${percent}%`, backgroundColor: colors.actionFill }} />
        </View>
      )}
      {upload?.status === 'failed' && (
        <IconButton
          contained
          icon={RotateCw}
          tone="danger"
          label={t('photos.retry')}
          onPress={() => void ensurePhotoUploaded(photo).catch(showErrorToast)}
          style={styles.retry}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: radii.control },
  cover: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  track: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    height: 6,
    borderRadius: radii.round,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  retry: { position: 'absolute', right: 0, bottom: 0 },
})
