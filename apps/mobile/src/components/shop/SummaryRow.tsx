import type { ComponentProps, JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface SummaryRowProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'tone'> {
  readonly label: string
  readonly value: string
}

export function SummaryRow({
  label,
  value,
  variant = 'small',
  tone,
}: SummaryRowProps): JSX.Element {
  return (
    <Row accessible wrap justify="space-between" style={styles.row}>
      <Text variant={variant} tone={tone ?? 'secondary'}>
        {label}
      </Text>
      <Text selectable variant={variant} tone={tone}>
        {value}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
})
