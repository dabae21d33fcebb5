export const LOCALES = ['en', 'ms', 'zh'] as const
export type Locale = (typeof LOCALES)[number]

/** Each language's name for itself. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  ms: 'Bahasa Melayu',
  zh: '中文',
}

export const MALAYSIA_TIME_ZONE = 'Asia/Kuala_Lumpur'
