import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { NearestVetButton } from '@/components/directory/NearestVetButton'
import { MatchesRow } from '@/components/reports/MatchesRow'
import { PosterRow } from '@/components/reports/PosterRow'
import { ReportChecklist } from '@/components/reports/ReportChecklist'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
import { ListGroup } from '@/components/ui/ListGroup'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { useReport } from '@/hooks/api/use-reports'
import type { ScreenProps } from '@/lib/navigation'

export function ReportChecklistScreen({
  route,
  navigation,
}: ScreenProps<'ReportChecklist'>): JSX.Element {
  const { t } = useTranslation()
  const { id, kind } = route.params
  const { data: report } = useReport(id)
  // The advice cannot wait for a signal, so it is shown while the report is still in the queue.
  const isPublished = report?.status === 'open'
  const footer = isPublished && (
    <Button
      label={t('reports.checklist.viewReport')}
      onPress={() => navigation.popTo('ReportDetail', { id })}
    />
  )

  return (
    <ScrollScreen title={t('reports.checklist.title')} footer={footer}>
      <PendingWrites kind="report" recordId={id} />
      {isPublished && (
        <>
          <Notice tone="success" icon={CircleCheck} message={t('reports.checklist.published')} />
          <ListGroup>
            <MatchesRow reportId={id} />
            <PosterRow reportId={id} />
          </ListGroup>
        </>
      )}
      <ReportChecklist
        reportId={id}
        kind={report?.kind ?? (kind === 'found' ? 'found' : 'lost')}
        isDog={report?.species === 'dog'}
      />
      <NearestVetButton />
    </ScrollScreen>
  )
}
