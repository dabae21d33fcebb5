/** The writer, the summary and the Cuteness Meter share this many calls per user per day. */
export const DAILY_AI_CALL_LIMIT = 20

export const MAX_KEYWORDS_LENGTH = 500
export const MIN_SUMMARY_POINT_COUNT = 3
export const MAX_TIP_COUNT = 3

export const CUTENESS_FACTORS = ['sharpness', 'light', 'size', 'framing', 'background'] as const
export type CutenessFactor = (typeof CUTENESS_FACTORS)[number]

/** The points that each factor can contribute. They add up to 100. */
export const MAX_FACTOR_POINTS: Record<CutenessFactor, number> = {
  sharpness: 30,
  light: 25,
  size: 25,
  framing: 10,
  background: 10,
}
