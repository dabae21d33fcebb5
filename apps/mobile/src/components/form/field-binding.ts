import type { Control, FieldPath, FieldValues } from 'react-hook-form'

/** Names the field of a `useZodForm` form that a `Form…Field` reads and writes. */
export interface FieldBinding<Values extends FieldValues, Output, Name = FieldPath<Values>> {
  readonly control: Control<Values, unknown, Output>
  readonly name: Name
}
