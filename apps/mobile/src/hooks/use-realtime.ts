import { useEffect } from 'react'
import { connectRealtime } from '@/services/realtime/realtime-client'
import { useSessionStore } from '@/store/session-store'
import { useIsOnline } from './use-is-online'
import { usePushReception, usePushRegistration } from './use-push'

/** Connects the two ways in which the server reaches the app: the socket and push. */
export function useRealtime(): void {
  const token = useSessionStore((session) => session.token)
  const isOnline = useIsOnline()

  useEffect(() => (token && isOnline ? connectRealtime(token) : undefined), [token, isOnline])
  usePushRegistration()
  usePushReception()
}
