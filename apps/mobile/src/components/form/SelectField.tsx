import { useState, type JSX } from 'react'
import type { SingleChoiceProps } from '../ui/option'
import type { FieldProps } from './Field'
import { OptionSheet } from './OptionSheet'
import { PickerField } from './PickerField'

/** One choice from a long list, made in a sheet. */
export function SelectField<Value>({
  label,
  hint,
  error,
  ...choiceProps
}: FieldProps & SingleChoiceProps<Value>): JSX.Element {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = choiceProps.options.find(({ value }) => value === choiceProps.value)
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      />
    </>
  )
}
