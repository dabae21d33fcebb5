import type { StateName } from '@pulang/shared/geo/states'
import { addDays } from 'date-fns/addDays'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { isFriday } from 'date-fns/isFriday'
import { isSaturday } from 'date-fns/isSaturday'
import { isSunday } from 'date-fns/isSunday'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import Holidays, { type HolidaysTypes } from 'date-holidays'
import {
  GAZETTED_DATES,
  LUNAR_FESTIVALS,
  STATE_RULE_CHANGES,
  type LunarFestival,
} from './holiday-corrections'

export type HolidayCertainty = 'certain' | 'possible'

interface Holiday {
  day: Date
  certainty: HolidayCertainty
}

/** ISO 3166-2:MY */
const STATE_CODES: Record<StateName, string> = {
  Johor: '01',
  Kedah: '02',
  Kelantan: '03',
  Melaka: '04',
  'Negeri Sembilan': '05',
  Pahang: '06',
  'Pulau Pinang': '07',
  Perak: '08',
  Perlis: '09',
  Selangor: '10',
  Terengganu: '11',
  Sabah: '12',
  Sarawak: '13',
  'Kuala Lumpur': '14',
  Labuan: '15',
  Putrajaya: '16',
}

/** The weekly rest day, where it is not the Sunday that the package assumes. */
const REST_DAY_TESTS: Partial<Record<StateName, (day: Date) => boolean>> = {
  Kedah: isFriday,
  Kelantan: isSaturday,
  Terengganu: isSaturday,
}

// As in "1 Shawwal".
const ISLAMIC_RULE_PATTERN = /^\d+ [A-Z]/
const lunarDayFormat = new Intl.DateTimeFormat('en', { calendar: 'chinese', day: 'numeric' })

// Computing one year's lunar holidays takes tens of milliseconds.
const calendarCache = new Map<string, Map<string, HolidayCertainty>>()

function formatDay(day: Date): string {
  return lightFormat(day, 'yyyy-MM-dd')
}

function computeRuleHolidays(state: StateName, year: number): HolidaysTypes.Holiday[] {
  const rules = new Holidays('MY', STATE_CODES[state], { types: ['public'], languages: 'en' })
  const { removed = [], added = [] } = STATE_RULE_CHANGES[state] ?? {}
  for (const rule of removed) rules.unsetRule(rule)
  for (const rule of added) rules.setHoliday(rule, rule)
  return rules
    .getHolidays(year)
    .filter(({ substitute }) => !substitute || !(state in REST_DAY_TESTS))
    .filter(({ name }) => !LUNAR_FESTIVALS.some((festival) => festival.name === name))
}

function estimateFestivalDays(
  { dateRange: [start, end], lunarDays }: LunarFestival,
  year: number,
): Date[] {
  const days = eachDayOfInterval({
    start: parseISO(`${year}-${start}`),
    end: parseISO(`${year}-${end}`),
  })
  return days.filter((day) => lunarDays.includes(Number(lunarDayFormat.format(day))))
}

function resolveLunarHoliday(name: string, year: number, estimatedDays: Date[]): Holiday[] {
  const gazettedDates = GAZETTED_DATES[year]?.[name]
  if (!gazettedDates) return estimatedDays.map((day) => ({ day, certainty: 'possible' }))
  return gazettedDates.map((date) => ({ day: parseISO(`${year}-${date}`), certainty: 'certain' }))
}

function listHolidays(state: StateName, year: number): Holiday[] {
  const ruleHolidays = computeRuleHolidays(state, year).flatMap(({ rule, date }): Holiday[] => {
    const day = parseISO(date.slice(0, 10))
    // An Islamic month often begins a day later in Malaysia than in the package's calendar.
    return ISLAMIC_RULE_PATTERN.test(rule)
      ? resolveLunarHoliday(rule, year, [day, addDays(day, 1)])
      : [{ day, certainty: 'certain' }]
  })
  const festivalHolidays = LUNAR_FESTIVALS.filter(({ states }) => states.includes(state)).flatMap(
    (festival) => resolveLunarHoliday(festival.name, year, estimateFestivalDays(festival, year)),
  )
  return [...ruleHolidays, ...festivalHolidays]
}

function buildCalendar(state: StateName, year: number): Map<string, HolidayCertainty> {
  const calendar = new Map<string, HolidayCertainty>()
  const holidays = listHolidays(state, year)
  for (const { day, certainty } of holidays) {
    if (calendar.get(formatDay(day)) !== 'certain') calendar.set(formatDay(day), certainty)
  }

  // Most holidays on the rest day, but not all, are replaced by the next working day.
  const holidayDates = new Set(calendar.keys())
  const isRestDay = REST_DAY_TESTS[state] ?? isSunday
  for (const holiday of holidays.filter(({ day }) => isRestDay(day))) {
    let day = addDays(holiday.day, 1)
    while (isSaturday(day) || holidayDates.has(formatDay(day))) day = addDays(day, 1)
    calendar.set(formatDay(day), 'possible')
  }
  return calendar
}

/** Reads the calendar fields of `day`. Returns undefined if it is not a public holiday. */
export function getHolidayCertainty(day: Date, state: StateName): HolidayCertainty | undefined {
  const cacheKey = `${state}/${day.getFullYear()}`
  const calendar = calendarCache.get(cacheKey) ?? buildCalendar(state, day.getFullYear())
  calendarCache.set(cacheKey, calendar)
  return calendar.get(formatDay(day))
}
