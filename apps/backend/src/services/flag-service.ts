import { randomUUID } from 'node:crypto'
import type { Flag, NewFlag } from '@pulang/shared/contracts/flags'
import { FLAG_LIMITS } from '@pulang/shared/rules/moderation'
import { subDays } from 'date-fns/subDays'
import { insertAuditEntry } from '../db/audit-log'
import type { Transaction } from '../db/database'
import { isHideable, lockTarget, type TargetRow } from '../db/flag-targets'
import { countFlagsSince, findFlag, insertFlag, listOpenReasons } from '../db/flags'
import { acquireLock } from '../db/locks'
import { openCase } from '../db/moderation-cases'
import { listStaff } from '../db/staff'
import { translateModeration } from '../i18n/moderation'
import { ApiError, requireFound } from '../lib/api-error'
import type { Actor, Context } from './context'
import { selectMainReason, type HidingService } from './hiding-service'
import type { NotificationService } from './notification-service'

export class FlagService {
  constructor(
    private readonly context: Context,
    private readonly hiding: HidingService,
    private readonly notifications: NotificationService,
  ) {}

  createFlag(actor: Actor, { id = randomUUID(), ...input }: NewFlag): Promise<Flag> {
    const now = this.context.clock.now()
    return this.context.database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `flags:${actor.id}`)
      const earlierFlag = await findFlag(transaction, actor.id, input)
      if (earlierFlag?.id === id) return earlierFlag
      if (earlierFlag) throw new ApiError('ALREADY_FLAGGED')

      const target = requireFound(await lockTarget(transaction, input, actor.id))
      if (target.userId === actor.id) throw new ApiError('SELF_FLAG')
      if (!target.isPublished) throw new ApiError('NOT_FOUND')
      const flagCount = await countFlagsSince(transaction, actor.id, subDays(now, 1))
      if (flagCount >= FLAG_LIMITS.maxDailyCount) throw new ApiError('FLAG_LIMIT_REACHED')

      // An automatically hidden listing still takes flags from those who had it on screen.
      const { id: caseId, status } = await openCase(transaction, target, now)
      if (status !== 'open') throw new ApiError('NOT_FOUND')
      const flag = { ...input, id, caseId, reporterId: actor.id }
      if (!(await insertFlag(transaction, flag, now))) throw new ApiError('ID_CONFLICT')
      await this.escalateCase(transaction, caseId, target)
      return requireFound(await findFlag(transaction, actor.id, input))
    })
  }

  /**
   * Only a listing is hidden automatically. A search for a lost pet cannot wait for a review, and
   * its report may use the photos of the pet's showcase profile.
   */
  private async escalateCase(
    transaction: Transaction,
    caseId: string,
    target: TargetRow,
  ): Promise<void> {
    const reasons = await listOpenReasons(transaction, caseId)
    if (reasons.length === 1) return this.notifyModerators(transaction, target, 'queueBody')
    if (reasons.length < FLAG_LIMITS.autoHideCount || target.isHidden) return
    if (!isHideable(target) || target.targetType !== 'listing') return

    const reason = selectMainReason(reasons)
    await this.hiding.hideTarget(transaction, target, { reason, isAutomatic: true })
    await insertAuditEntry(
      transaction,
      { action: 'auto_hide', actorId: null, userId: target.userId, caseId, reason },
      this.context.clock.now(),
    )
    await this.notifyModerators(transaction, target, 'queueHiddenBody')
  }

  private async notifyModerators(
    transaction: Transaction,
    target: TargetRow,
    bodyKey: 'queueBody' | 'queueHiddenBody',
  ): Promise<void> {
    // Concurrent flags update the same collapsed rows, and could otherwise deadlock on them.
    await acquireLock(transaction, 'moderator-notifications')
    const staff = await listStaff(transaction)
    await this.notifications.notifyUsers(transaction, {
      userIds: staff.map(({ id }) => id).filter((id) => id !== target.userId),
      category: 'account',
      path: '/moderation',
      collapseKey: 'moderation-queue',
      renderText: (locale) => ({
        title: translateModeration(locale, 'queueTitle'),
        body: translateModeration(locale, bodyKey),
      }),
    })
  }
}
