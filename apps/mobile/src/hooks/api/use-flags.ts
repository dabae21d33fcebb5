import { flagsApi } from '@pulang/shared/contracts/flags'
import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import { skipErrorToast, useApiMutation, type ApiMutation } from './use-api'

/** Refreshes listings, since this flag may be the one that hides its target. */
export function useCreateFlag(): ApiMutation<typeof flagsApi.createFlag> {
  return useApiMutation(flagsApi.createFlag, {
    invalidates: LISTING_READ_ENDPOINTS,
    onError: skipErrorToast,
  })
}
