import type { PublicUser } from '@pulang/shared/contracts/account'
import sql, { type Sql } from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import { buildRestriction } from './blocks'
import type { Queryable } from './database'
import { buildOlderThanCondition } from './fragments'
import { PUBLIC_USER_JSON } from './users'

/** Matches the `conversations` rows about a listing; `listingId` is an id or a column. */
export function buildEnquiryCondition(listingId: string | Sql): Sql {
  return sql`subject_type = 'listing' AND subject_id = ${listingId}`
}

const OWNER_RESTRICTION = buildRestriction(sql`owner_id`, sql`enquirer_id`)

/** An enquirer who blocked the owner is included, since omitting them would reveal the block. */
export function listEnquirers(
  database: Queryable,
  listingId: string,
  { cursor, rowCount }: PageRange,
): Promise<{ enquirer: PublicUser; lastMessageAt: string }[]> {
  return database.queryRows(sql`
    SELECT ${PUBLIC_USER_JSON} AS enquirer, last_message_at
    FROM conversations JOIN users ON users.id = enquirer_id
    WHERE ${buildEnquiryCondition(listingId)} AND users.is_active
      AND ${OWNER_RESTRICTION} IS DISTINCT FROM 'blocked'
      AND ${buildOlderThanCondition(sql`last_message_at, enquirer_id`, cursor)}
    ORDER BY last_message_at DESC, enquirer_id DESC LIMIT ${rowCount}`)
}

/** `isReachable` is false after a block in either direction, and for an inactive account. */
export function listEnquiries(
  database: Queryable,
  listingId: string,
): Promise<{ enquirerId: string; isReachable: boolean }[]> {
  return database.queryRows(sql`
    SELECT enquirer_id, ${OWNER_RESTRICTION} IS NULL AS is_reachable
    FROM conversations WHERE ${buildEnquiryCondition(listingId)}`)
}
