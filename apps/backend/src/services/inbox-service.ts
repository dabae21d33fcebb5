import type {
  Conversation,
  ConversationGroup,
  InboxQuery,
} from '@pulang/shared/contracts/conversations'
import type { Page } from '@pulang/shared/contracts/endpoint'
import { buildChatPath } from '@pulang/shared/rules/chat'
import { clearReplyExpectation, markConversationRead } from '../db/conversations'
import {
  countUnreadMessages,
  findConversation,
  listConversationGroups,
  listConversations,
} from '../db/inbox'
import { markCollapsedNotificationRead } from '../db/notifications'
import { requireFound } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { toConversation, toConversationGroup } from './conversation-views'

/** A user's list of conversations, and what is unread or unanswered in it. */
export class InboxService {
  /** The users whose count is being queried, and whether it has changed since the query began. */
  private readonly activeCounts = new Map<string, { isStale: boolean }>()

  constructor(private readonly context: Context) {}

  async listConversations(actor: Actor, query: InboxQuery): Promise<Page<Conversation>> {
    const filters = { ...query, userId: actor.id }
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listConversations(this.context.database, filters, range),
      getCursor: (row) => [row.lastMessageAt, row.id],
    })
    return mapPage(page, (row) => toConversation(row, actor.id))
  }

  async listGroups(actor: Actor, query: InboxQuery): Promise<Page<ConversationGroup>> {
    const filters = { ...query, userId: actor.id }
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listConversationGroups(this.context.database, filters, range),
      getCursor: (row) => [row.lastMessageAt, row.subjectId],
    })
    return mapPage(page, toConversationGroup)
  }

  countUnread(actor: Actor): Promise<{ count: number }> {
    return countUnreadMessages(this.context.database, actor.id)
  }

  markRead(actor: Actor, conversationId: string, sequence: number): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const { isFullyRead } = requireFound(
        await markConversationRead(transaction, actor.id, conversationId, sequence),
      )
      if (isFullyRead) {
        await markCollapsedNotificationRead(transaction, actor.id, buildChatPath(conversationId))
      }
      transaction.runAfterCommit(() => this.publishUnreadCount(actor.id))
    })
  }

  async dismissNeedsReply(actor: Actor, conversationId: string): Promise<void> {
    const { database } = this.context
    requireFound(await findConversation(database, actor.id, conversationId))
    await clearReplyExpectation(database, actor.id, conversationId)
  }

  /**
   * Sends `unread.count` in the background. One query runs per user at a time, so that a burst of
   * messages costs few queries and an older count cannot follow a newer one.
   */
  publishUnreadCount(userId: string): void {
    const activeCount = this.activeCounts.get(userId)
    if (activeCount) {
      activeCount.isStale = true
      return
    }

    const { database, eventBus, logger } = this.context
    const state = { isStale: false }
    this.activeCounts.set(userId, state)
    void countUnreadMessages(database, userId)
      .then(({ count }) => eventBus.publish('userEvent', userId, { type: 'unread.count', count }))
      .catch((error: unknown) => logger.warn({ error }, 'unread count not published'))
      .finally(() => {
        this.activeCounts.delete(userId)
        if (state.isStale) this.publishUnreadCount(userId)
      })
  }
}
