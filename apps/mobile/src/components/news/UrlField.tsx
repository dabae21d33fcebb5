import type { ComponentProps, JSX } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormTextField } from '../form/FormTextField'

export function UrlField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, Values>>,
): JSX.Element {
  const { t } = useTranslation()
  return (
    <FormTextField
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
      invalidMessage={t('learn.manage.invalidUrl')}
      {...props}
    />
  )
}
