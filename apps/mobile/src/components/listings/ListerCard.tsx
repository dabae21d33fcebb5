import type { Lister } from '@pulang/shared/contracts/listers'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { UserSummary } from '../account/UserSummary'
import { Card } from '../ui/Card'
import { Row } from '../ui/Layout'
import { Statistic } from '../ui/Statistic'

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
