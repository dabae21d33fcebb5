import type { Order } from '@pulang/shared/contracts/orders'
import { useNavigation } from '@react-navigation/native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate, joinFacts } from '@/lib/format'
import { Badge } from '../ui/Badge'
import { PressableCard } from '../ui/Card'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { DonationLabel } from './DonationLabel'
import { OrderStatusBadge } from './OrderStatusBadge'
import { ThumbnailRow } from './ThumbnailRow'

interface OrderCardProps {
  readonly order: Order
  /** Adds the recipient and attention reasons, and opens the admin's screen. */
  readonly isManaged?: boolean
}

export function OrderCard({ order, isManaged }: OrderCardProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, number, status, items } = order
  const isDonated = status === 'paid' || status === 'shipped'
  return (
    <PressableCard onPress={() => navigation.navigate(isManaged ? 'ManageOrder' : 'Order', { id })}>
      <Row wrap justify="space-between">
        <OrderStatusBadge status={status} />
        <Text variant="caption" tone="secondary">
          {joinFacts([isManaged && order.shipping?.name, formatDate(order.createdAt)])}
        </Text>
      </Row>
      <ThumbnailRow
        photo={items[0]?.photo}
        title={t('shop.order.number', { number })}
        subtitle={joinFacts(items.map(({ qty, name }) => `${qty} × ${name}`))}
        amountSen={order.totalSen}
      >
        {isDonated && <DonationLabel donationSen={order.donationSen} />}
        {isManaged &&
          order.attentionReasons.map((reason) => (
            <Badge
              key={reason}
              tone="danger"
              icon={TriangleAlert}
              label={t(`shop.attention.${reason}.title`)}
            />
          ))}
      </ThumbnailRow>
    </PressableCard>
  )
}
