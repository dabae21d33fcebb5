import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useGuidePictures } from '@/hooks/api/use-guides'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Field } from '../form/Field'
import { Button } from '../ui/Button'
import { Row } from '../ui/Layout'
import { QueryView } from '../ui/QueryView'
import { Sheet } from '../ui/Sheet'
import { Touchable } from '../ui/Touchable'
import { GuidePicture } from './GuidePicture'

interface GuidePictureFieldProps {
  readonly value: string
  readonly onChange: (pictureName: string) => void
}

export function GuidePictureField({ value, onChange }: GuidePictureFieldProps): JSX.Element {
  const { t } = useTranslation()
  const selectedStyle = { backgroundColor: useColors().action }
  const pictures = useGuidePictures()
  const [isOpen, setIsOpen] = useState(false)
  const label = t('learn.manage.picture')

  function selectPicture(name: string): void {
    onChange(name)
    setIsOpen(false)
  }

  return (
    <Field label={label}>
      <Row gap="md">
        <GuidePicture name={value} style={styles.thumbnail} />
        <Button variant="outline" label={t('common.choose')} onPress={() => setIsOpen(true)} />
      </Row>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <QueryView query={pictures}>
          {(names) => (
            <Row wrap gap="none" role="radiogroup" aria-label={label}>
              {names.map((name) => (
                <Touchable
                  key={name}
                  role="radio"
                  aria-label={name.replace(/-/g, ' ')}
                  aria-checked={name === value}
                  onPress={() => selectPicture(name)}
                  style={[styles.option, name === value && selectedStyle]}
                >
                  <GuidePicture name={name} style={styles.picture} />
                </Touchable>
              ))}
            </Row>
          )}
        </QueryView>
      </Sheet>
    </Field>
  )
}

const styles = StyleSheet.create({
  thumbnail: { width: 128, borderRadius: radii.control },
  option: { width: '50%', padding: spacing.xs, borderRadius: radii.card },
  picture: { borderRadius: radii.control },
})
