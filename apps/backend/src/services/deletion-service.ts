import type { User } from '@pulang/shared/contracts/account'
import type { ContactAddress } from '@pulang/shared/rules/contact'
import { RETENTION } from '@pulang/shared/rules/privacy'
import { subDays } from 'date-fns/subDays'
import {
  clearDeletionRequest,
  eraseDueAccount,
  listDueAccounts,
  markDeletionRequested,
} from '../db/erasure'
import { findAccountByAddress } from '../db/staff'
import { findUser } from '../db/users'
import { requireFound } from '../lib/api-error'
import type { Actor, Context } from './context'
import type { SessionService } from './session-service'

export class DeletionService {
  constructor(
    private readonly context: Context,
    private readonly sessions: SessionService,
  ) {}

  requestDeletion({ id }: Pick<Actor, 'id'>): Promise<User> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      await markDeletionRequested(transaction, id, clock.now())
      await this.sessions.endAllSessions(transaction, id)
      return requireFound(await findUser(transaction, id))
    })
  }

  /** Returns undefined if no account has the address. A suspended account may be deleted too. */
  async requestDeletionByContact(verifiedContact: ContactAddress): Promise<User | undefined> {
    const account = await findAccountByAddress(this.context.database, verifiedContact.address)
    return account && this.requestDeletion(account)
  }

  async cancelDeletion(actor: Actor): Promise<User> {
    const { database, eventBus } = this.context
    await clearDeletionRequest(database, actor.id)
    eventBus.publish('sessionsChanged', actor.id)
    return requireFound(await findUser(database, actor.id))
  }

  /** An account that fails is logged and tried on the next run, so it cannot delay the others. */
  async eraseDueAccounts(): Promise<void> {
    const { database, clock, logger } = this.context
    const cutoff = subDays(clock.now(), RETENTION.deletionWaitDays)
    for (const { id } of await listDueAccounts(database, cutoff)) {
      try {
        await this.eraseAccount(id, cutoff)
      } catch (error) {
        logger.error({ error, userId: id }, 'account erasure failed')
      }
    }
  }

  // Files go after the commit. If the process ends in between, the media sweep removes them.
  private async eraseAccount(userId: string, cutoff: Date): Promise<void> {
    const { database, mediaStore, eventBus } = this.context
    const photos = await database.runTransaction((transaction) =>
      eraseDueAccount(transaction, userId, cutoff),
    )
    eventBus.publish('sessionsChanged', userId)
    for (const { key } of photos) await mediaStore.deleteFiles(key)
  }
}
