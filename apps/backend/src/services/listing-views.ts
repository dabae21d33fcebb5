import type {
  ListingCard,
  OwnListing,
  OwnListingCard,
  PublicListing,
} from '@pulang/shared/contracts/listings'
import { checkCompleteness } from '@pulang/shared/rules/listing-lifecycle'
import type { ListingCardRow, SortedCardRow } from '../db/listing-cards'
import type { ListingRow } from '../db/listings'
import type { OwnCardRow } from '../db/own-listings'
import { buildListingPath } from '../lib/app-paths'
import { buildShareUrl } from '../lib/links'
import { toAgeMonths } from '../lib/listings/listing-record'
import { addPhotoUrl } from '../lib/photos/photo-url'
import type { Context } from './context'

// Views name each field, so a column added to a row cannot reach a response by accident.

export function toListingCard(row: ListingCardRow, now: Date): ListingCard {
  const { areaLat, areaLng, coverKey, coverPlaceholder } = row
  return {
    id: row.id,
    status: row.visibleStatus,
    name: row.name,
    species: row.species,
    breed: row.breed,
    ageMonths: toAgeMonths(row.birthDay, now),
    gender: row.gender,
    vaccinated: row.vaccinated,
    spayed: row.spayed,
    groupSize: row.groupSize,
    state: row.state,
    city: row.city,
    area: areaLat === null || areaLng === null ? null : { lat: areaLat, lng: areaLng },
    cover: coverKey && coverPlaceholder ? { key: coverKey, placeholder: coverPlaceholder } : null,
  }
}

export function toOwnListingCard(row: OwnCardRow, now: Date): OwnListingCard {
  const { enquiryCount, favouriteCount, isQuiet } = row
  const missingRequirements = checkCompleteness(row)
  // V8 is slow to add keys after a spread: it would be a quarter of this request's time.
  return Object.assign(toListingCard(row, now), {
    missingRequirements,
    enquiryCount,
    favouriteCount,
    isQuiet,
  })
}

export function getCardCursor(row: SortedCardRow): [SortedCardRow['sortKey'], string] {
  return [row.sortKey, row.id]
}

export function toPublicListing(row: ListingRow, { settings, clock }: Context): PublicListing {
  return {
    ...toListingCard(row, clock.now()),
    ownerId: row.ownerId,
    lister: row.lister,
    colours: row.colours,
    feeSen: row.feeSen,
    description: row.description,
    summaryPoints: row.summaryPoints,
    photoIds: row.photoIds,
    photos: row.photos.map((photo) => addPhotoUrl(settings.PUBLIC_URL, photo)),
    shareUrl: buildShareUrl(settings.PUBLIC_URL, buildListingPath(row.id)),
    createdAt: row.createdAt,
    publishedAt: row.publishedAt,
  }
}

export function toOwnListing(row: ListingRow, context: Context): OwnListing {
  const { lat, lng, version, updatedAt } = row
  return { ...toPublicListing(row, context), lat, lng, version, updatedAt }
}
