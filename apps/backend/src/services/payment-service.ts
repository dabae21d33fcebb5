import type { Order, Shipping } from '@pulang/shared/contracts/orders'
import type { Transaction } from '../db/database'
import { listExpiredOrders, type OrderRow } from '../db/orders'
import { claimDueLookups, findOrderByReference, insertPayment, storeBill } from '../db/payments'
import type { PaymentCallback, PaymentGateway, PaymentStatus } from '../gateways/payment'
import { ApiError, requireFound } from '../lib/api-error'
import { applyGatewayTimeout } from '../lib/gateway-timeout'
import { PAYMENT_CALLBACK_PATH } from '../lib/shop/payment-links'
import type { Context } from './context'
import type { OrderMessageService } from './order-message-service'
import { addAttention, failPendingOrder, holdStock, modifyOrder } from './order-state'

const LOOKUP_BATCH_SIZE = 10

/** The only caller of the payment gateway, and the only code that marks an order paid. */
export class PaymentService {
  constructor(
    private readonly context: Context,
    private readonly messages: OrderMessageService,
  ) {}

  /** If the gateway fails, so does the order, which releases its stock at once. */
  async createBill(order: OrderRow, { name, phone }: Shipping, returnUrl: string): Promise<void> {
    const { database, settings } = this.context
    const request = {
      orderId: order.id,
      amountSen: order.totalSen,
      description: `Pulang #${order.number}`,
      buyer: { name, phone, email: order.receiptEmail ?? undefined },
      callbackUrl: `${settings.PUBLIC_URL}${PAYMENT_CALLBACK_PATH}`,
      returnUrl,
      expiresAt: new Date(order.expiresAt),
    }
    try {
      const bill = await this.callGateway((gateway) => gateway.create(request))
      await storeBill(database, order.id, bill)
    } catch (error) {
      // A concurrent request with the same order id may have obtained a bill.
      await modifyOrder(database, order.id, (transaction, current) =>
        current.paymentRef ? current : failPendingOrder(transaction, current, 'gateway_error'),
      )
      throw error
    }
  }

  async handleCallback(callback: PaymentCallback): Promise<void> {
    const event = await this.callGateway((gateway) => gateway.verifyCallback(callback))
    if (!event) throw new ApiError('INVALID_SIGNATURE')
    const { id } = requireFound(await findOrderByReference(this.context.database, event.reference))
    await this.applyStatus(id, event)
  }

  async lookUpPayment(orderId: string, reference: string): Promise<Order> {
    const status = await this.callGateway((gateway) => gateway.getStatus(reference))
    return this.applyStatus(orderId, status)
  }

  /** Looks up before expiring, so that a paid order whose callback was lost keeps its stock. */
  async settleOrders(): Promise<void> {
    const { database, clock, gateways } = this.context
    const now = clock.now()
    if (gateways.payment) await this.lookUpDuePayments(now)
    for (const { id } of await listExpiredOrders(database, now)) {
      await modifyOrder(database, id, (transaction, order) =>
        failPendingOrder(transaction, order, 'expired'),
      )
    }
  }

  // Stops at an empty batch, or at one that fails entirely, which means that the gateway is down.
  private async lookUpDuePayments(now: Date): Promise<void> {
    let results: PromiseSettledResult<Order>[]
    do {
      const dueOrders = await claimDueLookups(this.context.database, now, LOOKUP_BATCH_SIZE)
      results = await Promise.allSettled(
        dueOrders.map(({ id, paymentRef }) => this.lookUpPayment(id, paymentRef)),
      )
      for (const result of results) {
        if (result.status === 'fulfilled') continue
        this.context.logger.warn({ error: result.reason }, 'payment look-up failed')
      }
    } while (results.some(({ status }) => status === 'fulfilled'))
  }

  private applyStatus(orderId: string, payment: PaymentStatus): Promise<Order> {
    const { database, clock } = this.context
    return modifyOrder(database, orderId, async (transaction, order) => {
      if (payment.status === 'failed') return failPendingOrder(transaction, order, 'declined')
      if (payment.status !== 'paid') return order
      if (!(await insertPayment(transaction, orderId, payment, clock.now()))) return order

      const { transactionId, amountSen } = payment
      const credited = { ...order, payments: [...order.payments, { transactionId, amountSen }] }
      if (amountSen !== order.totalSen) return addAttention(credited, 'wrong_amount')
      if (order.paidAt) return addAttention(credited, 'paid_twice')
      if (order.status === 'cancelled') return addAttention(credited, 'refund_due')
      return this.markPaid(transaction, credited)
    })
  }

  private async markPaid(transaction: Transaction, order: OrderRow): Promise<OrderRow> {
    const paidOrder: OrderRow = {
      ...(await holdStock(transaction, order)),
      status: 'paid',
      failureReason: null,
      paidAt: this.context.clock.now().toISOString(),
    }
    await this.messages.announcePayment(transaction, paidOrder)
    if (!paidOrder.shipping) return addAttention(paidOrder, 'address_erased')
    return paidOrder.holdsStock ? paidOrder : addAttention(paidOrder, 'paid_without_stock')
  }

  private async callGateway<Result>(
    call: (gateway: PaymentGateway) => Promise<Result>,
  ): Promise<Result> {
    const { gateways, logger } = this.context
    if (!gateways.payment) throw new ApiError('FEATURE_UNAVAILABLE')
    try {
      return await applyGatewayTimeout(call(gateways.payment))
    } catch (error) {
      logger.warn({ error }, 'payment gateway call failed')
      throw new ApiError('PAYMENT_UNAVAILABLE')
    }
  }
}
