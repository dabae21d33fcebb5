import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { PhotoSource } from '@/services/photos/photo-picker'
import { ActionSheet } from '../ui/ActionSheet'

interface PhotoSourceSheetProps {
  readonly visible: boolean
  readonly onSelect: (source: PhotoSource) => void
  readonly onClose: () => void
}

export function PhotoSourceSheet({ onSelect, ...sheetProps }: PhotoSourceSheetProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <ActionSheet
      title={t('photos.addOne')}
      actions={[
        { label: t('photos.library'), icon: Images, onPress: () => onSelect('library') },
        { label: t('photos.camera'), icon: Camera, onPress: () => onSelect('camera') },
      ]}
      {...sheetProps}
    />
  )
}
