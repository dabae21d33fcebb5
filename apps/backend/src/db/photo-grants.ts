import sql from 'sql-template-tag'
import type { Queryable } from './database'

/** An existing grant keeps its id, so that a refresh does not reload the photo. */
export function upsertPhotoGrants(
  database: Queryable,
  sessionId: string,
  photoIds: string[],
  expiresAt: Date,
): Promise<{ id: string; photoId: string }[]> {
  // The order keeps concurrent requests of one session from deadlocking.
  return database.queryRows(sql`
    INSERT INTO photo_grants (session_id, photo_id, expires_at)
    SELECT ${sessionId}, id, ${expiresAt} FROM photos WHERE id = ANY(${photoIds}::uuid[]) ORDER BY id
    ON CONFLICT (session_id, photo_id) DO UPDATE SET expires_at = excluded.expires_at
    RETURNING id, photo_id`)
}

export function findGrantedPhoto(
  database: Queryable,
  grantId: string,
  now: Date,
): Promise<{ key: string } | undefined> {
  return database.queryOptional(sql`
    SELECT key FROM photo_grants
    JOIN photos ON photos.id = photo_id
    JOIN sessions ON sessions.id = session_id
    JOIN users ON users.id = sessions.user_id
    WHERE photo_grants.id = ${grantId} AND photo_grants.expires_at > ${now} AND role <> 'member'`)
}

export async function deleteExpiredGrants(database: Queryable, now: Date): Promise<void> {
  await database.execute(sql`DELETE FROM photo_grants WHERE expires_at <= ${now}`)
}
