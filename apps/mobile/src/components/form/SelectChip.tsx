import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type JSX } from 'react'
import { Chip } from '../ui/Chip'
import type { SingleChoiceProps } from '../ui/option'
import { OptionSheet } from './OptionSheet'

interface SelectChipProps<Value> extends SingleChoiceProps<Value> {
  readonly title: string
  readonly icon?: LucideIcon
  /** Replaces the option's label while `value` is undefined. */
  readonly placeholder?: string
}

/** A filter whose options open in a sheet. An undefined `value` means that it is not applied. */
export function SelectChip<Value>({
  title,
  icon,
  placeholder,
  ...choiceProps
}: SelectChipProps<Value>): JSX.Element {
  const [isOpen, setIsOpen] = useState(false)
  const isApplied = choiceProps.value !== undefined
  const label = choiceProps.options.find(({ value }) => value === choiceProps.value)?.label ?? title
  return (
    <>
      <Chip
        label={isApplied ? label : (placeholder ?? label)}
        aria-label={`${title}: ${label}`}
        icon={icon}
        trailingIcon={ChevronDown}
        selected={isApplied}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      />
    </>
  )
}
