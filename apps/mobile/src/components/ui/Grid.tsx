import { Children, type JSX, type PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { Row } from './Layout'

interface GridProps extends PropsWithChildren {
  /** See `useColumnCount`. */
  readonly columnCount: number
}

/** Equal columns for a few cards. A long list belongs in `QueryList`, which recycles its cells. */
export function Grid({ columnCount, children }: GridProps): JSX.Element {
  // Rounded down, so that three thirds never exceed the row and wrap.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
})
