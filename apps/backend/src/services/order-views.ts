import type { Order, Shipping } from '@pulang/shared/contracts/orders'
import type { OrderRow } from '../db/orders'

function formatAddress({ line1, line2, postcode, city, state }: Shipping): string {
  return [line1, line2, `${postcode} ${city}`, state !== city && state].filter(Boolean).join(', ')
}

export function toOrder({ holdsStock, receiptEmail, isReceiptSent, ...order }: OrderRow): Order {
  const { shipping } = order
  return {
    ...order,
    paymentUrl: order.status === 'pending' ? order.paymentUrl : null,
    shippingAddress: shipping
      ? [shipping.name, formatAddress(shipping), shipping.phone].join('\n')
      : '',
  }
}
