import type { Order } from '@pulang/shared/contracts/orders'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useOrder } from '@/hooks/api/use-orders'
import { spacing } from '@/theme/tokens'
import { getVisibleData, QueryView } from '../ui/QueryView'
import { ScrollScreen } from '../ui/Screen'
import { RowsSkeleton } from '../ui/Skeleton'
import { OrderStatusBadge } from './OrderStatusBadge'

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
  return (
    <ScrollScreen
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
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {children}
      </QueryView>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  status: { maxWidth: '45%', marginRight: spacing.md },
})
