import {
  conversationsApi,
  type Conversation,
  type ConversationGroup,
  type SubjectReference,
} from '@pulang/shared/contracts/conversations'
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { MessageHistory } from '@/lib/chat/message-history'
import { buildHistoryQuery, fetchOlderMessages } from '@/services/realtime/message-cache'
import { INBOX_ENDPOINTS } from '@/services/realtime/server-events'
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from './use-api'

export function useConversations(query: {
  subjectId?: string
  needsReply: boolean
}): PagedQuery<Conversation> {
  return useApiPages(conversationsApi.listConversations, { query })
}

export function useConversationGroups(query: {
  needsReply: boolean
}): PagedQuery<ConversationGroup> {
  return useApiPages(conversationsApi.listConversationGroups, { query })
}

export function useUnreadMessageCount(): number {
  return useApiQuery(conversationsApi.countUnreadMessages, {}).data?.count ?? 0
}

export function useEnquiry(params: SubjectReference): ApiQuery<typeof conversationsApi.getEnquiry> {
  return useApiQuery(conversationsApi.getEnquiry, { params })
}

export function useConversation(
  id: string | null,
): ApiQuery<typeof conversationsApi.getConversation> {
  return useApiQuery(
    conversationsApi.getConversation,
    { params: { id: id ?? '' } },
    { enabled: id !== null },
  )
}

export function useMessageHistory(conversationId: string | null): UseQueryResult<MessageHistory> {
  // Live events can be lost and catching up is cheap, so the history is never considered fresh.
  return useQuery({
    ...buildHistoryQuery(conversationId ?? ''),
    enabled: conversationId !== null,
    staleTime: 0,
  })
}

export function useLoadOlderMessages(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: fetchOlderMessages })
}

export function useDismissNeedsReply(): ApiMutation<typeof conversationsApi.dismissNeedsReply> {
  return useApiMutation(conversationsApi.dismissNeedsReply, {
    invalidates: [...INBOX_ENDPOINTS, conversationsApi.getConversation],
  })
}
