import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ReportEditor } from '@/components/reports/ReportEditor'
import { Notice } from '@/components/ui/Notice'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { DetailSkeleton } from '@/components/ui/Skeleton'
import { useReport } from '@/hooks/api/use-reports'
import { useShowcase } from '@/hooks/api/use-showcases'
import type { ScreenProps } from '@/lib/navigation'

function StoredReportEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  const query = useReport(id)
  const report = query.data
  // Only the author's response has a version.
  if (report && 'version' in report) return <ReportEditor kind={report.kind} report={report} />
  return (
    <ScrollScreen title={t('reports.editor.editTitle')}>
      <QueryView query={query}>
        {() => <Notice message={t('reports.editor.notAuthor')} />}
      </QueryView>
    </ScrollScreen>
  )
}

/** If the profile cannot be loaded, the form opens empty, since the report must not wait for it. */
function ShowcaseReportEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  const { data: showcase, isLoading } = useShowcase(id)
  if (!isLoading) return <ReportEditor kind="lost" showcaseId={id} showcase={showcase} />
  return (
    <ScrollScreen title={t('reports.start.lost')}>
      <DetailSkeleton />
    </ScrollScreen>
  )
}

export function ReportEditorScreen({ route }: ScreenProps<'ReportEditor'>): JSX.Element {
  const { id, kind, showcaseId } = route.params ?? {}
  if (id) return <StoredReportEditor key={id} id={id} />
  if (showcaseId) return <ShowcaseReportEditor key={showcaseId} id={showcaseId} />
  return <ReportEditor key={kind} kind={kind === 'found' ? 'found' : 'lost'} />
}
