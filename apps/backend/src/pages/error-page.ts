import type { Request, Response } from 'express'
import { translatePage } from '../i18n/pages'
import type { ApiError } from '../lib/api-error'
import { html } from './html'
import { getPageLocale, renderIllustration, sendPage } from './layout'

function classifyStatus(status: number): 'notFound' | 'invalidRequest' | 'failure' {
  if (status === 404) return 'notFound'
  return status === 429 || status >= 500 ? 'failure' : 'invalidRequest'
}

export function sendErrorPage(error: ApiError, request: Request, response: Response): void {
  const locale = getPageLocale(request)
  const kind = classifyStatus(error.status)
  const title = translatePage(locale, `${kind}Title`)
  const body = html`
    ${renderIllustration('search')}
    <h1>${title}</h1>
    <p class="secondary">${translatePage(locale, `${kind}Body`)}</p>
    <a class="button" href="/">${translatePage(locale, 'home')}</a>
  `
  sendPage(response, { title, body })
}
