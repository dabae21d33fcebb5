import type { AiQuota } from '@pulang/shared/contracts/assistant'
import { DAILY_AI_CALL_LIMIT } from '@pulang/shared/rules/assistant'
import { decrementAiUsage, findAiUsageCount, incrementAiUsage } from '../db/ai-usage'
import { ApiError } from '../lib/api-error'
import { formatMalaysiaDate, getNextMalaysiaMidnight } from '../lib/malaysia-date'
import type { Actor, Context } from './context'

export class AiQuotaService {
  constructor(private readonly context: Context) {}

  async getQuota(actor: Actor): Promise<AiQuota> {
    const { database, clock } = this.context
    const now = clock.now()
    const usageKey = { userId: actor.id, date: formatMalaysiaDate(now) }
    return {
      limit: DAILY_AI_CALL_LIMIT,
      remaining: DAILY_AI_CALL_LIMIT - (await findAiUsageCount(database, usageKey)),
      resetsAt: getNextMalaysiaMidnight(now).toISOString(),
    }
  }

  /** Reserves one call, then runs `work`. If it throws, the day that was charged is refunded. */
  async runWithQuota<Result>(actor: Actor, work: () => Promise<Result>): Promise<Result> {
    const { database, clock } = this.context
    const usageKey = { userId: actor.id, date: formatMalaysiaDate(clock.now()) }
    const isReserved = await incrementAiUsage(database, usageKey, DAILY_AI_CALL_LIMIT)
    if (!isReserved) throw new ApiError('AI_LIMIT_REACHED')
    try {
      return await work()
    } catch (error) {
      await decrementAiUsage(database, usageKey)
      throw error
    }
  }
}
