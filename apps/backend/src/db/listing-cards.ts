import type { ListingCard } from '@pulang/shared/contracts/listings'
import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import sql from 'sql-template-tag'
import type { Queryable } from './database'

export interface ListingCardRow extends Omit<
  ListingCard,
  'status' | 'ageMonths' | 'area' | 'cover'
> {
  visibleStatus: ListingStatus
  birthDay: number | null
  areaLat: number | null
  areaLng: number | null
  coverKey: string | null
  coverPlaceholder: string | null
}

/** A card row with the value that its list is ordered by. */
export interface SortedCardRow extends ListingCardRow {
  sortKey: string | number
}

export const CARD_COLUMNS = sql`
  listings.id, visible_status, name, species, breed, birth_day, gender, vaccinated, spayed,
  group_size, listings.state, city, area_lat, area_lng, cover_key, cover_placeholder`

export function listCardsAdoptedSince(
  database: Queryable,
  since: Date,
  rowCount: number,
): Promise<ListingCardRow[]> {
  return database.queryRows(
    sql`
      SELECT ${CARD_COLUMNS} FROM listings WHERE visible_status = 'adopted' AND adopted_at > ${since}
      ORDER BY adopted_at DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}
