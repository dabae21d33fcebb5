import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { idSchema, pageQuerySchema, timestampSchema } from './fields'

/** Push can be muted per category; the in-app list always receives every notification. */
export const NOTIFICATION_CATEGORIES = [
  'messages',
  'lostFound',
  'adoption',
  'orders',
  'account',
] as const
export const notificationCategorySchema = z.enum(NOTIFICATION_CATEGORIES)
export type NotificationCategory = z.output<typeof notificationCategorySchema>

const notificationSchema = z.object({
  id: idSchema,
  category: notificationCategorySchema,
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The deep-link path that the notification opens'),
  isRead: z.boolean(),
  createdAt: timestampSchema,
})
export type Notification = z.output<typeof notificationSchema>

const deviceSchema = z.object({
  token: z.string().regex(/^[\x20-\x7e]{1,1024}$/),
  platform: z.enum(['ios', 'android', 'web']),
})
export type Device = z.output<typeof deviceSchema>

export const notificationsApi = {
  registerDevice: defineEndpoint({
    method: 'post',
    path: '/me/devices',
    summary: 'Register a push token until this session ends',
    access: 'member',
    body: deviceSchema,
    status: 201,
  }),
  listNotifications: defineEndpoint({
    method: 'get',
    path: '/me/notifications',
    summary: 'List notifications, newest first',
    access: 'member',
    query: pageQuerySchema,
    page: notificationSchema,
  }),
  countUnreadNotifications: defineEndpoint({
    method: 'get',
    path: '/me/notifications/unread',
    summary: 'Count unread notifications',
    access: 'member',
    data: z.object({ count: z.int() }),
  }),
  markNotificationsRead: defineEndpoint({
    method: 'post',
    path: '/me/notifications/read',
    summary: 'Mark notifications created up to a time as read',
    access: 'member',
    body: z.object({ until: timestampSchema }),
  }),
}
