import type { Order } from '@pulang/shared/contracts/orders'
import { subtractPurchase, type CartLine } from '@pulang/shared/rules/cart'
import { createPrivateStore } from './private-store'

const MAX_TRACKED_ORDER_COUNT = 10

interface CartState {
  lines: CartLine[]
  /** The orders placed from this cart. A failed one stays, because it can still be paid late. */
  orderIds: string[]
}

/** A product that is in both carts keeps the larger quantity. */
function mergeCarts(accountCart: CartState, guestCart: CartState): CartState {
  const linesByProductId = new Map<string, CartLine>()
  for (const line of [...accountCart.lines, ...guestCart.lines]) {
    const existingQty = linesByProductId.get(line.productId)?.qty ?? 0
    if (line.qty >= existingQty) linesByProductId.set(line.productId, line)
  }
  return { ...accountCart, lines: [...linesByProductId.values()] }
}

export const useCartStore = createPrivateStore<CartState>(
  'cart',
  1,
  { lines: [], orderIds: [] },
  { mergeGuestState: mergeCarts },
)

export function replaceCartLines(lines: CartLine[]): void {
  useCartStore.setState({ lines })
}

export function addCartLine(line: CartLine): void {
  const { lines } = useCartStore.getState()
  replaceCartLines([...lines.filter(({ productId }) => productId !== line.productId), line])
}

/** A `qty` of 0 removes the line. */
export function setCartQty(productId: string, qty: number): void {
  const { lines } = useCartStore.getState()
  const editedLines = lines.map((line) => (line.productId === productId ? { ...line, qty } : line))
  replaceCartLines(editedLines.filter((line) => line.qty > 0))
}

/** Call before sending the order: the app may be killed at any point until it is paid. */
export function trackOrder(orderId: string): void {
  useCartStore.setState(({ orderIds }) => ({
    orderIds: [...orderIds, orderId].slice(-MAX_TRACKED_ORDER_COUNT),
  }))
}

export function isTrackedOrder(order: Order): boolean {
  return useCartStore.getState().orderIds.includes(order.id)
}

/** Takes effect once, and only for a paid order that was placed from this cart. */
export function removePurchasedItems(order: Order): void {
  if (!order.paidAt || !isTrackedOrder(order)) return
  useCartStore.setState(({ lines }) => ({
    lines: subtractPurchase(lines, order.items),
    orderIds: [],
  }))
}
