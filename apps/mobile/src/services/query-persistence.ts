import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { Query } from '@tanstack/react-query'
import { persistQueryClient } from '@tanstack/react-query-persist-client'
import { serializeSnapshot } from '@/lib/cache-snapshot'
import { getErrorCode } from '@/lib/request-error'
import { queryClient } from './query-client'

/** Raise this when a response changes shape incompatibly. It discards the cache, never drafts. */
const CACHE_VERSION = '1'

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'pulang.queries',
  serialize: serializeSnapshot,
})

// The default keeps only successful queries, so one failed refresh would evict readable data.
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  const isGone = getErrorCode(state.error) === 'NOT_FOUND'
  return state.data !== undefined && !isGone && meta?.isPersisted !== false
}

/** Restores the stored cache, and keeps storing it as it changes. */
export async function restoreQueryCache(): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery },
  })
  await restoration
  await queryClient.invalidateQueries()
}

export async function clearQueryCache(): Promise<void> {
  // A removed query would leave its data in the components that still observe it.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 })
  void queryClient.resetQueries()
  await persister.removeClient()
}
