import type { StateName } from '@pulang/shared/geo/states'
import {
  DAYS_PER_WEEK,
  getOpenStatus,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  type Period,
  type WeeklySchedule,
} from '@pulang/shared/rules/weekly-schedule'
import { addDays } from 'date-fns/addDays'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { getISODay } from 'date-fns/getISODay'
import { parseISO } from 'date-fns/parseISO'
import { LRUCache } from 'lru-cache'
import OpeningHours from 'opening_hours'
import { getHolidayCertainty } from './public-holidays'

// The opening_hours library works in the process's time zone. Every Date given to it is therefore
// a local one whose calendar fields are Malaysia's, and only calendar fields are read back.

interface CompiledHours {
  /** Null if the hours cannot be parsed. */
  schedule: WeeklySchedule | null
  /** The schedule differs from week to week, so it must be compiled again each day. */
  isDateDependent: boolean
}

interface Evaluation extends WeeklySchedule {
  isWeekStable: boolean
}

export const UNKNOWN_HOURS: CompiledHours = { schedule: null, isDateDependent: false }

const WEEKDAY_SELECTORS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa']
const PUBLIC_HOLIDAY_PATTERN = /\b(?:PH|public holidays?|cuti (?:umum|am))\b/gi
const SCHOOL_HOLIDAY_PATTERN = /\bSH\b/g
const HALF_WEEK_DAY_COUNT = 4

// Many places share the same hours, and parsing them is most of an import's work.
const evaluationCache = new LRUCache<string, Evaluation>({ max: 2000 })

/**
 * The library has no Malaysian holidays. Within half a week a weekday identifies a date, so PH is
 * replaced by the weekdays of the holidays, plus one weekday outside the range to keep it valid.
 */
function replaceHolidaySelectors(
  hours: string,
  start: Date,
  end: Date,
  isHoliday: (day: Date) => boolean,
): string {
  const unusedDay = addDays(start, -2)
  // The day before `start` counts, since its hours may run past midnight.
  const days = eachDayOfInterval({ start: addDays(start, -1), end: addDays(end, -1) })
  const toSelector = (selectedDays: Date[]): string =>
    selectedDays.map((day) => WEEKDAY_SELECTORS[day.getDay()]).join(',')
  return hours
    .replace(SCHOOL_HOLIDAY_PATTERN, toSelector([unusedDay]))
    .replace(PUBLIC_HOLIDAY_PATTERN, () => toSelector([unusedDay, ...days.filter(isHoliday)]))
}

function toMinuteOfWeek(date: Date): number {
  return (getISODay(date) - 1) * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes()
}

function toPeriod([startDate, endDate]: [Date, Date, ...unknown[]]): Period {
  const [start, end] = [toMinuteOfWeek(startDate), toMinuteOfWeek(endDate)]
  return [start, end > start ? end : end + MINUTES_PER_WEEK]
}

/** Sorts periods and joins those that touch, including across the end of the week. */
function mergePeriods(periods: Period[]): Period[] {
  const merged: Period[] = []
  for (const [start, end] of periods.toSorted(([first], [second]) => first - second)) {
    const previous = merged.at(-1)
    if (previous?.[1] === start) previous[1] = end
    else merged.push([start, end])
  }
  const [first, ...rest] = merged
  const last = rest.at(-1)
  if (!first || last?.[1] !== first[0] + MINUTES_PER_WEEK) return merged
  last[1] = first[1] + MINUTES_PER_WEEK
  return rest
}

function evaluateRules(text: string, start: Date, end: Date): Evaluation {
  const cacheKey = `${start.getTime()}/${end.getTime()}/${text}`
  const cachedEvaluation = evaluationCache.get(cacheKey)
  if (cachedEvaluation) return cachedEvaluation

  const rules = new OpeningHours(text)
  const intervals = rules.getOpenIntervals(start, end)
  const evaluation = {
    open: intervals.filter(([, , isUnknown]) => !isUnknown).map(toPeriod),
    uncertain: intervals.filter(([, , isUnknown]) => isUnknown).map(toPeriod),
    isWeekStable: rules.isWeekStable(),
  }
  evaluationCache.set(cacheKey, evaluation)
  return evaluation
}

