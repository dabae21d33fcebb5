import sql from 'sql-template-tag'
import type { Bill } from '../gateways/payment'
import type { Queryable, Transaction } from './database'

const PENDING_LOOKUP_INTERVAL = sql`interval '2 minutes'`
const LOOKUP_PERIOD = sql`interval '48 hours'`

/** Keeps the first bill of an order. A concurrent request's bill is never shown, so never paid. */
export async function storeBill(database: Queryable, orderId: string, bill: Bill): Promise<void> {
  await database.execute(sql`
    UPDATE orders SET payment_ref = ${bill.reference}, payment_url = ${bill.paymentUrl},
      next_lookup_at = created_at + ${PENDING_LOOKUP_INTERVAL}
    WHERE id = ${orderId} AND payment_ref IS NULL`)
}

export function findOrderByReference(
  database: Queryable,
  reference: string,
): Promise<{ id: string } | undefined> {
  return database.queryOptional(sql`SELECT id FROM orders WHERE payment_ref = ${reference}`)
}

/** Returns false if the transaction id is already recorded for the order. */
export async function insertPayment(
  transaction: Transaction,
  orderId: string,
  payment: { transactionId: string; amountSen: number },
  now: Date,
): Promise<boolean> {
  const insertedCount = await transaction.execute(sql`
    INSERT INTO payments (order_id, transaction_id, amount_sen, received_at)
    VALUES (${orderId}, ${payment.transactionId}, ${payment.amountSen}, ${now})
    ON CONFLICT DO NOTHING`)
  return insertedCount > 0
}

/**
 * Returns unpaid orders whose look-up is due, and schedules their next one. A failed or cancelled
 * bill can still be paid, so it is looked up each time its age doubles, for LOOKUP_PERIOD.
 */
export function claimDueLookups(
  database: Queryable,
  now: Date,
  rowCount: number,
): Promise<{ id: string; paymentRef: string }[]> {
  const currentTime = sql`${now}::timestamptz`
  return database.queryRows(sql`
    WITH due AS (
      SELECT id FROM orders WHERE next_lookup_at <= ${currentTime}
      ORDER BY next_lookup_at LIMIT ${rowCount} FOR UPDATE SKIP LOCKED)
    UPDATE orders SET next_lookup_at = CASE
      WHEN status = 'pending' THEN ${currentTime} + ${PENDING_LOOKUP_INTERVAL}
      WHEN ${currentTime} < created_at + ${LOOKUP_PERIOD}
        THEN ${currentTime} + (${currentTime} - created_at)
    END
    FROM due WHERE orders.id = due.id
    RETURNING orders.id, payment_ref`)
}
