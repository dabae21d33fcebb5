import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { ReportEditor } from '@/components/reports/ReportEditor'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { FormSkeleton } from '@/components/ui/Skeleton'
import { useReport } from '@/hooks/api/use-reports'
import { useShowcase } from '@/hooks/api/use-showcases'
import type { ScreenProps } from '@/lib/navigation'

function StoredReportEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  const query = useReport(id)
  const title = t('reports.editor.editTitle')
  return (
    <EditorLoader allowsCached title={title} query={query}>
      {(report) =>
        // Only the author's response has a version.
        'version' in report ? (
          <ReportEditor kind={report.kind} report={report} />
        ) : (
          <ScrollScreen title={title}>
            <Notice message={t('reports.editor.notAuthor')} />
          </ScrollScreen>
        )
      }
    </EditorLoader>
  )
}

/** If the profile cannot be loaded, the form opens empty, since the report must not wait for it. */
function ShowcaseReportEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  const { data: showcase, isLoading } = useShowcase(id)
  if (!isLoading) return <ReportEditor kind="lost" showcaseId={id} showcase={showcase} />
  return (
    <ScrollScreen title={t('reports.start.lost')}>
      <FormSkeleton />
    </ScrollScreen>
  )
}

export function ReportEditorScreen({ route }: ScreenProps<'ReportEditor'>): JSX.Element {
  const { id, kind, showcaseId } = route.params ?? {}
  if (id) return <StoredReportEditor key={id} id={id} />
  if (showcaseId) return <ShowcaseReportEditor key={showcaseId} id={showcaseId} />
  return <ReportEditor key={kind} kind={kind === 'found' ? 'found' : 'lost'} />
}
