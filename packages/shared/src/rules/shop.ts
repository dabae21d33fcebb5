// The largest total, maxLineCount × maxQty × maxPriceSen, fits a 32-bit integer column.
export const SHOP_LIMITS = {
  maxNameLength: 80,
  maxDescriptionLength: 1000,
  minPriceSen: 100,
  maxPriceSen: 1_000_000,
  maxStock: 1_000_000,
  maxLineCount: 20,
  maxQty: 99,
  maxPendingOrderCount: 5,
  stockHoldMinutes: 30,
} as const

export const ORDER_STATUSES = ['pending', 'paid', 'failed', 'shipped', 'cancelled'] as const
export type OrderStatus = (typeof ORDER_STATUSES)[number]

export const FAILURE_REASONS = ['declined', 'expired', 'gateway_error'] as const
export type FailureReason = (typeof FAILURE_REASONS)[number]

export const ATTENTION_REASONS = [
  'paid_without_stock',
  'paid_twice',
  'wrong_amount',
  'refund_due',
  'address_erased',
] as const
export type AttentionReason = (typeof ATTENTION_REASONS)[number]

/** Shipping an order again corrects its tracking number. */
export function canShipOrder(order: { status: OrderStatus; shipping: object | null }): boolean {
  return order.shipping !== null && (order.status === 'paid' || order.status === 'shipped')
}

export interface Totals {
  totalSen: number
  /** The part of `totalSen` that goes to animals. */
  donationSen: number
}

export function calculateTotals(
  lines: readonly { qty: number; priceSen: number; donationSen: number }[],
): Totals {
  return {
    totalSen: lines.reduce((sum, line) => sum + line.priceSen * line.qty, 0),
    donationSen: lines.reduce((sum, line) => sum + line.donationSen * line.qty, 0),
  }
}