/** Returns a schedule that is uncertain wherever the two differ. */
function combineSchedules(first: WeeklySchedule, second: WeeklySchedule): WeeklySchedule {
  const minutes = [first, second].flatMap(({ open, uncertain }) => [...open, ...uncertain].flat())
  const starts = [...new Set([0, ...minutes.map((minute) => minute % MINUTES_PER_WEEK)])]
  starts.sort((left, right) => left - right)

  const schedule: WeeklySchedule = { open: [], uncertain: [] }
  for (const [index, start] of starts.entries()) {
    const period: Period = [start, starts[index + 1] ?? MINUTES_PER_WEEK]
    const statuses = [getOpenStatus(first, start), getOpenStatus(second, start)]
    if (statuses.every((status) => status === 'open')) schedule.open.push(period)
    else if (statuses.some((status) => status !== 'closed')) schedule.uncertain.push(period)
  }
  return schedule
}

/** Evaluates the hours both with and without the days that may be holidays. */
function evaluateHalfWeek(hours: string, state: StateName, start: Date, end: Date): Evaluation {
  const withCertainHolidays = replaceHolidaySelectors(
    hours,
    start,
    end,
    (day) => getHolidayCertainty(day, state) === 'certain',
  )
  const withPossibleHolidays = replaceHolidaySelectors(
    hours,
    start,
    end,
    (day) => getHolidayCertainty(day, state) !== undefined,
  )
  const evaluation = evaluateRules(withCertainHolidays, start, end)
  if (withPossibleHolidays === withCertainHolidays) return evaluation

  const schedule = combineSchedules(evaluation, evaluateRules(withPossibleHolidays, start, end))
  return { ...schedule, isWeekStable: false }
}

function evaluateWeek(hours: string, state: StateName, today: Date): CompiledHours {
  const [midweek, nextWeek] = [addDays(today, HALF_WEEK_DAY_COUNT), addDays(today, DAYS_PER_WEEK)]
  const namesHolidays = [PUBLIC_HOLIDAY_PATTERN, SCHOOL_HOLIDAY_PATTERN].some(
    (pattern) => hours.search(pattern) >= 0,
  )
  const evaluations = namesHolidays
    ? [
        evaluateHalfWeek(hours, state, today, midweek),
        evaluateHalfWeek(hours, state, midweek, nextWeek),
      ]
    : [evaluateRules(hours, today, nextWeek)]
  return {
    schedule: {
      open: mergePeriods(evaluations.flatMap(({ open }) => open)),
      uncertain: mergePeriods(evaluations.flatMap(({ uncertain }) => uncertain)),
    },
    isDateDependent: namesHolidays || evaluations.some(({ isWeekStable }) => !isWeekStable),
  }
}

// The library reads "9-5" and "9:00-5:30" as overnight, although the afternoon is usually meant.
function hasAmbiguousClosingTime(hours: string): boolean {
  const ranges = hours.matchAll(
    /(\d+)(?:[:.]\d\d)? *(?:am)? *[-–] *([1-9])(?:[:.]\d\d)?(?![\d:.\]]| *[ap]\.?m)/gi,
  )
  return Array.from(ranges).some(
    ([, opening, closing]) => Number(closing) <= Number(opening) && Number(opening) <= 12,
  )
}

/** Compiles opening_hours text for the seven days from `date` (YYYY-MM-DD). */
export function compileHours(hours: string, state: StateName, date: string): CompiledHours {
  if (hasAmbiguousClosingTime(hours)) return UNKNOWN_HOURS
  try {
    return evaluateWeek(hours, state, parseISO(date))
  } catch {
    return UNKNOWN_HOURS
  }
}
