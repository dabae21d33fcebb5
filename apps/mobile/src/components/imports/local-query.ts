import type { QueryState } from '../ui/QueryView'

/** Presents data that is already in memory to a `QueryList`. */
export function toLocalQuery<Data>(data: Data): QueryState<Data> {
  const state = { error: null, isFetching: false, isPaused: false, isPlaceholderData: false }
  return { ...state, data, refetch: () => data }
}
