import type { Order } from '@pulang/shared/contracts/orders'
import { setStringAsync } from 'expo-clipboard'
import type { LucideIcon } from 'lucide-react-native'
import Copy from 'lucide-react-native/icons/copy'
import MapPin from 'lucide-react-native/icons/map-pin'
import Truck from 'lucide-react-native/icons/truck'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatDateTime, joinFacts } from '@/lib/format'
import { showToast } from '@/store/overlay-store'
import { spacing } from '@/theme/tokens'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { ItemsCard } from './ItemsCard'
import { SummaryRow } from './SummaryRow'

interface CopyableCardProps {
  readonly icon: LucideIcon
  readonly title: string
  readonly text: string
  readonly copyLabel: string
}

function CopyableCard({ icon, title, text, copyLabel }: CopyableCardProps): JSX.Element {
  const { t } = useTranslation()

  async function copyText(): Promise<void> {
    await setStringAsync(text)
    showToast(t('shop.order.copied'))
  }

  return (
    <Card style={styles.copyableCard}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} />
        <Column gap="none" fill>
          <Text variant="small" tone="secondary">
            {title}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
        <IconButton icon={Copy} tone="secondary" label={copyLabel} onPress={copyText} />
      </Row>
    </Card>
  )
}

export function OrderDetails({ order }: { readonly order: Order }): JSX.Element {
  const { t } = useTranslation()
  const { trackingNumber, paidAt, shippedAt, paymentRef } = order
  return (
    <>
      {trackingNumber !== null && (
        <CopyableCard
          icon={Truck}
          title={joinFacts([t('shop.order.tracking'), order.courier])}
          text={trackingNumber}
          copyLabel={t('shop.order.copyTracking')}
        />
      )}
      <ItemsCard items={order.items} />
      {order.shipping && (
        <CopyableCard
          icon={MapPin}
          title={t('shop.order.address')}
          text={order.shippingAddress}
          copyLabel={t('shop.order.copyAddress')}
        />
      )}
      <Card>
        <SummaryRow label={t('shop.order.placed')} value={formatDateTime(order.createdAt)} />
        {paidAt !== null && (
          <SummaryRow label={t('shop.order.paid')} value={formatDateTime(paidAt)} />
        )}
        {shippedAt !== null && (
          <SummaryRow label={t('shop.order.shipped')} value={formatDateTime(shippedAt)} />
        )}
        {paymentRef !== null && <SummaryRow label={t('shop.order.reference')} value={paymentRef} />}
        {!order.shipping && (
          <SummaryRow label={t('shop.order.address')} value={t('shop.order.addressErased')} />
        )}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  copyableCard: { paddingRight: spacing.xs },
})
