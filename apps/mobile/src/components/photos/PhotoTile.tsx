import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Star from 'lucide-react-native/icons/star'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { DraftPhoto } from '@/lib/draft-photo'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { showErrorToast } from '@/store/overlay-store'
import { useUploadStore } from '@/store/upload-store'
import { radii, spacing } from '@/theme/tokens'
import { Badge } from '../ui/Badge'
import { IconButton } from '../ui/IconButton'
import { ProgressBar } from '../ui/ProgressBar'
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
  const upload = useUploadStore((uploads) => uploads[photo.id])

  return (
    <>
      <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
        <DraftPhotoImage photo={photo} style={styles.image} />
        {isCover && <Badge label={t('photos.cover')} icon={Star} style={styles.cover} />}
      </Touchable>
      {upload?.status === 'uploading' && (
        <ProgressBar
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuenow={Math.round(upload.progress * 100)}
          progress={upload.progress}
          style={styles.progress}
        />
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
  progress: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    pointerEvents: 'none',
  },
  retry: { position: 'absolute', right: 0, bottom: 0 },
})
