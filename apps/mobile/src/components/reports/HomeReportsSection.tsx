import { DEFAULT_RADIUS_KM } from '@pulang/shared/rules/reports'
import { useNavigation } from '@react-navigation/native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useNearbyReports } from '@/hooks/api/use-reports'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { formatDistance } from '@/lib/format'
import { PetGridSkeleton } from '../listings/PetGrid'
import { Carousel } from '../ui/Carousel'
import { Notice } from '../ui/Notice'
import { QueryView } from '../ui/QueryView'
import { useColumnCount } from '../ui/screen-layout'
import { Section } from '../ui/Section'
import { ReportCard } from './ReportCard'

const CARD_WIDTH = 200
const CARD_COUNT = 6

export function HomeReportsSection(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
  const columnCount = useColumnCount(CARD_WIDTH, 2)
  // Lost & Found starts with the same query, so it opens with its first page already loaded.
  const query = useNearbyReports({ radiusKm: DEFAULT_RADIUS_KM })
  const emptyNotice = (
    <Notice
      icon={BellRing}
      message={t('reports.home.empty', { radius: formatDistance(DEFAULT_RADIUS_KM) })}
      action={{
        label: t('reports.alerts.title'),
        onPress: () => requireSignIn(() => navigation.navigate('AlertSettings')),
      }}
    />
  )

  return (
    <Section
      title={t('reports.home.title')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('LostFound') }}
    >
      <QueryView
        isInline
        query={query}
        skeleton={<PetGridSkeleton rowCount={1} columnCount={columnCount} />}
      >
        {(reports) =>
          reports.length === 0 ? (
            emptyNotice
          ) : (
            <Carousel>
              {reports.slice(0, CARD_COUNT).map((report) => (
                <View key={report.id} style={styles.card}>
                  <ReportCard report={report} layout="grid" />
                </View>
              ))}
            </Carousel>
          )
        }
      </QueryView>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
})
