import type { ListingSelection, OwnListingFilters } from '@pulang/shared/contracts/listings'
import type { ListingCompleteness, ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import sql, { type Sql } from 'sql-template-tag'
import type { PageRange, TimeCursor } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { buildEnquiryCondition } from './enquirers'
import { joinConditions } from './fragments'
import { CARD_COLUMNS, type ListingCardRow } from './listing-cards'
import { buildTextCondition } from './listing-filters'

export interface OwnCardRow extends ListingCardRow {
  photoCount: number
  descriptionLength: number
  enquiryCount: number
  favouriteCount: number
  isQuiet: boolean
  createdAt: string
}

interface SelectedListingRow extends ListingCompleteness {
  id: string
  visibleStatus: ListingStatus
}

const STATUS_RANK = sql`get_status_rank(visible_status)`

const COMPLETENESS_COLUMNS = sql`
  cardinality(photo_ids) AS photo_count, char_length(description) AS description_length`

export const IS_QUIET = sql`
  ((visible_status = 'available' AND availability_asked_at > updated_at) IS TRUE)`

/** Compares ranks rather than statuses, so that `listings_owner_group_index` applies. */
export function buildOwnerCondition(ownerId: string, { status, q }: OwnListingFilters): Sql {
  const isQuietGroup = status === 'quiet'
  return joinConditions([
    sql`owner_id = ${ownerId} AND NOT is_deleted`,
    status && sql`${STATUS_RANK} = get_status_rank(${isQuietGroup ? 'available' : status})`,
    isQuietGroup && IS_QUIET,
    q &&
      sql`(strpos(lower(name), lower(${q})) > 0
        OR id IN (
          SELECT listing_id FROM listing_codes
          WHERE owner_id = ${ownerId} AND starts_with(lower(code), lower(${q})))
        OR ${buildTextCondition(q)})`,
  ])
}

export function buildSelectionCondition(ownerId: string, selection: ListingSelection): Sql {
  if ('ids' in selection) {
    return sql`${buildOwnerCondition(ownerId, {})} AND id = ANY(${selection.ids}::uuid[])`
  }
  const { filters, excludedIds } = selection
  return sql`${buildOwnerCondition(ownerId, filters)} AND id <> ALL(${excludedIds}::uuid[])`
}

export function listOwnCards(
  database: Queryable,
  ownerId: string,
  filters: OwnListingFilters,
  { cursor, rowCount }: PageRange<[ListingStatus, TimeCursor]>,
): Promise<OwnCardRow[]> {
  const conditions = joinConditions([
    buildOwnerCondition(ownerId, filters),
    cursor &&
      sql`(${STATUS_RANK}, created_at, id)
        < (get_status_rank(${cursor[0]}), ${cursor[1][0]}::timestamptz, ${cursor[1][1]}::uuid)`,
  ])
  return database.queryRows(
    sql`
      SELECT ${CARD_COLUMNS}, ${COMPLETENESS_COLUMNS}, ${IS_QUIET} AS is_quiet, created_at,
        (SELECT count(*) FROM conversations WHERE ${buildEnquiryCondition(sql`listings.id`)})
          AS enquiry_count,
        (SELECT count(*) FROM favourites WHERE listing_id = listings.id) AS favourite_count
      FROM listings WHERE ${conditions}
      ORDER BY ${STATUS_RANK} DESC, created_at DESC, id DESC LIMIT ${rowCount}`,
    { prepared: !filters.q },
  )
}

export function countOwnListings(
  database: Queryable,
  ownerId: string,
  filters: OwnListingFilters,
): Promise<{ status: ListingStatus; count: number; quietCount: number }[]> {
  return database.queryRows(
    sql`
      SELECT visible_status AS status, count(*), count(*) FILTER (WHERE ${IS_QUIET}) AS quiet_count
      FROM listings WHERE ${buildOwnerCondition(ownerId, filters)} GROUP BY visible_status`,
    { prepared: !filters.q },
  )
}

/** Locks in id order, so that two overlapping selections cannot deadlock. */
export function lockSelectedListings(
  transaction: Transaction,
  ownerId: string,
  selection: ListingSelection,
): Promise<SelectedListingRow[]> {
  return transaction.queryRows(sql`
    SELECT id, visible_status, name, species, state, ${COMPLETENESS_COLUMNS}
    FROM listings WHERE ${buildSelectionCondition(ownerId, selection)}
    ORDER BY id FOR NO KEY UPDATE`)
}
