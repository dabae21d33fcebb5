import type { ListingFilters } from '@pulang/shared/contracts/listings'
import { isSameSearch } from '@pulang/shared/contracts/saved-searches'
import Bookmark from 'lucide-react-native/icons/bookmark'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useSavedSearches, useSaveSearch } from '@/hooks/api/use-saved-searches'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { Notice } from '../ui/Notice'

/** Offers to save `filters`, unless they are saved already. */
export function SaveSearchNotice({
  filters,
}: {
  readonly filters: ListingFilters
}): JSX.Element | null {
  const { t } = useTranslation()
  const requireSignIn = useRequireSignIn()
  const { data: searches = [] } = useSavedSearches()
  const { mutate, isPending } = useSaveSearch()
  if (searches.some((search) => isSameSearch(search.filters, filters))) return null
  return (
    <Notice
      icon={Bookmark}
      message={t('listings.savedSearches.invitation')}
      action={{
        label: t('listings.savedSearches.save'),
        loading: isPending,
        onPress: () => requireSignIn(() => mutate({ body: { filters } })),
      }}
    />
  )
}
