import { listingsApi } from '@pulang/shared/contracts/listings'
import { savedSearchesApi } from '@pulang/shared/contracts/saved-searches'
import { t } from 'i18next'
import { showToast } from '@/store/overlay-store'
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api'

const invalidates = [savedSearchesApi.listSavedSearches]

export function useSavedSearches(options?: {
  staleTime: number
}): ApiQuery<typeof savedSearchesApi.listSavedSearches> {
  return useApiQuery(savedSearchesApi.listSavedSearches, {}, options)
}

export function useSaveSearch(): ApiMutation<typeof savedSearchesApi.createSavedSearch> {
  return useApiMutation(savedSearchesApi.createSavedSearch, {
    invalidates,
    onSuccess: () => showToast(t('listings.savedSearches.saved')),
  })
}

/** A failure is not shown, since it only leaves the count of new matches as it was. */
export function useMarkSearchViewed(): ApiMutation<typeof savedSearchesApi.markSavedSearchViewed> {
  return useApiMutation(savedSearchesApi.markSavedSearchViewed, {
    invalidates: [...invalidates, listingsApi.browseListings],
    onError: () => undefined,
  })
}

export function useDeleteSavedSearch(): ApiMutation<typeof savedSearchesApi.deleteSavedSearch> {
  return useApiMutation(savedSearchesApi.deleteSavedSearch, { invalidates })
}
