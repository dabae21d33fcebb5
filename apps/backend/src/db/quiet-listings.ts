import type { ListingSelection } from '@pulang/shared/contracts/listings'
import sql, { type Sql } from 'sql-template-tag'
import type { Queryable, Transaction } from './database'
import { buildEnquiryCondition } from './enquirers'
import { buildSelectionCondition, IS_QUIET } from './own-listings'

function buildReminderDueCondition(quietSince: Date): Sql {
  return sql`
    visible_status = 'available' AND updated_at <= ${quietSince} AND NOT ${IS_QUIET}
    AND NOT EXISTS (
      SELECT FROM conversations
      WHERE ${buildEnquiryCondition(sql`listings.id`)} AND last_message_at > ${quietSince})`
}

/** Returns the owners with a listing to ask about, except those asked after `askedSince`. */
export async function listOwnersToRemind(
  database: Queryable,
  { quietSince, askedSince }: { quietSince: Date; askedSince: Date },
): Promise<string[]> {
  const rows = await database.queryRows<{ ownerId: string }>(sql`
    SELECT owner_id FROM listings WHERE ${buildReminderDueCondition(quietSince)}
    EXCEPT SELECT owner_id FROM listings WHERE availability_asked_at > ${askedSince}`)
  return rows.map((row) => row.ownerId)
}

/** Returns the listings that this call marked, so a concurrent or repeated call returns none. */
export function markAvailabilityAsked(
  transaction: Transaction,
  ownerId: string,
  { quietSince, now }: { quietSince: Date; now: Date },
): Promise<{ name: string }[]> {
  return transaction.queryRows(sql`
    UPDATE listings SET availability_asked_at = ${now}
    WHERE owner_id = ${ownerId} AND ${buildReminderDueCondition(quietSince)}
    RETURNING name`)
}

/** Returns the number of quiet listings confirmed. Their order in Browse does not change. */
export function confirmQuietListings(
  database: Queryable,
  ownerId: string,
  selection: ListingSelection,
  now: Date,
): Promise<number> {
  return database.execute(sql`
    UPDATE listings SET updated_at = ${now}
    WHERE ${buildSelectionCondition(ownerId, selection)} AND ${IS_QUIET}`)
}
