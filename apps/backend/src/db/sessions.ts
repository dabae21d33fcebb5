import type { Role } from '@pulang/shared/rules/roles'
import sql from 'sql-template-tag'
import type { Queryable } from './database'

/** The authenticated caller. It comes from the bearer token alone, never from request fields. */
export interface Actor {
  id: string
  sessionId: string
  role: Role
  isPendingDeletion: boolean
}

export function findActor(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<Actor | undefined> {
  return database.queryOptional(
    sql`
      SELECT users.id, sessions.id AS session_id, users.role,
        users.deletion_requested_at IS NOT NULL AS is_pending_deletion
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE token_hash = ${tokenHash} AND expires_at > ${now} AND users.suspended_at IS NULL`,
    { prepared: true },
  )
}

export async function insertSession(
  database: Queryable,
  session: { tokenHash: Buffer; userId: string; createdAt: Date; expiresAt: Date },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO sessions (token_hash, user_id, created_at, expires_at)
    VALUES (${session.tokenHash}, ${session.userId}, ${session.createdAt}, ${session.expiresAt})`)
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE id = ${sessionId}`)
}

/** Also deletes authorization codes, each of which could still become a session. */
export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`DELETE FROM authorization_codes WHERE user_id = ${userId}`)
  await database.execute(sql`DELETE FROM sessions WHERE user_id = ${userId}`)
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE expires_at <= ${now}`)
}
