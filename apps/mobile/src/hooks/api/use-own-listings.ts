import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import {
  listingsApi,
  type Enquirer,
  type OwnListingCard,
  type OwnListingFilters,
} from '@pulang/shared/contracts/listings'
import { t } from 'i18next'
import { showToast } from '@/store/overlay-store'
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from './use-api'

export function useOwnListings(query: OwnListingFilters): PagedQuery<OwnListingCard> {
  return useApiPages(listingsApi.listOwnListings, { query }, { keepsPreviousData: true })
}

export function useOwnListingCounts(q?: string): ApiQuery<typeof listingsApi.countOwnListings> {
  return useApiQuery(listingsApi.countOwnListings, { query: { q } }, { keepsPreviousData: true })
}

export function useEnquirers(id: string): PagedQuery<Enquirer> {
  return useApiPages(listingsApi.listEnquirers, { params: { id }, query: {} }, { staleTime: 0 })
}

export function useBulkStatusChange(): ApiMutation<typeof listingsApi.changeListingStatuses> {
  return useApiMutation(listingsApi.changeListingStatuses, { invalidates: LISTING_READ_ENDPOINTS })
}

export function useConfirmAvailability(): ApiMutation<typeof listingsApi.confirmAvailability> {
  return useApiMutation(listingsApi.confirmAvailability, {
    invalidates: [listingsApi.listOwnListings, listingsApi.countOwnListings],
    onSuccess: () => showToast(t('myPets.quiet.confirmed')),
  })
}

export function useChangeListingStatus(): ApiMutation<typeof listingsApi.changeListingStatus> {
  return useApiMutation(listingsApi.changeListingStatus, { invalidates: LISTING_READ_ENDPOINTS })
}

export function useDeleteListing(
  onSuccess?: () => void,
): ApiMutation<typeof listingsApi.deleteListing> {
  const options = { invalidates: LISTING_READ_ENDPOINTS, onSuccess }
  return useApiMutation(listingsApi.deleteListing, options)
}
