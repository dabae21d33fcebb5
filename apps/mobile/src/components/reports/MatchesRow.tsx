import { useNavigation } from '@react-navigation/native'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useMatches } from '@/hooks/api/use-reports'
import { joinFacts } from '@/lib/format'
import { ListRow } from '../ui/ListRow'

export function MatchesRow({ reportId }: { readonly reportId: string }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: matches } = useMatches(reportId)
  const strongCount = matches?.filter((match) => match.isStrong).length ?? 0
  const summary = matches?.length
    ? joinFacts([
        t('reports.matches.total', { total: matches.length }),
        strongCount > 0 && t('reports.matches.strongTotal', { total: strongCount }),
      ])
    : t('reports.detail.noneYet')

  return (
    <ListRow
      icon={ScanSearch}
      iconTone={strongCount > 0 ? 'success' : 'action'}
      title={t('reports.matches.title')}
      subtitle={matches && summary}
      onPress={() => navigation.navigate('ReportMatches', { id: reportId })}
    />
  )
}
