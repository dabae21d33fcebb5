import { flagsApi } from '@pulang/shared/contracts/flags'
import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { useApiMutation, type ApiMutation } from './use-api'

/** This flag may be the one that hides its target, so the target is refreshed. */
export function useCreateFlag(): ApiMutation<typeof flagsApi.createFlag> {
  return useApiMutation(flagsApi.createFlag, {
    invalidates: [...LISTING_READ_ENDPOINTS, showcasesApi.getShowcase],
  })
}
