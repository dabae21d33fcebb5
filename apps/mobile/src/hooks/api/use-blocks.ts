import type { PublicUser } from '@pulang/shared/contracts/account'
import { blocksApi } from '@pulang/shared/contracts/blocks'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { INBOX_ENDPOINTS } from '@/services/realtime/server-events'
import { useApiMutation, useApiPages, type ApiMutation, type PagedQuery } from './use-api'

const invalidates = [
  blocksApi.listBlockedUsers,
  conversationsApi.getConversation,
  conversationsApi.getEnquiry,
  ...INBOX_ENDPOINTS,
]

export function useBlockedUsers(): PagedQuery<PublicUser> {
  return useApiPages(blocksApi.listBlockedUsers, { query: {} })
}

export function useBlockUser(): ApiMutation<typeof blocksApi.blockUser> {
  return useApiMutation(blocksApi.blockUser, { invalidates })
}

export function useUnblockUser(): ApiMutation<typeof blocksApi.unblockUser> {
  return useApiMutation(blocksApi.unblockUser, { invalidates })
}
