import { STATE_NAMES, type StateName } from '@pulang/shared/geo/states'
import { LOCALE_NAMES, LOCALES } from '@pulang/shared/rules/locale'
import { t } from 'i18next'
import { formatAnswer } from '@/lib/format'
import { buildOptions, type Option } from '../ui/option'

export const LANGUAGE_OPTIONS = buildOptions(LOCALES, (locale) => LOCALE_NAMES[locale])

export function buildStateOptions(): Option<StateName>[] {
  return buildOptions(STATE_NAMES, (state) => t(`common.states.${state}`))
}

export function buildAnswerOptions(): Option<boolean | null>[] {
  return buildOptions([true, false, null], formatAnswer)
}
