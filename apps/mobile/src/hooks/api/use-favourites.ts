import { favouritesApi } from '@pulang/shared/contracts/favourites'
import type { ListingCard } from '@pulang/shared/contracts/listings'
import { callApi } from '@/services/api-client'
import { invalidateEndpoints } from '@/services/query-client'
import { useApiPages, useApiQuery, type PagedQuery } from './use-api'

export function useFavourites(): PagedQuery<ListingCard> {
  return useApiPages(favouritesApi.listFavourites, { query: {} })
}

export function useIsFavourite(listingId: string): boolean {
  return useApiQuery(favouritesApi.listFavouriteIds, {}).data?.includes(listingId) ?? false
}

export async function setFavourite({ id }: ListingCard, isFavourite: boolean): Promise<void> {
  if (isFavourite) await callApi(favouritesApi.addFavourite, { body: { listingId: id } })
  else await callApi(favouritesApi.removeFavourite, { params: { listingId: id } })
  await invalidateEndpoints([favouritesApi.listFavouriteIds, favouritesApi.listFavourites])
}
