import type { Order } from '@pulang/shared/contracts/orders'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { OrderCard } from '@/components/shop/OrderCard'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useOwnOrders } from '@/hooks/api/use-orders'
import type { ScreenProps } from '@/lib/navigation'

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): JSX.Element {
  const { t } = useTranslation()
  const query = useOwnOrders()
  return (
    <Screen title={t('shop.orders.title')}>
      <QueryList
        query={query}
        renderItem={(order: Order) => <OrderCard order={order} />}
        empty={{
          illustration: 'orders',
          title: t('shop.orders.emptyTitle'),
          message: t('shop.orders.emptyBody'),
          action: { label: t('shop.browse'), onPress: () => navigation.popTo('Shop') },
        }}
      />
    </Screen>
  )
}
