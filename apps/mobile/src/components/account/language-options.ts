import { LOCALE_NAMES, LOCALES } from '@pulang/shared/rules/locale'
import { buildOptions } from '../ui/option'

export const LANGUAGE_OPTIONS = buildOptions(LOCALES, (locale) => LOCALE_NAMES[locale])
