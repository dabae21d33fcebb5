import { listersApi } from '@pulang/shared/contracts/listers'
import type { ListingCard } from '@pulang/shared/contracts/listings'
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from './use-api'

export function useLister(id: string): ApiQuery<typeof listersApi.getLister> {
  return useApiQuery(listersApi.getLister, { params: { id } })
}

export function useListerListings(id: string): PagedQuery<ListingCard> {
  return useApiPages(listersApi.listListerListings, { params: { id }, query: {} })
}
