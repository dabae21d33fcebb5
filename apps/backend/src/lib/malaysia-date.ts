import { tz } from '@date-fns/tz'
import { MALAYSIA_TIME_ZONE, type Locale } from '@pulang/shared/rules/locale'
import { addDays } from 'date-fns/addDays'
import { millisecondsInDay } from 'date-fns/constants'
import { formatISO } from 'date-fns/formatISO'
import { startOfDay } from 'date-fns/startOfDay'

/** The date-fns option that evaluates a function in Malaysian time. */
export const IN_MALAYSIA = { in: tz(MALAYSIA_TIME_ZONE) }

/** Returns the calendar date in Malaysia at `time`, as YYYY-MM-DD. */
export function formatMalaysiaDate(time: Date): string {
  return formatISO(time, { representation: 'date', ...IN_MALAYSIA })
}

/** A YYYY-MM-DD `time` parses as midnight UTC, which is the same date in Malaysia. */
export function formatLongDate(locale: Locale, time: Date | string): string {
  const options = { dateStyle: 'long', timeZone: MALAYSIA_TIME_ZONE } as const
  return new Date(time).toLocaleDateString(`${locale}-MY`, options)
}

export function getNextMalaysiaMidnight(time: Date): Date {
  return new Date(addDays(startOfDay(time, IN_MALAYSIA), 1))
}

/** Returns the date that is `epochDay` days after 1970-01-01, as YYYY-MM-DD. */
export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10)
}
