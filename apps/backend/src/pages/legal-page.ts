import { readFileSync } from 'node:fs'
import type { Locale } from '@pulang/shared/rules/locale'
import { FLAG_LIMITS } from '@pulang/shared/rules/moderation'
import { PUBLIC_PAGE_PATHS, RETENTION, TERMS_VERSION } from '@pulang/shared/rules/privacy'
import { parseRichText } from '@pulang/shared/rules/rich-text'
import { Router } from 'express'
import type { Settings } from '../config/settings'
import { translatePage } from '../i18n/pages'
import { createTranslator } from '../i18n/translator'
import { formatLongDate } from '../lib/malaysia-date'
import { resolveContentPath } from '../paths'
import { html } from './html'
import { getPageLocale, sendPage } from './layout'
import { renderRichBlock } from './rich-text'

/** Serves a document of content/legal. Its periods and addresses are filled in from the code. */
export function createLegalPage(settings: Settings, name: 'privacy' | 'terms'): Router {
  const readDocument = (locale: Locale): { markdown: string } => ({
    markdown: readFileSync(resolveContentPath('legal', `${name}.${locale}.md`), 'utf8'),
  })
  const translateDocument = createTranslator({
    en: readDocument('en'),
    ms: readDocument('ms'),
    zh: readDocument('zh'),
  })

  return Router().get(PUBLIC_PAGE_PATHS[name], (request, response) => {
    const locale = getPageLocale(request)
    const title = translatePage(locale, name)
    const markdown = translateDocument(locale, 'markdown', {
      ...RETENTION,
      autoHideCount: FLAG_LIMITS.autoHideCount,
      deletionUrl: `${settings.PUBLIC_URL}${PUBLIC_PAGE_PATHS.deletion}?locale=${locale}`,
    })
    const date = formatLongDate(locale, TERMS_VERSION)
    const body = html`
      <h1>${title}</h1>
      <p class="secondary">${translatePage(locale, 'version', { date })}</p>
      ${parseRichText(markdown).map(renderRichBlock)}
      <a class="button outline" href="mailto:${settings.CONTACT_EMAIL}"
        >${settings.CONTACT_EMAIL}</a
      >
    `
    sendPage(response, { title, width: 'document', body })
  })
}
