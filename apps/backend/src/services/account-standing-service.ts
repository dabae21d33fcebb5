import type { Page } from '@pulang/shared/contracts/endpoint'
import type { AccountQuery, AccountStanding } from '@pulang/shared/contracts/moderation'
import { canSuspend, type FlagReason } from '@pulang/shared/rules/moderation'
import {
  findStanding,
  listStandings,
  lockStanding,
  updateSuspension,
  updateVerification,
} from '../db/account-standing'
import { insertAuditEntry } from '../db/audit-log'
import type { Transaction } from '../db/database'
import { translateModeration } from '../i18n/moderation'
import { ApiError, requireFound } from '../lib/api-error'
import { loadPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import type { NotificationService } from './notification-service'
import type { SessionService } from './session-service'

/** Suspension and verification. Repeating a change has no effect. */
export class AccountStandingService {
  constructor(
    private readonly context: Context,
    private readonly sessions: SessionService,
    private readonly notifications: NotificationService,
  ) {}

  listAccounts(query: AccountQuery): Promise<Page<AccountStanding>> {
    return loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listStandings(this.context.database, query.q, range),
      getCursor: (row) => [row.createdAt, row.id],
    })
  }

  async getStanding(userId: string): Promise<AccountStanding> {
    return requireFound(await findStanding(this.context.database, userId))
  }

  suspendAccount(moderator: Actor, userId: string, reason: FlagReason): Promise<AccountStanding> {
    return this.modifyAccount(userId, async (transaction, account, now) => {
      if (!canSuspend(moderator, account)) throw new ApiError('FORBIDDEN')
      if (account.suspendedAt) return
      await updateSuspension(transaction, userId, { reason, suspendedAt: now })
      await this.sessions.endAllSessions(transaction, userId)
      const entry = { action: 'suspend', actorId: moderator.id, userId, reason } as const
      await insertAuditEntry(transaction, entry, now)
    })
  }

  liftSuspension(moderator: Actor, userId: string): Promise<AccountStanding> {
    return this.modifyAccount(userId, async (transaction, account, now) => {
      if (!canSuspend(moderator, account)) throw new ApiError('FORBIDDEN')
      if (!account.suspendedAt) return
      await updateSuspension(transaction, userId, null)
      const entry = { action: 'lift_suspension', actorId: moderator.id, userId } as const
      await insertAuditEntry(transaction, entry, now)
    })
  }

  setVerification(moderator: Actor, userId: string, isVerified: boolean): Promise<AccountStanding> {
    return this.modifyAccount(userId, async (transaction, account, now) => {
      if (userId === moderator.id) throw new ApiError('FORBIDDEN')
      if (account.isVerified === isVerified) return
      if (isVerified && account.listerType === 'individual') throw new ApiError('NOT_VERIFIABLE')

      const action = isVerified ? 'verify' : 'unverify'
      const contactEmail = this.context.settings.CONTACT_EMAIL
      await updateVerification(transaction, userId, isVerified)
      await insertAuditEntry(transaction, { action, actorId: moderator.id, userId }, now)
      await this.notifications.notifyUsers(transaction, {
        userIds: [userId],
        category: 'account',
        path: '/account/profile',
        collapseKey: 'verification',
        renderText: (locale) => ({
          title: translateModeration(locale, `${action}Title`),
          body: translateModeration(locale, `${action}Body`, { contactEmail }),
        }),
      })
    })
  }

  private modifyAccount(
    userId: string,
    modify: (transaction: Transaction, account: AccountStanding, now: Date) => Promise<void>,
  ): Promise<AccountStanding> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      await modify(transaction, requireFound(await lockStanding(transaction, userId)), clock.now())
      return requireFound(await findStanding(transaction, userId))
    })
  }
}
