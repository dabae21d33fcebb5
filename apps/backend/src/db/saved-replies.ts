import type { SavedReply } from '@pulang/shared/contracts/saved-replies'
import sql from 'sql-template-tag'
import type { Queryable, Transaction } from './database'

const SAVED_REPLY_COLUMNS = sql`id, text, version`

export function listSavedReplies(database: Queryable, userId: string): Promise<SavedReply[]> {
  return database.queryRows(sql`
    SELECT ${SAVED_REPLY_COLUMNS} FROM saved_replies WHERE user_id = ${userId}
    ORDER BY created_at, id`)
}

/** Returns undefined if the id is taken. */
export function insertSavedReply(
  transaction: Transaction,
  reply: { id: string; userId: string; text: string },
  now: Date,
): Promise<SavedReply | undefined> {
  return transaction.queryOptional(sql`
    INSERT INTO saved_replies (id, user_id, text, created_at)
    VALUES (${reply.id}, ${reply.userId}, ${reply.text}, ${now})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${SAVED_REPLY_COLUMNS}`)
}

export function updateSavedReply(
  transaction: Transaction,
  replyId: string,
  text: string,
): Promise<SavedReply | undefined> {
  return transaction.queryOptional(sql`
    UPDATE saved_replies SET text = ${text}, version = version + 1 WHERE id = ${replyId}
    RETURNING ${SAVED_REPLY_COLUMNS}`)
}

export async function deleteSavedReply(
  database: Queryable,
  userId: string,
  replyId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM saved_replies WHERE id = ${replyId} AND user_id = ${userId}`)
}
