import type { FlagTarget } from '@pulang/shared/contracts/flags'
import type { FlagTargetType, HideableType } from '@pulang/shared/rules/moderation'
import sql, { type Sql } from 'sql-template-tag'
import type { Transaction } from './database'

export interface TargetRow extends FlagTarget {
  /** The item's owner, or the flagged participant. */
  userId: string
  name: string
  description: string
  /** Other users can see the item, unless it is hidden. */
  isPublished: boolean
  isHidden: boolean
  isDeleted: boolean
}

export interface HideableRow extends TargetRow {
  targetType: HideableType
}

export function isHideable(target: TargetRow): target is HideableRow {
  return target.targetType !== 'conversation'
}

const TARGET_TABLES: Record<HideableType, Sql> = {
  listing: sql`listings`,
  report: sql`reports`,
  showcase: sql`showcases`,
}

/** Joins the item that the query's `target_type` and `target_id` columns name. */
export const TARGET_JOIN = sql`
  LEFT JOIN LATERAL (
    SELECT name, description, is_hidden, is_deleted, photo_ids, fee_sen,
      ARRAY[breed, city, state] || summary_points AS details
    FROM listings WHERE target_type = 'listing' AND listings.id = target_id
    UNION ALL
    SELECT pet_name, description, is_hidden, false, photo_ids, 0, ARRAY[place_label, city, state]
    FROM reports WHERE target_type = 'report' AND reports.id = target_id
    UNION ALL
    SELECT name, story, is_hidden, is_deleted, photo_ids, 0, ARRAY[breed]
    FROM showcases WHERE target_type = 'showcase' AND showcases.id = target_id
  ) AS target ON true`

/**
 * The row lock serialises flags, decisions and the owner's edits. A conversation is found only
 * through one of its participants, `viewerId`, and its `userId` is the other one.
 */
export async function lockTarget(
  transaction: Transaction,
  { targetType, targetId }: FlagTarget,
  viewerId: string,
): Promise<TargetRow | undefined> {
  const queries: Record<FlagTargetType, Sql> = {
    listing: sql`
      SELECT owner_id AS user_id, name, description, is_hidden, is_deleted,
        status IN ('available', 'reserved', 'adopted') AS is_published
      FROM listings WHERE id = ${targetId}`,
    report: sql`
      SELECT owner_id AS user_id, coalesce(pet_name, '') AS name, description, is_hidden,
        false AS is_deleted, status <> 'closed' AS is_published
      FROM reports WHERE id = ${targetId}`,
    showcase: sql`
      SELECT owner_id AS user_id, name, story AS description, is_hidden, is_deleted,
        is_public AS is_published
      FROM showcases WHERE id = ${targetId}`,
    conversation: sql`
      SELECT CASE owner_id WHEN ${viewerId} THEN enquirer_id ELSE owner_id END AS user_id,
        '' AS name, '' AS description, false AS is_hidden, false AS is_deleted, true AS is_published
      FROM conversations WHERE id = ${targetId} AND ${viewerId} IN (owner_id, enquirer_id)`,
  }
  const row = await transaction.queryOptional<Omit<TargetRow, keyof FlagTarget>>(
    sql`${queries[targetType]} FOR NO KEY UPDATE`,
  )
  return row && { ...row, targetType, targetId }
}

export async function updateTargetHidden(
  transaction: Transaction,
  { targetType, targetId }: HideableRow,
  isHidden: boolean,
): Promise<void> {
  const table = TARGET_TABLES[targetType]
  await transaction.execute(sql`UPDATE ${table} SET is_hidden = ${isHidden} WHERE id = ${targetId}`)
}

/** Removes other users' notifications that quote the item at `path`, such as nearby alerts. */
export async function deleteQuotingNotifications(
  transaction: Transaction,
  ownerId: string,
  path: string,
): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM notifications WHERE source_user_id = ${ownerId} AND path = ${path}`)
}
