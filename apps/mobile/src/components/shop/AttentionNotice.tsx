import type { AttentionReason } from '@pulang/shared/rules/shop'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOrderAction } from '@/hooks/api/use-orders'
import { requestConfirmation } from '@/store/overlay-store'
import { Notice } from '../ui/Notice'

interface AttentionNoticeProps {
  readonly orderId: string
  readonly reason: AttentionReason
}

export function AttentionNotice({ orderId, reason }: AttentionNoticeProps): JSX.Element {
  const { t } = useTranslation()
  const { mutate, isPending } = useOrderAction('resolveOrderAttention')
  const label = t('shop.manageOrders.resolve')

  async function confirmResolution(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`shop.attention.${reason}.title`),
      message: t('shop.manageOrders.resolveBody'),
      confirmLabel: label,
    })
    if (isConfirmed) mutate({ params: { id: orderId }, body: { reason } })
  }

  return (
    <Notice
      tone="danger"
      message={t(`shop.attention.${reason}.body`)}
      action={{ label, loading: isPending, onPress: confirmResolution }}
    />
  )
}
