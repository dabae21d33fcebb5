import type { JSX, PropsWithChildren } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing, type Spacing } from '@/theme/tokens'

/** A short horizontal list that scrolls under the screen's gutters. */
export function Carousel({
  gap = 'md',
  children,
}: PropsWithChildren<{ readonly gap?: Spacing }>): JSX.Element {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // The padding keeps card shadows from being clipped, and the margins cancel it.
  scroller: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
})
