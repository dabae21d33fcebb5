import type {
  Endpoint,
  EndpointInput,
  EndpointResult,
  Page,
  RequestParts,
} from '@pulang/shared/contracts/endpoint'
import { NavigationContext } from '@react-navigation/native'
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { use, useEffect, useEffectEvent } from 'react'
import { callApi } from '@/services/api-client'
import { buildQueryKey, invalidateEndpoints, queryClient } from '@/services/query-client'
import { showErrorToast } from '@/store/overlay-store'
import { useSessionStore } from '@/store/session-store'

type PageItem<E extends Endpoint> = EndpointResult<E> extends Page<infer Item> ? Item : never

export type ApiQuery<E extends Endpoint> = UseQueryResult<EndpointResult<E>>
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>
export type ApiMutation<E extends Endpoint> = UseMutationResult<
  EndpointResult<E>,
  Error,
  EndpointInput<E>
>

interface QueryOptions {
  enabled?: boolean
  staleTime?: number
  refetchInterval?: number | false
  meta?: { isPersisted: boolean }
  /** Shows the previous input's result while a new input loads, as when typing a search. */
  keepsPreviousData?: boolean
}

interface SharedQueryOptions extends Omit<QueryOptions, 'keepsPreviousData'> {
  placeholderData?: typeof keepPreviousData
}

function useSharedQueryOptions(
  endpoint: Endpoint,
  input: RequestParts,
  { enabled = true, keepsPreviousData, ...options }: QueryOptions,
): SharedQueryOptions {
  const isAllowed = useSessionStore(({ token }) => endpoint.access === 'public' || token !== null)
  // A visitor's response would replace the owner's, and unmount the editor that is behind Sign-in.
  const hasExpired = useSessionStore((session) => session.hasExpired)

  // Navigators keep screens mounted, so returning to one would otherwise never refresh it.
  const navigation = use(NavigationContext)
  const refetchIfStale = useEffectEvent(() => {
    const filters = {
      queryKey: buildQueryKey(endpoint, input),
      type: 'active',
      stale: true,
    } as const
    void queryClient.refetchQueries(filters, { cancelRefetch: false })
  })
  useEffect(() => navigation?.addListener('focus', () => refetchIfStale()), [navigation])

  return {
    ...options,
    enabled: enabled && isAllowed && !hasExpired,
    placeholderData: keepsPreviousData && isAllowed ? keepPreviousData : undefined,
  }
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): ApiQuery<E> {
  return useQuery({
    ...useSharedQueryOptions(endpoint, input, options),
    queryKey: buildQueryKey(endpoint, input),
    queryFn: ({ signal }) => callApi(endpoint, input, { signal }),
  })
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.data)
}

/** Follows `nextCursor`. `data` is the items of all loaded pages. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
  options: QueryOptions = {},
): PagedQuery<PageItem<E>> {
  return useInfiniteQuery({
    ...useSharedQueryOptions(endpoint, input, options),
    queryKey: [...buildQueryKey(endpoint, input), 'pages'],
    queryFn: ({ pageParam, signal }) => {
      const pageInput = { ...input, query: { ...input.query, cursor: pageParam ?? undefined } }
      return callApi<E>(endpoint, pageInput, { signal }) as Promise<Page<PageItem<E>>>
    },
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  })
}

interface MutationOptions<E extends Endpoint> {
  /** The endpoints whose cached responses this write makes stale. */
  invalidates?: readonly Endpoint[]
  onSuccess?: (result: EndpointResult<E>) => void
  /** Defaults to a toast. */
  onError?: (error: Error) => void
  timeoutMs?: number
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess, onError = showErrorToast, timeoutMs }: MutationOptions<E> = {},
): ApiMutation<E> {
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => callApi(endpoint, input, { timeout: timeoutMs }),
    onSuccess: (result) => {
      void invalidateEndpoints(invalidates)
      onSuccess?.(result)
    },
    onError,
  })
}
