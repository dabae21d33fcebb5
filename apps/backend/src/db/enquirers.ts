import type { PublicUser } from '@pulang/shared/contracts/account'
import sql, { type Sql } from 'sql-template-tag'
import type { TimeCursor } from '../lib/pagination'
import type { Queryable } from './database'
import { buildOlderThanCondition } from './fragments'
import { PUBLIC_USER_JSON } from './users'

/** Matches the `conversations` rows about a listing; `listingId` is an id or a column. */
export function buildEnquiryCondition(listingId: string | Sql): Sql {
  return sql`subject_type = 'listing' AND subject_id = ${listingId}`
}

const IS_BLOCKED_BY_OWNER = sql`
  EXISTS (SELECT FROM blocks WHERE blocker_id = owner_id AND blocked_id = enquirer_id)`

const HAS_BLOCKED_OWNER = sql`
  EXISTS (SELECT FROM blocks WHERE blocker_id = enquirer_id AND blocked_id = owner_id)`

/** An enquirer who blocked the owner is included, since omitting them would reveal the block. */
export function listEnquirers(
  database: Queryable,
  listingId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<{ enquirer: PublicUser; lastMessageAt: string }[]> {
  return database.queryRows(sql`
    SELECT ${PUBLIC_USER_JSON} AS enquirer, last_message_at
    FROM conversations JOIN users ON users.id = enquirer_id
    WHERE ${buildEnquiryCondition(listingId)} AND users.is_active AND NOT ${IS_BLOCKED_BY_OWNER}
      AND ${buildOlderThanCondition(sql`last_message_at, enquirer_id`, cursor)}
    ORDER BY last_message_at DESC, enquirer_id DESC LIMIT ${rowCount}`)
}

/** `isBlocked` covers a block in either direction. */
export function listEnquiries(
  database: Queryable,
  listingId: string,
): Promise<{ enquirerId: string; isBlocked: boolean }[]> {
  return database.queryRows(sql`
    SELECT enquirer_id, ${IS_BLOCKED_BY_OWNER} OR ${HAS_BLOCKED_OWNER} AS is_blocked
    FROM conversations WHERE ${buildEnquiryCondition(listingId)}`)
}
