import { randomUUID } from 'node:crypto'
import type { Order, OrderItem, OrderRequest } from '@pulang/shared/contracts/orders'
import { calculateTotals, SHOP_LIMITS } from '@pulang/shared/rules/shop'
import { addMinutes } from 'date-fns/addMinutes'
import type { Transaction } from '../db/database'
import { acquireLock } from '../db/locks'
import { countPendingOrders, findOrder, insertOrder, type OrderRow } from '../db/orders'
import { adjustStock, lockProducts, type ProductRow } from '../db/products'
import { ApiError, requireFound } from '../lib/api-error'
import { buildReturnUrl } from '../lib/shop/payment-links'
import type { Actor, Context } from './context'
import { toOrder } from './order-views'
import type { PaymentService } from './payment-service'

function priceItems(requestedItems: OrderRequest['items'], products: ProductRow[]): OrderItem[] {
  return requestedItems.map(({ productId, qty }, index) => {
    const product = products.find(({ id, isListed }) => id === productId && isListed)
    if (!product || product.stock < qty) {
      const fields = { [`items.${index}.qty`]: `Expected at most ${product?.stock ?? 0}` }
      throw new ApiError('OUT_OF_STOCK', { fields })
    }
    const { name, priceSen, donationSen, photo } = product
    return { productId, qty, name, priceSen, donationSen, photo }
  })
}

export class CheckoutService {
  constructor(
    private readonly context: Context,
    private readonly payments: PaymentService,
  ) {}

  async createOrder(actor: Actor, { id = randomUUID(), ...request }: OrderRequest): Promise<Order> {
    const { database, gateways, settings } = this.context
    if (!gateways.payment) throw new ApiError('FEATURE_UNAVAILABLE')
    const returnUrl = buildReturnUrl(settings, id, request.returnUri)

    const order = await database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `checkout:${actor.id}`)
      return (await findOrder(transaction, id)) ?? this.placeOrder(transaction, actor, id, request)
    })
    if (order.userId !== actor.id) throw new ApiError('ID_CONFLICT')
    if (order.paymentRef !== null || order.status !== 'pending') return toOrder(order)

    // The gateway is called after the commit, so a slow gateway holds no lock or connection.
    await this.payments.createBill(order, request.shipping, returnUrl)
    return toOrder(requireFound(await findOrder(database, id)))
  }

  private async placeOrder(
    transaction: Transaction,
    actor: Actor,
    orderId: string,
    { shipping, receiptEmail, expectedTotalSen, items: requestedItems }: OrderRequest,
  ): Promise<OrderRow> {
    if ((await countPendingOrders(transaction, actor.id)) >= SHOP_LIMITS.maxPendingOrderCount) {
      throw new ApiError('TOO_MANY_PENDING_ORDERS')
    }
    const productIds = requestedItems.map((item) => item.productId)
    const items = priceItems(requestedItems, await lockProducts(transaction, productIds))
    const totals = calculateTotals(items)
    if (expectedTotalSen !== undefined && expectedTotalSen !== totals.totalSen) {
      const fields = { expectedTotalSen: `Expected ${totals.totalSen}` }
      throw new ApiError('PRICE_CHANGED', { fields })
    }

    const createdAt = this.context.clock.now()
    const isInserted = await insertOrder(transaction, {
      ...totals,
      id: orderId,
      userId: actor.id,
      items,
      shipping,
      receiptEmail,
      createdAt,
      expiresAt: addMinutes(createdAt, SHOP_LIMITS.stockHoldMinutes),
    })
    if (!isInserted) throw new ApiError('ID_CONFLICT')
    await adjustStock(transaction, orderId, 'hold')
    return requireFound(await findOrder(transaction, orderId))
  }
}
