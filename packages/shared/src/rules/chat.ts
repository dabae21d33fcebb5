export const CHAT_LIMITS = {
  maxMessageLength: 2000,
  maxSavedReplyLength: 1000,
  maxSavedReplyCount: 20,
} as const

/** The deep-link path of a conversation. */
export function buildChatPath(conversationId: string): string {
  return `/chats/${conversationId}`
}

/** Replaces `{name}` and `{pet}` in a saved reply. */
export function fillSavedReply(text: string, values: { name: string; pet: string }): string {
  return text.replace(/\{(name|pet)\}/g, (_match, key: keyof typeof values) => values[key])
}
