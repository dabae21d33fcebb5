import type { Showcase, ShowcaseFields } from '@pulang/shared/contracts/showcases'
import sql, { type Sql } from 'sql-template-tag'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'
import { buildPhotosJson, type PhotoRow } from './photos'

export interface ShowcaseRow extends Omit<Showcase, 'photos' | 'shareUrl'> {
  photos: PhotoRow[]
}

const FIELD_COLUMNS = sql`
  name, species, breed, gender, colours, birthday, story, photo_ids`

const SELECT_SHOWCASES = sql`
  SELECT id, owner_id, version, is_public, is_hidden OR NOT owner_is_active AS is_hidden,
    ${FIELD_COLUMNS}, ${buildPhotosJson(sql`photo_ids`)} AS photos
  FROM showcases WHERE NOT is_deleted`

function buildFieldValues(fields: ShowcaseFields): Sql {
  return sql`
    ${fields.name}, ${fields.species}, ${fields.breed}, ${fields.gender}, ${fields.colours},
    ${fields.birthday}, ${fields.story}, ${fields.photoIds}`
}

export interface NewShowcaseRecord extends ShowcaseFields {
  id: string
  sourceListingId?: string
}

/** Returns false if the id is taken. */
export async function insertShowcase(
  transaction: Transaction,
  ownerId: string,
  record: NewShowcaseRecord,
  now: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    INSERT INTO showcases (id, owner_id, source_listing_id, is_public, created_at, ${FIELD_COLUMNS})
    VALUES (${record.id}, ${ownerId}, ${record.sourceListingId}, ${record.isPublic}, ${now},
      ${buildFieldValues(record)})
    ON CONFLICT (id) DO NOTHING`)
  return rowCount > 0
}

/** A change of `isPublic` alone keeps the version, so it cannot conflict with a queued edit. */
export async function updateShowcase(
  transaction: Transaction,
  showcaseId: string,
  fields: ShowcaseFields,
): Promise<void> {
  const values = buildFieldValues(fields)
  await transaction.execute(sql`
    UPDATE showcases SET
      version = CASE WHEN (${FIELD_COLUMNS}) IS DISTINCT FROM (${values})
        THEN version + 1 ELSE version END,
      is_public = ${fields.isPublic},
      (${FIELD_COLUMNS}) = (${values})
    WHERE id = ${showcaseId}`)
}

/**
 * A profile that has a moderation case keeps a row with its name. Clients choose ids, so without
 * that row a hidden profile could be created again at the same share address.
 */
export async function deleteShowcase(transaction: Transaction, showcaseId: string): Promise<void> {
  const retainedCount = await transaction.execute(sql`
    UPDATE showcases SET is_deleted = true, is_public = false, source_listing_id = NULL, breed = '',
      gender = 'unknown', colours = '{}', birthday = NULL, story = '', photo_ids = '{}'
    WHERE id = ${showcaseId} AND EXISTS (
      SELECT FROM moderation_cases WHERE target_type = 'showcase' AND target_id = showcases.id
    )`)
  if (retainedCount > 0) return
  await transaction.execute(sql`DELETE FROM showcases WHERE id = ${showcaseId}`)
}

export function findShowcase(
  database: Queryable,
  showcaseId: string,
): Promise<ShowcaseRow | undefined> {
  return database.queryOptional(sql`${SELECT_SHOWCASES} AND id = ${showcaseId}`, {
    prepared: true,
  })
}

export async function lockShowcase(
  transaction: Transaction,
  showcaseId: string,
): Promise<ShowcaseRow | undefined> {
  await transaction.execute(sql`SELECT FROM showcases WHERE id = ${showcaseId} FOR UPDATE`)
  return findShowcase(transaction, showcaseId)
}

export function listShowcases(database: Queryable, ownerId: string): Promise<ShowcaseRow[]> {
  return database.queryRows(
    sql`${SELECT_SHOWCASES} AND owner_id = ${ownerId} ORDER BY created_at DESC, id`,
    { prepared: true },
  )
}

export async function countShowcases(database: Queryable, ownerId: string): Promise<number> {
  return countRows(database, sql`showcases WHERE owner_id = ${ownerId} AND NOT is_deleted`)
}

export function findShowcaseBySource(
  database: Queryable,
  ownerId: string,
  listingId: string,
): Promise<ShowcaseRow | undefined> {
  return database.queryOptional(sql`
    ${SELECT_SHOWCASES} AND source_listing_id = ${listingId} AND owner_id = ${ownerId}`)
}

export async function isRecordedAdopter(
  database: Queryable,
  userId: string,
  listingId: string,
): Promise<boolean> {
  const row = await database.queryOptional(sql`
    SELECT FROM listings WHERE id = ${listingId} AND adopter_id = ${userId}`)
  return row !== undefined
}
