import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { MatchCard } from '@/components/reports/MatchCard'
import { Notice } from '@/components/ui/Notice'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useMatches } from '@/hooks/api/use-reports'
import type { ScreenProps } from '@/lib/navigation'

export function ReportMatchesScreen({ route }: ScreenProps<'ReportMatches'>): JSX.Element {
  const { t } = useTranslation()
  const query = useMatches(route.params.id)
  const hasMatches = Boolean(query.data?.length)
  return (
    <Screen title={t('reports.matches.title')}>
      <QueryList
        query={query}
        header={hasMatches && <Notice icon={ShieldCheck} message={t('reports.matches.intro')} />}
        renderItem={(match) => <MatchCard match={match} />}
        empty={{
          illustration: 'search',
          title: t('reports.matches.emptyTitle'),
          message: t('reports.matches.emptyBody'),
        }}
      />
    </Screen>
  )
}
