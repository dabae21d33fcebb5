import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Camera from 'lucide-react-native/icons/camera'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Star from 'lucide-react-native/icons/star'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { usePhotoList } from '@/hooks/use-photo-list'
import type { DraftPhoto } from '@/lib/draft-photo'
import { translateErrorCode } from '@/lib/request-error'
import { useUploadStore } from '@/store/upload-store'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Field, type FieldProps } from '../form/Field'
import { ActionSheet, type SheetAction } from '../ui/ActionSheet'
import { Row } from '../ui/Layout'
import { useColumnCount, useScreenLayout } from '../ui/screen-layout'
import { AddPhotoTile } from './AddPhotoTile'
import { PhotoTile } from './PhotoTile'

const MIN_COLUMN_COUNT = 3
const MIN_TILE_SIZE = 120

interface PhotoFieldProps extends FieldProps {
  /** The first photo is the cover. */
  readonly value: readonly DraftPhoto[]
  readonly onChange: (photos: DraftPhoto[]) => void
  readonly maxCount: number
}

function useUploadError(photos: readonly DraftPhoto[]): string | undefined {
  const { t } = useTranslation()
  const failure = useUploadStore((uploads) =>
    photos.map(({ id }) => uploads[id]).find((upload) => upload?.status === 'failed'),
  )
  if (!failure) return undefined
  return failure.errorCode === 'NETWORK'
    ? t('photos.uploadInterrupted')
    : translateErrorCode(failure.errorCode)
}

export function PhotoField({
  value,
  onChange,
  maxCount,
  error,
  ...fieldProps
}: PhotoFieldProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const { contentWidth } = useScreenLayout()
  const photoList = usePhotoList({ value, onChange, maxCount })
  const uploadError = useUploadError(value)
  const [menu, setMenu] = useState({ index: 0, isOpen: false })

  const columnCount = useColumnCount(MIN_TILE_SIZE, MIN_COLUMN_COUNT)
  const tileSize = Math.floor((contentWidth - (columnCount - 1) * spacing.sm) / columnCount)
  const tileStyle = { width: tileSize, height: tileSize }
  // The add tiles fill the rest of their row, and are shorter when no photo shares it.
  const addTileStyle = {
    width: tileSize,
    minHeight: value.length === 0 ? tileSize : 0,
    flexGrow: 1,
  }
  const canAdd = value.length < maxCount && photoList.importingCount === 0

  function getPhotoLabel(index: number): string {
    return t('common.photoPosition', { position: index + 1, total: value.length })
  }

  function buildMenuActions(index: number): (SheetAction | false)[] {
    const photo = value[index]
    if (!photo) return []
    const moveTo = (targetIndex: number) => () => photoList.movePhoto(photo, targetIndex)
    const isLast = index === value.length - 1
    return [
      index > 0 && { label: t('photos.makeCover'), icon: Star, onPress: moveTo(0) },
      index > 1 && { label: t('photos.moveEarlier'), icon: ArrowLeft, onPress: moveTo(index - 1) },
      !isLast && { label: t('photos.moveLater'), icon: ArrowRight, onPress: moveTo(index + 1) },
      {
        label: t('photos.remove'),
        icon: Trash,
        isDestructive: true,
        onPress: () => photoList.removePhoto(photo),
      },
    ]
  }

  return (
    <Field error={error ?? uploadError} {...fieldProps}>
      <Row wrap align="stretch">
        {value.map((photo, index) => (
          <View key={photo.id} style={tileStyle}>
            <PhotoTile
              photo={photo}
              label={getPhotoLabel(index)}
              isCover={index === 0 && maxCount > 1}
              onPress={() => setMenu({ index, isOpen: true })}
            />
          </View>
        ))}
        {Array.from({ length: photoList.importingCount }, (_, index) => (
          <View key={index} style={[styles.importing, tileStyle, { backgroundColor: colors.tint }]}>
            <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />
          </View>
        ))}
        {canAdd && (
          <>
            <AddPhotoTile
              icon={ImagePlus}
              label={t(maxCount > 1 ? 'photos.addMany' : 'photos.addOne')}
              onPress={() => photoList.addPhotos('library')}
              style={addTileStyle}
            />
            <AddPhotoTile
              icon={Camera}
              label={t('photos.camera')}
              onPress={() => photoList.addPhotos('camera')}
              style={addTileStyle}
            />
          </>
        )}
      </Row>
      <ActionSheet
        visible={menu.isOpen}
        title={getPhotoLabel(menu.index)}
        actions={buildMenuActions(menu.index)}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  importing: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
})
