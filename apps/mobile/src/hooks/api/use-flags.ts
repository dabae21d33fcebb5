import { flagsApi } from '@pulang/shared/contracts/flags'
import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import { useApiMutation, type ApiMutation } from './use-api'

/** Refreshes listings, since this flag may be the one that hides its target. */
export function useCreateFlag(): ApiMutation<typeof flagsApi.createFlag> {
  return useApiMutation(flagsApi.createFlag, { invalidates: LISTING_READ_ENDPOINTS })
}
