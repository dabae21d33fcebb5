import { ordersApi, type Order } from '@pulang/shared/contracts/orders'
import { useIsMutating, useMutation } from '@tanstack/react-query'
import { openAuthSessionAsync } from 'expo-web-browser'
import { t } from 'i18next'
import { RequestError } from '@/lib/request-error'
import { callApi } from '@/services/api-client'
import { BROWSER_SESSION_OPTIONS, getBrowserReturnUri } from '@/services/browser-return'
import { showToast } from '@/store/overlay-store'
import { storeOrder } from './api/use-orders'

// Shared by Checkout and the Order screen, because only one browser session can be open.
const MUTATION_KEY = ['payment-page']

interface PaymentPage {
  openPaymentPage: (order: Order) => void
  isOpen: boolean
}

/** Opens the gateway's page. However the browser closes, the result comes from the server. */
export function usePaymentPage(): PaymentPage {
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async ({ id, paymentUrl }: Order) => {
      if (paymentUrl) {
        await openAuthSessionAsync(paymentUrl, getBrowserReturnUri(), BROWSER_SESSION_OPTIONS)
      }
      return callApi(ordersApi.lookUpPayment, { params: { id } })
    },
    onSuccess: storeOrder,
    onError: (error) => {
      // Polling covers a failed look-up. Any other error means that the page did not open, as when
      // a browser blocks a popup that follows the tap too late; a fresh tap is allowed.
      if (!(error instanceof RequestError)) showToast(t('shop.order.popupBlocked'))
    },
  })
  return { openPaymentPage: mutate, isOpen: useIsMutating({ mutationKey: MUTATION_KEY }) > 0 }
}
