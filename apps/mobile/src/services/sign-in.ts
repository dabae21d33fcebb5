import { accountApi, type Session } from '@pulang/shared/contracts/account'
import { callApi } from './api-client'
import { BROWSER_RETURN_PATH, getBrowserReturnUri } from './browser-return'
import { beginSession } from './session'
import { readToken, writeToken } from './token-store'

export async function exchangeSignInCode(code: string, codeVerifier: string): Promise<Session> {
  const body = { code, codeVerifier, redirectUri: getBrowserReturnUri() }
  const session = await callApi(accountApi.createSession, { body })
  await beginSession(session)
  return session
}

/** Stores the PKCE verifier for `resumeSignIn`; null deletes it. */
export function storeCodeVerifier(codeVerifier: string | null): Promise<void> {
  return writeToken(codeVerifier, 'code-verifier')
}

/**
 * Completes the sign-in whose redirect launched the app, if any. Android may kill the app while
 * the user reads their code in another one.
 */
export async function resumeSignIn(launchUrl: string | null): Promise<Session | null> {
  if (!launchUrl?.includes(BROWSER_RETURN_PATH)) return null

  const code = new URL(launchUrl).searchParams.get('code')
  const codeVerifier = await readToken('code-verifier')
  if (!code || !codeVerifier) return null
  await storeCodeVerifier(null)
  return exchangeSignInCode(code, codeVerifier)
}
