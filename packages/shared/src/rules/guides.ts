/** In display order. */
export const GUIDE_CATEGORIES = ['first_aid', 'rescue_rehome', 'adoption', 'care'] as const
export type GuideCategory = (typeof GUIDE_CATEGORIES)[number]

// One language of a full library has to fit one AsyncStorage entry, which is 2 MB on Android.
export const GUIDE_LIMITS = {
  maxGuideCount: 50,
  maxTitleLength: 100,
  maxSummaryLength: 240,
  maxBodyLength: 10_000,
} as const

export const GUIDE_PICTURES_PATH = '/content/guides'

export function buildGuidePicturePath(pictureName: string): string {
  return `${GUIDE_PICTURES_PATH}/${pictureName}.webp`
}
