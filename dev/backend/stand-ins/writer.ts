import type { LanguageModel } from '@pulang/backend/gateways/language-model'
import { composeDescription } from './writer-description'
import { composeSummary } from './writer-summary'

/** Answers from templates and the user's own words. It reads the input and ignores the prompt. */
export function createWriterStandIn(): LanguageModel {
  return {
    engineNames: {
      en: 'Development stand-in (templates, not AI)',
      ms: 'Pengganti pembangunan (templat, bukan AI)',
      zh: '开发用替身（模板，非 AI）',
    },
    generateReply: async (request) =>
      JSON.stringify(
        request.task === 'description'
          ? { description: composeDescription(request.input) }
          : { summaryPoints: composeSummary(request.input.description) },
      ),
  }
}
