import { tz } from '@date-fns/tz'
import { MALAYSIA_TIME_ZONE } from '@pulang/shared/rules/locale'
import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { startOfDay } from 'date-fns/startOfDay'

const IN_MALAYSIA = { in: tz(MALAYSIA_TIME_ZONE) }

/** Returns the calendar date in Malaysia at `time`, as YYYY-MM-DD. */
export function formatMalaysiaDate(time: Date): string {
  return formatISO(time, { representation: 'date', ...IN_MALAYSIA })
}

export function getNextMalaysiaMidnight(time: Date): Date {
  return new Date(addDays(startOfDay(time, IN_MALAYSIA), 1))
}
