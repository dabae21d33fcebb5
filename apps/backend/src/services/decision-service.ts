import type { Decision, HideRequest, ModerationCase } from '@pulang/shared/contracts/moderation'
import { listCaseActions, STATUS_AFTER_ACTION } from '@pulang/shared/rules/moderation'
import { insertAuditEntry } from '../db/audit-log'
import type { Transaction } from '../db/database'
import { isHideable, lockTarget, type TargetRow } from '../db/flag-targets'
import { closeCase, findCase, openCase } from '../db/moderation-cases'
import { ApiError, requireFound } from '../lib/api-error'
import type { Actor, Context } from './context'
import { selectMainReason, type HidingService } from './hiding-service'
import type { ModerationQueueService } from './moderation-queue-service'

/** A moderator's decisions on cases. Repeating one changes nothing. */
export class DecisionService {
  constructor(
    private readonly context: Context,
    private readonly queue: ModerationQueueService,
    private readonly hiding: HidingService,
  ) {}

  async decideCase(moderator: Actor, caseId: string, decision: Decision): Promise<ModerationCase> {
    await this.context.database.runTransaction(async (transaction) => {
      const row = requireFound(await findCase(transaction, moderator.id, caseId))
      const target = requireFound(await lockTarget(transaction, row, row.user.id))
      await this.applyDecision(transaction, moderator, target, { ...decision, caseId })
    })
    return this.queue.getCase(moderator, caseId)
  }

  async hideItem(moderator: Actor, { reason, ...item }: HideRequest): Promise<ModerationCase> {
    const { database, clock } = this.context
    const caseId = await database.runTransaction(async (transaction) => {
      const target = await lockTarget(transaction, item, moderator.id)
      if (!target?.isPublished) throw new ApiError('NOT_FOUND')
      if (target.userId === moderator.id) throw new ApiError('FORBIDDEN')
      const { id } = await openCase(transaction, target, clock.now())
      const decision = { caseId: id, action: 'hide', reason } as const
      await this.applyDecision(transaction, moderator, target, decision)
      return id
    })
    return this.queue.getCase(moderator, caseId)
  }

  private async applyDecision(
    transaction: Transaction,
    moderator: Actor,
    lockedTarget: TargetRow,
    { caseId, action, reason: chosenReason }: Decision & { caseId: string },
  ): Promise<void> {
    // Read under the target's lock, so that a concurrent decision is seen.
    const row = requireFound(await findCase(transaction, moderator.id, caseId))
    const status = STATUS_AFTER_ACTION[action]
    if (row.status === status) return
    if (!listCaseActions(row).includes(action)) throw new ApiError('INVALID_TRANSITION')

    const reason = chosenReason ?? selectMainReason(row.reasons)
    if (isHideable(lockedTarget)) {
      if (action === 'hide') {
        await this.hiding.hideTarget(transaction, lockedTarget, { reason, isAutomatic: false })
      } else if (row.isHidden) {
        await this.hiding.restoreTarget(transaction, lockedTarget)
      }
    }

    const now = this.context.clock.now()
    const entry = { action, caseId, actorId: moderator.id, userId: row.user.id }
    await closeCase(transaction, caseId, status, now)
    await insertAuditEntry(transaction, status === 'actioned' ? { ...entry, reason } : entry, now)
  }
}
