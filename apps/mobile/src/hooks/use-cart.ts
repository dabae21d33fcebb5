import type { Order } from '@pulang/shared/contracts/orders'
import { reconcileCart, type CartChange, type CartLine } from '@pulang/shared/rules/cart'
import { calculateTotals, type Totals } from '@pulang/shared/rules/shop'
import { useEffect } from 'react'
import { removePurchasedItems, useCartStore } from '@/store/cart-store'
import { useOrder, useOwnOrders } from './api/use-orders'
import { useProductsById } from './api/use-products'

interface StoredCart {
  lines: CartLine[]
  /** The order placed from this cart that is waiting for payment. */
  pendingOrder: Order | undefined
}

export interface Cart extends StoredCart, Totals {
  changes: CartChange[]
  /** False while a sold-out item has yet to be explained, even if `lines` is empty. */
  isEmpty: boolean
}

/** Also applies payments that were completed while the app was closed. */
export function useStoredCart(): StoredCart {
  const { lines, orderIds } = useCartStore()
  const { data: orders } = useOwnOrders({ enabled: orderIds.length > 0 })
  useEffect(() => orders?.forEach(removePurchasedItems), [orders, orderIds])

  const listedOrder = orders?.find(
    ({ id, status }) => status === 'pending' && orderIds.includes(id),
  )
  const order = useOrder(listedOrder?.id).data ?? listedOrder
  return { lines, pendingOrder: order?.status === 'pending' ? order : undefined }
}

/** The cart at current prices and stock, with the changes that the buyer has yet to accept. */
export function useCart(): Cart {
  const { lines: storedLines, pendingOrder } = useStoredCart()
  const { data: products } = useProductsById(storedLines.map((line) => line.productId))
  // The stock that the buyer's own pending order holds would be reported as sold out.
  const { lines, changes } =
    products && !pendingOrder
      ? reconcileCart(storedLines, products)
      : { lines: storedLines, changes: [] }
  return {
    lines,
    changes,
    pendingOrder,
    isEmpty: storedLines.length === 0,
    ...calculateTotals(lines),
  }
}
