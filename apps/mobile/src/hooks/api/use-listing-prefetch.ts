import { listingsApi } from '@pulang/shared/contracts/listings'
import { useEffect } from 'react'
import { callApi } from '@/services/api-client'
import { buildQueryKey, queryClient } from '@/services/query-client'

const MAX_PREFETCH_COUNT = 20

/** Caches the first listings in full, so that their owner can edit them offline. */
export function useListingPrefetch(listings: readonly { id: string }[] | undefined): void {
  useEffect(() => {
    let isCancelled = false
    // One at a time, which leaves the connection to whatever the user does next.
    async function prefetchListings(): Promise<void> {
      for (const { id } of listings?.slice(0, MAX_PREFETCH_COUNT) ?? []) {
        const input = { params: { id } }
        const queryKey = buildQueryKey(listingsApi.getListing, input)
        if (isCancelled || queryClient.getQueryData(queryKey)) continue
        await queryClient.prefetchQuery({
          queryKey,
          queryFn: ({ signal }) => callApi(listingsApi.getListing, input, { signal }),
        })
      }
    }
    void prefetchListings()
    return () => {
      isCancelled = true
    }
  }, [listings])
}
