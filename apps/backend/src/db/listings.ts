import type { PublicUser } from '@pulang/shared/contracts/account'
import type { ListingStatusChange } from '@pulang/shared/contracts/listings'
import { getPhotoVisibility } from '@pulang/shared/rules/listing-lifecycle'
import sql, { type Sql } from 'sql-template-tag'
import type { ListingRecord, StoredListingFields } from '../lib/listings/listing-record'
import type { Queryable, Transaction } from './database'
import { CARD_COLUMNS, type ListingCardRow } from './listing-cards'
import { buildPhotosJson, type PhotoRow } from './photos'
import { PUBLIC_USER_JSON } from './users'

export interface ListingRow extends ListingCardRow, StoredListingFields {
  ownerId: string
  version: number
  createdAt: string
  updatedAt: string
  publishedAt: string | null
  lister: PublicUser
  photos: PhotoRow[]
}

const RECORD_COLUMNS = sql`
  name, species, breed, birth_day, gender, colours, vaccinated, spayed, group_size, fee_sen, state,
  city, lat, lng, area_lat, area_lng, description, summary_points, photo_ids,
  search_vector, cover_key, cover_placeholder`

// Holds each word as written too: the unfinished "domesti" is no prefix of the stem "domest".
const SEARCH_VECTOR = sql`
  strip(to_tsvector('pet_search', "searchDocument") || to_tsvector('simple', "searchDocument"))`

const RECORD_VALUES = sql`
  input.name, input.species, input.breed, "birthDay", input.gender, input.colours,
  input.vaccinated, input.spayed, "groupSize", "feeSen", input.state, input.city, input.lat,
  input.lng, "areaLat", "areaLng", input.description, "summaryPoints", "photoIds",
  ${SEARCH_VECTOR}, cover.key, cover.placeholder`

function buildRecordSource(records: ListingRecord[]): Sql {
  return sql`
    json_to_recordset(${JSON.stringify(records)}) AS input (
      id uuid, name text, species text, breed text, "birthDay" integer, gender text,
      colours text[], vaccinated boolean, spayed boolean, "groupSize" integer, "feeSen" integer,
      state text, city text, lat float8, lng float8, "areaLat" float8, "areaLng" float8,
      description text, "summaryPoints" text[], "photoIds" uuid[],
      "searchDocument" text)
    LEFT JOIN photos AS cover ON cover.id = "photoIds"[1]`
}

/** Inserts drafts, skipping ids that are taken. Returns the number inserted. */
export function insertListings(
  database: Queryable,
  ownerId: string,
  records: ListingRecord[],
  now: Date,
): Promise<number> {
  return database.execute(sql`
    INSERT INTO listings (id, owner_id, status, version, created_at, updated_at, ${RECORD_COLUMNS})
    SELECT input.id, ${ownerId}, 'draft', 1, ${now}, ${now}, ${RECORD_VALUES}
    FROM ${buildRecordSource(records)}
    ON CONFLICT (id) DO NOTHING`)
}

export async function updateListings(
  transaction: Transaction,
  records: ListingRecord[],
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE listings
    SET version = version + 1, updated_at = ${now}, (${RECORD_COLUMNS}) = (${RECORD_VALUES})
    FROM ${buildRecordSource(records)}
    WHERE listings.id = input.id`)
}

/**
 * Also updates the visibility of the listings' photos. published_at is set once, so toggling
 * "reserved" cannot move a pet back to the top of Browse.
 */
export async function updateListingStatuses(
  transaction: Transaction,
  listingIds: string[],
  { status, adopterId }: ListingStatusChange,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE listings SET
      status = ${status},
      updated_at = ${now},
      published_at = coalesce(published_at, ${status === 'available' ? now : null}),
      adopted_at = coalesce(adopted_at, ${status === 'adopted' ? now : null}),
      adopter_id = coalesce(adopter_id, ${adopterId})
    WHERE id = ANY(${listingIds}::uuid[])`)

  const visibility = getPhotoVisibility(status)
  await transaction.execute(sql`
    UPDATE photo_attachments SET visibility = ${visibility}
    WHERE subject_type = 'listing' AND subject_id = ANY(${listingIds}::uuid[])
      AND visibility NOT IN (${visibility}, 'hidden')`)
}

export async function markListingDeleted(
  transaction: Transaction,
  listingId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE listings SET is_deleted = true, status = 'archived' WHERE id = ${listingId}`)
}

export function findListing(
  database: Queryable,
  listingId: string,
): Promise<ListingRow | undefined> {
  return database.queryOptional(
    sql`
      SELECT ${CARD_COLUMNS}, owner_id, version, colours, fee_sen, lat, lng, description,
        summary_points, photo_ids, listings.created_at, updated_at, published_at,
        ${PUBLIC_USER_JSON} AS lister, ${buildPhotosJson(sql`photo_ids`)} AS photos
      FROM listings JOIN users ON users.id = owner_id
      WHERE listings.id = ${listingId} AND NOT is_deleted`,
    { prepared: true },
  )
}

export async function lockListing(
  transaction: Transaction,
  listingId: string,
): Promise<ListingRow | undefined> {
  await transaction.execute(sql`SELECT FROM listings WHERE id = ${listingId} FOR NO KEY UPDATE`)
  return findListing(transaction, listingId)
}
