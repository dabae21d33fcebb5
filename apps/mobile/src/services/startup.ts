import { restoreLanguage } from './language'
import { restoreQueryCache } from './query-persistence'
import { restoreSession } from './session'

/** Loads what the first screen needs from the device. One unreadable part does not block the app. */
export async function restoreAppState(): Promise<void> {
  await Promise.allSettled([restoreLanguage(), restoreQueryCache().finally(restoreSession)])
}
