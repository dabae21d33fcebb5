import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { t } from 'i18next'
import { isUnsent } from '@/lib/queued-write'
import { signOut } from '@/services/sign-out'
import { useOutboxStore } from '@/store/chat-store'
import { useAutosaveStore, useQueueStore } from '@/store/draft-store'
import { requestConfirmation } from '@/store/overlay-store'

async function confirmSignOut(): Promise<void> {
  const count =
    useQueueStore.getState().writes.filter(isUnsent).length +
    useOutboxStore.getState().messages.length +
    Object.keys(useAutosaveStore.getState().drafts).length
  const isConfirmed =
    count === 0 ||
    (await requestConfirmation({
      title: t('sync.signOut.title'),
      message: t('sync.signOut.body', { count }),
      confirmLabel: t('sync.signOut.confirm'),
      cancelLabel: t('sync.signOut.cancel'),
      isDestructive: true,
    }))
  if (isConfirmed) await signOut()
}

/** Signs out, after a warning if that would delete unsent work. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: confirmSignOut })
}
