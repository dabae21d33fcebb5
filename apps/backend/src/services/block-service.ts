import type { PublicUser } from '@pulang/shared/contracts/account'
import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import { deleteBlock, insertBlock, listBlocks } from '../db/blocks'
import { clearUnreadFromPeer } from '../db/conversations'
import { deleteMessageNotifications } from '../db/notifications'
import { findUser } from '../db/users'
import { ApiError, requireFound } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import type { InboxService } from './inbox-service'

export class BlockService {
  constructor(
    private readonly context: Context,
    private readonly inbox: InboxService,
  ) {}

  async listBlockedUsers(actor: Actor, query: PageQuery): Promise<Page<PublicUser>> {
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listBlocks(this.context.database, actor.id, range),
      getCursor: (row) => [row.createdAt, row.blockedUser.id],
    })
    return mapPage(page, (row) => row.blockedUser)
  }

  /** The conversations leave the inbox, so their unread messages leave the badges too. */
  async blockUser(actor: Actor, userId: string): Promise<void> {
    const { database, clock } = this.context
    if (userId === actor.id) {
      throw new ApiError('VALIDATION_FAILED', { fields: { userId: "Expected another user's id" } })
    }
    await database.runTransaction(async (transaction) => {
      requireFound(await findUser(transaction, userId))
      await insertBlock(transaction, actor.id, userId, clock.now())
      await clearUnreadFromPeer(transaction, actor.id, userId)
      await deleteMessageNotifications(transaction, actor.id, userId)
    })
    this.inbox.publishUnreadCount(actor.id)
  }

  unblockUser(actor: Actor, userId: string): Promise<void> {
    return deleteBlock(this.context.database, actor.id, userId)
  }
}
