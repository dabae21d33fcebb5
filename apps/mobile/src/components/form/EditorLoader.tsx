import type { UseQueryResult } from '@tanstack/react-query'
import type { JSX } from 'react'
import { getVisibleData, QueryFallback } from '../ui/QueryView'
import { ScrollScreen } from '../ui/Screen'
import { FormSkeleton } from '../ui/Skeleton'

interface EditorLoaderProps<Data> {
  readonly title: string
  readonly query: UseQueryResult<Data>
  /** Opens the form from a cached record instead of waiting. */
  readonly allowsCached?: boolean
  readonly children: (data: Data) => JSX.Element
}

/** Waits for the server's current record, so that an edit does not start from a cached one. */
export function EditorLoader<Data>({
  title,
  query,
  allowsCached,
  children,
}: EditorLoaderProps<Data>): JSX.Element {
  const data = getVisibleData(query)
  if (data !== undefined && (allowsCached || query.isFetchedAfterMount)) return children(data)
  return (
    <ScrollScreen title={title}>
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </ScrollScreen>
  )
}
