import type { Order } from '@pulang/shared/contracts/orders'
import { formatRinggit } from '@pulang/shared/rules/money'
import Clock from 'lucide-react-native/icons/clock'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatTime } from '@/lib/format'
import { Illustration, type IllustrationName } from '../ui/Illustration'
import { Column } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'

interface OutcomeMessageProps {
  readonly illustration: IllustrationName
  readonly title: string
  readonly message: string
}

function OutcomeMessage({ illustration, title, message }: OutcomeMessageProps): JSX.Element {
  return (
    <Column gap="xs" align="center" role="alert" aria-live="polite">
      <Illustration name={illustration} width={180} />
      <Text variant="title" role="heading" aria-level={2} centered>
        {title}
      </Text>
      <Text tone="secondary" centered>
        {message}
      </Text>
    </Column>
  )
}

interface OrderOutcomeProps {
  readonly order: Order
  readonly isCartKept: boolean
}

/** Tells the buyer what has happened to the order, and what comes next. */
export function OrderOutcome({ order, isCartKept }: OrderOutcomeProps): JSX.Element {
  const { t } = useTranslation()
  const unpaidMessage = t(isCartKept ? 'shop.order.cartKept' : 'shop.order.notPlaced')
  if (order.status === 'cancelled') {
    return (
      <OutcomeMessage
        illustration="cart"
        title={t('shop.order.cancelled')}
        message={order.payments.length > 0 ? t('shop.order.refund') : unpaidMessage}
      />
    )
  }
  if (order.attentionReasons.length > 0) {
    return <Notice tone="warning" message={t('shop.order.underReview')} />
  }
  if (order.failureReason) {
    return (
      <OutcomeMessage
        illustration="error"
        title={t(`shop.failure.${order.failureReason}`)}
        message={unpaidMessage}
      />
    )
  }
  if (order.status === 'pending') {
    const key = order.paymentUrl ? 'shop.order.held' : 'shop.order.noPaymentPage'
    return <Notice icon={Clock} message={t(key, { time: formatTime(order.expiresAt) })} />
  }
  if (order.status === 'shipped') {
    return (
      <OutcomeMessage
        illustration="orders"
        title={t('shop.order.shippedTitle')}
        message={t('shop.order.shippedBody')}
      />
    )
  }
  const thanksKey = order.donationSen > 0 ? 'shop.order.thanksBody' : 'shop.order.awaitingShipment'
  return (
    <OutcomeMessage
      illustration="orders"
      title={t('shop.order.thanks')}
      message={t(thanksKey, { amount: formatRinggit(order.donationSen) })}
    />
  )
}
