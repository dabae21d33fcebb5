import { setStringAsync } from 'expo-clipboard'
import { t } from 'i18next'
import { showToast } from '@/store/overlay-store'

/** Most desktop browsers have no share sheet; there, the link is copied instead. */
export async function shareLink(message: string, url: string): Promise<void> {
  try {
    await navigator.share({ text: message, url })
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return
    await setStringAsync(url)
    showToast(t('common.linkCopied'))
  }
}
