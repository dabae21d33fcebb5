import { adopterCardApi } from '@pulang/shared/contracts/adopter-card'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api'

const invalidates = [
  adopterCardApi.getAdopterCard,
  conversationsApi.getConversation,
  conversationsApi.getEnquiry,
]

export function useAdopterCard(): ApiQuery<typeof adopterCardApi.getAdopterCard> {
  return useApiQuery(adopterCardApi.getAdopterCard, {})
}

export function useSaveAdopterCard(): ApiMutation<typeof adopterCardApi.saveAdopterCard> {
  return useApiMutation(adopterCardApi.saveAdopterCard, { invalidates })
}

export function useDeleteAdopterCard(): ApiMutation<typeof adopterCardApi.deleteAdopterCard> {
  return useApiMutation(adopterCardApi.deleteAdopterCard, { invalidates })
}
