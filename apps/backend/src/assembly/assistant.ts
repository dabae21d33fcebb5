import type { LanguageModel } from '../gateways/language-model'
import { defineJobHandler } from '../jobs/job'
import { createChatCompletionsModel } from '../lib/language-model/chat-completions'
import { VisionPool } from '../lib/vision/vision-pool'
import { createShowcasePage } from '../pages/showcase-page'
import { createAssistantRoutes } from '../routes/assistant-routes'
import { createShowcaseRoutes } from '../routes/showcase-routes'
import { AiQuotaService } from '../services/ai-quota-service'
import { AppearanceService, DESCRIBE_PHOTO_JOB } from '../services/appearance-service'
import type { Context } from '../services/context'
import { CutenessService } from '../services/cuteness-service'
import { EnhancementService } from '../services/enhancement-service'
import { ShowcaseOfferService } from '../services/showcase-offer-service'
import { ShowcaseService } from '../services/showcase-service'
import { WriterService } from '../services/writer-service'
import type { Core, Feature } from './feature'

function selectLanguageModel({ settings, gateways }: Context): LanguageModel | undefined {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = settings
  return baseUrl ? createChatCompletionsModel({ baseUrl, model, apiKey }) : gateways.languageModel
}

export function assembleAssistant({ context, photos }: Core): Feature {
  const vision = new VisionPool()
  const quota = new AiQuotaService(context)
  const writer = new WriterService(context, quota, selectLanguageModel(context))
  const cuteness = new CutenessService(context, photos, quota, vision)
  const enhancements = new EnhancementService(context, photos, vision)
  const appearances = new AppearanceService(context, vision)
  const showcases = new ShowcaseService(context, photos, cuteness)
  return {
    routes: [
      ...createAssistantRoutes({ quota, writer, cuteness, enhancements }),
      ...createShowcaseRoutes(showcases, new ShowcaseOfferService(context, photos, showcases)),
    ],
    routers: [createShowcasePage(context.settings.PUBLIC_URL, showcases)],
    jobs: [
      defineJobHandler(DESCRIBE_PHOTO_JOB, ({ photoId }) => appearances.describePhoto(photoId)),
    ],
    stop: () => vision.close(),
  }
}
