import { ordersApi, type Order, type OrderFilter } from '@pulang/shared/contracts/orders'
import { useEffect } from 'react'
import { buildQueryKey, invalidateEndpoints, queryClient } from '@/services/query-client'
import { isTrackedOrder, removePurchasedItems } from '@/store/cart-store'
import { showErrorToast } from '@/store/overlay-store'
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from './use-api'
import { PRODUCT_READ_ENDPOINTS } from './use-products'

const PAYMENT_POLL_INTERVAL_MS = 3000

/** Refreshes the lists, totals and stock that a change to an order affects. */
export function invalidateShop(): Promise<void> {
  return invalidateEndpoints([
    ...PRODUCT_READ_ENDPOINTS,
    ordersApi.getShopImpact,
    ordersApi.listOwnOrders,
    ordersApi.listManagedOrders,
    ordersApi.countManagedOrders,
  ])
}

export function storeOrder(order: Order): void {
  queryClient.setQueryData(buildQueryKey(ordersApi.getOrder, { params: { id: order.id } }), order)
  void invalidateShop()
}

export function useShopImpact(): ApiQuery<typeof ordersApi.getShopImpact> {
  return useApiQuery(ordersApi.getShopImpact, {})
}

export function useOwnOrders({ enabled = true } = {}): PagedQuery<Order> {
  return useApiPages(ordersApi.listOwnOrders, { query: {} }, { enabled })
}

/** Polls a pending order, and updates the cart once its payment has a result. */
export function useOrder(id: string | undefined): ApiQuery<typeof ordersApi.getOrder> {
  const input = { params: { id: id ?? '' } }
  // Never fresh, because an order is often opened from a notification of its change.
  const query = useApiQuery(ordersApi.getOrder, input, { enabled: id !== undefined, staleTime: 0 })
  const order = query.data
  // A second observer of the same query, because the interval depends on the first one's data.
  useApiQuery(ordersApi.getOrder, input, {
    enabled: order?.status === 'pending',
    refetchInterval: PAYMENT_POLL_INTERVAL_MS,
  })

  useEffect(() => {
    if (!order || order.status === 'pending' || !isTrackedOrder(order)) return
    removePurchasedItems(order)
    void invalidateShop()
  }, [order])
  return query
}

export function useOrderAction<Name extends 'cancelOrder' | 'shipOrder' | 'resolveOrderAttention'>(
  actionName: Name,
): ApiMutation<(typeof ordersApi)[Name]> {
  return useApiMutation(ordersApi[actionName], {
    onSuccess: storeOrder,
    onError: (error) => {
      showErrorToast(error)
      void invalidateEndpoints([ordersApi.getOrder])
    },
  })
}

export function useManagedOrders(filter: OrderFilter): PagedQuery<Order> {
  return useApiPages(ordersApi.listManagedOrders, { query: filter })
}

export function useManagedOrderCounts(): ApiQuery<typeof ordersApi.countManagedOrders> {
  return useApiQuery(ordersApi.countManagedOrders, {})
}
