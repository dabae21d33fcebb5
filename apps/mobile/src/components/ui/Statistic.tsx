import type { JSX } from 'react'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/tokens'
import { Column } from './Layout'
import { Text } from './Text'

interface StatisticProps {
  readonly value: number
  readonly label: string
}

export function Statistic({ value, label }: StatisticProps): JSX.Element {
  return (
    <Column accessible gap="none" fill>
      <Text variant="title" centered>
        {value}
      </Text>
      <Text
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        centered
      >
        {label}
      </Text>
    </Column>
  )
}
