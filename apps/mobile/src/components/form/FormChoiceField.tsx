import type { JSX } from 'react'
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form'
import type { Option } from '../ui/option'
import { ChoiceField } from './ChoiceField'
import type { FieldProps } from './Field'
import type { FieldBinding } from './field-binding'

interface FormChoiceFieldProps<Values extends FieldValues, Output, Name extends FieldPath<Values>>
  extends FieldProps, FieldBinding<Values, Output, Name> {
  readonly options: readonly Option<FieldPathValue<Values, Name>>[]
}

export function FormChoiceField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({ control, name, ...fieldProps }: FormChoiceFieldProps<Values, Output, Name>): JSX.Element {
  const { field, fieldState } = useController({ control, name })
  return (
    <ChoiceField
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
      {...fieldProps}
    />
  )
}
