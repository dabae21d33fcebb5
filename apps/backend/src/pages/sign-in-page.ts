import { SIGN_IN_PAGE_PATH } from '@pulang/shared/contracts/account'
import type { Locale } from '@pulang/shared/rules/locale'
import { Router } from 'express'
import { z } from 'zod'
import type { Settings } from '../config/settings'
import { translateModeration } from '../i18n/moderation'
import { translateSignIn } from '../i18n/sign-in'
import { parseInput } from '../lib/api-error'
import { listRedirectUris } from '../lib/links'
import { parseForm } from '../middleware/parse-body'
import { createRateLimiter } from '../middleware/rate-limit'
import type { SignInService } from '../services/sign-in-service'
import { advanceCodeFlow, CODE_FLOW_RATE_LIMIT } from './code-flow'
import { html, type Markup } from './html'
import { getPageLocale, renderIllustration, renderLegalLink, sendPage } from './layout'

function renderConsent(locale: Locale): Markup {
  const parts = translateSignIn(locale, 'consent')
    .split(/<(terms|privacy)>/)
    .map((part) => (part === 'terms' || part === 'privacy' ? renderLegalLink(locale, part) : part))
  return html`<p class="consent">${parts}</p>`
}

/** The authorization endpoint of an OAuth 2.0 code flow with PKCE. */
export function createSignInPage(settings: Settings, signIn: SignInService): Router {
  const querySchema = z.object({
    redirect_uri: z.enum(listRedirectUris(settings)),
    code_challenge: z.base64url().length(43),
    code_challenge_method: z.literal('S256'),
    state: z.string().regex(/^[\x20-\x7e]{0,200}$/),
  })
  const rateLimiter = createRateLimiter(settings, CODE_FLOW_RATE_LIMIT)

  return Router().all(SIGN_IN_PAGE_PATH, rateLimiter, parseForm, async (request, response) => {
    const query = parseInput(querySchema, request.query)
    const locale = getPageLocale(request)
    const title = translateSignIn(locale, 'title')

    const contact = await advanceCodeFlow(signIn, request, response, {
      buildAddressPage: (addressForm) => ({
        title,
        body: html`
          ${renderIllustration('sign-in')}
          <h1>${title}</h1>
          <p class="secondary">${translateSignIn(locale, 'intro')}</p>
          ${addressForm} ${renderConsent(locale)}
        `,
      }),
      hasAutofocus: true,
      submitButton: html`<button>${translateSignIn(locale, 'verify')}</button>`,
    })
    if (!contact) return

    const authorization = await signIn.authorizeContact(contact, {
      codeChallenge: query.code_challenge,
      redirectUri: query.redirect_uri,
      locale,
    })
    if ('suspensionReason' in authorization) {
      const contactEmail = settings.CONTACT_EMAIL
      const body = html`
        <h1>${title}</h1>
        <p role="alert">${translateSignIn(locale, 'suspended', { contactEmail })}</p>
        <p>${translateModeration(locale, `reason.${authorization.suspensionReason}`)}</p>
      `
      return sendPage(response.status(403), { title, body })
    }

    const result = new URLSearchParams({
      code: authorization.authorizationCode,
      state: query.state,
    })
    response.redirect(303, `${query.redirect_uri}?${result.toString()}`)
  })
}
