import type { Endpoint, RequestParts } from '@pulang/shared/contracts/endpoint'
import { QueryClient, type QueryKey } from '@tanstack/react-query'
import { RequestError } from '@/lib/request-error'

const STALE_TIME_MS = 15_000
const MAX_RETRY_COUNT = 1

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // Entries stay for offline reading; the persister bounds what outlives a restart.
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && error instanceof RequestError && error.isTransient,
    },
    // A direct write fails at once while offline instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
})

/** Every key starts with the endpoint's path, so the contracts form the query-key tree. */
export function buildQueryKey(endpoint: Endpoint, input: RequestParts = {}): QueryKey {
  return [endpoint.path, input]
}

export async function invalidateEndpoints(endpoints: readonly Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  )
}
