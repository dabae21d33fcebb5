import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { JSX } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { ListingForm } from '@/lib/listing-form'
import { TextField } from '../form/TextField'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Column, Row } from '../ui/Layout'

export function SummaryPointsField({ form }: { readonly form: ListingForm }): JSX.Element {
  const { t } = useTranslation()
  const points = useWatch({ control: form.control, name: 'summaryPoints' })

  function replacePoint(index: number, ...replacement: string[]): void {
    const nextPoints = [...points.slice(0, index), ...replacement, ...points.slice(index + 1)]
    form.setValue('summaryPoints', nextPoints)
  }

  return (
    <>
      {points.map((point, index) => {
        const label = t('listingEditor.summary.point', { position: index + 1 })
        return (
          <Row key={index} gap="none" align="flex-end">
            <Column fill>
              <TextField
                label={label}
                placeholder={t('listingEditor.summary.placeholder')}
                maxLength={LISTING_LIMITS.maxSummaryPointLength}
                value={point}
                onChangeText={(text) => replacePoint(index, text)}
              />
            </Column>
            <IconButton
              icon={X}
              tone="secondary"
              label={t('common.removeItem', { name: label })}
              onPress={() => replacePoint(index)}
            />
          </Row>
        )
      })}
      {points.length < LISTING_LIMITS.maxSummaryPointCount && (
        <Button
          variant="text"
          icon={Plus}
          label={t('listingEditor.summary.add')}
          onPress={() => replacePoint(points.length, '')}
          style={styles.addButton}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
})
