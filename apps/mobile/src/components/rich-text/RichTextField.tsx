import type { JSX } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { FormTextField } from '../form/FormTextField'

// Leaves room for the keyboard and the Save button, so the caret stays visible in a long text.
const WINDOW_HEIGHT_RATIO = 0.38

interface RichTextFieldProps<Values extends FieldValues> {
  readonly control: Control<Values, unknown, Values>
  readonly name: FieldPath<Values>
}

export function RichTextField<Values extends FieldValues>(
  props: RichTextFieldProps<Values>,
): JSX.Element {
  const { t } = useTranslation()
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO
  return (
    <FormTextField
      multiline
      scrollEnabled
      label={t('learn.manage.body')}
      hint={t('learn.manage.bodyHint')}
      style={{ height }}
      {...props}
    />
  )
}
