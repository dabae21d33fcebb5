import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StandingCard } from '@/components/trust/StandingCard'
import { CardsSkeleton } from '@/components/ui/CardsSkeleton'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { Text } from '@/components/ui/Text'
import { useAccountSearch } from '@/hooks/api/use-moderation'
import { useDebouncedValue } from '@/hooks/use-debounced-value'

const MIN_COLUMN_WIDTH = 330

export function AccountSearchScreen(): JSX.Element {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const searchText = useDebouncedValue(text.trim())
  const query = useAccountSearch(searchText)
  return (
    <Screen
      width="wide"
      title={t('trust.accounts.title')}
      toolbar={<SearchField label={t('trust.accounts.search')} value={text} onChange={setText} />}
    >
      <QueryList
        query={query}
        minColumnWidth={MIN_COLUMN_WIDTH}
        skeleton={<CardsSkeleton minColumnWidth={MIN_COLUMN_WIDTH} cardHeight={184} />}
        scrollResetKey={searchText}
        header={
          searchText === '' && (
            <Text variant="small" tone="secondary">
              {t('trust.accounts.hint')}
            </Text>
          )
        }
        empty={{
          illustration: 'search',
          title: t('trust.accounts.emptyTitle'),
          message: t('trust.accounts.emptyBody'),
        }}
        renderItem={(account) => <StandingCard account={account} />}
      />
    </Screen>
  )
}
