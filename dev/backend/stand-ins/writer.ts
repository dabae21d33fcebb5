import type { LanguageModel } from '@pulang/backend/gateways/language-model'

export function createWriterStandIn(): LanguageModel {
  return {}
}
