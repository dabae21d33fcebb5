import { privacyApi } from '@pulang/shared/contracts/privacy'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { callApi } from '@/services/api-client'
import { queryClient } from '@/services/query-client'
import { signOut } from '@/services/sign-out'
import { showErrorToast } from '@/store/overlay-store'
import { storeAccount } from './use-account'
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api'

/** Also erases the account's data from this device. */
export function useRequestDeletion(onSuccess: () => void): UseMutationResult<void, Error, void> {
  return useMutation<void, Error, void>({
    mutationFn: async () => {
      await callApi(privacyApi.requestDeletion, {})
      await signOut()
    },
    onSuccess,
    onError: showErrorToast,
  })
}

export function useCancelDeletion(): ApiMutation<typeof privacyApi.cancelDeletion> {
  return useApiMutation(privacyApi.cancelDeletion, {
    onSuccess: (account) => {
      storeAccount(account)
      void queryClient.invalidateQueries()
    },
  })
}

export function useOwnPhotoCount(): ApiQuery<typeof privacyApi.countPhotos> {
  return useApiQuery(privacyApi.countPhotos, {}, { staleTime: 0 })
}
