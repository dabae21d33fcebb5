import type { Order } from '@pulang/shared/contracts/orders'
import { formatRinggit } from '@pulang/shared/rules/money'
import { canShipOrder } from '@pulang/shared/rules/shop'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AttentionNotice } from '@/components/shop/AttentionNotice'
import { CancelOrderButton } from '@/components/shop/CancelOrderButton'
import { OrderDetails } from '@/components/shop/OrderDetails'
import { OrderLayout } from '@/components/shop/OrderLayout'
import { ShipOrderButton } from '@/components/shop/ShipOrderButton'
import { SummaryRow } from '@/components/shop/SummaryRow'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import type { ScreenProps } from '@/lib/navigation'

function ManagedOrder({ order }: { readonly order: Order }): JSX.Element {
  const { t } = useTranslation()
  const attentionNotices = order.attentionReasons.map((reason) => (
    <AttentionNotice key={reason} orderId={order.id} reason={reason} />
  ))
  return (
    <OrderDetails order={order} header={attentionNotices}>
      {order.payments.length > 0 && (
        <Section title={t('shop.manageOrders.payments')}>
          <Card>
            {order.payments.map(({ transactionId, amountSen }) => (
              <SummaryRow
                key={transactionId}
                label={transactionId}
                value={formatRinggit(amountSen)}
              />
            ))}
          </Card>
        </Section>
      )}
      {(order.status === 'pending' || order.status === 'paid') && (
        <CancelOrderButton order={order} />
      )}
    </OrderDetails>
  )
}

export function ManageOrderScreen({ route }: ScreenProps<'ManageOrder'>): JSX.Element {
  return (
    <OrderLayout
      orderId={route.params.id}
      renderFooter={(order) => canShipOrder(order) && <ShipOrderButton order={order} />}
    >
      {(order) => <ManagedOrder order={order} />}
    </OrderLayout>
  )
}
