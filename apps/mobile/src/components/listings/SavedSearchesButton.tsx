import { useNavigation } from '@react-navigation/native'
import Bookmark from 'lucide-react-native/icons/bookmark'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useSavedSearches } from '@/hooks/api/use-saved-searches'
import { IconButton } from '../ui/IconButton'

/** The badge counts the searches that have new matches. */
export function SavedSearchesButton(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: searches = [] } = useSavedSearches()
  return (
    <IconButton
      icon={Bookmark}
      label={t('listings.savedSearches.title')}
      badgeCount={searches.filter((search) => search.newCount > 0).length}
      onPress={() => navigation.navigate('SavedSearches')}
    />
  )
}
