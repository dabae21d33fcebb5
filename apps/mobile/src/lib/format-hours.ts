import {
  countMinutesToNextChange,
  getOpenStatus,
  getWeekday,
  listDayPeriods,
  MINUTES_PER_DAY,
  type Period,
  type WeeklySchedule,
} from '@pulang/shared/rules/weekly-schedule'
import { format } from 'date-fns/format'
import { t } from 'i18next'
import { getDateLocale } from '@/i18n/i18n'
import { formatTime } from './format'

/** Returns a local date with that weekday and time. 1 January 2001 was a Monday. */
function toDisplayDate(minuteOfWeek: number): Date {
  return new Date(2001, 0, 1, 0, minuteOfWeek)
}

export function formatWeekday(weekday: number): string {
  return format(toDisplayDate(weekday * MINUTES_PER_DAY), 'EEEE', { locale: getDateLocale() })
}

function formatPeriod([start, end]: Period): string {
  if (end - start === MINUTES_PER_DAY) return t('directory.hours.allDay')
  return `${formatTime(toDisplayDate(start))}–${formatTime(toDisplayDate(end))}`
}

/** Returns one line for each period of the day, and none if the place is closed. */
export function formatDayHours({ open, uncertain }: WeeklySchedule, weekday: number): string[] {
  const uncertainLines = listDayPeriods(uncertain, weekday).map(([start, end]) =>
    end - start === MINUTES_PER_DAY
      ? t('directory.hours.callFirst')
      : t('directory.hours.uncertainPeriod', { period: formatPeriod([start, end]) }),
  )
  return [...listDayPeriods(open, weekday).map(formatPeriod), ...uncertainLines]
}

/** Returns text such as "Closes 18:00" or "Opens Monday 09:00". */
export function formatNextChange(
  schedule: WeeklySchedule | null,
  minuteOfWeek: number,
): string | undefined {
  const status = getOpenStatus(schedule, minuteOfWeek)
  if (!schedule || status === 'unknown') return undefined
  const minuteCount = countMinutesToNextChange(schedule, minuteOfWeek)
  if (minuteCount === undefined) return status === 'open' ? t('directory.hours.allDay') : undefined

  const changeMinute = minuteOfWeek + minuteCount
  const clockTime = formatTime(toDisplayDate(changeMinute))
  const weekday = getWeekday(changeMinute)
  const isToday = (minuteOfWeek % MINUTES_PER_DAY) + minuteCount < MINUTES_PER_DAY
  const isTonight = status === 'open' && minuteCount < MINUTES_PER_DAY
  const time = isToday || isTonight ? clockTime : `${formatWeekday(weekday)} ${clockTime}`
  return t(status === 'open' ? 'directory.hours.closesAt' : 'directory.hours.opensAt', { time })
}
