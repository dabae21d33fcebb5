import type { ComponentProps, JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from './Chip'
import { Row } from './Layout'
import type { SingleChoiceProps } from './option'

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** For assistive technology. */
  readonly label: string
  readonly wrap?: boolean
}

export function ChipRow(props: Omit<ComponentProps<typeof Row>, 'style'>): JSX.Element {
  return <Row style={styles.chips} {...props} />
}

/** One choice from a few, as a row of radio chips. */
export function ChipGroup<Value>({
  label,
  wrap,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): JSX.Element {
  return (
    <ChipRow wrap={wrap} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  )
}

const styles = StyleSheet.create({
  // Each chip's touch target already separates the rows.
  chips: { rowGap: 0 },
})
