import type { JSX } from 'react'
import { usePendingWrites } from '@/hooks/use-pending-writes'
import { PendingWriteCard } from '../sync/PendingWriteCard'

/** The unsent sightings of one report, whose id each of them has as its `preview`. */
export function PendingSightings({ reportId }: { readonly reportId: string }): JSX.Element[] {
  return usePendingWrites('sighting')
    .filter(({ preview }) => preview === reportId)
    .map((write) => <PendingWriteCard key={write.id} write={write} />)
}
