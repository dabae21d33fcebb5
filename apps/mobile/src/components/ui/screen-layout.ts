import { createContext, use } from 'react'
import { spacing } from '@/theme/tokens'

interface ScreenLayout {
  /** The width between the gutters. */
  contentWidth: number
  /** The horizontal padding that centres the content. */
  gutter: number
  /** The padding that keeps the end of scrolling content clear of the home indicator. */
  bottomPadding: number
}

export const ScreenLayoutContext = createContext<ScreenLayout>({
  contentWidth: 0,
  gutter: spacing.lg,
  bottomPadding: spacing.lg,
})

/** Available below `Screen`. */
export function useScreenLayout(): ScreenLayout {
  return use(ScreenLayoutContext)
}

/** Returns how many grid columns of at least `minColumnWidth` fit the screen. */
export function useColumnCount(minColumnWidth: number, minColumnCount = 1): number {
  const { contentWidth } = useScreenLayout()
  const fittingCount = Math.floor((contentWidth + spacing.md) / (minColumnWidth + spacing.md))
  return Math.max(minColumnCount, fittingCount)
}
