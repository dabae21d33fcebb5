import Check from 'lucide-react-native/icons/check'
import type { JSX } from 'react'
import { Chip } from '../ui/Chip'
import { ChipGroup, ChipRow } from '../ui/ChipGroup'
import type { Option, SingleChoiceProps } from '../ui/option'
import { Field, type FieldProps } from './Field'

/** One choice from a few, as chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SingleChoiceProps<Value>): JSX.Element {
  return (
    <Field {...fieldProps}>
      <ChipGroup
        wrap
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  )
}

interface MultiChoiceFieldProps<Value> extends FieldProps {
  readonly options: readonly Option<Value>[]
  readonly values: readonly Value[]
  readonly maxCount?: number
  readonly onChange: (values: Value[]) => void
}

export function MultiChoiceField<Value>({
  options,
  values,
  maxCount = Infinity,
  onChange,
  ...fieldProps
}: MultiChoiceFieldProps<Value>): JSX.Element {
  return (
    <Field {...fieldProps}>
      <ChipRow wrap role="group" aria-label={fieldProps.label}>
        {options.map(({ value, label, icon }) => {
          const isSelected = values.includes(value)
          const toggledValues = isSelected
            ? values.filter((other) => other !== value)
            : [...values, value]
          return (
            <Chip
              key={String(value)}
              role="checkbox"
              label={label}
              icon={isSelected ? Check : icon}
              selected={isSelected}
              disabled={!isSelected && values.length >= maxCount}
              onPress={() => onChange(toggledValues)}
            />
          )
        })}
      </ChipRow>
    </Field>
  )
}
