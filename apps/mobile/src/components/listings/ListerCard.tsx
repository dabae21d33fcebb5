import type { Lister } from '@pulang/shared/contracts/listers'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { UserSummary } from '../account/UserSummary'
import { Card } from '../ui/Card'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface StatisticProps {
  readonly value: number
  readonly label: string
}

function Statistic({ value, label }: StatisticProps): JSX.Element {
  return (
    <Column accessible gap="none" fill>
      <Text variant="title" centered>
        {value}
      </Text>
      <Text variant="caption" tone="secondary" centered>
        {label}
      </Text>
    </Column>
  )
}

export function ListerCard({ lister }: { readonly lister: Lister }): JSX.Element {
  const { t } = useTranslation()
  const firstYear = new Date(lister.firstPublishedAt).getFullYear()
  return (
    <Card>
      <UserSummary user={lister} />
      <Divider />
      <Row align="flex-start">
        <Statistic value={lister.availableCount} label={t('listings.lister.available')} />
        <Statistic value={lister.adoptedCount} label={t('listings.lister.adopted')} />
        <Statistic value={firstYear} label={t('listings.lister.since')} />
      </Row>
    </Card>
  )
}
