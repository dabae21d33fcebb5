import type { StateName } from '@pulang/shared/geo/states'
import { lightFormat } from 'date-fns/lightFormat'
import Holidays from 'date-holidays'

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

// Computing one year's lunar holidays takes tens of milliseconds.
const holidayDatesCache = new Map<string, Set<string>>()

function computeHolidayDates(state: StateName, year: number): Set<string> {
  const holidays = new Holidays('MY', STATE_CODES[state], { types: ['public'] }).getHolidays(year)
  return new Set(holidays.map(({ date }) => date.slice(0, 10)))
}

/** Reads the calendar fields of `day`. A lunar holiday may be gazetted a day later than computed. */
export function isPublicHoliday(day: Date, state: StateName): boolean {
  const cacheKey = `${state}/${day.getFullYear()}`
  const dates = holidayDatesCache.get(cacheKey) ?? computeHolidayDates(state, day.getFullYear())
  holidayDatesCache.set(cacheKey, dates)
  return dates.has(lightFormat(day, 'yyyy-MM-dd'))
}
