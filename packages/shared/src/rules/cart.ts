import type { OrderItem } from '../contracts/orders'
import type { Product } from '../contracts/products'
import { SHOP_LIMITS } from './shop'

/** A product as the buyer last saw it, so that a later change can be explained. */
export interface CartLine extends OrderItem {
  maxQty: number
}

export type CartChange = { productId: string; name: string } & (
  | { kind: 'soldOut' }
  | { kind: 'stock'; stock: number }
  | { kind: 'price'; previousPriceSen: number; priceSen: number }
)

export function getMaxQty({ stock }: Pick<Product, 'stock'>): number {
  return Math.min(stock, SHOP_LIMITS.maxQty)
}

export function buildCartLine(product: Product, qty: number): CartLine {
  const { id: productId, name, priceSen, donationSen, photo } = product
  const maxQty = getMaxQty(product)
  return { productId, name, priceSen, donationSen, photo, maxQty, qty: Math.min(qty, maxQty) }
}

/** Returns the lines as they can be ordered from `products`, and what differs from `cartLines`. */
export function reconcileCart(
  cartLines: readonly CartLine[],
  products: readonly Product[],
): { lines: CartLine[]; changes: CartChange[] } {
  const lines: CartLine[] = []
  const changes: CartChange[] = []
  for (const { productId, name, qty, priceSen: previousPriceSen } of cartLines) {
    const product = products.find(({ id }) => id === productId)
    if (!product || product.stock === 0) {
      changes.push({ kind: 'soldOut', productId, name })
      continue
    }
    const { stock, priceSen } = product
    if (stock < qty) changes.push({ kind: 'stock', productId, name, stock })
    if (priceSen !== previousPriceSen) {
      changes.push({ kind: 'price', productId, name, previousPriceSen, priceSen })
    }
    lines.push(buildCartLine(product, qty))
  }
  return { lines, changes }
}

/** Removes the purchased quantities, and keeps whatever was added after the order was placed. */
export function subtractPurchase(
  lines: readonly CartLine[],
  purchasedItems: readonly Pick<OrderItem, 'productId' | 'qty'>[],
): CartLine[] {
  return lines.flatMap((line) => {
    const purchased = purchasedItems.find((item) => item.productId === line.productId)
    const qty = line.qty - (purchased?.qty ?? 0)
    return qty > 0 ? { ...line, qty } : []
  })
}
