import type { Locale } from '@pulang/shared/rules/locale'
import { activateLocale } from '@/i18n/i18n'
import { translateErrorCode } from '@/lib/request-error'
import { showToast } from '@/store/overlay-store'
import { usePreferencesStore } from '@/store/preferences-store'

export async function restoreLanguage(): Promise<void> {
  await usePreferencesStore.persist.rehydrate()
  await activateLocale(usePreferencesStore.getState().locale)
}

export async function selectLanguage(locale: Locale): Promise<void> {
  try {
    await activateLocale(locale)
    usePreferencesStore.setState({ locale })
  } catch {
    // Only the web build downloads a language, so this is a network failure.
    showToast(translateErrorCode('NETWORK'))
  }
}
