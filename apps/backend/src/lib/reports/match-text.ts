import type { Locale } from '@pulang/shared/rules/locale'
import { translatePet } from '../../i18n/pets'
import { translateReport } from '../../i18n/reports'
import type { MatchReason } from './match-ranking'

const LIST_FORMATS: Record<Locale, Intl.ListFormat> = {
  en: new Intl.ListFormat('en-MY'),
  ms: new Intl.ListFormat('ms'),
  zh: new Intl.ListFormat('zh'),
}

export function formatMatchReason(locale: Locale, reason: MatchReason): string {
  switch (reason.code) {
    case 'colours': {
      const names = reason.colours.map((colour) => translatePet(locale, `colour.${colour}`))
      const colours = LIST_FORMATS[locale].format(names).toLowerCase()
      return translateReport(locale, 'reason.colours', { colours })
    }
    case 'gender': {
      const gender = translatePet(locale, `gender.${reason.gender}`).toLowerCase()
      return translateReport(locale, 'reason.gender', { gender })
    }
    case 'time':
      return translateReport(locale, reason.dayCount > 1 ? 'reason.days' : 'reason.sameDay', reason)
    default:
      return translateReport(locale, `reason.${reason.code}`, reason)
  }
}
