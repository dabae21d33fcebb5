import { conversationsApi, type Enquiry } from '@pulang/shared/contracts/conversations'
import { generateId } from '@/lib/id'
import { getErrorCode } from '@/lib/request-error'
import {
  buildChatKey,
  removeFromOutbox,
  updateOutbox,
  useChatActivityStore,
  type OutgoingMessage,
} from '@/store/chat-store'
import { callApi } from '../api-client'
import { ensurePhotoUploaded } from '../photos/photo-upload'
import { buildQueryKey, invalidateEndpoints, queryClient } from '../query-client'
import { buildHistoryQuery } from './message-cache'
import { sendSocketMessage } from './realtime-client'

async function startConversation(message: OutgoingMessage): Promise<void> {
  const { id, subjectType, subjectId, text = '' } = message
  const body = { id, subjectType, subjectId, text }
  const conversation = await callApi(conversationsApi.startConversation, { body })
  // Loaded first, so that the bubble stays on screen as the enquiry becomes a conversation.
  await queryClient.prefetchQuery(buildHistoryQuery(conversation.id))
  const queryKeys = [
    buildQueryKey(conversationsApi.getConversation, { params: { id: conversation.id } }),
    buildQueryKey(conversationsApi.getEnquiry, { params: { subjectType, subjectId } }),
  ]
  for (const queryKey of queryKeys) queryClient.setQueryData(queryKey, conversation)
}

async function continueConversation(
  { id, text, photo }: OutgoingMessage,
  conversationId: string,
): Promise<void> {
  if (photo) await ensurePhotoUploaded(photo)
  await sendSocketMessage({ id, conversationId, text, photoId: photo?.id })
}

function setIsSending(messageId: string, isSending: boolean): void {
  useChatActivityStore.setState(({ sendingIds }) => ({
    sendingIds: isSending
      ? [...sendingIds, messageId]
      : sendingIds.filter((id) => id !== messageId),
  }))
}

/** Every attempt uses the same id, so the server stores the message once. Never rejects. */
export async function attemptDelivery(
  message: OutgoingMessage,
  conversationId: string | null,
): Promise<void> {
  setIsSending(message.id, true)
  try {
    await (conversationId
      ? continueConversation(message, conversationId)
      : startConversation(message))
    removeFromOutbox([message.id])
  } catch (error) {
    const errorCode = getErrorCode(error)
    updateOutbox((messages) =>
      messages.map((other) => (other.id === message.id ? { ...other, errorCode } : other)),
    )
    // A refusal usually means that the chat's restriction has changed.
    if (errorCode !== 'NETWORK') {
      void invalidateEndpoints([conversationsApi.getConversation, conversationsApi.getEnquiry])
    }
  }
  setIsSending(message.id, false)
}

/** The message stays in the outbox, across restarts, until the server acknowledges it. */
export function sendMessage(chat: Enquiry, content: Pick<OutgoingMessage, 'text' | 'photo'>): void {
  const { subjectType, subjectId } = chat
  const message = {
    id: generateId(),
    chatKey: buildChatKey(chat),
    isEnquiry: chat.id === null,
    subjectType,
    subjectId,
    ...content,
  }
  updateOutbox((messages) => [...messages, message])
  void attemptDelivery(message, chat.id)
}
