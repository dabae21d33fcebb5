import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { geoApi } from '@pulang/shared/contracts/geo'
import type { InfiniteData } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'

// Android's AsyncStorage holds 6 MB in all, shared with guides and drafts, and 2 MB per entry.
export const MAX_SNAPSHOT_BYTES = 1_500_000
export const MAX_STORED_PAGE_COUNT = 10

const PINNED_PATHS: unknown[] = [
  favouritesApi.listFavourites.path,
  favouritesApi.listFavouriteIds.path,
  geoApi.listTowns.path,
]

type StoredQuery = PersistedClient['clientState']['queries'][number]

interface SerializedQuery {
  json: string
  byteCount: number
  data: unknown
  dataUpdatedAt: number
}

// A snapshot is taken after every change, when nearly all queries are as they were.
const serializedQueries = new WeakMap<object, SerializedQuery>()

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  }
}

function serializeQuery(query: StoredQuery): SerializedQuery {
  const { queryKey, state } = query
  const { data, dataUpdatedAt } = state
  const previous = serializedQueries.get(queryKey)
  if (previous?.dataUpdatedAt === dataUpdatedAt && previous.data === data) return previous

  // A failed refresh leaves the earlier data, which is restored without the error.
  const storedState = {
    ...state,
    data: truncatePages(data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
  }
  const json = JSON.stringify({ ...query, state: storedState })
  const serialized = {
    json,
    data,
    dataUpdatedAt,
    byteCount: new TextEncoder().encode(`${json},`).length,
  }
  serializedQueries.set(queryKey, serialized)
  return serialized
}

function getPriority({ queryKey, state }: StoredQuery): number {
  return PINNED_PATHS.includes(queryKey[0]) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt
}

/** Serialises the pinned queries, then the most recently fetched, up to MAX_SNAPSHOT_BYTES. */
export function serializeSnapshot({ timestamp, buster, clientState }: PersistedClient): string {
  const envelope = JSON.stringify({
    timestamp,
    buster,
    clientState: { mutations: [], queries: [] },
  })
  const queries = [...clientState.queries].sort(
    (first, second) => getPriority(second) - getPriority(first),
  )
  const selectedJson: string[] = []
  let remainingBytes = MAX_SNAPSHOT_BYTES - envelope.length
  for (const { json, byteCount } of queries.map(serializeQuery)) {
    if (byteCount > remainingBytes) continue
    selectedJson.push(json)
    remainingBytes -= byteCount
  }
  return envelope.replace('"queries":[]', () => `"queries":[${selectedJson.join(',')}]`)
}
