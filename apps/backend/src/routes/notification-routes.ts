import { notificationsApi } from '@pulang/shared/contracts/notifications'
import type { NotificationService } from '../services/notification-service'
import type { PushService } from '../services/push-service'
import { defineRoute, type Route } from './route'

export function createNotificationRoutes(
  notifications: NotificationService,
  push: PushService,
): Route[] {
  return [
    defineRoute(notificationsApi.registerDevice, ({ actor, body }) =>
      push.registerDevice(actor, body),
    ),
    defineRoute(notificationsApi.listNotifications, ({ actor, query }) =>
      notifications.listNotifications(actor, query),
    ),
    defineRoute(notificationsApi.countUnreadNotifications, ({ actor }) =>
      notifications.countUnread(actor),
    ),
    defineRoute(notificationsApi.markNotificationsRead, ({ actor, body }) =>
      notifications.markRead(actor, body.until),
    ),
  ]
}
