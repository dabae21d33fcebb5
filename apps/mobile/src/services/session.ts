import type { Session } from '@pulang/shared/contracts/account'
import { openPrivateData } from '@/store/private-store'
import { useAccountStore, useSessionStore } from '@/store/session-store'
import { queryClient } from './query-client'
import { clearQueryCache } from './query-persistence'
import { readToken, writeToken } from './token-store'

export async function restoreSession(): Promise<void> {
  // A keystore that cannot decrypt, as after a device transfer, means signed out.
  const [token] = await Promise.all([
    readToken().catch(() => null),
    useAccountStore.persist.rehydrate(),
  ])
  // The iOS keychain outlives a reinstall, so a token without a stored account is ignored.
  const { user } = useAccountStore.getState()
  if (token && user) {
    await openPrivateData(user.id)
    useSessionStore.setState({ token })
  } else {
    useAccountStore.setState({ user: null })
  }
}

export async function beginSession({ token, user }: Session): Promise<void> {
  // Before the token is set, so that another account's queue is never sent with it.
  await openPrivateData(user.id)
  await writeToken(token)
  useSessionStore.setState({ token, hasExpired: false })
  useAccountStore.setState({ user })
  void queryClient.invalidateQueries()
}

export async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  useSessionStore.setState({ token: null, hasExpired })
  useAccountStore.setState({ user: null })
  await Promise.all([writeToken(null), clearQueryCache()])
}

/** Ends the session if `rejectedToken` is still its token; a late 401 must not end a newer one. */
export async function expireSession(rejectedToken: string): Promise<void> {
  if (useSessionStore.getState().token === rejectedToken) await endSession({ hasExpired: true })
}
