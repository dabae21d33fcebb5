import type { Transaction } from '../db/database'
import { enqueueJob, type JobType } from '../db/job-queue'
import { findOrder, markReceiptSent, type OrderRow } from '../db/orders'
import { findUser } from '../db/users'
import { buildOrderPath } from '../lib/app-paths'
import { applyGatewayTimeout } from '../lib/gateway-timeout'
import {
  renderMailReceipt,
  renderOrderNotification,
  renderSmsReceipt,
  type OrderEvent,
} from '../lib/shop/order-texts'
import type { Context } from './context'
import type { NotificationService } from './notification-service'
import { toOrder } from './order-views'

export const SEND_RECEIPT_JOB: JobType<{ orderId: string }> = { name: 'send_receipt' }

/** Receipts and notifications for the buyer. */
export class OrderMessageService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  async announcePayment(transaction: Transaction, order: OrderRow): Promise<void> {
    await enqueueJob(transaction, SEND_RECEIPT_JOB, { orderId: order.id })
    await this.notifyBuyer(transaction, order, order.holdsStock ? 'paid' : 'paidWithoutStock')
  }

  async notifyBuyer(transaction: Transaction, order: OrderRow, event: OrderEvent): Promise<void> {
    if (!order.userId) return
    await this.notifications.notifyUsers(transaction, {
      userIds: [order.userId],
      category: 'orders',
      path: buildOrderPath(order.id),
      collapseKey: `order:${order.id}`,
      renderText: (locale) => renderOrderNotification(locale, toOrder(order), event),
    })
  }

  /** A buyer who signed in by mobile number and gave no email receives a short receipt by SMS. */
  async sendReceipt(orderId: string): Promise<void> {
    const { database, gateways, settings } = this.context
    const row = await findOrder(database, orderId)
    if (!row?.userId || row.isReceiptSent) return
    const buyer = await findUser(database, row.userId)
    if (!buyer) return

    if (row.receiptEmail && gateways.mail) {
      const receipt = renderMailReceipt(buyer.locale, toOrder(row), settings)
      await applyGatewayTimeout(gateways.mail.send({ to: row.receiptEmail, ...receipt }))
    } else if (buyer.phoneVerified && gateways.sms) {
      const text = renderSmsReceipt(buyer.locale, toOrder(row))
      await applyGatewayTimeout(gateways.sms.send({ to: buyer.authId, text }))
    } else {
      return
    }
    await markReceiptSent(database, orderId)
  }
}
