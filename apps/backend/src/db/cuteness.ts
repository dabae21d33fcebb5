import type { CutenessResult } from '@pulang/shared/contracts/assistant'
import sql, { type Sql } from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { buildOlderThanCondition, joinConditions } from './fragments'
import { buildPhotoJson, type PhotoRow } from './photos'

export interface CutenessRow extends Omit<CutenessResult, 'photo'> {
  photo: PhotoRow
}

/** Scoring a photo again without `petId` keeps the pet that it was scored for. */
export async function upsertCutenessResult(
  transaction: Transaction,
  result: Omit<CutenessResult, 'photo'> & { ownerId: string; petId?: string },
): Promise<void> {
  const { id, ownerId, petId, score, tips, factorPoints, scoredAt } = result
  await transaction.execute(sql`
    UPDATE photos SET cuteness_score = ${score}, cuteness_tips = ${tips} WHERE id = ${id}`)
  await transaction.execute(sql`
    INSERT INTO cuteness_results (photo_id, owner_id, pet_id, factor_points, scored_at)
    VALUES (${id}, ${ownerId}, ${petId}, ${JSON.stringify(factorPoints)}, ${scoredAt})
    ON CONFLICT (photo_id) DO UPDATE SET
      pet_id = coalesce(excluded.pet_id, cuteness_results.pet_id),
      factor_points = excluded.factor_points,
      scored_at = excluded.scored_at`)
}

/** A pet's history holds the photos that were scored for it, and the scored photos that it shows. */
function buildPetCondition(petId: string): Sql {
  return sql`(pet_id = ${petId} OR photo_id IN (
    SELECT photo_id FROM photo_attachments
    WHERE subject_type IN ('listing', 'showcase') AND subject_id = ${petId}))`
}

export function listCutenessResults(
  database: Queryable,
  { ownerId, petId }: { ownerId: string; petId?: string },
  { cursor, rowCount }: PageRange,
): Promise<CutenessRow[]> {
  const conditions = joinConditions([
    sql`results.owner_id = ${ownerId}`,
    buildOlderThanCondition(sql`scored_at, photo_id`, cursor),
    petId && buildPetCondition(petId),
  ])
  return database.queryRows(sql`
    SELECT photo_id AS id, ${buildPhotoJson(sql`photo_id`)} AS photo,
      cuteness_score AS score, cuteness_tips AS tips, factor_points, scored_at
    FROM cuteness_results AS results JOIN photos AS scored ON scored.id = photo_id
    WHERE ${conditions}
    ORDER BY scored_at DESC, photo_id DESC
    LIMIT ${rowCount}`)
}

/** Returns the ids of the photos whose results were deleted. */
export async function deleteCutenessResults(
  transaction: Transaction,
  ownerId: string,
  filter: { photoId: string } | { petId: string },
): Promise<string[]> {
  const condition =
    'photoId' in filter ? sql`photo_id = ${filter.photoId}` : buildPetCondition(filter.petId)
  const rows = await transaction.queryRows<{ id: string }>(sql`
    WITH deleted AS (
      DELETE FROM cuteness_results WHERE owner_id = ${ownerId} AND ${condition} RETURNING photo_id
    )
    UPDATE photos SET cuteness_score = NULL, cuteness_tips = NULL
    FROM deleted WHERE id = photo_id
    RETURNING id`)
  return rows.map(({ id }) => id)
}
