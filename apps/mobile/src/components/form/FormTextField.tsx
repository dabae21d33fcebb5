import type { JSX } from 'react'
import { Controller, type FieldValues } from 'react-hook-form'
import { TextField, type TextFieldProps } from './TextField'
import type { FieldBinding } from './field-binding'

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends TextFieldProps, FieldBinding<Values, Output> {
  /** Replaces the generic validation message, for a field with a format of its own. */
  readonly invalidMessage?: string
}

/** A `TextField` bound to a string field of a `useZodForm` form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): JSX.Element {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          error={error && (invalidMessage ?? error.message)}
          {...fieldProps}
        />
      )}
    />
  )
}
