import type { Order } from '@pulang/shared/contracts/orders'
import { formatMobileNumber } from '@pulang/shared/rules/contact'
import { writeCsv } from '../tables/write-csv'
import { formatOrderTime } from './order-texts'

function sumPayments({ payments }: Order): number {
  return payments.reduce((sum, payment) => sum + payment.amountSen, 0)
}

const COLUMNS: Record<string, (order: Order) => string | number | null | undefined> = {
  number: (order) => order.number,
  status: (order) => order.status,
  attention: (order) => order.attentionReasons.join('; '),
  created_at: (order) => formatOrderTime(order.createdAt),
  paid_at: (order) => formatOrderTime(order.paidAt),
  shipped_at: (order) => formatOrderTime(order.shippedAt),
  items: (order) => order.items.map(({ qty, name }) => `${qty} x ${name}`).join('; '),
  total_sen: (order) => order.totalSen,
  donation_sen: (order) => order.donationSen,
  received_sen: sumPayments,
  payment_ref: (order) => order.paymentRef,
  name: (order) => order.shipping?.name,
  // A spreadsheet reads "+60123456789" as a number, but keeps "012-345 6789" as text.
  phone: (order) => order.shipping && formatMobileNumber(order.shipping.phone),
  line1: (order) => order.shipping?.line1,
  line2: (order) => order.shipping?.line2,
  postcode: (order) => order.shipping?.postcode,
  city: (order) => order.shipping?.city,
  state: (order) => order.shipping?.state,
  courier: (order) => order.courier,
  tracking_number: (order) => order.trackingNumber,
}

export function writeOrdersCsv(orders: Order[]): Buffer {
  const rows = orders.map((order) =>
    Object.values(COLUMNS).map((getCell) => getCell(order) ?? null),
  )
  return writeCsv(Object.keys(COLUMNS), rows)
}
