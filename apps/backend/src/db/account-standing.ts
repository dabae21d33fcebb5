import type { AccountStanding } from '@pulang/shared/contracts/moderation'
import type { FlagReason } from '@pulang/shared/rules/moderation'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { buildOlderThanCondition } from './fragments'

const STANDING_QUERY = sql`
  SELECT id, display_name, lister_type, is_verified, role, created_at, suspended_at,
    deletion_requested_at IS NOT NULL AS is_pending_deletion,
    (SELECT count(published_at) FROM listings WHERE owner_id = users.id) AS listing_count,
    (SELECT count(adopted_at) FROM listings WHERE owner_id = users.id) AS adopted_count,
    (SELECT count(*) FROM reports WHERE owner_id = users.id) AS report_count,
    (
      SELECT json_build_object(
        'open', count(*) FILTER (WHERE status = 'open'),
        'actioned', count(*) FILTER (WHERE status = 'actioned'),
        'dismissed', count(*) FILTER (WHERE status = 'dismissed'))
      FROM moderation_cases WHERE user_id = users.id
    ) AS case_counts
  FROM users`

export function findStanding(
  database: Queryable,
  userId: string,
): Promise<AccountStanding | undefined> {
  return database.queryOptional(sql`${STANDING_QUERY} WHERE id = ${userId}`)
}

export function lockStanding(
  transaction: Transaction,
  userId: string,
): Promise<AccountStanding | undefined> {
  return transaction.queryOptional(sql`${STANDING_QUERY} WHERE id = ${userId} FOR NO KEY UPDATE`)
}

export function listStandings(
  database: Queryable,
  searchText: string,
  { cursor, rowCount }: PageRange,
): Promise<AccountStanding[]> {
  const condition = searchText
    ? sql`strpos(lower(display_name), lower(${searchText})) > 0`
    : sql`(lister_type <> 'individual' OR suspended_at IS NOT NULL)`
  return database.queryRows(sql`
    ${STANDING_QUERY}
    WHERE ${condition} AND ${buildOlderThanCondition(sql`created_at, id`, cursor)}
    ORDER BY created_at DESC, id DESC LIMIT ${rowCount}`)
}

export async function updateSuspension(
  transaction: Transaction,
  userId: string,
  suspension: { reason: FlagReason; suspendedAt: Date } | null,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE users
    SET suspended_at = ${suspension?.suspendedAt}, suspension_reason = ${suspension?.reason}
    WHERE id = ${userId}`)
}

export async function updateVerification(
  transaction: Transaction,
  userId: string,
  isVerified: boolean,
): Promise<void> {
  await transaction.execute(sql`UPDATE users SET is_verified = ${isVerified} WHERE id = ${userId}`)
}
