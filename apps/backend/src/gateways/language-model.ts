export type LanguageModel = object
