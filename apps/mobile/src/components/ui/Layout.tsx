import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import { spacing, type Spacing } from '@/theme/tokens'

interface LayoutProps extends ViewProps {
  readonly gap?: Spacing | 'none'
  readonly align?: ViewStyle['alignItems']
  readonly justify?: ViewStyle['justifyContent']
  /** Takes the remaining space of its parent. */
  readonly fill?: boolean
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...props
}: LayoutProps): JSX.Element {
  const gapSize = StyleSheet.flatten(style)?.gap ?? (gap === 'none' ? 0 : spacing[gap])
  const layout: ViewStyle = {
    // In a browser, an inline `gap` would override a `rowGap` or `columnGap` in `style`.
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  }
  return <View style={[layout, style]} {...props} />
}

export function Row({
  wrap,
  style,
  ...props
}: LayoutProps & { readonly wrap?: boolean }): JSX.Element {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }
  return <Column gap="sm" align="center" style={[layout, style]} {...props} />
}
