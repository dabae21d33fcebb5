import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { SavedSearchRow } from '@/components/listings/SavedSearchRow'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useSavedSearches } from '@/hooks/api/use-saved-searches'
import { useOpenBrowse } from '@/hooks/use-open-browse'

export function SavedSearchesScreen(): JSX.Element {
  const { t } = useTranslation()
  const searches = useSavedSearches({ staleTime: 0 })
  const openBrowse = useOpenBrowse()
  return (
    <Screen title={t('listings.savedSearches.title')}>
      <QueryList
        query={searches}
        renderItem={(search) => <SavedSearchRow search={search} />}
        footer={
          Boolean(searches.data?.length) && (
            <Text variant="small" tone="secondary" centered>
              {t('listings.savedSearches.digestNote')}
            </Text>
          )
        }
        empty={{
          illustration: 'search',
          title: t('listings.savedSearches.emptyTitle'),
          message: t('listings.savedSearches.emptyBody'),
          action: { label: t('listings.browse.all'), onPress: openBrowse },
        }}
      />
    </Screen>
  )
}
