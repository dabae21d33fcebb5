import { ordersApi, type Order, type OrderRequest } from '@pulang/shared/contracts/orders'
import { useFocusEffect } from '@react-navigation/native'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useCallback, useRef } from 'react'
import { generateId } from '@/lib/id'
import { getErrorCode } from '@/lib/request-error'
import { callApi } from '@/services/api-client'
import { getBrowserReturnUri } from '@/services/browser-return'
import { trackOrder } from '@/store/cart-store'
import { invalidateShop, storeOrder } from './use-orders'

/** An identical request reuses its order id, so a retry or a double tap places one order. */
export function useCreateOrder(): UseMutationResult<Order, Error, OrderRequest> {
  const orderIdsByRequest = useRef(new Map<string, string>())
  // While this screen is covered, the buyer may pay or cancel the order whose response was lost.
  useFocusEffect(useCallback(() => orderIdsByRequest.current.clear(), []))

  return useMutation({
    mutationFn: (request: OrderRequest) => {
      const requestKey = JSON.stringify(request)
      const id = orderIdsByRequest.current.get(requestKey) ?? generateId()
      orderIdsByRequest.current.set(requestKey, id)
      trackOrder(id)
      return callApi(ordersApi.createOrder, {
        body: { ...request, id, returnUri: getBrowserReturnUri() },
      })
    },
    onSuccess: storeOrder,
    onError: (error) => {
      // The server has failed that order, so the next attempt needs a new id.
      if (getErrorCode(error) === 'PAYMENT_UNAVAILABLE') orderIdsByRequest.current.clear()
      void invalidateShop()
    },
  })
}
