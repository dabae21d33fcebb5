import { createContext, use } from 'react'
import { useWindowDimensions } from 'react-native'
import { spacing } from '@/theme/tokens'

const MIN_SCALED_WINDOW_WIDTH = 270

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

/** True when the user's text size would break words across lines in a phone's usual columns. */
export function useNeedsFewerColumns(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH
}

/** Returns how many grid columns fit the screen. `minColumnWidth` grows with the text size. */
export function useColumnCount(minColumnWidth: number, minColumnCount = 1): number {
  const { contentWidth } = useScreenLayout()
  const columnWidth = minColumnWidth * Math.max(1, useWindowDimensions().fontScale)
  const fittingCount = Math.floor((contentWidth + spacing.md) / (columnWidth + spacing.md))
  return Math.max(1, fittingCount, useNeedsFewerColumns() ? minColumnCount - 1 : minColumnCount)
}
