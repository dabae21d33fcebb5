import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ReportCard } from '@/components/reports/ReportCard'
import { ReportKindButtons } from '@/components/reports/ReportKindButtons'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useOwnReports } from '@/hooks/api/use-reports'

export function MyReportsScreen(): JSX.Element {
  const { t } = useTranslation()
  const query = useOwnReports()
  return (
    <Screen title={t('reports.mine.title')}>
      <QueryList
        query={query}
        header={
          <>
            <ReportKindButtons />
            <PendingWrites kind="report" />
          </>
        }
        renderItem={(report) => <ReportCard report={report} layout="row" />}
        empty={{
          illustration: 'lost',
          title: t('reports.mine.emptyTitle'),
          message: t('reports.mine.emptyBody'),
        }}
      />
    </Screen>
  )
}
