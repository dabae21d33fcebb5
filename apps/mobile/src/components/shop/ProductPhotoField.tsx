import type { PhotoReference } from '@pulang/shared/contracts/photos'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { PhotoSource } from '@/services/photos/photo-picker'
import { radii } from '@/theme/tokens'
import { Field } from '../form/Field'
import { PhotoImage } from '../photos/PhotoImage'
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet'
import { Button } from '../ui/Button'
import { Row } from '../ui/Layout'

interface ProductPhotoFieldProps {
  readonly photo: PhotoReference | undefined
  readonly error: string | undefined
  readonly isUploading: boolean
  readonly onSelectSource: (source: PhotoSource) => void
}

export function ProductPhotoField({
  photo,
  error,
  isUploading,
  onSelectSource,
}: ProductPhotoFieldProps): JSX.Element {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <Field label={t('shop.manageProducts.photo')} error={error}>
      <Row wrap gap="lg">
        <PhotoImage photo={photo} style={styles.photo} />
        <Button
          variant="tonal"
          icon={ImagePlus}
          label={t('shop.manageProducts.choosePhoto')}
          loading={isUploading}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <PhotoSourceSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onSelectSource}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 96, borderRadius: radii.card },
})
