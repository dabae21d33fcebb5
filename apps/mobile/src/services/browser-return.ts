import { makeRedirectUri } from 'expo-auth-session'
import { maybeCompleteAuthSession } from 'expo-web-browser'

export const BROWSER_RETURN_PATH = 'browser-return'

/** Without an ephemeral session, iOS first asks for permission to share Safari's cookies. */
export const BROWSER_SESSION_OPTIONS = { preferEphemeralSession: true }

/** True in the web popup that has just passed its result to the window that opened it. */
export const isReturningPopup = maybeCompleteAuthSession().type === 'success'

/** Where a browser hand-off (sign-in or payment) returns to. The server has it on its allow-list. */
export function getBrowserReturnUri(): string {
  return makeRedirectUri({ scheme: 'pulang', path: BROWSER_RETURN_PATH })
}
