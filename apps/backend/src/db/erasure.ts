import sql from 'sql-template-tag'
import type { Queryable, Transaction } from './database'
import { MESSAGE_PHOTO_SUBJECT } from './messages'
import { anonymiseUserOrders } from './orders'

/** A repeated request keeps the first date, so it cannot postpone the erasure. */
export async function markDeletionRequested(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, ${now})
    WHERE id = ${userId}`)
}

export async function clearDeletionRequest(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`UPDATE users SET deletion_requested_at = NULL WHERE id = ${userId}`)
}

export function listDueAccounts(database: Queryable, cutoff: Date): Promise<{ id: string }[]> {
  return database.queryRows(sql`SELECT id FROM users WHERE deletion_requested_at <= ${cutoff}`)
}

/** Other people's messages and sightings go with the user's chats and reports. */
async function detachDependentPhotos(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM photo_attachments WHERE (subject_type, subject_id) IN (
      SELECT 'sighting', sightings.id FROM sightings JOIN reports ON reports.id = report_id
      WHERE owner_id = ${userId}
      UNION ALL
      SELECT ${MESSAGE_PHOTO_SUBJECT}::text, messages.id
      FROM messages JOIN inbox_entries ON inbox_entries.id = conversation_id
      WHERE user_id = ${userId} AND photo_id IS NOT NULL
    )`)
}

/** Returns the keys of the erased photos. Does nothing if the request has been cancelled. */
export async function eraseDueAccount(
  transaction: Transaction,
  userId: string,
  cutoff: Date,
): Promise<{ key: string }[]> {
  const account = await transaction.queryOptional<{ authId: string }>(sql`
    SELECT auth_id FROM users WHERE id = ${userId} AND deletion_requested_at <= ${cutoff} FOR UPDATE`)
  if (!account) return []

  const photos = await transaction.queryRows<{ key: string }>(sql`
    SELECT key FROM photos WHERE owner_id = ${userId}`)
  await anonymiseUserOrders(transaction, userId)
  await detachDependentPhotos(transaction, userId)
  await transaction.execute(sql`DELETE FROM sign_in_challenges WHERE auth_id = ${account.authId}`)
  // Every other row of the account follows through ON DELETE CASCADE.
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`)
  return photos
}
