import type { JSX } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ListingForm } from '@/lib/listing-form'
import { TextField } from '../form/TextField'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

const AGE_UNITS = ['years', 'months'] as const

export function AgeField({ form }: { readonly form: ListingForm }): JSX.Element {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'age' })
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-end">
        {AGE_UNITS.map((unit) => (
          <Column key={unit} fill>
            <TextField
              ref={unit === 'years' ? ref : undefined}
              label={t(`listingEditor.age.${unit}`)}
              inputMode="numeric"
              maxLength={3}
              value={value[unit]}
              onChangeText={(text) => onChange({ ...value, [unit]: text })}
            />
          </Column>
        ))}
      </Row>
      <Text variant="small" tone={error ? 'danger' : 'secondary'} role={error && 'alert'}>
        {error?.message ?? t('listingEditor.age.hint')}
      </Text>
    </Column>
  )
}
