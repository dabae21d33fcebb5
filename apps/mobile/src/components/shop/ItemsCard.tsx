import type { OrderItem } from '@pulang/shared/contracts/orders'
import { formatRinggit } from '@pulang/shared/rules/money'
import { calculateTotals } from '@pulang/shared/rules/shop'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { Card } from '../ui/Card'
import { Column } from '../ui/Layout'
import { OrderItemRow } from './OrderItemRow'
import { SummaryRow } from './SummaryRow'

interface ItemsCardProps<Item> {
  readonly items: readonly Item[]
  readonly renderControls?: (item: Item) => ReactNode
}

/** The lines and totals of a cart or an order. */
export function ItemsCard<Item extends OrderItem>({
  items,
  renderControls,
}: ItemsCardProps<Item>): JSX.Element {
  const { t } = useTranslation()
  const { totalSen, donationSen } = calculateTotals(items)
  return (
    <Card>
      {items.map((item) => (
        <Column key={item.productId}>
          <OrderItemRow item={item}>{renderControls?.(item)}</OrderItemRow>
          <Divider />
        </Column>
      ))}
      <Column gap="sm">
        <SummaryRow label={t('shop.delivery')} value={t('shop.included')} />
        <SummaryRow
          variant="subtitle"
          tone="neutral"
          label={t('shop.total')}
          value={formatRinggit(totalSen)}
        />
        {donationSen > 0 && (
          <SummaryRow
            variant="label"
            tone="success"
            label={t('shop.toAnimals')}
            value={formatRinggit(donationSen)}
          />
        )}
      </Column>
    </Card>
  )
}
