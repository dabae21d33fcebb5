export const MAX_AGE_MONTHS = 300

export const AGE_BANDS = ['baby', 'junior', 'young', 'adult', 'senior'] as const
export type AgeBand = (typeof AGE_BANDS)[number]

/** Inclusive bounds in months. A listed pet keeps ageing, so `senior` exceeds MAX_AGE_MONTHS. */
const AGE_BAND_MONTHS: Record<AgeBand, { min: number; max: number }> = {
  baby: { min: 0, max: 3 },
  junior: { min: 4, max: 11 },
  young: { min: 12, max: 35 },
  adult: { min: 36, max: 83 },
  senior: { min: 84, max: 1200 },
}

const MILLISECONDS_PER_DAY = 86_400_000
const DAYS_PER_MONTH = 365.25 / 12

function getEpochDay(date: Date): number {
  return Math.floor(date.getTime() / MILLISECONDS_PER_DAY)
}

/** Returns the latest birth date, in days since 1970, of a pet aged `ageMonths` at `now`. */
export function estimateBirthDay(ageMonths: number, now: Date): number {
  return getEpochDay(now) - Math.ceil(ageMonths * DAYS_PER_MONTH)
}

export function computeAgeMonths(birthDay: number, now: Date): number {
  const ageMonths = Math.floor((getEpochDay(now) - birthDay) / DAYS_PER_MONTH)
  return Math.min(MAX_AGE_MONTHS, Math.max(0, ageMonths))
}

/** Returns the inclusive range of birth days whose age at `now` lies in `ageBand`. */
export function computeBirthDayRange(ageBand: AgeBand, now: Date): { min: number; max: number } {
  const months = AGE_BAND_MONTHS[ageBand]
  return { min: estimateBirthDay(months.max + 1, now) + 1, max: estimateBirthDay(months.min, now) }
}
