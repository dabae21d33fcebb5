import type { PublicUser } from '@pulang/shared/contracts/account'
import type { Restriction } from '@pulang/shared/contracts/conversations'
import sql, { type Sql } from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable } from './database'
import { buildOlderThanCondition } from './fragments'
import { PUBLIC_USER_JSON } from './users'

/** Why a user cannot write to a peer. Being blocked looks the same as a deactivated peer. */
export function buildRestriction(userId: Sql | string, peerId: Sql | string): Sql {
  return sql`CASE
    WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${peerId})
      THEN 'blocked'
    WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = ${peerId} AND blocked_id = ${userId})
      OR NOT (SELECT is_active FROM users WHERE id = ${peerId})
      THEN 'unavailable'
  END`
}

export async function findRestriction(
  database: Queryable,
  userId: string,
  peerId: string,
): Promise<Restriction> {
  const { restriction } = await database.queryOne<{ restriction: Restriction }>(
    sql`SELECT ${buildRestriction(userId, peerId)} AS restriction`,
    { prepared: true },
  )
  return restriction
}

export async function insertBlock(
  database: Queryable,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${blockerId}, ${blockedId}, ${now})
    ON CONFLICT DO NOTHING`)
}

export async function deleteBlock(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`)
}

export function listBlocks(
  database: Queryable,
  blockerId: string,
  { cursor, rowCount }: PageRange,
): Promise<{ blockedUser: PublicUser; createdAt: string }[]> {
  return database.queryRows(sql`
    SELECT ${PUBLIC_USER_JSON} AS blocked_user, blocks.created_at
    FROM blocks JOIN users ON users.id = blocked_id
    WHERE blocker_id = ${blockerId}
      AND ${buildOlderThanCondition(sql`blocks.created_at, blocked_id`, cursor)}
    ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT ${rowCount}`)
}
