import type { Session } from '@pulang/shared/contracts/account'
import { openPrivateData } from '@/store/private-store'
import { useAccountStore, useSessionStore } from '@/store/session-store'
import { queryClient } from './query-client'
import { clearQueryCache } from './query-persistence'
import { readToken, writeToken } from './token-store'

/** Call after the query cache is restored, so that an ended session's responses are cleared. */
export async function restoreSession(): Promise<void> {
  // A keystore that cannot decrypt, as after a device transfer, means signed out.
  const [token] = await Promise.all([
    readToken().catch(() => null),
    useAccountStore.persist.rehydrate(),
  ])
  const { user } = useAccountStore.getState()
  // The iOS keychain outlives a reinstall, so a token without a stored account is ignored.
  if (!user) return openPrivateData(null)
  if (!token) return endSession()
  await openPrivateData(user.id)
  useSessionStore.setState({ token })
}

export async function beginSession({ token, user }: Session): Promise<void> {
  useSessionStore.setState({ hasExpired: false })
  const previousUser = useAccountStore.getState().user
  if (previousUser && previousUser.id !== user.id) await endSession()
  // Before the token is set, so that another owner's queue is never sent with it.
  await openPrivateData(user.id)
  await writeToken(token)
  useSessionStore.setState({ token })
  useAccountStore.setState({ user })
  void queryClient.invalidateQueries()
}

/** Takes everything of the account off the screen. Its private stores stay on the device. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null, hasExpired: false })
  useAccountStore.setState({ user: null })
  await Promise.all([writeToken(null), clearQueryCache(), openPrivateData(null)])
  useSessionStore.setState(({ endedCount }) => ({ endedCount: endedCount + 1 }))
}

/**
 * Drops `rejectedToken`, unless a newer one has replaced it. The open screens keep their input
 * behind Sign-in, until `beginSession` resumes the session or `endSession` ends it.
 */
export async function expireSession(rejectedToken: string): Promise<void> {
  if (useSessionStore.getState().token !== rejectedToken) return
  useSessionStore.setState({ token: null, hasExpired: true })
  await writeToken(null)
}
