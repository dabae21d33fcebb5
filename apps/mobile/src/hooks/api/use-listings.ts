import type { EndpointInput } from '@pulang/shared/contracts/endpoint'
import { listingsApi, type ListingCard } from '@pulang/shared/contracts/listings'
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from './use-api'

export function useBrowseListings(
  query: EndpointInput<typeof listingsApi.browseListings>['query'],
): PagedQuery<ListingCard> {
  return useApiPages(listingsApi.browseListings, { query }, { keepsPreviousData: true })
}

export function useJustAdopted(): ApiQuery<typeof listingsApi.listJustAdopted> {
  return useApiQuery(listingsApi.listJustAdopted, {})
}

export function useListing(id: string): ApiQuery<typeof listingsApi.getListing> {
  return useApiQuery(listingsApi.getListing, { params: { id } })
}
