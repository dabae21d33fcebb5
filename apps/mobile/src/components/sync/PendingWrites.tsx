import type { JSX } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { usePendingWrites } from '@/hooks/use-pending-writes'
import type { WriteKind } from '@/lib/queued-write'
import { Column } from '../ui/Layout'
import { PendingWriteCard } from './PendingWriteCard'

interface PendingWritesProps {
  readonly kind?: WriteKind
  /** Limits the list to one record, for its detail screen. */
  readonly recordId?: string
  readonly style?: StyleProp<ViewStyle>
}

/** A feature's unsent writes, for the top of its list. Draws nothing when there are none. */
export function PendingWrites({ kind, recordId, style }: PendingWritesProps): JSX.Element | null {
  const writes = usePendingWrites(kind).filter((write) => !recordId || write.recordId === recordId)
  if (writes.length === 0) return null
  return (
    <Column style={style}>
      {writes.map((write) => (
        <PendingWriteCard key={write.id} write={write} />
      ))}
    </Column>
  )
}
