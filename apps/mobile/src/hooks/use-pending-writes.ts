import { useShallow } from 'zustand/react/shallow'
import { isSameRecord, isUnsent, type QueuedWrite, type WriteKind } from '@/lib/queued-write'
import { useQueueStore } from '@/store/draft-store'

export function useQueueSelector<Selection>(
  select: (writes: QueuedWrite[]) => Selection,
): Selection {
  return useQueueStore(useShallow(({ writes }) => select(writes)))
}

/** The unsent writes of one kind, or of all kinds, oldest first. */
export function usePendingWrites(kind?: WriteKind): QueuedWrite[] {
  return useQueueSelector((writes) =>
    writes.filter((write) => isUnsent(write) && (kind === undefined || write.kind === kind)),
  )
}

/** Counts the unsent writes that match `predicate`. */
export function useWriteCount(predicate: (write: QueuedWrite) => boolean): number {
  return useQueueSelector((writes) => writes.filter(isUnsent).filter(predicate).length)
}

/** The `preview` of a record's latest write that has one, until the server's data includes it. */
export function usePendingPreview<Preview>(kind: WriteKind, recordId: string): Preview | undefined {
  return useQueueSelector(
    (writes) =>
      writes
        .filter((write) => isSameRecord(write, { kind, recordId }))
        .filter(({ preview, refusal }) => preview !== undefined && refusal === null)
        .at(-1)?.preview as Preview | undefined,
  )
}
