import type { Order } from '@pulang/shared/contracts/orders'
import type { AttentionReason, FailureReason } from '@pulang/shared/rules/shop'
import type { Database, Transaction } from '../db/database'
import { lockOrder, updateOrderState, type OrderRow } from '../db/orders'
import { adjustStock, lockProducts, type ProductRow } from '../db/products'
import { requireFound } from '../lib/api-error'
import { toOrder } from './order-views'

/** Stores the state that `modify` returns. The order is always locked before its products. */
export function modifyOrder(
  database: Database,
  orderId: string,
  modify: (transaction: Transaction, order: OrderRow) => OrderRow | Promise<OrderRow>,
): Promise<Order> {
  return database.runTransaction(async (transaction) => {
    const order = requireFound(await lockOrder(transaction, orderId))
    const modified = await modify(transaction, order)
    if (modified !== order) await updateOrderState(transaction, modified)
    return toOrder(modified)
  })
}

function lockOrderedProducts(transaction: Transaction, order: OrderRow): Promise<ProductRow[]> {
  const productIds = order.items.map((item) => item.productId)
  return lockProducts(transaction, productIds)
}

/** Holds the stock of every item or of none; `holdsStock` in the result says which. */
export async function holdStock(transaction: Transaction, order: OrderRow): Promise<OrderRow> {
  if (order.holdsStock) return order
  const products = await lockOrderedProducts(transaction, order)
  const isInStock = order.items.every(({ productId, qty }) =>
    products.some(({ id, stock }) => id === productId && stock >= qty),
  )
  if (isInStock) await adjustStock(transaction, order.id, 'hold')
  return { ...order, holdsStock: isInStock }
}

export async function releaseStock(transaction: Transaction, order: OrderRow): Promise<OrderRow> {
  if (!order.holdsStock) return order
  await lockOrderedProducts(transaction, order)
  await adjustStock(transaction, order.id, 'release')
  return { ...order, holdsStock: false }
}

/** Leaves any other status unchanged, because a decline can arrive after the payment. */
export async function failPendingOrder(
  transaction: Transaction,
  order: OrderRow,
  failureReason: FailureReason,
): Promise<OrderRow> {
  if (order.status !== 'pending') return order
  return { ...(await releaseStock(transaction, order)), status: 'failed', failureReason }
}

export function addAttention(order: OrderRow, reason: AttentionReason): OrderRow {
  return { ...order, attentionReasons: [...new Set([...order.attentionReasons, reason])] }
}

export function removeAttention(order: OrderRow, ...reasons: AttentionReason[]): OrderRow {
  const attentionReasons = order.attentionReasons.filter((reason) => !reasons.includes(reason))
  return { ...order, attentionReasons }
}
