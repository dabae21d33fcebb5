import { LOCALES, type Locale } from '@pulang/shared/rules/locale'
import type { Locale as DateLocale } from 'date-fns'
import { getLocales } from 'expo-localization'
import i18n, { changeLanguage, use as addPlugin } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { Platform } from 'react-native'
import { english, type Language } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Language['messages'] }
  }
}

// On the web, the languages other than English are separate downloads.
const LANGUAGE_LOADERS: Record<Locale, () => Promise<Language>> = {
  en: () => Promise.resolve(english),
  ms: async () => (await import('./ms')).malay,
  zh: async () => (await import('./zh')).chinese,
}

let activeLanguage = english

void addPlugin(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english.messages } },
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
})

export async function activateLocale(locale: Locale): Promise<void> {
  activeLanguage = await LANGUAGE_LOADERS[locale]()
  i18n.addResourceBundle(locale, 'translation', activeLanguage.messages)
  await changeLanguage(locale)
  if (Platform.OS === 'web') document.documentElement.lang = locale
}

export function getDateLocale(): DateLocale {
  return activeLanguage.dateLocale
}

export function detectDeviceLocale(): Locale {
  const supportedLocales = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  )
  return supportedLocales[0] ?? 'en'
}
