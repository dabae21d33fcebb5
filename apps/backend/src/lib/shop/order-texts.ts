import type { Order } from '@pulang/shared/contracts/orders'
import type { Locale } from '@pulang/shared/rules/locale'
import { formatRinggit } from '@pulang/shared/rules/money'
import { format } from 'date-fns/format'
import type { Settings } from '../../config/settings'
import { translateShop } from '../../i18n/shop'
import { buildOrderPath } from '../app-paths'
import { IN_MALAYSIA } from '../malaysia-date'

export type OrderEvent = 'paid' | 'paidWithoutStock' | 'shipped' | 'cancelled' | 'refunding'

export function formatOrderTime(timestamp: string | null): string {
  return timestamp ? format(timestamp, 'yyyy-MM-dd HH:mm', IN_MALAYSIA) : ''
}

function buildTextValues(locale: Locale, order: Order): Record<string, string | number> {
  const donation = formatRinggit(order.donationSen)
  return {
    number: order.number,
    total: formatRinggit(order.totalSen),
    donationNote: order.donationSen > 0 ? translateShop(locale, 'donationNote', { donation }) : '',
    tracking: [order.courier, order.trackingNumber].filter(Boolean).join(' '),
    reference: order.paymentRef ?? '',
    paidAt: formatOrderTime(order.paidAt),
  }
}

export function renderOrderNotification(
  locale: Locale,
  order: Order,
  event: OrderEvent,
): { title: string; body: string } {
  const values = buildTextValues(locale, order)
  return {
    title: translateShop(locale, `${event}Title`, values),
    body: translateShop(locale, `${event}Body`, values),
  }
}

export function renderSmsReceipt(locale: Locale, order: Order): string {
  return translateShop(locale, 'receiptSms', buildTextValues(locale, order))
}

export function renderMailReceipt(
  locale: Locale,
  order: Order,
  settings: Settings,
): { subject: string; text: string } {
  const values = {
    ...buildTextValues(locale, order),
    orderUrl: `${settings.PUBLIC_URL}${buildOrderPath(order.id)}`,
    contactEmail: settings.CONTACT_EMAIL,
  }
  const itemLines = order.items.map(
    ({ qty, name, priceSen }) => `${qty} × ${name}: ${formatRinggit(priceSen * qty)}`,
  )
  const paragraphs = [
    translateShop(locale, 'receiptIntro', values),
    itemLines.join('\n'),
    translateShop(locale, 'receiptPayment', values),
    `${translateShop(locale, 'receiptAddress')}\n${order.shippingAddress}`,
    translateShop(locale, 'receiptFooter', values),
  ]
  return { subject: translateShop(locale, 'receiptSubject', values), text: paragraphs.join('\n\n') }
}
