import type { Order } from '@pulang/shared/contracts/orders'
import { formatRinggit } from '@pulang/shared/rules/money'
import Lock from 'lucide-react-native/icons/lock'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { CheckoutFields } from '@/components/shop/CheckoutFields'
import { CheckoutGate } from '@/components/shop/CheckoutGate'
import { EmptyCart } from '@/components/shop/EmptyCart'
import { ItemsCard } from '@/components/shop/ItemsCard'
import { Button } from '@/components/ui/Button'
import { DetailLayout } from '@/components/ui/DetailLayout'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { useCreateOrder } from '@/hooks/api/use-create-order'
import { useCart } from '@/hooks/use-cart'
import { useCheckoutForm } from '@/hooks/use-checkout-form'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useIsOnline } from '@/hooks/use-is-online'
import { usePaymentPage } from '@/hooks/use-payment-page'
import type { ScreenProps } from '@/lib/navigation'
import { translateError } from '@/lib/request-error'

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): JSX.Element {
  const { t } = useTranslation()
  const cart = useCart()
  const isOnline = useIsOnline()
  const createOrder = useCreateOrder()
  const { openPaymentPage } = usePaymentPage()
  const { control, handleSubmit, formState } = useCheckoutForm()
  const leaveWithoutPrompt = useDiscardGuard(formState.isDirty && !cart.isEmpty)

  function startPayment(order: Order): void {
    openPaymentPage(order)
    // Payment empties the cart, so Back from the order must lead to the shop.
    leaveWithoutPrompt(() => {
      navigation.popTo('Shop')
      navigation.push('Order', { id: order.id })
    })
  }

  const submitOrder = handleSubmit(({ receiptEmail, ...shipping }) => {
    const request = {
      items: cart.lines.map(({ productId, qty }) => ({ productId, qty })),
      shipping,
      expectedTotalSen: cart.totalSen,
      receiptEmail: receiptEmail || undefined,
    }
    createOrder.mutate(request, { onSuccess: startPayment })
  })

  // An error about an earlier total no longer applies once the buyer has accepted the changes.
  const error = createOrder.variables?.expectedTotalSen === cart.totalSen && createOrder.error
  const footer = !cart.isEmpty && (
    <CheckoutGate cart={cart}>
      {!isOnline && <Notice message={t('shop.checkout.offline')} />}
      {isOnline && error && <Notice tone="danger" message={translateError(error)} />}
      <Button
        icon={Lock}
        label={t('shop.checkout.pay', { amount: formatRinggit(cart.totalSen) })}
        disabled={!isOnline}
        loading={createOrder.isPending}
        onPress={submitOrder}
      />
    </CheckoutGate>
  )

  return (
    <ScrollScreen width="wide" title={t('shop.checkout.title')} footer={footer}>
      {cart.lines.length > 0 ? (
        <DetailLayout
          leading={
            <Section title={t('shop.order.address')}>
              <CheckoutFields control={control} />
            </Section>
          }
        >
          <Section title={t('shop.order.items')}>
            <ItemsCard items={cart.lines} />
          </Section>
          <Notice icon={ShieldCheck} message={t('shop.checkout.security')} />
        </DetailLayout>
      ) : (
        <EmptyCart onBrowse={() => navigation.popTo('Shop')} />
      )}
    </ScrollScreen>
  )
}
