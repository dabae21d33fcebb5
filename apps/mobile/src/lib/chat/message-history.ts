import type { Message } from '@pulang/shared/contracts/conversations'
import type { Page } from '@pulang/shared/contracts/endpoint'

/** The loaded messages of a conversation: newest first, with no gap in their sequence numbers. */
export type MessageHistory = Page<Message>

export function getLastSequence(history: MessageHistory | undefined): number {
  return history?.data[0]?.sequence ?? 0
}

/** Returns undefined if messages are missing between `history` and `messages`. */
export function addNewerMessages(
  history: MessageHistory | undefined,
  messages: Message[],
): MessageHistory | undefined {
  if (!history) return undefined
  const lastSequence = getLastSequence(history)
  const newMessages = messages.filter(({ sequence }) => sequence > lastSequence)
  if (newMessages.length === 0) return history
  if (newMessages.at(-1)?.sequence !== lastSequence + 1) return undefined
  return { ...history, data: [...newMessages, ...history.data] }
}

/** Ignores a page that does not continue from the oldest loaded message. */
export function addOlderPage(history: MessageHistory, page: Page<Message>): MessageHistory {
  if (getLastSequence(page) + 1 !== history.data.at(-1)?.sequence) return history
  return { data: [...history.data, ...page.data], nextCursor: page.nextCursor }
}
