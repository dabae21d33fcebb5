import type { Locale } from '@pulang/shared/rules/locale'
import { PUBLIC_PAGE_PATHS, RETENTION } from '@pulang/shared/rules/privacy'
import { addDays } from 'date-fns/addDays'
import { Router } from 'express'
import type { Settings } from '../config/settings'
import { translateDeletion } from '../i18n/deletion'
import { formatLongDate } from '../lib/malaysia-date'
import { parseForm } from '../middleware/parse-body'
import { createRateLimiter } from '../middleware/rate-limit'
import type { DeletionService } from '../services/deletion-service'
import type { SignInService } from '../services/sign-in-service'
import { advanceCodeFlow, CODE_FLOW_RATE_LIMIT } from './code-flow'
import { html, type Markup } from './html'
import { getPageLocale, sendPage, type PageContent } from './layout'

const CONSEQUENCES = ['hiding', 'erasure', 'orders', 'cancellation'] as const

function buildAddressPage(locale: Locale, addressForm: Markup): PageContent {
  const title = translateDeletion(locale, 'title')
  const body = html`
    <h1>${title}</h1>
    <ul class="points">
      ${CONSEQUENCES.map((key) => html`<li>${translateDeletion(locale, key, RETENTION)}</li>`)}
    </ul>
    <p class="secondary">${translateDeletion(locale, 'intro')}</p>
    ${addressForm}
  `
  return { title, body }
}

function buildScheduledPage(locale: Locale, deletionRequestedAt: string): PageContent {
  const title = translateDeletion(locale, 'scheduledTitle')
  const date = formatLongDate(locale, addDays(deletionRequestedAt, RETENTION.deletionWaitDays))
  const body = html`
    <h1>${title}</h1>
    <p>${translateDeletion(locale, 'scheduledBody', { date })}</p>
    <p class="secondary">${translateDeletion(locale, 'cancellation')}</p>
  `
  return { title, body }
}

function buildNoAccountPage(locale: Locale, address: string): PageContent {
  const title = translateDeletion(locale, 'noAccountTitle')
  const body = html`
    <h1>${title}</h1>
    <p>${translateDeletion(locale, 'noAccountBody', { address })}</p>
    <a class="button outline" href="?locale=${locale}">${translateDeletion(locale, 'retry')}</a>
  `
  return { title, body }
}

/** Requests deletion without the app. Only a verified address learns whether it has an account. */
export function createDeletionPage(
  settings: Settings,
  signIn: SignInService,
  deletions: DeletionService,
): Router {
  const path = PUBLIC_PAGE_PATHS.deletion
  const rateLimiter = createRateLimiter(settings, CODE_FLOW_RATE_LIMIT)

  return Router().all(path, rateLimiter, parseForm, async (request, response) => {
    const locale = getPageLocale(request)
    const contact = await advanceCodeFlow(signIn, request, response, {
      buildAddressPage: (addressForm) => buildAddressPage(locale, addressForm),
      hasAutofocus: false,
      submitButton: html`<button class="danger">${translateDeletion(locale, 'submit')}</button>`,
    })
    if (!contact) return

    const account = await deletions.requestDeletionByContact(contact)
    const page = account?.deletionRequestedAt
      ? buildScheduledPage(locale, account.deletionRequestedAt)
      : buildNoAccountPage(locale, contact.address)
    sendPage(response, page)
  })
}
