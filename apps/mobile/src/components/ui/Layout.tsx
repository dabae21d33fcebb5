import type { JSX } from 'react'
import { View, type ViewProps, type ViewStyle } from 'react-native'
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
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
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
