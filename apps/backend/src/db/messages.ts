import type { Message } from '@pulang/shared/contracts/conversations'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { joinConditions } from './fragments'
import { buildPhotoJson, type PhotoRow } from './photos'

export const MESSAGE_PHOTO_SUBJECT = 'message'
const PREVIEW_LENGTH = 100

export interface MessageRow extends Omit<Message, 'photo'> {
  photo: PhotoRow | null
}

export interface NewMessage {
  id: string
  conversationId: string
  senderId: string
  text?: string
  photoId?: string
}

const MESSAGE_COLUMNS = sql`
  id, conversation_id, sequence, sender_id, text, photo_id, created_at,
  ${buildPhotoJson(sql`photo_id`)} AS photo`

/** The conversation must be locked. Returns undefined, and changes nothing, if the id is taken. */
export function appendMessage(
  transaction: Transaction,
  { id, conversationId, senderId, text, photoId }: NewMessage,
  now: Date,
): Promise<MessageRow | undefined> {
  return transaction.queryOptional(
    sql`
      WITH inserted AS (
        INSERT INTO messages (id, conversation_id, sequence, sender_id, text, photo_id, created_at)
        SELECT ${id}, id, last_sequence + 1, ${senderId}, ${text}, ${photoId}, ${now}
        FROM conversations WHERE id = ${conversationId}
        ON CONFLICT (id) DO NOTHING
        RETURNING *
      ), summarised AS (
        UPDATE conversations SET
          last_sequence = sequence,
          last_message_at = inserted.created_at,
          last_text = left(text, ${PREVIEW_LENGTH}),
          is_last_from_owner = sender_id = owner_id,
          is_reply_expected = true,
          owner_unread_count =
            CASE sender_id WHEN owner_id THEN 0 ELSE owner_unread_count + 1 END,
          enquirer_unread_count =
            CASE sender_id WHEN enquirer_id THEN 0 ELSE enquirer_unread_count + 1 END
        FROM inserted WHERE conversations.id = conversation_id
      )
      SELECT ${MESSAGE_COLUMNS} FROM inserted`,
    { prepared: true },
  )
}

/** Finds an earlier attempt to send the same message. */
export function findSentMessage(
  database: Queryable,
  { id, conversationId, senderId }: NewMessage,
): Promise<MessageRow | undefined> {
  return database.queryOptional(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE id = ${id} AND conversation_id = ${conversationId} AND sender_id = ${senderId}`)
}

export function listMessages(
  database: Queryable,
  { conversationId, after }: { conversationId: string; after: number },
  { cursor, rowCount }: PageRange<number>,
): Promise<MessageRow[]> {
  const conditions = joinConditions([
    sql`conversation_id = ${conversationId} AND sequence > ${after}`,
    cursor !== undefined && sql`sequence < ${cursor}`,
  ])
  return database.queryRows(
    sql`
      SELECT ${MESSAGE_COLUMNS} FROM messages WHERE ${conditions}
      ORDER BY sequence DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}
