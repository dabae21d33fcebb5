import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { MatchesRow } from '@/components/reports/MatchesRow'
import { PosterRow } from '@/components/reports/PosterRow'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { SelectionMark } from '@/components/ui/SelectionMark'
import { useReport } from '@/hooks/api/use-reports'
import type { ScreenProps } from '@/lib/navigation'
import { toggleChecklistStep, useChecklistStore } from '@/store/checklist-store'

const STEPS = {
  lost: ['pound', 'search', 'share', 'vets', 'scams'],
  found: ['scan', 'ask', 'share', 'proof'],
} as const

export function ReportChecklistScreen({
  route,
  navigation,
}: ScreenProps<'ReportChecklist'>): JSX.Element {
  const { t } = useTranslation()
  const { id, kind } = route.params
  const completedSteps = useChecklistStore((state) => state.completedSteps[id])
  // The advice cannot wait for a signal, so it is shown while the report is still in the queue.
  const isPublished = useReport(id).data?.status === 'open'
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
      <ListGroup>
        {(kind === 'found' ? STEPS.found : STEPS.lost).map((step) => {
          const isDone = completedSteps?.includes(step) ?? false
          return (
            <ListRow
              key={step}
              role="checkbox"
              aria-checked={isDone}
              title={t(`reports.checklist.${step}.title`)}
              subtitle={t(`reports.checklist.${step}.body`)}
              leading={<SelectionMark isSelected={isDone} />}
              trailing={null}
              onPress={() => toggleChecklistStep(id, step)}
            />
          )
        })}
      </ListGroup>
    </ScrollScreen>
  )
}
