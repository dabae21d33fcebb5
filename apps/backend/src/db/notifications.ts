import type { Notification, NotificationCategory } from '@pulang/shared/contracts/notifications'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable } from './database'
import { buildOlderThanCondition } from './fragments'

const NOTIFICATION_COLUMNS = sql`id, category, title, body, path, is_read, created_at`

export interface NotificationTarget {
  userIds: string[]
  category: NotificationCategory
  /** The deep-link path to open, for example `/pets/{id}`. */
  path: string
  /** The user whose name or words the text quotes, so that erasure removes the notification. */
  sourceUserId?: string
  /** A later notification with the same key replaces the earlier one in a user's list. */
  collapseKey?: string
}

/** Inserts one row per active user, each with the text for that user's locale. */
export function insertNotifications(
  database: Queryable,
  target: NotificationTarget,
  texts: { locale: string; title: string; body: string }[],
  now: Date,
): Promise<(Notification & { userId: string })[]> {
  // The subquery hides the array's length, which would make PostgreSQL plan each execution again.
  const query = sql`
    INSERT INTO notifications
      (user_id, source_user_id, category, collapse_key, title, body, path, created_at)
    SELECT users.id, ${target.sourceUserId}, ${target.category}, ${target.collapseKey},
      texts.title, texts.body, ${target.path}, ${now}
    FROM users
    JOIN json_to_recordset(${JSON.stringify(texts)}) AS texts (locale text, title text, body text)
      USING (locale)
    WHERE users.id = ANY((SELECT ${target.userIds}::uuid[])::uuid[]) AND users.is_active
    ON CONFLICT (user_id, collapse_key) DO UPDATE SET
      source_user_id = excluded.source_user_id, title = excluded.title, body = excluded.body,
      path = excluded.path, created_at = excluded.created_at, is_read = false
    RETURNING user_id, ${NOTIFICATION_COLUMNS}`
  return database.queryRows(query, { prepared: true })
}

export function listNotifications(
  database: Queryable,
  userId: string,
  { cursor, rowCount }: PageRange,
): Promise<Notification[]> {
  return database.queryRows(
    sql`
      SELECT ${NOTIFICATION_COLUMNS} FROM notifications
      WHERE user_id = ${userId} AND ${buildOlderThanCondition(sql`created_at, id`, cursor)}
      ORDER BY created_at DESC, id DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}

export function countUnreadNotifications(
  database: Queryable,
  userId: string,
): Promise<{ count: number }> {
  return database.queryOne(
    sql`SELECT count(*) FROM notifications WHERE user_id = ${userId} AND NOT is_read`,
    { prepared: true },
  )
}

export async function markNotificationsRead(
  database: Queryable,
  userId: string,
  until: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND NOT is_read AND created_at <= ${until}`)
}

export async function markCollapsedNotificationRead(
  database: Queryable,
  userId: string,
  collapseKey: string,
): Promise<void> {
  await database.execute(
    sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND collapse_key = ${collapseKey} AND NOT is_read`,
    { prepared: true },
  )
}

export async function deleteMessageNotifications(
  database: Queryable,
  userId: string,
  senderId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM notifications
    WHERE user_id = ${userId} AND source_user_id = ${senderId} AND category = 'messages'`)
}

export async function deleteNotificationsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.execute(sql`DELETE FROM notifications WHERE created_at < ${cutoff}`)
}
