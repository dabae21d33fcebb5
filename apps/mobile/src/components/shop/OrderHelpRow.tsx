import Mail from 'lucide-react-native/icons/mail'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCapabilities } from '@/hooks/api/use-platform'
import { openLink } from '@/services/open-link'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

/** Starts an email to the operator, with the order number as its subject. */
export function OrderHelpRow({
  orderNumber,
}: {
  readonly orderNumber: number
}): JSX.Element | null {
  const { t } = useTranslation()
  const contactEmail = useCapabilities().data?.contactEmail
  if (!contactEmail) return null
  const subject = encodeURIComponent(t('shop.order.number', { number: orderNumber }))
  return (
    <ListGroup>
      <ListRow
        icon={Mail}
        iconTone="neutral"
        title={t('shop.order.help')}
        subtitle={contactEmail}
        onPress={() => openLink(`mailto:${contactEmail}?subject=${subject}`)}
      />
    </ListGroup>
  )
}
