import type { QueryObserverBaseResult } from '@tanstack/react-query'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import { useIsOnline } from '@/hooks/use-is-online'
import { getErrorCode, translateError } from '@/lib/request-error'
import { EmptyState } from './EmptyState'
import { NotFoundState } from './NotFoundState'
import { Notice } from './Notice'
import { DetailSkeleton } from './Skeleton'

const SLOW_REQUEST_MS = 5000

export type QueryState<Data = unknown> = Pick<
  QueryObserverBaseResult<Data>,
  'data' | 'error' | 'isFetching' | 'isPaused' | 'isPlaceholderData'
> & { refetch: () => unknown }

/** Returns the data to show: none once the server says it is gone, or while it belongs to another input. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  const isGone = getErrorCode(query.error) === 'NOT_FOUND'
  return isGone || (query.isPlaceholderData && query.isPaused) ? undefined : query.data
}

interface QueryFallbackProps {
  readonly query: QueryState
  readonly skeleton: ReactNode
}

/** The state of a query that has no data: not found, offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (getErrorCode(query.error) === 'NOT_FOUND') return <NotFoundState />
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common.offlineTitle')}
        message={t('common.offlineBody')}
      />
    )
  }
  if (!query.error) return skeleton
  return (
    <EmptyState
      illustration="error"
      title={t('common.loadFailed')}
      message={translateError(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  )
}

/** `QueryFallback` for one section of a screen, where a picture would push the others away. */
function InlineFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (!isOnline) return <Notice message={t('common.offlineBody')} />
  if (!query.error) return skeleton
  return (
    <Notice
      tone="warning"
      message={translateError(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  )
}

/** Shown above cached data when refreshing it fails or is slow. */
export function StaleDataNotice({ query }: { readonly query: QueryState }): JSX.Element | null {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isSlow = useDebouncedValue(query.isFetching, query.isFetching ? SLOW_REQUEST_MS : 0, false)
  const hasFailed = query.error !== null && !query.isFetching
  if (!isOnline || !(isSlow || hasFailed)) return null
  return (
    <Notice
      tone="warning"
      message={t('common.showingSaved')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  )
}

interface QueryViewProps<Data> {
  readonly query: QueryState<Data>
  readonly skeleton?: ReactNode
  readonly isInline?: boolean
  readonly children: (data: Data) => ReactNode
}

export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  isInline,
  children,
}: QueryViewProps<Data>): JSX.Element {
  const data = getVisibleData(query)
  const Fallback = isInline ? InlineFallback : QueryFallback
  if (data === undefined) return <Fallback query={query} skeleton={skeleton} />
  return (
    <>
      <StaleDataNotice query={query} />
      {children(data)}
    </>
  )
}
