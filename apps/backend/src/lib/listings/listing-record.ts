import type { ListingFields } from '@pulang/shared/contracts/listings'
import { toCellCentre } from '@pulang/shared/geo/grid'
import { computeAgeMonths, estimateBirthDay } from '@pulang/shared/rules/age'
import { buildSearchDocument } from './search-text'

/** The fields as they are stored. */
export interface StoredListingFields extends Omit<ListingFields, 'ageMonths'> {
  birthDay: number | null
}

/** The stored fields and the values derived from them. */
export interface ListingRecord extends StoredListingFields {
  id: string
  areaLat: number | null
  areaLng: number | null
  searchDocument: string
}

export function toAgeMonths(birthDay: number | null, now: Date): number | null {
  return birthDay === null ? null : computeAgeMonths(birthDay, now)
}

/** `storedBirthDay` is kept while it gives the same age, so an edit does not restart the month. */
export function buildListingRecord(
  id: string,
  fields: ListingFields,
  now: Date,
  storedBirthDay: number | null = null,
): ListingRecord {
  const { ageMonths, ...storedFields } = fields
  const { lat, lng } = fields
  const area = lat === null || lng === null ? null : toCellCentre({ lat, lng }, 'listing')
  const estimatedBirthDay = ageMonths === null ? null : estimateBirthDay(ageMonths, now)
  return {
    ...storedFields,
    id,
    birthDay: toAgeMonths(storedBirthDay, now) === ageMonths ? storedBirthDay : estimatedBirthDay,
    areaLat: area?.lat ?? null,
    areaLng: area?.lng ?? null,
    searchDocument: buildSearchDocument(fields),
  }
}

export function toListingFields(row: StoredListingFields, now: Date): ListingFields {
  return {
    name: row.name,
    species: row.species,
    breed: row.breed,
    ageMonths: toAgeMonths(row.birthDay, now),
    gender: row.gender,
    colours: row.colours,
    vaccinated: row.vaccinated,
    spayed: row.spayed,
    groupSize: row.groupSize,
    feeSen: row.feeSen,
    state: row.state,
    city: row.city,
    lat: row.lat,
    lng: row.lng,
    description: row.description,
    summaryPoints: row.summaryPoints,
    photoIds: row.photoIds,
  }
}
