import { formatRinggit } from '@pulang/shared/rules/money'
import Heart from 'lucide-react-native/icons/heart'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

export function DonationLabel({
  donationSen,
}: {
  readonly donationSen: number
}): JSX.Element | null {
  const { t } = useTranslation()
  if (donationSen === 0) return null
  return (
    <Row gap="xs">
      <Icon source={Heart} tone="success" size={12} filled />
      <Text variant="caption" tone="success">
        {t('shop.donation', { amount: formatRinggit(donationSen) })}
      </Text>
    </Row>
  )
}
