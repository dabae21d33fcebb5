import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { listingCardSchema, type ListingCard } from '@pulang/shared/contracts/listings'
import { useQuery } from '@tanstack/react-query'
import { t } from 'i18next'
import { buildRequest } from '@/lib/queued-write'
import { buildQueryKey } from '@/services/query-client'
import { enqueueWrite } from '@/services/queue/draft-queue'
import { callApi } from '@/services/api-client'
import { usePendingPreview, useQueueSelector } from '../use-pending-writes'
import { useApiPages, useApiQuery, type PagedQuery } from './use-api'

const FAVOURITES_INPUT = { query: { limit: 50 } }

interface FavouritePreview {
  listing: ListingCard
  isFavourite: boolean
}

/** Keeps favourites fetched, so they can be read offline even if their screen was never opened. */
export function useFavouritesSync(): void {
  useApiQuery(favouritesApi.listFavouriteIds, {})
  useApiPages(favouritesApi.listFavourites, FAVOURITES_INPUT)
}

/** The server's list with the queued changes applied. */
export function useFavourites(): PagedQuery<ListingCard> {
  // Always refetched, since a pet may have been adopted after the background fetch.
  const query = useApiPages(favouritesApi.listFavourites, FAVOURITES_INPUT, { staleTime: 0 })
  const previews = useQueueSelector((writes) =>
    writes.flatMap(({ kind, preview }) =>
      kind === 'favourite' ? (preview as FavouritePreview) : [],
    ),
  )
  if (previews.length === 0) return query

  const changedIds = new Set(previews.map(({ listing }) => listing.id))
  const added = previews.flatMap(({ listing, isFavourite }) => (isFavourite ? listing : []))
  const unchanged = query.data?.filter(({ id }) => !changedIds.has(id)) ?? []
  return { ...query, data: [...added.reverse(), ...unchanged] } as PagedQuery<ListingCard>
}

/** Subscribes to one listing's value only, so that a tap re-renders no other card. */
export function useIsFavourite(listingId: string): boolean {
  const preview = usePendingPreview<FavouritePreview>('favourite', listingId)
  const { data: isStored = false } = useQuery({
    queryKey: buildQueryKey(favouritesApi.listFavouriteIds),
    queryFn: ({ signal }) => callApi(favouritesApi.listFavouriteIds, {}, { signal }),
    // `useFavouritesSync` fetches; otherwise each card scrolled into view could start a request.
    enabled: false,
    select: (listingIds) => listingIds.includes(listingId),
  })
  return preview?.isFavourite ?? isStored
}

export async function setFavourite(listing: ListingCard, isFavourite: boolean): Promise<void> {
  const input = { listingId: listing.id }
  // Parsing reduces a full listing to its card.
  const preview: FavouritePreview = { listing: listingCardSchema.parse(listing), isFavourite }
  await enqueueWrite({
    kind: 'favourite',
    recordId: listing.id,
    title: listing.name || t('listings.unnamed'),
    subtitle: t(isFavourite ? 'sync.favourite.add' : 'sync.favourite.remove'),
    cover: listing.cover,
    isToggle: true,
    preview,
    requests: [
      isFavourite
        ? buildRequest(favouritesApi.addFavourite, { body: input })
        : buildRequest(favouritesApi.removeFavourite, { params: input }),
    ],
    invalidates: [favouritesApi.listFavouriteIds, favouritesApi.listFavourites],
  })
}
