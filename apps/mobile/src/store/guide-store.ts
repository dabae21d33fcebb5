import type { Guide } from '@pulang/shared/contracts/guides'
import type { Locale } from '@pulang/shared/rules/locale'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { createPersistOptions } from './persistence'

interface SavedGuides {
  /** The language that was requested; null until the first download. */
  locale: Locale | null
  guides: Guide[]
}

/** Stored apart from the query cache, so that neither its size limit nor a sign-out evicts guides. */
export const useGuideStore = create<SavedGuides>()(
  persist((): SavedGuides => ({ locale: null, guides: [] }), createPersistOptions('guides', 1)),
)
