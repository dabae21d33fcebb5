import { assistantApi } from '@pulang/shared/contracts/assistant'
import type { AiQuotaService } from '../services/ai-quota-service'
import type { CutenessService } from '../services/cuteness-service'
import type { EnhancementService } from '../services/enhancement-service'
import type { WriterService } from '../services/writer-service'
import { defineRoute, type Route } from './route'

interface AssistantServices {
  quota: AiQuotaService
  writer: WriterService
  cuteness: CutenessService
  enhancements: EnhancementService
}

export function createAssistantRoutes(services: AssistantServices): Route[] {
  const { quota, writer, cuteness, enhancements } = services
  return [
    defineRoute(assistantApi.getQuota, ({ actor }) => quota.getQuota(actor)),
    defineRoute(assistantApi.writeDescription, ({ actor, body }) =>
      writer.writeDescription(actor, body),
    ),
    defineRoute(assistantApi.writeSummary, ({ actor, body }) =>
      writer.writeSummary(actor, body.description),
    ),
    defineRoute(assistantApi.scoreCuteness, ({ actor, body }) =>
      cuteness.scoreCuteness(actor, body),
    ),
    defineRoute(assistantApi.listCutenessHistory, ({ actor, query }) =>
      cuteness.listHistory(actor, query),
    ),
    defineRoute(assistantApi.deleteCutenessResult, ({ actor, params }) =>
      cuteness.deleteResult(actor, params.id),
    ),
    defineRoute(assistantApi.enhancePhoto, ({ actor, params, body }) =>
      enhancements.enhancePhoto(actor, params.id, body.allowsCrop),
    ),
    defineRoute(assistantApi.getOriginalPhoto, ({ actor, params }) =>
      enhancements.getOriginalPhoto(actor, params.id),
    ),
  ]
}
