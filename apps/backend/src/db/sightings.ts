import type { NewSighting, Sighting } from '@pulang/shared/contracts/sightings'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'
import { buildOlderThanCondition } from './fragments'
import { buildPhotoReferenceJson } from './photos'

interface SightingSource {
  reportId: string
  /** null for a sighting added without an account. */
  userId: string | null
}

/** Returns false if the id is taken. */
export async function insertSighting(
  transaction: Transaction,
  sighting: NewSighting & SightingSource,
  now: Date,
): Promise<boolean> {
  const insertedCount = await transaction.execute(sql`
    INSERT INTO sightings
      (id, report_id, user_id, photo_id, seen_at, lat, lng, place_label, note, created_at)
    VALUES (${sighting.id}, ${sighting.reportId}, ${sighting.userId}, ${sighting.photoId},
      ${sighting.seenAt}, ${sighting.lat}, ${sighting.lng}, ${sighting.placeLabel},
      ${sighting.note}, ${now})
    ON CONFLICT (id) DO NOTHING`)
  return insertedCount > 0
}

export function findSightingSource(
  database: Queryable,
  sightingId: string,
): Promise<SightingSource | undefined> {
  return database.queryOptional(sql`
    SELECT report_id, user_id FROM sightings WHERE id = ${sightingId}`)
}

export function countSightings(
  database: Queryable,
  { reportId, userId }: SightingSource,
  since: Date,
): Promise<number> {
  return countRows(
    database,
    sql`sightings
    WHERE report_id = ${reportId} AND user_id IS NOT DISTINCT FROM ${userId}
      AND created_at > ${since}`,
  )
}

/** Omits the sightings of suspended accounts and of accounts awaiting deletion. */
export function listSightings(
  database: Queryable,
  reportId: string,
  { cursor, rowCount }: PageRange,
): Promise<Sighting[]> {
  return database.queryRows(sql`
    SELECT sightings.id, seen_at, lat, lng, place_label, note, users.display_name AS witness_name,
      ${buildPhotoReferenceJson(sql`photo_id`)} AS photo
    FROM sightings LEFT JOIN users ON users.id = user_id
    WHERE report_id = ${reportId} AND users.is_active IS NOT false
      AND ${buildOlderThanCondition(sql`seen_at, sightings.id`, cursor)}
    ORDER BY seen_at DESC, sightings.id DESC LIMIT ${rowCount}`)
}

/** Returns false if the report has no such sighting. */
export async function deleteSighting(
  transaction: Transaction,
  reportId: string,
  sightingId: string,
): Promise<boolean> {
  const deletedCount = await transaction.execute(sql`
    DELETE FROM sightings WHERE id = ${sightingId} AND report_id = ${reportId}`)
  return deletedCount > 0
}

export async function updateAnonymousSightings(
  database: Queryable,
  reportId: string,
  isAllowed: boolean,
): Promise<void> {
  await database.execute(sql`
    UPDATE reports SET allows_anonymous_sightings = ${isAllowed} WHERE id = ${reportId}`)
}
