import { pageQuerySchema } from '@pulang/shared/contracts/fields'
import type { Lister } from '@pulang/shared/contracts/listers'
import type { ListingCard } from '@pulang/shared/contracts/listings'
import type { Locale } from '@pulang/shared/rules/locale'
import { buildPhotoPath } from '@pulang/shared/rules/photos'
import { Router } from 'express'
import { translateAdoption } from '../i18n/adoption'
import { formatAge } from '../i18n/pets'
import { parseInput } from '../lib/api-error'
import { buildListerPath, buildListingPath } from '../lib/app-paths'
import { SHARE_PREFIX } from '../lib/links'
import type { ListerService } from '../services/lister-service'
import { html, type Markup } from './html'
import { getPageLocale, sendPage } from './layout'
import { buildSharePage, renderTags, requirePageId } from './share'

function listFacts(locale: Locale, lister: Lister): string[] {
  const { listerType, isVerified, availableCount, adoptedCount } = lister
  const type = translateAdoption(locale, `lister.type.${listerType}`)
  const isSelfDeclared = listerType !== 'individual' && !isVerified
  return [
    isSelfDeclared ? translateAdoption(locale, 'lister.selfDeclared', { type }) : type,
    isVerified && translateAdoption(locale, 'lister.verified'),
    translateAdoption(locale, 'lister.availableCount', { total: availableCount }),
    adoptedCount > 0 && translateAdoption(locale, 'lister.adoptedCount', { total: adoptedCount }),
  ].filter((fact) => fact !== false)
}

function renderPet(locale: Locale, { id, name, cover, ageMonths, city }: ListingCard): Markup {
  const facts = [ageMonths !== null && formatAge(locale, ageMonths), city].filter(Boolean)
  return html`<li>
    <a href="${SHARE_PREFIX}${buildListingPath(id)}?locale=${locale}">
      ${cover && html`<img src=${buildPhotoPath(cover.key, 'card')} alt="" loading="lazy" />`}
      <strong>${name}</strong>
      <small class="secondary">${facts.join(' · ')}</small>
    </a>
  </li>`
}

function renderPets(locale: Locale, listings: ListingCard[], nextCursor: string | null): Markup {
  if (listings.length === 0) {
    return html`<p class="secondary">${translateAdoption(locale, 'lister.empty')}</p>`
  }
  const nextPageLink = html`<a class="button outline" href="?locale=${locale}&cursor=${nextCursor}">
    ${translateAdoption(locale, 'lister.more')}
  </a>`
  return html`
    <ul class="pet-grid">
      ${listings.map((listing) => renderPet(locale, listing))}
    </ul>
    ${nextCursor && nextPageLink}
  `
}

export function createListerPage(publicUrl: string, listers: ListerService): Router {
  return Router().get(`${SHARE_PREFIX}/listers/:id`, async (request, response) => {
    const listerId = requirePageId(request)
    const pageQuery = parseInput(pageQuerySchema, request.query)
    const lister = await listers.getLister(listerId)
    const { data: listings, nextCursor } = await listers.listListings(listerId, pageQuery)
    const locale = getPageLocale(request)
    const facts = listFacts(locale, lister)

    const page = buildSharePage({
      publicUrl,
      locale,
      appPath: buildListerPath(lister.id),
      title: translateAdoption(locale, 'lister.title', { name: lister.displayName }),
      description: facts.join(' · '),
      photos: [],
      previewPhoto: listings[0]?.cover,
      summary: renderTags(facts),
      details: renderPets(locale, listings, nextCursor),
    })
    sendPage(response, page)
  })
}
