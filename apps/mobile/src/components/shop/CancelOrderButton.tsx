import type { Order } from '@pulang/shared/contracts/orders'
import { formatRinggit } from '@pulang/shared/rules/money'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOrderAction } from '@/hooks/api/use-orders'
import { requestConfirmation } from '@/store/overlay-store'
import { Button } from '../ui/Button'

export function CancelOrderButton({ order }: { readonly order: Order }): JSX.Element {
  const { t } = useTranslation()
  const cancelOrder = useOrderAction('cancelOrder')

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('shop.order.cancelTitle'),
      message:
        order.status === 'paid'
          ? t('shop.order.cancelPaidBody', { amount: formatRinggit(order.totalSen) })
          : t('shop.order.cancelBody'),
      confirmLabel: t('shop.order.cancel'),
      cancelLabel: t('shop.order.keep'),
      isDestructive: true,
    })
    if (isConfirmed) cancelOrder.mutate({ params: { id: order.id } })
  }

  return (
    <Button
      variant="danger"
      label={t('shop.order.cancel')}
      loading={cancelOrder.isPending}
      onPress={confirmCancellation}
    />
  )
}
