import type { Order } from '@pulang/shared/contracts/orders'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CancelOrderButton } from '@/components/shop/CancelOrderButton'
import { OrderDetails } from '@/components/shop/OrderDetails'
import { OrderHelpRow } from '@/components/shop/OrderHelpRow'
import { OrderLayout } from '@/components/shop/OrderLayout'
import { OrderOutcome } from '@/components/shop/OrderOutcome'
import { Button } from '@/components/ui/Button'
import { useIsOnline } from '@/hooks/use-is-online'
import { usePaymentPage } from '@/hooks/use-payment-page'
import type { ScreenProps } from '@/lib/navigation'
import { useCartStore } from '@/store/cart-store'

export function OrderScreen({ route, navigation }: ScreenProps<'Order'>): JSX.Element {
  const { t } = useTranslation()
  const { id } = route.params
  const isOnline = useIsOnline()
  const { openPaymentPage, isOpen } = usePaymentPage()
  const isCartKept = useCartStore(
    ({ lines, orderIds }) => lines.length > 0 && orderIds.includes(id),
  )

  function renderFooter(order: Order): ReactNode {
    if (order.paymentUrl) {
      return (
        <Button
          label={t('shop.order.continuePayment')}
          disabled={!isOnline}
          loading={isOpen}
          onPress={() => openPaymentPage(order)}
        />
      )
    }
    if (order.status === 'failed' && isCartKept) {
      return <Button label={t('common.retry')} onPress={() => navigation.popTo('Checkout')} />
    }
    if (order.status === 'cancelled' && isCartKept) {
      return <Button label={t('shop.product.viewCart')} onPress={() => navigation.popTo('Cart')} />
    }
    return (
      <Button variant="outline" label={t('shop.browse')} onPress={() => navigation.popTo('Shop')} />
    )
  }

  return (
    <OrderLayout orderId={id} renderFooter={renderFooter}>
      {(order) => (
        <OrderDetails order={order} header={<OrderOutcome order={order} isCartKept={isCartKept} />}>
          <OrderHelpRow orderNumber={order.number} />
          {order.status === 'pending' && <CancelOrderButton order={order} />}
        </OrderDetails>
      )}
    </OrderLayout>
  )
}
