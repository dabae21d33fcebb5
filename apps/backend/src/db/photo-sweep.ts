import sql from 'sql-template-tag'
import type { Queryable, Transaction } from './database'

const IS_UNATTACHED = sql`NOT EXISTS (SELECT FROM photo_attachments WHERE photo_id = photos.id)`

export async function deleteUnattachedPhotos(
  transaction: Transaction,
  createdBefore: Date,
  rowCount: number,
): Promise<{ key: string }[]> {
  const candidates = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM photos WHERE created_at < ${createdBefore} AND ${IS_UNATTACHED}
    LIMIT ${rowCount} FOR UPDATE SKIP LOCKED`)
  // A second statement sees attachments that committed while the first was taking its locks.
  return transaction.queryRows(sql`
    DELETE FROM photos WHERE id = ANY(${candidates.map(({ id }) => id)}::uuid[]) AND ${IS_UNATTACHED}
    RETURNING key`)
}

export async function filterKeysWithoutRow(database: Queryable, keys: string[]): Promise<string[]> {
  const rows = await database.queryRows<{ key: string }>(sql`
    SELECT key FROM unnest(${keys}::text[]) AS stored (key)
    WHERE NOT EXISTS (SELECT FROM photos WHERE photos.key = stored.key)`)
  return rows.map(({ key }) => key)
}
