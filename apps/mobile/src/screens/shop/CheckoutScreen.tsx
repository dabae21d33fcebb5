import type { Order } from '@pulang/shared/contracts/orders'
import { formatRinggit } from '@pulang/shared/rules/money'
import Lock from 'lucide-react-native/icons/lock'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { CheckoutFields, checkoutSchema } from '@/components/shop/CheckoutFields'
import { CheckoutGate } from '@/components/shop/CheckoutGate'
import { EmptyCart } from '@/components/shop/EmptyCart'
import { ItemsCard } from '@/components/shop/ItemsCard'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { useCreateOrder } from '@/hooks/api/use-create-order'
import { useOwnOrders } from '@/hooks/api/use-orders'
import { useCart } from '@/hooks/use-cart'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useIsOnline } from '@/hooks/use-is-online'
import { usePaymentPage } from '@/hooks/use-payment-page'
import { useZodForm } from '@/hooks/use-zod-form'
import type { ScreenProps } from '@/lib/navigation'
import { translateError } from '@/lib/request-error'

const EMPTY_VALUES = {
  name: '',
  phone: '',
  line1: '',
  line2: '',
  postcode: '',
  city: '',
  state: undefined,
  receiptEmail: '',
}

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): JSX.Element {
  const { t } = useTranslation()
  const cart = useCart()
  const isOnline = useIsOnline()
  const createOrder = useCreateOrder()
  const { openPaymentPage } = usePaymentPage()
  const { control, handleSubmit, formState, reset } = useZodForm(checkoutSchema, EMPTY_VALUES)
  const { isDirty } = formState
  const leaveWithoutPrompt = useDiscardGuard(isDirty && !cart.isEmpty)

  const previousShipping = useOwnOrders().data?.[0]?.shipping
  useEffect(() => {
    if (previousShipping && !isDirty) reset({ ...EMPTY_VALUES, ...previousShipping })
  }, [previousShipping, isDirty, reset])

  function startPayment(order: Order): void {
    openPaymentPage(order)
    leaveWithoutPrompt(() => navigation.replace('Order', { id: order.id }))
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
    <ScrollScreen title={t('shop.checkout.title')} footer={footer}>
      {cart.lines.length > 0 ? (
        <>
          <Section title={t('shop.order.address')}>
            <CheckoutFields control={control} />
          </Section>
          <Section title={t('shop.order.items')}>
            <ItemsCard items={cart.lines} />
          </Section>
          <Notice icon={ShieldCheck} message={t('shop.checkout.security')} />
        </>
      ) : (
        <EmptyCart onBrowse={() => navigation.popTo('Shop')} />
      )}
    </ScrollScreen>
  )
}
