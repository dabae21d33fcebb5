import type { Message } from '@pulang/shared/contracts/conversations'
import { isPaymentRequest } from '@pulang/shared/rules/payment-request'
import { isSameDay } from 'date-fns/isSameDay'

const MAX_GROUP_GAP_MS = 5 * 60_000

export interface TimelineEntry {
  message: Message
  isOwn: boolean
  isFirstOfDay: boolean
  /** A group is one sender's consecutive messages, each within five minutes of the previous. */
  isLastOfGroup: boolean
  hasPaymentWarning: boolean
}

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || earlier.senderId !== later?.senderId) return false
  const gapMs = Date.parse(later.createdAt) - Date.parse(earlier.createdAt)
  return gapMs <= MAX_GROUP_GAP_MS && isSameDay(earlier.createdAt, later.createdAt)
}

/** `messages` and the result are newest first. Only the recipient is warned, once for a group. */
export function buildTimeline(messages: Message[], peerId: string): TimelineEntry[] {
  let isGroupWarned = false
  return messages.map((message, index) => {
    const earlier = messages[index + 1]
    const isOwn = message.senderId !== peerId
    const isLastOfGroup = !isSameGroup(message, messages[index - 1])
    if (isLastOfGroup) isGroupWarned = false
    const hasPaymentWarning = !isOwn && !isGroupWarned && isPaymentRequest(message.text ?? '')
    isGroupWarned ||= hasPaymentWarning
    const isFirstOfDay = !earlier || !isSameDay(earlier.createdAt, message.createdAt)
    return { message, isOwn, isFirstOfDay, isLastOfGroup, hasPaymentWarning }
  })
}
