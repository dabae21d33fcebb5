import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type { Notification } from '@pulang/shared/contracts/notifications'
import { LOCALES, type Locale } from '@pulang/shared/rules/locale'
import { RETENTION } from '@pulang/shared/rules/privacy'
import { truncateText } from '@pulang/shared/rules/text'
import { subDays } from 'date-fns/subDays'
import type { Transaction } from '../db/database'
import {
  countUnreadNotifications,
  deleteNotificationsBefore,
  insertNotifications,
  listNotifications,
  markNotificationsRead,
  type NotificationTarget,
} from '../db/notifications'
import { loadPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { PushQueue } from './push-queue'

// At four bytes a code point, these keep a payload well under the 4,096 bytes of APNs and FCM.
const MAX_TITLE_LENGTH = 100
const MAX_BODY_LENGTH = 240

interface NotificationRequest extends NotificationTarget {
  renderText: (locale: Locale) => { title: string; body: string }
  /** See `PushQueue.addToBatch`. */
  isPushBatched?: boolean
}

export class NotificationService {
  readonly pushQueue: PushQueue

  constructor(private readonly context: Context) {
    this.pushQueue = new PushQueue(context)
  }

  /** Stores the notifications and their push jobs in `transaction`; socket events follow the commit. */
  async notifyUsers(transaction: Transaction, request: NotificationRequest): Promise<void> {
    const { clock, eventBus, gateways } = this.context
    const texts = LOCALES.map((locale) => {
      const { title, body } = request.renderText(locale)
      return {
        locale,
        title: truncateText(title, MAX_TITLE_LENGTH),
        body: truncateText(body, MAX_BODY_LENGTH),
      }
    })
    const rows = await insertNotifications(transaction, request, texts, clock.now())

    if (gateways.push) {
      const notificationIds = rows.map((row) => row.id)
      if (request.isPushBatched) await this.pushQueue.addToBatch(transaction, notificationIds)
      else await this.pushQueue.enqueuePushes(transaction, notificationIds)
    }
    transaction.runAfterCommit(() => {
      for (const { userId, ...notification } of rows) {
        eventBus.publish('userEvent', userId, { type: 'notification.new', notification })
      }
    })
  }

  listNotifications(actor: Actor, query: PageQuery): Promise<Page<Notification>> {
    return loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listNotifications(this.context.database, actor.id, range),
      getCursor: (row) => [row.createdAt, row.id],
    })
  }

  countUnread(actor: Actor): Promise<{ count: number }> {
    return countUnreadNotifications(this.context.database, actor.id)
  }

  markRead(actor: Actor, until: string): Promise<void> {
    return markNotificationsRead(this.context.database, actor.id, new Date(until))
  }

  purgeOldNotifications(): Promise<void> {
    const { database, clock } = this.context
    return deleteNotificationsBefore(database, subDays(clock.now(), RETENTION.notificationDays))
  }
}
