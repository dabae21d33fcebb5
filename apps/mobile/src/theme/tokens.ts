import type { TextStyle } from 'react-native'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const
export type Spacing = keyof typeof spacing

export const radii = { badge: 8, control: 12, card: 16, pill: 20, round: 999 } as const

export const TOUCH_TARGET = 48

/** On a wide window, content is centred at one of these widths instead of being stretched. */
export const maxWidths = { narrow: 420, regular: 680, wide: 1120 } as const
export type ContentWidth = keyof typeof maxWidths

export const CARD_SHADOW = '0 4px 12px rgba(31, 41, 51, 0.1)'

/** Text follows the system's size up to the 200% that WCAG requires. */
export const MAX_FONT_SCALE = 2
/** For a title or label that shares one row with others and cannot take more width. */
export const MAX_COMPACT_FONT_SCALE = 1.3

export const typography = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  subtitle: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tab: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>

export const durations = { fast: 150, slow: 400 } as const

export const springs = {
  press: { mass: 1, stiffness: 400, damping: 25 },
  sheet: { mass: 1, stiffness: 280, damping: 30 },
} as const
