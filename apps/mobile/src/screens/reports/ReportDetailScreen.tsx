import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AddSightingButton } from '@/components/reports/AddSightingButton'
import { PendingSightings } from '@/components/reports/PendingSightings'
import { ReportDetail } from '@/components/reports/ReportDetail'
import { DetailLayoutSkeleton } from '@/components/ui/DetailLayout'
import { getVisibleData, QueryFallback, StaleDataNotice } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { useReport } from '@/hooks/api/use-reports'
import type { ScreenProps } from '@/lib/navigation'
import { getErrorCode } from '@/lib/request-error'

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): JSX.Element {
  const { t } = useTranslation()
  const { id } = route.params
  const query = useReport(id)
  const report = getVisibleData(query)
  // A witness has seen the card or the poster, and need not wait for the report to load.
  const isUnreachable = query.isPaused || getErrorCode(query.failureReason) === 'NETWORK'
  return report ? (
    <ReportDetail key={report.id} report={report}>
      <StaleDataNotice query={query} />
    </ReportDetail>
  ) : (
    <ScrollScreen
      width="wide"
      title={t('common.tabs.lostFound')}
      footer={isUnreachable && <AddSightingButton reportId={id} />}
    >
      <PendingSightings reportId={id} />
      <QueryFallback query={query} skeleton={<DetailLayoutSkeleton />} />
    </ScrollScreen>
  )
}
