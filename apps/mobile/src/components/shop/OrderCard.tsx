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

function FulfilmentSummary({ order }: { readonly order: Order }): JSX.Element {
  const { t } = useTranslation()
  return (
    <>
      {order.shipping && (
        <Text variant="small" numberOfLines={2}>
          {joinFacts([order.shipping.name, order.shipping.city])}
        </Text>
      )}
      {order.attentionReasons.map((reason) => (
        <Badge
          key={reason}
          tone="danger"
          icon={TriangleAlert}
          label={t(`shop.attention.${reason}.title`)}
        />
      ))}
    </>
  )
}

interface OrderCardProps {
  readonly order: Order
  /** Shows the recipient and attention reasons, and opens the admin's screen. */
  readonly isManaged?: boolean
}

export function OrderCard({ order, isManaged }: OrderCardProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, number, status, items } = order
  const isDonated = status === 'paid' || status === 'shipped'
  // No-break spaces keep a quantity on the same line as its product.
  const itemNames = items.map(({ qty, name }) => (qty > 1 ? `${qty}\u00a0×\u00a0${name}` : name))
  return (
    <PressableCard onPress={() => navigation.navigate(isManaged ? 'ManageOrder' : 'Order', { id })}>
      <Row wrap justify="space-between">
        <Text variant="label" tone="secondary">
          {t('shop.order.number', { number })}
        </Text>
        <OrderStatusBadge status={status} />
      </Row>
      <ThumbnailRow
        photo={items[0]?.photo}
        title={joinFacts(itemNames)}
        maxTitleLineCount={2}
        subtitle={formatDate(order.createdAt)}
        amountSen={order.totalSen}
      >
        {isManaged && <FulfilmentSummary order={order} />}
        {!isManaged && isDonated && <DonationLabel donationSen={order.donationSen} />}
      </ThumbnailRow>
    </PressableCard>
  )
}
