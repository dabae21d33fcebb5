import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ReportDetail } from '@/components/reports/ReportDetail'
import { getVisibleData, QueryFallback, StaleDataNotice } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { DetailSkeleton } from '@/components/ui/Skeleton'
import { useReport } from '@/hooks/api/use-reports'
import type { ScreenProps } from '@/lib/navigation'

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): JSX.Element {
  const { t } = useTranslation()
  const query = useReport(route.params.id)
  const report = getVisibleData(query)
  return report ? (
    <ReportDetail key={report.id} report={report}>
      <StaleDataNotice query={query} />
    </ReportDetail>
  ) : (
    <ScrollScreen title={t('common.tabs.lostFound')}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </ScrollScreen>
  )
}
