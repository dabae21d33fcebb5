import { savedRepliesApi } from '@pulang/shared/contracts/saved-replies'
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api'

const invalidates = [savedRepliesApi.listSavedReplies]

export function useSavedReplies(): ApiQuery<typeof savedRepliesApi.listSavedReplies> {
  return useApiQuery(savedRepliesApi.listSavedReplies, {})
}

export function useCreateSavedReply(): ApiMutation<typeof savedRepliesApi.createSavedReply> {
  return useApiMutation(savedRepliesApi.createSavedReply, { invalidates })
}

export function useUpdateSavedReply(): ApiMutation<typeof savedRepliesApi.updateSavedReply> {
  return useApiMutation(savedRepliesApi.updateSavedReply, { invalidates })
}

export function useDeleteSavedReply(): ApiMutation<typeof savedRepliesApi.deleteSavedReply> {
  return useApiMutation(savedRepliesApi.deleteSavedReply, { invalidates })
}
