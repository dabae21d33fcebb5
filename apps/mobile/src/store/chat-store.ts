import type { Enquiry, SubjectReference } from '@pulang/shared/contracts/conversations'
import { create } from 'zustand'
import type { DraftPhoto } from '@/lib/draft-photo'
import type { RequestErrorCode } from '@/lib/request-error'
import { createPrivateStore } from './private-store'

/** A message that the server has not acknowledged. It has either `text` or `photo`. */
export interface OutgoingMessage extends SubjectReference {
  id: string
  chatKey: string
  /** The conversation did not exist yet, so the inbox has no row for it. */
  isEnquiry: boolean
  text?: string
  photo?: DraftPhoto
  errorCode?: RequestErrorCode
}

/** Identifies a chat both before and after its conversation exists on the server. */
export function buildChatKey({ subjectId, peer }: Pick<Enquiry, 'subjectId' | 'peer'>): string {
  return `${subjectId}/${peer.id}`
}

export const useOutboxStore = createPrivateStore<{ messages: OutgoingMessage[] }>(
  'chat-outbox',
  1,
  { messages: [] },
)

export function updateOutbox(update: (messages: OutgoingMessage[]) => OutgoingMessage[]): void {
  useOutboxStore.setState(({ messages }) => ({ messages: update(messages) }))
}

export function removeFromOutbox(messageIds: string[]): void {
  const isRemoved = ({ id }: OutgoingMessage): boolean => messageIds.includes(id)
  if (!useOutboxStore.getState().messages.some(isRemoved)) return
  updateOutbox((messages) => messages.filter((message) => !isRemoved(message)))
}

/** Typed text that has not been sent, by chat key. */
export const useChatDraftStore = createPrivateStore<{ texts: Record<string, string> }>(
  'chat-drafts',
  1,
  { texts: {} },
)

export function saveChatDraft(chatKey: string, text: string): void {
  useChatDraftStore.setState(({ texts: { [chatKey]: _previousText, ...otherTexts } }) => ({
    texts: text.trim() ? { ...otherTexts, [chatKey]: text } : otherTexts,
  }))
}

interface ChatActivity {
  isSocketOpen: boolean
  /** Not persisted, so after a restart every outgoing message shows as not sent. */
  sendingIds: string[]
  /** The conversation on screen, whose notifications need no banner. */
  openConversationId: string | null
}

export const useChatActivityStore = create<ChatActivity>(() => ({
  isSocketOpen: false,
  sendingIds: [],
  openConversationId: null,
}))

/** Returns the first matching message that is waiting for the user to retry it. */
export function useUnsentMessage(
  isMatch: (message: OutgoingMessage) => boolean,
): OutgoingMessage | undefined {
  const sendingIds = useChatActivityStore((activity) => activity.sendingIds)
  return useOutboxStore(({ messages }) =>
    messages.find((message) => isMatch(message) && !sendingIds.includes(message.id)),
  )
}
