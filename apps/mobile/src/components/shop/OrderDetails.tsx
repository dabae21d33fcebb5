import type { Order } from '@pulang/shared/contracts/orders'
import MapPin from 'lucide-react-native/icons/map-pin'
import Truck from 'lucide-react-native/icons/truck'
import type { JSX, PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { joinFacts } from '@/lib/format'
import { Card } from '../ui/Card'
import { DetailLayout } from '../ui/DetailLayout'
import { CopyableCard } from './CopyableCard'
import { ItemsCard } from './ItemsCard'
import { OrderTimeline } from './OrderTimeline'
import { SummaryRow } from './SummaryRow'

interface OrderDetailsProps extends PropsWithChildren {
  readonly order: Order
  readonly header: ReactNode
}

/** `children` follow the items. */
export function OrderDetails({ order, header, children }: OrderDetailsProps): JSX.Element {
  const { t } = useTranslation()
  const { trackingNumber, paymentRef } = order
  const delivery = (
    <>
      {header}
      {trackingNumber !== null && (
        <CopyableCard
          icon={Truck}
          title={joinFacts([t('shop.order.tracking'), order.courier])}
          text={trackingNumber}
          copyLabel={t('shop.order.copyTracking')}
        />
      )}
      <Card>
        <OrderTimeline order={order} />
        {paymentRef !== null && (
          <>
            <Divider />
            <SummaryRow label={t('shop.order.reference')} value={paymentRef} />
          </>
        )}
        {!order.shipping && (
          <SummaryRow label={t('shop.order.address')} value={t('shop.order.addressErased')} />
        )}
      </Card>
      {order.shipping && (
        <CopyableCard
          icon={MapPin}
          title={t('shop.order.address')}
          text={order.shippingAddress}
          copyLabel={t('shop.order.copyAddress')}
        />
      )}
    </>
  )
  return (
    <DetailLayout leading={delivery}>
      <ItemsCard items={order.items} />
      {children}
    </DetailLayout>
  )
}
