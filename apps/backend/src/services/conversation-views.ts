import type {
  Conversation,
  ConversationGroup,
  Message,
  SubjectReference,
  SubjectSummary,
} from '@pulang/shared/contracts/conversations'
import type { SubjectRow } from '../db/conversation-subjects'
import type { ConversationGroupRow, ConversationRow } from '../db/inbox'
import type { MessageRow } from '../db/messages'
import { addPhotoUrl } from '../lib/photos/photo-url'

const SUBJECT_STATUSES = {
  available: 'available',
  reserved: 'reserved',
  adopted: 'adopted',
  lost: 'lost',
  found: 'found',
  reunited: 'reunited',
  draft: 'unavailable',
  archived: 'unavailable',
  closed: 'unavailable',
  hidden: 'unavailable',
} as const

export function toSubjectFields(row: SubjectRow): SubjectReference & { subject: SubjectSummary } {
  const { subjectType, subjectId, coverKey: key, coverPlaceholder: placeholder } = row
  const status = SUBJECT_STATUSES[row.subjectStatus ?? 'hidden']
  const cover = status !== 'unavailable' && key && placeholder ? { key, placeholder } : null
  return { subjectType, subjectId, subject: { status, name: row.subjectName, cover } }
}

export function toConversation(row: ConversationRow, userId: string): Conversation {
  const { subjectType, subjectId, subject } = toSubjectFields(row)
  return {
    id: row.id,
    subjectType,
    subjectId,
    subject,
    participantIds: row.isOwner ? [row.peer.id, userId] : [userId, row.peer.id],
    peer: row.peer,
    isOwner: row.isOwner,
    lastMessageAt: row.lastMessageAt,
    lastText: row.lastText,
    isLastFromPeer: row.isLastFromPeer,
    unreadCount: row.unreadCount,
    needsReply: row.needsReply,
  }
}

export function toConversationGroup(row: ConversationGroupRow): ConversationGroup {
  return {
    id: row.subjectId,
    conversationCount: row.conversationCount,
    needsReplyCount: row.needsReplyCount,
    unreadCount: row.unreadCount,
    lastMessageAt: row.lastMessageAt,
    ...toSubjectFields(row),
  }
}

export function toMessage(row: MessageRow, publicUrl: string): Message {
  return { ...row, photo: row.photo && addPhotoUrl(publicUrl, row.photo) }
}
