import {
  conversationsApi,
  type ConversationDetail,
  type Message,
} from '@pulang/shared/contracts/conversations'
import type { QueryKey } from '@tanstack/react-query'
import {
  addNewerMessages,
  addOlderPage,
  getLastSequence,
  type MessageHistory,
} from '@/lib/chat/message-history'
import { removeFromOutbox } from '@/store/chat-store'
import { callApi } from '../api-client'
import { buildQueryKey, queryClient } from '../query-client'

const PAGE_SIZE = 50

function buildHistoryKey(id: string): QueryKey {
  return buildQueryKey(conversationsApi.listMessages, { params: { id } })
}

function getHistory(conversationId: string): MessageHistory | undefined {
  return queryClient.getQueryData(buildHistoryKey(conversationId))
}

/** Fetches only what follows the cached messages. More than a page of them replaces the cache. */
async function fetchNewerMessages(id: string, signal: AbortSignal): Promise<MessageHistory> {
  const query = { after: getLastSequence(getHistory(id)), limit: PAGE_SIZE }
  const page = await callApi(conversationsApi.listMessages, { params: { id }, query }, { signal })
  // These were stored although their acknowledgement never arrived.
  removeFromOutbox(page.data.map((message) => message.id))
  return addNewerMessages(getHistory(id), page.data) ?? page
}

export function buildHistoryQuery(conversationId: string): {
  queryKey: QueryKey
  queryFn: (context: { signal: AbortSignal }) => Promise<MessageHistory>
} {
  return {
    queryKey: buildHistoryKey(conversationId),
    queryFn: ({ signal }) => fetchNewerMessages(conversationId, signal),
  }
}

export async function fetchOlderMessages(id: string): Promise<void> {
  const cursor = getHistory(id)?.nextCursor
  if (!cursor) return
  const query = { cursor, limit: PAGE_SIZE }
  const page = await callApi(conversationsApi.listMessages, { params: { id }, query })
  queryClient.setQueryData<MessageHistory>(
    buildHistoryKey(id),
    (history) => history && addOlderPage(history, page),
  )
}

/** Adds a live message to the cache, or catches up if earlier ones are missing. */
export async function receiveMessage(message: Message): Promise<void> {
  const { conversationId: id, senderId } = message
  queryClient.setQueryData<ConversationDetail>(
    buildQueryKey(conversationsApi.getConversation, { params: { id } }),
    (detail) => detail && { ...detail, needsReply: senderId === detail.peer.id },
  )

  const queryKey = buildHistoryKey(id)
  const history = addNewerMessages(getHistory(id) ?? { data: [], nextCursor: null }, [message])
  if (history) {
    queryClient.setQueryData(queryKey, history)
  } else {
    // A first fetch that is in flight may predate this message, and invalidating would reuse it.
    await queryClient.cancelQueries({ queryKey })
    await queryClient.invalidateQueries({ queryKey })
  }
  removeFromOutbox([message.id])
}
