import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import type { Tone } from '@/theme/colors'
import { IconTile } from './IconTile'
import { Column, Row } from './Layout'
import { useNeedsFewerColumns } from './screen-layout'
import { Text } from './Text'

interface FactProps {
  readonly icon: LucideIcon
  readonly tone?: Tone
  readonly label: string
  readonly value: string
  /** Takes a whole row, for a long value. */
  readonly isWide?: boolean
}

/** A labelled value. In a wrapping `Row`, facts form two columns. */
export function Fact({ label, value, icon, tone = 'neutral', isWide }: FactProps): JSX.Element {
  const fillsRow = useNeedsFewerColumns() || isWide
  return (
    <Row accessible style={[styles.fact, fillsRow && styles.wide]}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Column gap="none" fill>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexBasis: '40%' },
  wide: { flexBasis: '100%' },
})
