import { accountApi } from '@pulang/shared/contracts/account'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { callApi } from '@/services/api-client'
import { endSession } from '@/services/session'
import { erasePrivateData } from '@/store/private-store'

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callApi(accountApi.deleteSession, {}),
    // The device signs out even when the server cannot be reached.
    onSettled: () => endSession({ hasExpired: false }).then(erasePrivateData),
  })
}
