import type { Order, OrderFilter, OrderItem, Shipping } from '@pulang/shared/contracts/orders'
import type { Totals } from '@pulang/shared/rules/shop'
import sql, { type Sql } from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'
import { buildOlderThanCondition, joinConditions } from './fragments'
import { buildPhotoReferenceJson } from './photos'

export interface OrderRow extends Omit<Order, 'shippingAddress'> {
  holdsStock: boolean
  receiptEmail: string | null
  isReceiptSent: boolean
}

const SELECT_ORDERS = sql`
  SELECT id, number, user_id, status, failure_reason, holds_stock, attention_reasons, total_sen,
    donation_sen, shipping, receipt_email, is_receipt_sent, payment_ref, payment_url, courier,
    tracking_number, created_at, expires_at, paid_at, shipped_at,
    (SELECT json_agg(json_build_object(
        'productId', item.product_id, 'qty', item.qty, 'name', item.name,
        'priceSen', item.price_sen, 'donationSen', item.donation_sen,
        'photo', ${buildPhotoReferenceJson(sql`products.photo_id`)}
      ) ORDER BY item.name, item.product_id)
      FROM order_items item JOIN products ON products.id = item.product_id
      WHERE item.order_id = orders.id) AS items,
    (SELECT coalesce(json_agg(json_build_object(
        'transactionId', transaction_id, 'amountSen', amount_sen
      ) ORDER BY received_at), '[]')
      FROM payments WHERE payments.order_id = orders.id) AS payments
  FROM orders`

const NEEDS_ATTENTION = sql`attention_reasons <> '{}'`

interface NewOrder extends Totals {
  id: string
  userId: string
  items: OrderItem[]
  shipping: Shipping
  receiptEmail: string | undefined
  createdAt: Date
  expiresAt: Date
}

/** `receiptEmail` defaults to the buyer's sign-in email. Returns false if the id is taken. */
export async function insertOrder(transaction: Transaction, order: NewOrder): Promise<boolean> {
  const itemCount = await transaction.execute(sql`
    WITH new_order AS (
      INSERT INTO orders
        (id, user_id, total_sen, donation_sen, shipping, created_at, expires_at, receipt_email)
      VALUES (${order.id}, ${order.userId}, ${order.totalSen}, ${order.donationSen},
        ${JSON.stringify(order.shipping)}, ${order.createdAt}, ${order.expiresAt},
        coalesce(${order.receiptEmail},
          (SELECT auth_id FROM users WHERE id = ${order.userId} AND auth_channel = 'mail')))
      ON CONFLICT (id) DO NOTHING
      RETURNING id)
    INSERT INTO order_items (order_id, product_id, name, qty, price_sen, donation_sen)
    SELECT new_order.id, item.*
    FROM new_order, json_to_recordset(${JSON.stringify(order.items)})
      AS item("productId" uuid, name text, qty integer, "priceSen" integer, "donationSen" integer)`)
  return itemCount > 0
}

export function findOrder(database: Queryable, orderId: string): Promise<OrderRow | undefined> {
  return database.queryOptional(sql`${SELECT_ORDERS} WHERE id = ${orderId}`, { prepared: true })
}

/** Reads in a second statement, whose snapshot includes the payments of the previous lock holder. */
export async function lockOrder(
  transaction: Transaction,
  orderId: string,
): Promise<OrderRow | undefined> {
  await transaction.execute(sql`SELECT FROM orders WHERE id = ${orderId} FOR UPDATE`)
  return findOrder(transaction, orderId)
}

export async function updateOrderState(transaction: Transaction, order: OrderRow): Promise<void> {
  await transaction.execute(sql`
    UPDATE orders SET
      status = ${order.status}, failure_reason = ${order.failureReason},
      holds_stock = ${order.holdsStock}, attention_reasons = ${order.attentionReasons},
      courier = ${order.courier}, tracking_number = ${order.trackingNumber},
      paid_at = ${order.paidAt}, shipped_at = ${order.shippedAt},
      next_lookup_at = ${order.paidAt ? null : sql`next_lookup_at`}
    WHERE id = ${order.id}`)
}

export async function markReceiptSent(database: Queryable, orderId: string): Promise<void> {
  await database.execute(sql`UPDATE orders SET is_receipt_sent = true WHERE id = ${orderId}`)
}

function buildSearchCondition(text: string): Sql {
  const orderNumber = /^#?(\d{1,9})$/.exec(text)?.[1] ?? null
  return sql`(number = ${orderNumber} OR payment_ref = ${text})`
}

export function listOrders(
  database: Queryable,
  { view, q, userId }: OrderFilter & { userId?: string },
  { cursor, rowCount }: PageRange,
): Promise<OrderRow[]> {
  const conditions = joinConditions([
    userId && sql`user_id = ${userId}`,
    view !== 'all' && (view === 'attention' ? NEEDS_ATTENTION : sql`status = ${view}`),
    q && buildSearchCondition(q),
    buildOlderThanCondition(sql`created_at, id`, cursor),
  ])
  return database.queryRows(
    sql`${SELECT_ORDERS} WHERE ${conditions} ORDER BY created_at DESC, id DESC LIMIT ${rowCount}`,
    { prepared: userId !== undefined },
  )
}

export function listExpiredOrders(database: Queryable, now: Date): Promise<{ id: string }[]> {
  return database.queryRows(sql`
    SELECT id FROM orders WHERE status = 'pending' AND expires_at <= ${now}`)
}

export async function countPendingOrders(database: Queryable, userId: string): Promise<number> {
  return countRows(database, sql`orders WHERE user_id = ${userId} AND status = 'pending'`)
}

export function countOpenOrders(database: Queryable): Promise<{ paid: number; attention: number }> {
  return database.queryOne(sql`
    SELECT (SELECT count(*) FROM orders WHERE status = 'paid') AS paid,
      (SELECT count(*) FROM orders WHERE ${NEEDS_ATTENTION}) AS attention`)
}

export function getShopImpact(database: Queryable): Promise<{ raisedSen: number }> {
  return database.queryOne(sql`SELECT raised_sen FROM shop_impact`, { prepared: true })
}

/**
 * Removes everything that identifies the buyer, and keeps the items, amounts, dates and payment
 * references. A paid order can then no longer be shipped, so it is flagged for a refund.
 * Call it before deleting the user, which clears `user_id`.
 */
export async function anonymiseUserOrders(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`
    UPDATE orders SET
      user_id = NULL, shipping = NULL, receipt_email = NULL, payment_url = NULL,
      tracking_number = NULL,
      attention_reasons = CASE status
        WHEN 'paid' THEN array_append(attention_reasons, 'address_erased')
        ELSE attention_reasons
      END
    WHERE user_id = ${userId}`)
}
