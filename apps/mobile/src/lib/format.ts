import type { StateName } from '@pulang/shared/geo/states'
import { format } from 'date-fns/format'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { t } from 'i18next'
import { getDateLocale } from '@/i18n/i18n'

const MILLISECONDS_PER_MINUTE = 60_000

export function formatDate(timestamp: string | Date): string {
  return format(timestamp, 'PP', { locale: getDateLocale() })
}

export function formatTime(timestamp: string | Date): string {
  return format(timestamp, 'p', { locale: getDateLocale() })
}

export function formatDateTime(timestamp: string | Date): string {
  return format(timestamp, 'PPp', { locale: getDateLocale() })
}

/** A device clock that runs behind the server's also gives "just now". */
export function formatTimeAgo(timestamp: string): string {
  if (Date.now() - Date.parse(timestamp) < MILLISECONDS_PER_MINUTE) return t('common.justNow')
  return formatDistanceToNowStrict(timestamp, { addSuffix: true, locale: getDateLocale() })
}

export function formatDistance(distanceKm: number): string {
  const fractionDigits = distanceKm < 10 ? 1 : 0
  const distance = Number(Math.max(0.1, distanceKm).toFixed(fractionDigits))
  return t('common.kilometres', { distance })
}

export function formatLocality({ city, state }: { city: string; state: StateName | null }): string {
  if (!state) return city
  const stateLabel = t(`common.states.${state}`)
  return city && city !== state ? `${city}, ${stateLabel}` : stateLabel
}

export function formatAge(ageMonths: number): string {
  if (ageMonths === 0) return t('pets.ageNewborn')
  if (ageMonths < 12) return t('pets.ageMonths', { count: ageMonths })
  return t('pets.ageYears', { count: Math.floor(ageMonths / 12) })
}

export function formatAnswer(answer: boolean | null): string {
  if (answer === null) return t('common.notSure')
  return t(answer ? 'common.yes' : 'common.no')
}

/** Joins the parts that are present with a middle dot. */
export function joinFacts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}
