import type { Lister } from '@pulang/shared/contracts/listers'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { UserSummary } from '../account/UserSummary'
import { Card } from '../ui/Card'
import { Row } from '../ui/Layout'
import { Statistic } from '../ui/Statistic'

export function ListerCard({ lister }: { readonly lister: Lister }): JSX.Element {
  const { t } = useTranslation()
  const firstYear = new Date(lister.firstPublishedAt).getFullYear()
  return (
    <Card>
      <Row wrap gap="lg">
        <View style={styles.half}>
          <UserSummary user={lister} />
        </View>
        <Row align="flex-start" style={styles.half}>
          <Statistic value={lister.availableCount} label={t('listings.lister.available')} />
          <Statistic value={lister.adoptedCount} label={t('listings.lister.adopted')} />
          <Statistic value={firstYear} label={t('listings.lister.since')} />
        </Row>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  // The halves stack on a phone.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
})
