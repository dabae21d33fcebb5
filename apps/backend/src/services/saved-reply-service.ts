import { randomUUID } from 'node:crypto'
import type { SavedReply } from '@pulang/shared/contracts/saved-replies'
import { CHAT_LIMITS } from '@pulang/shared/rules/chat'
import type { Transaction } from '../db/database'
import { acquireLock } from '../db/locks'
import {
  deleteSavedReply,
  insertSavedReply,
  listSavedReplies,
  updateSavedReply,
} from '../db/saved-replies'
import { ApiError, requireFound } from '../lib/api-error'
import { hasEffectiveChanges } from '../lib/versioning'
import type { Actor, Context } from './context'

async function lockReplies(transaction: Transaction, actor: Actor): Promise<SavedReply[]> {
  await acquireLock(transaction, `saved-replies:${actor.id}`)
  return listSavedReplies(transaction, actor.id)
}

export class SavedReplyService {
  constructor(private readonly context: Context) {}

  listReplies(actor: Actor): Promise<SavedReply[]> {
    return listSavedReplies(this.context.database, actor.id)
  }

  createReply(
    actor: Actor,
    { id = randomUUID(), text }: { id?: string; text: string },
  ): Promise<SavedReply> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      const replies = await lockReplies(transaction, actor)
      const existingReply = replies.find((reply) => reply.id === id)
      if (existingReply) return existingReply
      if (replies.length >= CHAT_LIMITS.maxSavedReplyCount) {
        throw new ApiError('SAVED_REPLY_LIMIT_REACHED')
      }
      const reply = await insertSavedReply(transaction, { id, userId: actor.id, text }, clock.now())
      if (!reply) throw new ApiError('ID_CONFLICT')
      return reply
    })
  }

  updateReply(
    actor: Actor,
    replyId: string,
    { text, baseVersion }: { text: string; baseVersion?: number },
  ): Promise<SavedReply> {
    return this.context.database.runTransaction(async (transaction) => {
      const replies = await lockReplies(transaction, actor)
      const reply = requireFound(replies.find(({ id }) => id === replyId))
      const versions = { version: reply.version, baseVersion }
      if (!hasEffectiveChanges(reply.text, text, versions)) return reply
      return requireFound(await updateSavedReply(transaction, replyId, text))
    })
  }

  deleteReply(actor: Actor, replyId: string): Promise<void> {
    return deleteSavedReply(this.context.database, actor.id, replyId)
  }
}
