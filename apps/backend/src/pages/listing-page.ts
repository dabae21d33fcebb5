import type { PublicListing } from '@pulang/shared/contracts/listings'
import type { Locale } from '@pulang/shared/rules/locale'
import { formatRinggit } from '@pulang/shared/rules/money'
import { Router } from 'express'
import { formatAge, translatePet } from '../i18n/pets'
import { buildListingPath } from '../lib/app-paths'
import { SHARE_PREFIX } from '../lib/links'
import type { CatalogueService } from '../services/catalogue-service'
import { html } from './html'
import { getPageLocale, sendPage } from './layout'
import { buildSharePage, renderTags, requirePageId } from './share'

function formatHeadline(locale: Locale, { status, name }: PublicListing): string {
  const headline = status === 'reserved' || status === 'adopted' ? status : 'available'
  return translatePet(locale, `headline.${headline}`, { name })
}

function listFacts(locale: Locale, listing: PublicListing): (string | false | null)[] {
  const { species, ageMonths, gender, groupSize, feeSen } = listing
  return [
    species && translatePet(locale, `species.${species}`),
    listing.breed,
    ageMonths !== null && formatAge(locale, ageMonths),
    gender !== 'unknown' && translatePet(locale, `gender.${gender}`),
    groupSize > 1 && translatePet(locale, 'groupSize', { size: groupSize }),
    listing.vaccinated && translatePet(locale, 'vaccinated'),
    listing.spayed && translatePet(locale, 'spayed'),
    feeSen > 0 && translatePet(locale, 'fee', { amount: formatRinggit(feeSen) }),
  ]
}

export function createListingPage(publicUrl: string, catalogue: CatalogueService): Router {
  return Router().get(`${SHARE_PREFIX}/pets/:id`, async (request, response) => {
    const listingId = requirePageId(request)
    const listing = await catalogue.getListing(undefined, listingId)
    const locale = getPageLocale(request)
    const location = [...new Set([listing.city, listing.state])].join(', ')
    const listedBy = translatePet(locale, 'listedBy', { name: listing.lister.displayName })

    const page = buildSharePage({
      publicUrl,
      locale,
      appPath: buildListingPath(listing.id),
      title: formatHeadline(locale, listing),
      description: `${location}. ${listing.description}`,
      photos: listing.photos,
      summary: html`
        <p class="secondary">${location}</p>
        ${renderTags(listFacts(locale, listing))}
      `,
      details: html`
        <p class="user-text">${listing.description}</p>
        <p class="secondary">${listedBy}</p>
      `,
    })
    sendPage(response, page)
  })
}
