import type { UseQueryResult } from '@tanstack/react-query'
import type { JSX } from 'react'
import { QueryFallback } from '../ui/QueryView'
import { ScrollScreen } from '../ui/Screen'
import { RowsSkeleton } from '../ui/Skeleton'

interface EditorLoaderProps<Data> {
  readonly title: string
  readonly query: UseQueryResult<Data>
  readonly children: (data: Data) => JSX.Element
}

/** Waits for the server's current record, so that an edit never starts from a cached one. */
export function EditorLoader<Data>({
  title,
  query,
  children,
}: EditorLoaderProps<Data>): JSX.Element {
  if (query.data && query.isFetchedAfterMount) return children(query.data)
  return (
    <ScrollScreen title={title}>
      <QueryFallback query={query} skeleton={<RowsSkeleton />} />
    </ScrollScreen>
  )
}
