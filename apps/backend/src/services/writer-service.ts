import type {
  DescriptionDraft,
  DescriptionRequest,
  SummaryDraft,
} from '@pulang/shared/contracts/assistant'
import type { Locale } from '@pulang/shared/rules/locale'
import pTimeout from 'p-timeout'
import type { z } from 'zod'
import { findUser } from '../db/users'
import type { CompletionRequest, LanguageModel } from '../gateways/language-model'
import { ApiError, requireFound } from '../lib/api-error'
import { buildDescriptionRequest, buildSummaryRequest } from '../lib/language-model/prompts'
import {
  descriptionReplySchema,
  parseReply,
  summaryReplySchema,
} from '../lib/language-model/replies'
import type { AiQuotaService } from './ai-quota-service'
import type { Actor, Context } from './context'

/** Returns drafts to the caller. It stores nothing, so it cannot publish anything. */
export class WriterService {
  constructor(
    private readonly context: Context,
    private readonly quota: AiQuotaService,
    private readonly model: LanguageModel | undefined,
  ) {}

  writeDescription(
    actor: Actor,
    { keywords, locale, ...facts }: DescriptionRequest,
  ): Promise<DescriptionDraft> {
    return this.generateDraft(actor, descriptionReplySchema, (accountLocale) =>
      buildDescriptionRequest({ keywords, facts, locale: locale ?? accountLocale }),
    )
  }

  writeSummary(actor: Actor, description: string): Promise<SummaryDraft> {
    return this.generateDraft(actor, summaryReplySchema, () => buildSummaryRequest(description))
  }

  private async generateDraft<Reply>(
    actor: Actor,
    replySchema: z.ZodType<Reply>,
    buildRequest: (accountLocale: Locale) => CompletionRequest,
  ): Promise<Reply & { engine: string }> {
    const { model } = this
    if (!model) throw new ApiError('FEATURE_UNAVAILABLE')
    const { locale } = requireFound(await findUser(this.context.database, actor.id))
    const request = buildRequest(locale)
    const reply = await this.quota.runWithQuota(actor, async () =>
      parseReply(await this.callModel(model, request), replySchema, request.input),
    )
    return { ...reply, engine: model.engineNames[locale] }
  }

  private async callModel(model: LanguageModel, request: CompletionRequest): Promise<string> {
    const { settings, logger } = this.context
    const signal = AbortSignal.timeout(Math.ceil(settings.AI_TIMEOUT_SECONDS * 1000))
    try {
      // pTimeout also ends the wait for an operator's gateway that ignores the signal.
      const reply = model.generateReply(request, signal)
      return await pTimeout(reply, { milliseconds: Infinity, signal })
    } catch (error) {
      if (error instanceof ApiError) throw error
      logger.warn({ error }, 'language model call failed')
      throw new ApiError(signal.aborted ? 'AI_TIMEOUT' : 'AI_UNAVAILABLE')
    }
  }
}
