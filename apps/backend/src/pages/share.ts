import { idParamsSchema } from '@pulang/shared/contracts/fields'
import type { PhotoReference } from '@pulang/shared/contracts/photos'
import type { Locale } from '@pulang/shared/rules/locale'
import { buildPhotoPath } from '@pulang/shared/rules/photos'
import { truncateText } from '@pulang/shared/rules/text'
import { translatePage } from '../i18n/pages'
import { requireFound } from '../lib/api-error'
import { buildAppUrl, buildShareUrl } from '../lib/links'
import { LINK_PREVIEW } from '../lib/photos/encode-photo'
import { html, type Markup } from './html'
import type { PageContent } from './layout'

const MAX_PREVIEW_DESCRIPTION_LENGTH = 200

interface SharePage {
  publicUrl: string
  locale: Locale
  /** The deep-link path of the matching screen, for example `/pets/{id}`. */
  appPath: string
  title: string
  description: string
  photos: PhotoReference[]
  /** The link preview's photo. Defaults to the first of `photos`. */
  previewPhoto?: PhotoReference | null
  /** Shown between the title and the "Open in Pulang" button. */
  summary: Markup
  /** Shown below the buttons. */
  details?: Markup
}

/** A malformed id is a mistyped link, so it gives NOT_FOUND instead of VALIDATION_FAILED. */
export function requirePageId({ params }: { params: unknown }): string {
  return requireFound(idParamsSchema.safeParse(params).data).id
}

function renderPreviewImage(publicUrl: string, photoKey: string): Markup {
  return html`
    <meta property="og:image" content="${publicUrl}/media/${photoKey}/${LINK_PREVIEW.fileName}" />
    <meta property="og:image:width" content=${LINK_PREVIEW.width} />
    <meta property="og:image:height" content=${LINK_PREVIEW.height} />
    <meta name="twitter:card" content="summary_large_image" />
  `
}

/** The first photo is the cover. Each is cropped, so it links to its uncropped file. */
function renderPhotos(locale: Locale, photos: PhotoReference[]): Markup {
  const links = photos.map(({ key }, index) => {
    const source = buildPhotoPath(key, index === 0 ? 'large' : 'card')
    const label = translatePage(locale, 'photo', { position: index + 1 })
    return html`<a href=${buildPhotoPath(key, 'large')}><img src=${source} alt=${label} /></a>`
  })
  return html`<div class="photos">${links}</div>`
}

/** A public page with a link preview and links into the app. */
export function buildSharePage(page: SharePage): PageContent {
  const { publicUrl, locale, appPath, title, photos, previewPhoto = photos[0] } = page
  const description = truncateText(page.description, MAX_PREVIEW_DESCRIPTION_LENGTH)
  return {
    title,
    width: 'wide',
    head: html`
      <meta name="description" content=${description} />
      <meta property="og:site_name" content="Pulang" />
      <meta property="og:type" content="website" />
      <meta property="og:title" content=${title} />
      <meta property="og:description" content=${description} />
      <meta property="og:url" content=${buildShareUrl(publicUrl, appPath)} />
      ${previewPhoto && renderPreviewImage(publicUrl, previewPhoto.key)}
    `,
    body: html`
      ${photos.length > 0 && renderPhotos(locale, photos)}
      <article>
        <h1>${title}</h1>
        ${page.summary}
        <div class="actions">
          <a class="button" href=${buildAppUrl(appPath)}>${translatePage(locale, 'openInApp')}</a>
          <a class="button outline" href=${appPath}>${translatePage(locale, 'openInBrowser')}</a>
        </div>
        ${page.details}
      </article>
    `,
  }
}

export function renderTags(tags: (string | false | null)[]): Markup {
  return html`<ul class="tags">
    ${tags.filter(Boolean).map((tag) => html`<li>${tag}</li>`)}
  </ul>`
}
