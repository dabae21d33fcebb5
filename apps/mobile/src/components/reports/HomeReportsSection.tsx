import { DEFAULT_RADIUS_KM } from '@pulang/shared/rules/reports'
import { useNavigation } from '@react-navigation/native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useNearbyReports } from '@/hooks/api/use-reports'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { formatDistance } from '@/lib/format'
import { CarouselSection } from '../home/CarouselSection'
import { Notice } from '../ui/Notice'
import { ReportCard } from './ReportCard'

export function HomeReportsSection(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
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
    <CarouselSection
      title={t('reports.home.title')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('LostFound') }}
      query={query}
      minCardWidth={200}
      renderItem={(report) => <ReportCard report={report} layout="grid" />}
      empty={emptyNotice}
    />
  )
}
