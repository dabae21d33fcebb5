import type { SubjectSummary } from '@pulang/shared/contracts/conversations'
import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { t } from 'i18next'
import { getDateLocale } from '@/i18n/i18n'
import { formatDate, formatTime } from '../format'

export function formatSubjectName({ name, status }: SubjectSummary): string {
  return name || t(status === 'unavailable' ? 'chat.removedPet' : 'chat.unnamedPet')
}

/** The text offered as the first message of an enquiry. */
export function formatFirstMessage({ name, status }: SubjectSummary): string {
  const isReport = status === 'lost' || status === 'found'
  return t(`chat.firstMessage.${isReport ? status : 'listing'}`, { name })
}

export function formatDayHeading(timestamp: string): string {
  if (isToday(timestamp)) return t('chat.today')
  return isYesterday(timestamp) ? t('chat.yesterday') : formatDate(timestamp)
}

/** Short enough for the corner of an inbox row. */
export function formatInboxTime(timestamp: string): string {
  if (isToday(timestamp)) return formatTime(timestamp)
  if (isYesterday(timestamp)) return t('chat.yesterday')
  return format(timestamp, 'P', { locale: getDateLocale() })
}
