import type { ListingCard } from '@pulang/shared/contracts/listings'
import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import sql from 'sql-template-tag'
import type { TimeCursor } from '../lib/pagination'
import type { Queryable } from './database'
import { buildOlderThanCondition, joinConditions } from './fragments'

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

export function listOwnCards(
  database: Queryable,
  query: { ownerId: string; status?: ListingStatus; cursor?: TimeCursor; rowCount: number },
): Promise<SortedCardRow[]> {
  const conditions = joinConditions([
    sql`owner_id = ${query.ownerId} AND NOT is_deleted`,
    query.status && sql`visible_status = ${query.status}`,
    buildOlderThanCondition(sql`created_at, id`, query.cursor),
  ])
  return database.queryRows(
    sql`
      SELECT ${CARD_COLUMNS}, created_at AS sort_key FROM listings WHERE ${conditions}
      ORDER BY created_at DESC, id DESC LIMIT ${query.rowCount}`,
    { prepared: true },
  )
}

export function countOwnListings(
  database: Queryable,
  ownerId: string,
): Promise<{ status: ListingStatus; count: number }[]> {
  return database.queryRows(
    sql`
      SELECT visible_status AS status, count(*) FROM listings
      WHERE owner_id = ${ownerId} AND NOT is_deleted GROUP BY visible_status`,
    { prepared: true },
  )
}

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
