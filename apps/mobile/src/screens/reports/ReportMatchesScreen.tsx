import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PetGridSkeleton } from '@/components/listings/PetGrid'
import { MatchCard } from '@/components/reports/MatchCard'
import { PinnedReport } from '@/components/reports/PinnedReport'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useColumnCount } from '@/components/ui/screen-layout'
import { Text } from '@/components/ui/Text'
import { useMatches, useReport } from '@/hooks/api/use-reports'
import type { ScreenProps } from '@/lib/navigation'

// A match is judged by its photo, so a phone shows one column.
const MIN_CARD_WIDTH = 260

function MatchList({ reportId }: { readonly reportId: string }): JSX.Element {
  const { t } = useTranslation()
  const query = useMatches(reportId)
  const columnCount = useColumnCount(MIN_CARD_WIDTH)
  const introduction = (
    <Text variant="small" tone="secondary">
      {t('reports.matches.intro')}
    </Text>
  )
  return (
    <QueryList
      query={query}
      columnCount={columnCount}
      header={Boolean(query.data?.length) && introduction}
      skeleton={<PetGridSkeleton rowCount={2} columnCount={columnCount} />}
      renderItem={(match) => <MatchCard match={match} />}
      empty={{
        illustration: 'search',
        title: t('reports.matches.emptyTitle'),
        message: t('reports.matches.emptyBody'),
      }}
    />
  )
}

export function ReportMatchesScreen({ route }: ScreenProps<'ReportMatches'>): JSX.Element {
  const { t } = useTranslation()
  const { id } = route.params
  const { data: report } = useReport(id)
  return (
    <Screen
      width="wide"
      title={t('reports.matches.title')}
      toolbar={<PinnedReport report={report} />}
    >
      <MatchList reportId={id} />
    </Screen>
  )
}
