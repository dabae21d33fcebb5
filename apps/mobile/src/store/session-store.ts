import type { User } from '@pulang/shared/contracts/account'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { createPersistOptions } from './persistence'

/** The last known account, stored so that the app starts signed in while offline. */
export const useAccountStore = create<{ user: User | null }>()(
  persist((): { user: User | null } => ({ user: null }), createPersistOptions('account', 1)),
)

interface SessionState {
  /** Held in memory here; only the token store persists it. */
  token: string | null
  /** True from a 401 response until the user signs in or leaves Sign-in. */
  hasExpired: boolean
  /** How many sessions have ended in this process. */
  endedCount: number
  /** The action that asked for sign-in, to run once it succeeds. */
  pendingAction: (() => void) | null
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  hasExpired: false,
  endedCount: 0,
  pendingAction: null,
}))

export function useCurrentUser(): User | null {
  return useAccountStore((account) => account.user)
}
