import type { DownloadedFile, Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type { Order, OrderFilter, Shipment } from '@pulang/shared/contracts/orders'
import { hasRole } from '@pulang/shared/rules/roles'
import { canShipOrder, type AttentionReason } from '@pulang/shared/rules/shop'
import { countOpenOrders, findOrder, getShopImpact, listOrders, type OrderRow } from '../db/orders'
import { ApiError, requireFound } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import { writeOrdersCsv } from '../lib/shop/orders-csv'
import type { Actor, Context } from './context'
import type { OrderMessageService } from './order-message-service'
import { addAttention, holdStock, modifyOrder, releaseStock, removeAttention } from './order-state'
import { toOrder } from './order-views'
import type { PaymentService } from './payment-service'

const EXPORT_BATCH_SIZE = 1000

function assertBuyerOrAdmin(actor: Actor, order: OrderRow): void {
  if (order.userId !== actor.id && !hasRole(actor, 'admin')) throw new ApiError('NOT_FOUND')
}

/** Reading and fulfilling orders. Each change is idempotent. */
export class OrderService {
  constructor(
    private readonly context: Context,
    private readonly payments: PaymentService,
    private readonly messages: OrderMessageService,
  ) {}

  getShopImpact(): ReturnType<typeof getShopImpact> {
    return getShopImpact(this.context.database)
  }

  countOpenOrders(): ReturnType<typeof countOpenOrders> {
    return countOpenOrders(this.context.database)
  }

  async getOrder(actor: Actor, orderId: string): Promise<Order> {
    const order = requireFound(await findOrder(this.context.database, orderId))
    assertBuyerOrAdmin(actor, order)
    return toOrder(order)
  }

  async lookUpPayment(actor: Actor, orderId: string): Promise<Order> {
    const order = await this.getOrder(actor, orderId)
    if (order.paidAt || !order.paymentRef) return order
    return this.payments.lookUpPayment(orderId, order.paymentRef)
  }

  async listOrders(query: OrderFilter & PageQuery & { userId?: string }): Promise<Page<Order>> {
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listOrders(this.context.database, query, range),
      getCursor: (row) => [row.createdAt, row.id],
    })
    return mapPage(page, toOrder)
  }

  async exportOrders(filter: OrderFilter): Promise<DownloadedFile> {
    const orders: Order[] = []
    let cursor: string | undefined
    do {
      const page = await this.listOrders({ ...filter, cursor, limit: EXPORT_BATCH_SIZE })
      orders.push(...page.data)
      cursor = page.nextCursor ?? undefined
    } while (cursor)
    return { fileName: 'pulang-orders.csv', content: writeOrdersCsv(orders) }
  }

  cancelOrder(actor: Actor, orderId: string): Promise<Order> {
    return modifyOrder(this.context.database, orderId, async (transaction, order) => {
      assertBuyerOrAdmin(actor, order)
      if (order.status === 'cancelled') return order
      const isPaid = order.status === 'paid'
      if (order.status === 'shipped' || (isPaid && !hasRole(actor, 'admin'))) {
        const message = `This account cannot cancel an order with status ${order.status}.`
        throw new ApiError('INVALID_TRANSITION', { message })
      }

      const released = await releaseStock(transaction, order)
      const cancelled: OrderRow = {
        ...removeAttention(released, 'paid_without_stock', 'address_erased'),
        status: 'cancelled',
        failureReason: null,
      }
      if (order.userId !== actor.id) {
        await this.messages.notifyBuyer(transaction, cancelled, isPaid ? 'refunding' : 'cancelled')
      }
      // Gateways may have no refund API, so the order stays flagged until an admin has refunded it.
      return isPaid ? addAttention(cancelled, 'refund_due') : cancelled
    })
  }

  shipOrder(orderId: string, shipment: Shipment): Promise<Order> {
    const { database, clock } = this.context
    const { trackingNumber } = shipment
    const courier = shipment.courier || null
    return modifyOrder(database, orderId, async (transaction, order) => {
      if (order.trackingNumber === trackingNumber && order.courier === courier) return order
      if (!canShipOrder(order)) {
        const message = 'Only a paid order with a shipping address can be shipped.'
        throw new ApiError('INVALID_TRANSITION', { message })
      }
      const stocked = await holdStock(transaction, order)
      if (!stocked.holdsStock) throw new ApiError('OUT_OF_STOCK')

      const shipped: OrderRow = {
        ...removeAttention(stocked, 'paid_without_stock'),
        status: 'shipped',
        courier,
        trackingNumber,
        shippedAt: order.shippedAt ?? clock.now().toISOString(),
      }
      await this.messages.notifyBuyer(transaction, shipped, 'shipped')
      return shipped
    })
  }

  resolveAttention(orderId: string, reason: AttentionReason): Promise<Order> {
    return modifyOrder(this.context.database, orderId, (_transaction, order) =>
      removeAttention(order, reason),
    )
  }
}
