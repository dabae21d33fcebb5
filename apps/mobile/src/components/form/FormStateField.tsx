import type { StateName } from '@pulang/shared/geo/states'
import type { JSX } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { buildStateOptions } from './common-options'
import type { FieldBinding } from './field-binding'
import { SelectField } from './SelectField'

/** Selects a state or federal territory of Malaysia. */
export function FormStateField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): JSX.Element {
  const { t } = useTranslation()
  const { field, fieldState } = useController(binding)
  return (
    <SelectField<StateName>
      label={t('pets.fields.state')}
      error={fieldState.error?.message}
      options={buildStateOptions()}
      value={field.value}
      onChange={field.onChange}
    />
  )
}
