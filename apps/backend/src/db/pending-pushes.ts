import sql from 'sql-template-tag'
import type { Transaction } from './database'

export async function insertPendingPushes(
  transaction: Transaction,
  notificationIds: string[],
): Promise<void> {
  await transaction.execute(
    sql`INSERT INTO pending_pushes SELECT unnest(${notificationIds}::uuid[])`,
    { prepared: true },
  )
}

/** Removes every pending push, and returns the distinct notification ids. */
export async function takePendingPushes(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.queryRows<{ notificationId: string }>(
    sql`DELETE FROM pending_pushes RETURNING notification_id`,
  )
  return [...new Set(rows.map((row) => row.notificationId))]
}
