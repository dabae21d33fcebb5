import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { persistQueryClient } from '@tanstack/react-query-persist-client'
import { queryClient } from './query-client'

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'pulang.queries' })

/** Restores the stored cache, and keeps storing it as it changes. */
export async function restoreQueryCache(): Promise<void> {
  const [, restoration] = persistQueryClient({ queryClient, persister, maxAge: Infinity })
  await restoration
  await queryClient.invalidateQueries()
}

export async function clearQueryCache(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' })
  void queryClient.resetQueries()
  await persister.removeClient()
}
