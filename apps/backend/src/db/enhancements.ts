import sql from 'sql-template-tag'
import type { Queryable } from './database'

export async function findOriginalPhotoId(
  database: Queryable,
  enhancedPhotoId: string,
): Promise<string | undefined> {
  const row = await database.queryOptional<{ photoId: string }>(sql`
    SELECT photo_id FROM photo_attachments
    WHERE subject_type = 'enhancement' AND subject_id = ${enhancedPhotoId}`)
  return row?.photoId
}
