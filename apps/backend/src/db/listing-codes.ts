import sql from 'sql-template-tag'
import type { ExportedListing } from '../lib/imports/export-listings'
import type { PhotoCandidate } from '../lib/imports/match-photos'
import type { ParsedRow } from '../lib/imports/parse-spreadsheet'
import type { MatchedListing } from '../lib/imports/plan-row'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'

export interface ListingCode extends Pick<
  ParsedRow,
  'importKey' | 'code' | 'valueHashes' | 'photoFileNames'
> {
  listingId: string
}

type ListingKey = Pick<MatchedListing, 'id' | 'importKey' | 'valueHashes'>

const LISTING_COLUMNS = sql`
  listings.id, visible_status, name, species, breed, birth_day, gender, colours, vaccinated, spayed,
  group_size, fee_sen, state, city, lat, lng, description, summary_points, photo_ids`

const IS_OPEN_LISTING = sql`NOT is_deleted AND visible_status IN ('draft', 'available', 'reserved')`

/**
 * Locks the owner's listings that have one of `importKeys`, or one of `listingIds` as their key.
 * This is not a join: statistics lag behind a running import, and the planner would choose a
 * quadratic nested loop for an owner whom it believes to have no rows.
 */
export async function lockListingsByImportKey(
  transaction: Transaction,
  ownerId: string,
  { importKeys, listingIds }: { importKeys: string[]; listingIds: string[] },
): Promise<MatchedListing[]> {
  const codes = await transaction.queryRows<ListingKey>(sql`
    SELECT listing_id AS id, import_key, value_hashes FROM listing_codes
    WHERE owner_id = ${ownerId} AND import_key = ANY(${importKeys})`)
  const keys = [...codes, ...listingIds.map((id) => ({ id, importKey: id, valueHashes: {} }))]
  const listings = await transaction.queryRows<
    Omit<MatchedListing, 'importKey' | 'valueHashes'>
  >(sql`
    SELECT ${LISTING_COLUMNS} FROM listings
    WHERE id = ANY(${keys.map(({ id }) => id)}) AND owner_id = ${ownerId} AND NOT is_deleted
    ORDER BY id FOR NO KEY UPDATE`)
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]))
  return keys.flatMap((key) => {
    const listing = listingsById.get(key.id)
    return listing ? { ...listing, ...key } : []
  })
}

/** A blank cell has no hash, so it keeps the stored one. */
export async function upsertListingCodes(
  transaction: Transaction,
  ownerId: string,
  codes: ListingCode[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO listing_codes AS stored
      (owner_id, import_key, code, listing_id, value_hashes, photo_file_names)
    SELECT ${ownerId}, input.* FROM json_to_recordset(${JSON.stringify(codes)}) AS input (
      "importKey" text, code text, "listingId" uuid, "valueHashes" jsonb, "photoFileNames" text[])
    ON CONFLICT (owner_id, import_key) DO UPDATE SET
      listing_id = excluded.listing_id,
      value_hashes = CASE WHEN stored.listing_id = excluded.listing_id
        THEN stored.value_hashes || excluded.value_hashes ELSE excluded.value_hashes END,
      photo_file_names = coalesce(nullif(excluded.photo_file_names, '{}'), stored.photo_file_names)`)
}

export async function countImportedListings(database: Queryable, ownerId: string): Promise<number> {
  return countRows(database, sql`listing_codes WHERE owner_id = ${ownerId}`)
}

export function listOpenListingNames(
  database: Queryable,
  ownerId: string,
): Promise<{ id: string; name: string }[]> {
  return database.queryRows(sql`
    SELECT id, name FROM listings WHERE owner_id = ${ownerId} AND ${IS_OPEN_LISTING}`)
}

export function listPhotoCandidates(
  database: Queryable,
  ownerId: string,
): Promise<PhotoCandidate[]> {
  return database.queryRows(sql`
    SELECT id, name, code, photo_file_names
    FROM listing_codes JOIN listings ON listings.id = listing_id
    WHERE listing_codes.owner_id = ${ownerId} AND ${IS_OPEN_LISTING}`)
}

export function measureExportedListings(
  database: Queryable,
  ownerId: string,
): Promise<{ count: number; maxDescriptionBytes: number }> {
  return database.queryOne(sql`
    SELECT count(*), coalesce(max(octet_length(description)), 0) AS max_description_bytes
    FROM listings WHERE owner_id = ${ownerId} AND NOT is_deleted`)
}

export function listExportedListings(
  database: Queryable,
  ownerId: string,
  range?: { offset: number; rowCount: number },
): Promise<ExportedListing[]> {
  return database.queryRows(sql`
    SELECT ${LISTING_COLUMNS}, code
    FROM listings LEFT JOIN listing_codes ON listing_id = listings.id
    WHERE listings.owner_id = ${ownerId} AND NOT is_deleted
    ORDER BY created_at, length(code), code, listings.id
    LIMIT ${range?.rowCount} OFFSET ${range?.offset}`)
}
