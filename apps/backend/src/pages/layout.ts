import { localeSchema } from '@pulang/shared/contracts/fields'
import { LOCALE_NAMES, LOCALES, type Locale } from '@pulang/shared/rules/locale'
import { PUBLIC_PAGE_PATHS } from '@pulang/shared/rules/privacy'
import type { Request, Response } from 'express'
import { Fragment, h } from 'preact'
import { renderToString } from 'preact-render-to-string'
import { translatePage } from '../i18n/pages'
import { html, type Markup } from './html'

export interface PageContent {
  title: string
  /** The layout of pages.css. The default suits a form. */
  width?: 'document' | 'wide'
  head?: Markup
  body: Markup
}

/** The `locale` query parameter, else the browser's preferred language, else English. */
export function getPageLocale(request: Request): Locale {
  const requested = request.query.locale ?? request.acceptsLanguages(...LOCALES)
  return localeSchema.safeParse(requested).data ?? 'en'
}

function renderLanguageLink(request: Request, locale: Locale): Markup {
  const query = new URLSearchParams(request.originalUrl.split('?')[1])
  query.set('locale', locale)
  const isCurrent = locale === getPageLocale(request)
  return html`<a href="?${query.toString()}" lang=${locale} aria-current=${isCurrent}
    >${LOCALE_NAMES[locale]}</a
  >`
}

export function renderLegalLink(locale: Locale, name: 'privacy' | 'terms'): Markup {
  const href = `${PUBLIC_PAGE_PATHS[name]}?locale=${locale}`
  return html`<a href=${href}>${translatePage(locale, name)}</a>`
}

export function renderIllustration(name: 'inbox' | 'search' | 'sign-in'): Markup {
  return html`<img
    class="illustration"
    src="/brand/${name}.webp"
    alt=""
    width="176"
    height="132"
  />`
}

export function sendPage(response: Response, { title, width, head, body }: PageContent): void {
  const locale = getPageLocale(response.req)
  const page = html`
    <html lang=${locale}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="/brand/mark.webp" />
        <link rel="stylesheet" href="/brand/pages.css" />
        ${head}
      </head>
      <body class=${width}>
        <header>
          <a href="/"><img src="/brand/mark.webp" alt="" width="40" height="40" />Pulang</a>
        </header>
        <main>${body}</main>
        <footer>
          <p>${translatePage(locale, 'tagline')}</p>
          <nav aria-label=${translatePage(locale, 'language')}>
            ${LOCALES.map((option) => renderLanguageLink(response.req, option))}
          </nav>
          <p>${renderLegalLink(locale, 'privacy')}${renderLegalLink(locale, 'terms')}</p>
        </footer>
      </body>
    </html>
  `
  response.setHeader('Cache-Control', 'no-store')
  response.type('html').send(`<!doctype html>${renderToString(h(Fragment, null, page))}`)
}
