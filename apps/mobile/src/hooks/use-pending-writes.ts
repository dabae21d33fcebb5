import { useShallow } from 'zustand/react/shallow'
import { isSameRecord, isUnsent, type QueuedWrite, type WriteKind } from '@/lib/queued-write'
import { useQueueStore } from '@/store/draft-store'

/** The unsent writes of one kind, or of all kinds, oldest first. */
export function usePendingWrites(kind?: WriteKind): QueuedWrite[] {
  return useQueueStore(
    useShallow(({ writes }) =>
      writes.filter((write) => isUnsent(write) && (kind === undefined || write.kind === kind)),
    ),
  )
}

/** The `preview` of a record's latest write that has one, until the server's data includes it. */
export function usePendingPreview<Preview>(kind: WriteKind, recordId: string): Preview | undefined {
  return useQueueStore(
    ({ writes }) =>
      writes
        .filter(
          (write) =>
            isSameRecord(write, { kind, recordId }) &&
            write.preview !== undefined &&
            !write.refusal,
        )
        .at(-1)?.preview as Preview | undefined,
  )
}
