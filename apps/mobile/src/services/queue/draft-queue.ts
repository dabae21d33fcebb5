import { onlineManager, type Query } from '@tanstack/react-query'
import { t } from 'i18next'
import pTimeout from 'p-timeout'
import { generateId } from '@/lib/id'
import { isUnsent, type QueuedWrite, type WriteContent } from '@/lib/queued-write'
import { getErrorCode, translateError } from '@/lib/request-error'
import { deleteAutosave, useQueueStore, useSendingStore } from '@/store/draft-store'
import { showToast } from '@/store/overlay-store'
import { useSessionStore } from '@/store/session-store'
import { requestEnvelope } from '../api-client'
import { ensurePhotoUploaded } from '../photos/photo-upload'
import { queryClient } from '../query-client'
import { QueueEngine } from './queue-engine'

const MIN_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 60_000
const MAX_WAIT_MS = 10_000

let retryTimer: ReturnType<typeof setTimeout> | undefined

function canSend({ isAnonymous = false }: QueuedWrite): boolean {
  return onlineManager.isOnline() && (isAnonymous || useSessionStore.getState().token !== null)
}

async function refreshCache({ invalidates, recordId }: QueuedWrite): Promise<boolean> {
  const predicate = ({ queryKey }: Query): boolean =>
    invalidates.some(({ path }) => path === queryKey[0])
  // Invalidation does not restart a first fetch, whose response may predate the write.
  await queryClient.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  })
  await Promise.all([
    queryClient.invalidateQueries({ predicate }),
    // The record is refetched even when it is not on screen, since the next edit may be offline.
    queryClient.refetchQueries({
      type: 'inactive',
      predicate: (query) =>
        predicate(query) &&
        query.queryHash.includes(recordId) &&
        query.options.queryFn !== undefined,
    }),
  ])
  return queryClient
    .getQueryCache()
    .findAll({ predicate, type: 'active' })
    .every(({ state }) => state.fetchStatus !== 'paused' && getErrorCode(state.error) !== 'NETWORK')
}

const engine = new QueueEngine({
  getState: useQueueStore.getState,
  saveState: async (changes) => {
    await useQueueStore.setState(changes)
  },
  canSend,
  uploadPhoto: ensurePhotoUploaded,
  sendRequest: async ({ method, url, body }, { isAnonymous }) => {
    const token = isAnonymous ? null : useSessionStore.getState().token
    const config = { method, url, data: body }
    return (await requestEnvelope<{ version?: number } | null>(config, token)).data
  },
  onSendingChange: (writeId) => useSendingStore.setState({ writeId }),
  refreshCache,
  onRefused: (write, error) => {
    showToast(t('sync.refusedToast', { title: write.title, reason: translateError(error) }))
    void refreshCache(write)
  },
})

/** Sends what can be sent now, and retries the rest with exponential backoff. */
export async function flushQueue(retryDelayMs = MIN_RETRY_DELAY_MS): Promise<void> {
  await engine.sendWrites()
  cancelQueueRetry()
  if (!engine.hasSendableWrite()) return
  const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)
  retryTimer = setTimeout(() => void flushQueue(nextDelayMs), retryDelayMs)
}

export function cancelQueueRetry(): void {
  clearTimeout(retryTimer)
}

/**
 * Resolves to the write's id once it is in durable storage, or to null, with a toast, if it cannot
 * be stored. Sending continues in the background.
 */
export async function enqueueWrite(content: WriteContent): Promise<string | null> {
  const writeId = generateId()
  const invalidates = content.invalidates.map(({ path }) => ({ path }))
  try {
    await engine.addWrite(writeId, { ...content, invalidates })
  } catch {
    showToast(t('sync.storageFailed'))
    return null
  }
  void flushQueue()
  return writeId
}

/** Waits briefly for the current attempt. While offline it resolves to `waiting` at once. */
export async function waitForWrite(writeId: string): Promise<'sent' | 'waiting' | 'refused'> {
  await pTimeout(flushQueue(), { milliseconds: MAX_WAIT_MS, message: false })
  const write = engine.findWrite(writeId)
  if (!write || !isUnsent(write)) return 'sent'
  return write.refusal ? 'refused' : 'waiting'
}

export async function retryWrite(writeId: string): Promise<void> {
  await engine.clearRefusal(writeId, useSessionStore.getState().token !== null)
  await flushQueue()
}

export async function overwriteWithWrite(writeId: string): Promise<void> {
  await engine.allowOverwrite(writeId)
  await flushQueue()
}

export async function discardWrite(write: QueuedWrite): Promise<void> {
  if (write.draft) deleteAutosave(write.draft.id)
  await engine.removeWrite(write.id)
  // Its first requests may have been applied, and the record's later writes were waiting for it.
  await Promise.all([refreshCache(write), flushQueue()])
}
