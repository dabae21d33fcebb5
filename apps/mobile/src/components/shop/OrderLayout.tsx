import type { Order } from '@pulang/shared/contracts/orders'
import { useEffect, useRef, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ScrollView } from 'react-native'
import { useOrder } from '@/hooks/api/use-orders'
import { radii, spacing } from '@/theme/tokens'
import { DetailLayout } from '../ui/DetailLayout'
import { getVisibleData, QueryView } from '../ui/QueryView'
import { ScrollScreen } from '../ui/Screen'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { OrderStatusBadge } from './OrderStatusBadge'

function OrderSkeleton(): JSX.Element {
  const card = <Skeleton height={160} borderRadius={radii.card} />
  return (
    <SkeletonGroup>
      <DetailLayout leading={card} aside={card}>
        <Skeleton height={280} borderRadius={radii.card} />
      </DetailLayout>
    </SkeletonGroup>
  )
}

interface OrderLayoutProps {
  readonly orderId: string
  readonly renderFooter: (order: Order) => ReactNode
  readonly children: (order: Order) => ReactNode
}

/** The frame shared by the buyer's and the admin's view of an order. */
export function OrderLayout({ orderId, renderFooter, children }: OrderLayoutProps): JSX.Element {
  const { t } = useTranslation()
  const query = useOrder(orderId)
  const order = getVisibleData(query)
  const scrollRef = useRef<ScrollView>(null)
  // A new status is explained at the top, while the button that caused it may be at the bottom.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [order?.status])

  return (
    <ScrollScreen
      width="wide"
      scrollRef={scrollRef}
      title={order ? t('shop.order.number', { number: order.number }) : t('shop.order.title')}
      actions={
        order && (
          <View style={styles.status}>
            <OrderStatusBadge status={order.status} />
          </View>
        )
      }
      footer={order && renderFooter(order)}
    >
      <QueryView query={query} skeleton={<OrderSkeleton />}>
        {children}
      </QueryView>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  status: { maxWidth: '45%', marginRight: spacing.md },
})
