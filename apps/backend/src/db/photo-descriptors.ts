import sql from 'sql-template-tag'
import type { Queryable } from './database'

export function listUndescribedPhotos(
  database: Queryable,
  photoIds: string[],
  minEdge: number,
): Promise<{ id: string; key: string }[]> {
  return database.queryRows(sql`
    SELECT id, key FROM photos
    WHERE id = ANY(${photoIds}::uuid[]) AND least(width, height) >= ${minEdge}
      AND NOT EXISTS (SELECT FROM photo_descriptors WHERE photo_id = id)`)
}

/** Does nothing if the photo has been deleted or described in the meantime. */
export async function insertDescriptor(
  database: Queryable,
  photoId: string,
  descriptor: Int8Array,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO photo_descriptors (photo_id, descriptor)
    SELECT id, ${Buffer.from(descriptor)} FROM photos WHERE id = ${photoId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`)
}

export async function findDescriptors(
  database: Queryable,
  photoIds: string[],
): Promise<Map<string, Int8Array>> {
  const rows = await database.queryRows<{ photoId: string; descriptor: Buffer }>(sql`
    SELECT photo_id, descriptor FROM photo_descriptors WHERE photo_id = ANY(${photoIds}::uuid[])`)
  return new Map(rows.map(({ photoId, descriptor }) => [photoId, new Int8Array(descriptor)]))
}
