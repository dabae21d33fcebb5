import { accountApi, type User } from '@pulang/shared/contracts/account'
import { useEffect } from 'react'
import { buildQueryKey, queryClient } from '@/services/query-client'
import { useLocale } from '@/store/preferences-store'
import { useAccountStore } from '@/store/session-store'
import { useIsOnline } from '../use-is-online'
import { useApiMutation, useApiQuery, type ApiMutation } from './use-api'

export function storeAccount(user: User): void {
  // A response that arrives after sign-out must not sign the user back in.
  if (useAccountStore.getState().user?.id !== user.id) return
  useAccountStore.setState({ user })
  queryClient.setQueryData(buildQueryKey(accountApi.getAccount), user)
}

export function useUpdateAccount(): ApiMutation<typeof accountApi.updateAccount> {
  return useApiMutation(accountApi.updateAccount, { onSuccess: storeAccount })
}

/** Keeps the stored account current, and tells the server which language to use for mail and push. */
export function useAccountSync(): void {
  const { data: account, isFetchedAfterMount } = useApiQuery(accountApi.getAccount, {})
  const { mutate: updateAccount } = useUpdateAccount()
  const locale = useLocale()
  const isOnline = useIsOnline()
  // An account that awaits deletion is read-only.
  const serverLocale = account?.deletionRequestedAt ? undefined : account?.locale

  useEffect(() => {
    if (account && isFetchedAfterMount) storeAccount(account)
  }, [account, isFetchedAfterMount])

  useEffect(() => {
    if (isOnline && serverLocale && serverLocale !== locale) updateAccount({ body: { locale } })
  }, [isOnline, serverLocale, locale, updateAccount])
}
