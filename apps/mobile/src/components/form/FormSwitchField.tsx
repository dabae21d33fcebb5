import type { ComponentProps, JSX } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { FieldBinding } from './field-binding'
import { SwitchField } from './SwitchField'

type SwitchLabels = Pick<ComponentProps<typeof SwitchField>, 'label' | 'hint'>

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: SwitchLabels & FieldBinding<Values, Output>): JSX.Element {
  const { field } = useController({ control, name })
  return <SwitchField value={field.value} onChange={field.onChange} {...labels} />
}
