import { openURL } from 'expo-linking'
import { t } from 'i18next'
import { showToast } from '@/store/overlay-store'

/** Hands `url` to the app that handles it, and tells the user if there is none. */
export function openLink(url: string): void {
  openURL(url).catch(() => showToast(t('learn.linkFailed')))
}
