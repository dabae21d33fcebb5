import type { JSX } from 'react'
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SwitchField } from '../form/SwitchField'

interface PublishedFieldProps<Values extends FieldValues> {
  readonly control: Control<Values, unknown, Values>
  readonly name: FieldPathByValue<Values, boolean>
}

export function PublishedField<Values extends FieldValues>(
  props: PublishedFieldProps<Values>,
): JSX.Element {
  const { t } = useTranslation()
  const { value, onChange } = useController(props).field
  return (
    <SwitchField
      label={t('learn.manage.published')}
      hint={t('learn.manage.publishedHint')}
      value={value}
      onChange={onChange}
    />
  )
}
