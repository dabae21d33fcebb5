import type { Restriction, SubjectReference } from '@pulang/shared/contracts/conversations'
import sql from 'sql-template-tag'
import { buildRestriction } from './blocks'
import { SUBJECT_COLUMNS, SUBJECT_JOIN, type SubjectRow } from './conversation-subjects'
import type { Queryable, Transaction } from './database'

/** What sending needs to know about a conversation, from the sender's side. */
export interface SendingRow extends SubjectRow {
  recipientId: string
  senderName: string
  hasUnread: boolean
  restriction: Restriction
}

/** Does nothing if the id is taken, or the enquirer already has a conversation on the subject. */
export async function insertConversation(
  transaction: Transaction,
  conversation: SubjectReference & { id: string; ownerId: string; enquirerId: string },
  now: Date,
): Promise<void> {
  const { id, subjectType, subjectId, ownerId, enquirerId } = conversation
  await transaction.execute(sql`
    INSERT INTO conversations
      (id, subject_type, subject_id, owner_id, enquirer_id, last_message_at, created_at)
    VALUES (${id}, ${subjectType}, ${subjectId}, ${ownerId}, ${enquirerId}, ${now}, ${now})
    ON CONFLICT DO NOTHING`)
}

/** The row lock makes a conversation's messages commit in the order of their sequence numbers. */
export function lockConversation(
  transaction: Transaction,
  senderId: string,
  conversationId: string,
): Promise<SendingRow | undefined> {
  const recipientId = sql`
    CASE sender.id WHEN enquirer_id THEN conversations.owner_id ELSE enquirer_id END`
  return transaction.queryOptional(
    sql`
      SELECT ${SUBJECT_COLUMNS}, ${recipientId} AS recipient_id, sender.display_name AS sender_name,
        CASE sender.id WHEN enquirer_id THEN enquirer_unread_count ELSE owner_unread_count END > 0
          AS has_unread,
        ${buildRestriction(sql`sender.id`, recipientId)} AS restriction
      FROM conversations
      JOIN users AS sender ON sender.id IN (conversations.owner_id, enquirer_id)
      ${SUBJECT_JOIN}
      WHERE conversations.id = ${conversationId} AND sender.id = ${senderId}
      FOR NO KEY UPDATE OF conversations`,
    { prepared: true },
  )
}

/** Returns undefined unless `userId` takes part. A stale `sequence` never raises the count. */
export function markConversationRead(
  transaction: Transaction,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<{ isFullyRead: boolean } | undefined> {
  const laterCount = sql`greatest(last_sequence - ${sequence}, 0)`
  // least() ignores the NULL that CASE gives for the other participant.
  return transaction.queryOptional(
    sql`
      UPDATE conversations SET
        owner_unread_count =
          least(owner_unread_count, CASE owner_id WHEN ${userId} THEN ${laterCount} END),
        enquirer_unread_count =
          least(enquirer_unread_count, CASE enquirer_id WHEN ${userId} THEN ${laterCount} END)
      WHERE id = ${conversationId} AND ${userId} IN (owner_id, enquirer_id)
      RETURNING last_sequence <= ${sequence} AS is_fully_read`,
    { prepared: true },
  )
}

/** Has no effect unless `userId` received the last message. */
export async function clearReplyExpectation(
  database: Queryable,
  userId: string,
  conversationId: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE conversations SET is_reply_expected = false
    WHERE id = ${conversationId}
      AND ${userId} = CASE WHEN is_last_from_owner THEN enquirer_id ELSE owner_id END`)
}

export async function clearUnreadFromPeer(
  transaction: Transaction,
  userId: string,
  peerId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE conversations SET owner_unread_count = 0
    WHERE owner_id = ${userId} AND enquirer_id = ${peerId} AND owner_unread_count > 0`)
  await transaction.execute(sql`
    UPDATE conversations SET enquirer_unread_count = 0
    WHERE enquirer_id = ${userId} AND owner_id = ${peerId} AND enquirer_unread_count > 0`)
}
