import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { cancelQueueRetry, flushQueue } from '@/services/queue/draft-queue'
import { useCurrentUser, useSessionStore } from '@/store/session-store'
import { useIsOnline } from './use-is-online'

/** Sends the queue at start, on reconnect, after sign-in and on return to the foreground. */
export function useDraftQueueSync(): void {
  const isOnline = useIsOnline()
  const token = useSessionStore((session) => session.token)
  const isPendingDeletion = Boolean(useCurrentUser()?.deletionRequestedAt)

  useEffect(() => {
    if (!isOnline || isPendingDeletion) return
    void flushQueue()
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) void flushQueue()
    })
    return () => {
      unsubscribe()
      cancelQueueRetry()
    }
  }, [isOnline, token, isPendingDeletion])
}
