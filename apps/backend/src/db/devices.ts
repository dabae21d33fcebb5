import type { Device } from '@pulang/shared/contracts/notifications'
import sql from 'sql-template-tag'
import type { PushMessage } from '../gateways/push'
import type { Queryable } from './database'
import type { Actor } from './sessions'

/** A token belongs to one user: registering it again moves it to the latest session. */
export async function upsertDevice(
  database: Queryable,
  actor: Actor,
  device: Device,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO devices (token, platform, user_id, session_id)
    VALUES (${device.token}, ${device.platform}, ${actor.id}, ${actor.sessionId})
    ON CONFLICT (token) DO UPDATE SET
      platform = excluded.platform, user_id = excluded.user_id, session_id = excluded.session_id`)
}

export async function deleteDevices(database: Queryable, deviceIds: string[]): Promise<void> {
  await database.execute(sql`DELETE FROM devices WHERE id = ANY(${deviceIds}::uuid[])`)
}

/** Returns one message per notification and device, for users whose settings allow the push. */
export function listPushMessages(
  database: Queryable,
  notificationIds: string[],
): Promise<(PushMessage & { deviceId: string })[]> {
  return database.queryRows(sql`
    SELECT devices.id AS device_id, token, platform, notifications.id AS notification_id,
      title, body, path
    FROM notifications
    JOIN users ON users.id = notifications.user_id
    JOIN devices ON devices.user_id = notifications.user_id
    WHERE notifications.id = ANY(${notificationIds}::uuid[])
      AND users.push_opt_in AND category <> ALL(users.muted_categories)`)
}
