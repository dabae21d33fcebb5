import { setTimeout } from 'node:timers/promises'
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

const COUNT_BATCH_INTERVAL_MS = 50

/** A user's list of conversations, and what is unread or unanswered in it. */
export class InboxService {
  private readonly staleCountUserIds = new Set<string>()
  private isPublishingCounts = false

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

  async countUnread(actor: Actor): Promise<{ count: number }> {
    const [row] = await countUnreadMessages(this.context.database, [actor.id])
    return { count: row?.count ?? 0 }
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

  /** Sends `unread.count` in the background. */
  publishUnreadCount(userId: string): void {
    this.staleCountUserIds.add(userId)
    if (!this.isPublishingCounts) void this.publishStaleCounts()
  }

  // One query runs at a time, so an older count cannot follow a newer one.
  private async publishStaleCounts(): Promise<void> {
    const { database, eventBus, logger } = this.context
    this.isPublishingCounts = true
    while (this.staleCountUserIds.size > 0) {
      const userIds = [...this.staleCountUserIds]
      this.staleCountUserIds.clear()
      try {
        for (const { userId, count } of await countUnreadMessages(database, userIds)) {
          eventBus.publish('userEvent', userId, { type: 'unread.count', count })
        }
      } catch (error) {
        logger.warn({ error }, 'unread counts not published')
      }
      await setTimeout(COUNT_BATCH_INTERVAL_MS)
    }
    this.isPublishingCounts = false
  }
}
