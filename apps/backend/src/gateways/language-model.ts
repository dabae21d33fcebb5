import type { PetFacts } from '@pulang/shared/contracts/assistant'
import type { Locale } from '@pulang/shared/rules/locale'

export interface DescriptionInput {
  locale: Locale
  keywords: string
  facts: PetFacts
}

/** `input` holds the user's text. It is data, and must be kept apart from `instructions`. */
export type CompletionRequest = { instructions: string; replyJsonSchema: object } & (
  | { task: 'description'; input: DescriptionInput }
  | { task: 'summary'; input: { description: string } }
)

export interface LanguageModel {
  /** Shown beside each result, so that the user knows what produced it. */
  engineNames: Record<Locale, string>
  /** Resolves to JSON text, which the caller validates. `signal` aborts at the timeout. */
  generateReply(request: CompletionRequest, signal: AbortSignal): Promise<string>
}
