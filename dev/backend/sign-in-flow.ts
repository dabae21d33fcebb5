import { generateSecret, hashSecret } from '@pulang/backend/lib/secrets'
import { accountApi, SIGN_IN_PAGE_PATH, type Session } from '@pulang/shared/contracts/account'
import { ApiClient } from './api-client'

/** Drives the sign-in page over HTTP, one step at a time, as the app and its user would. */
export class SignInFlow {
  readonly redirectUri = 'pulang://browser-return'
  readonly codeVerifier = generateSecret()
  readonly pageUrl: string
  private challenge = ''

  constructor(
    private readonly serverUrl: string,
    private readonly address: string,
    locale = 'en',
  ) {
    const query = new URLSearchParams({
      redirect_uri: this.redirectUri,
      code_challenge: hashSecret(this.codeVerifier).toString('base64url'),
      code_challenge_method: 'S256',
      state: generateSecret(),
      locale,
    })
    this.pageUrl = `${serverUrl}${SIGN_IN_PAGE_PATH}?${query.toString()}`
  }

  async requestCode(): Promise<Response> {
    const response = await this.submitForm({})
    const page = await response.clone().text()
    this.challenge = /name="challenge" value="([^"]+)"/.exec(page)?.[1] ?? ''
    return response
  }

  submitCode(code: string): Promise<Response> {
    return this.submitForm({ challenge: this.challenge, code })
  }

  exchangeRedirect(redirect: Response, codeVerifier = this.codeVerifier): Promise<Session> {
    const location = redirect.headers.get('Location')
    if (!location) throw new Error(`Expected a redirect, received status ${redirect.status}`)
    const code = new URL(location).searchParams.get('code') ?? ''
    const body = { code, codeVerifier, redirectUri: this.redirectUri }
    return new ApiClient(this.serverUrl).call(accountApi.createSession, { body })
  }

  /** Runs every step. `readMessage` returns the text of the latest mail or SMS to the address. */
  async completeSignIn(
    readMessage: () => string | undefined | Promise<string | undefined>,
  ): Promise<Session> {
    const { ok, status } = await this.requestCode()
    if (!ok) throw new Error(`The code request for "${this.address}" returned status ${status}`)
    return this.exchangeRedirect(await this.submitCode(extractCode(await readMessage())))
  }

  private submitForm(fields: Record<string, string>): Promise<Response> {
    const body = new URLSearchParams({ address: this.address, ...fields })
    return fetch(this.pageUrl, { method: 'POST', body, redirect: 'manual' })
  }
}

export function extractCode(messageText: string | undefined): string {
  const code = messageText?.match(/\d{6}/)?.[0]
  if (!code) throw new Error('The outbox has no sign-in code for this address')
  return code
}
