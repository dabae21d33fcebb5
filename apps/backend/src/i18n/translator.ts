import type { Locale } from '@pulang/shared/rules/locale'
import { createInstance } from 'i18next'

type Translator<Key> = (
  locale: Locale,
  key: Key,
  values?: Record<string, string | number>,
) => string

/** Returns plain text; `html` templates escape it. Malay and Chinese must have every English key. */
export function createTranslator<Key extends string>(messages: {
  en: Record<Key, string>
  ms: Record<NoInfer<Key>, string>
  zh: Record<NoInfer<Key>, string>
}): Translator<Key> {
  const instance = createInstance()
  void instance.init({
    resources: {
      en: { translation: messages.en },
      ms: { translation: messages.ms },
      zh: { translation: messages.zh },
    },
    initAsync: false,
    keySeparator: false,
    interpolation: { escapeValue: false },
  })
  return (locale, key, values) => instance.t(key as string, { lng: locale, replace: values ?? {} })
}
