export const MINUTES_PER_DAY = 24 * 60
export const DAYS_PER_WEEK = 7
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY

// Malaysia has one time zone and no daylight saving time, so every week has the same length.
const REFERENCE_MONDAY_MS = Date.parse('2001-01-01T00:00:00+08:00')

export const OPEN_STATUSES = ['open', 'closed', 'unknown'] as const
type OpenStatus = (typeof OPEN_STATUSES)[number]

/** Minutes since Monday 00:00 in Malaysia. `end` is exclusive, and may run into the next week. */
export type Period = [start: number, end: number]

/** The opening hours of the coming seven days. A device evaluates it itself, even offline. */
export interface WeeklySchedule {
  open: Period[]
  /** The place may be open, as with "by appointment". */
  uncertain: Period[]
}

export function getMinuteOfWeek(date: Date): number {
  return Math.floor((date.getTime() - REFERENCE_MONDAY_MS) / 60_000) % MINUTES_PER_WEEK
}

/** Monday is 0. */
export function getWeekday(minuteOfWeek: number): number {
  return Math.floor(minuteOfWeek / MINUTES_PER_DAY) % DAYS_PER_WEEK
}

function countMinutesBetween(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK
}

function findPeriodAt(periods: Period[], minuteOfWeek: number): Period | undefined {
  return periods.find(([start, end]) => countMinutesBetween(start, minuteOfWeek) < end - start)
}

export function getOpenStatus(schedule: WeeklySchedule | null, minuteOfWeek: number): OpenStatus {
  if (schedule === null || findPeriodAt(schedule.uncertain, minuteOfWeek)) return 'unknown'
  return findPeriodAt(schedule.open, minuteOfWeek) ? 'open' : 'closed'
}

/** Returns the minutes until an open place closes or a closed one opens, if either happens. */
export function countMinutesToNextChange(
  { open }: WeeklySchedule,
  minuteOfWeek: number,
): number | undefined {
  const currentPeriod = findPeriodAt(open, minuteOfWeek)
  if (currentPeriod) {
    const [start, end] = currentPeriod
    return end - start < MINUTES_PER_WEEK ? countMinutesBetween(minuteOfWeek, end) : undefined
  }
  const waits = open.map(([start]) => countMinutesBetween(minuteOfWeek, start))
  return waits.length > 0 ? Math.min(...waits) : undefined
}

// An overnight period stays whole, so that it reads "17:00–01:00".
function splitLongPeriod([start, end]: Period): Period[] {
  const midnight = start - (start % MINUTES_PER_DAY) + MINUTES_PER_DAY
  if (end - start < MINUTES_PER_DAY || end === midnight) return [[start, end]]
  return [[start, midnight], ...splitLongPeriod([midnight, end])]
}

/** Returns the periods that start on `weekday`, in minutes since that day's midnight. */
export function listDayPeriods(periods: Period[], weekday: number): Period[] {
  return periods
    .flatMap(splitLongPeriod)
    .filter(([start]) => getWeekday(start) === weekday)
    .map(([start, end]): Period => {
      const midnight = start - (start % MINUTES_PER_DAY)
      return [start - midnight, end - midnight]
    })
    .sort(([firstStart], [secondStart]) => firstStart - secondStart)
}
