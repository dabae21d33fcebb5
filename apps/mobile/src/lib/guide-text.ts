import type { Locale } from '@pulang/shared/rules/locale'
import type { ReadableGuide } from './first-aid'

const CHARACTERS_PER_MINUTE: Record<Locale, number> = { en: 1000, ms: 1150, zh: 350 }

export function estimateReadingMinutes(text: string, locale: Locale): number {
  return Math.max(1, Math.round(text.length / CHARACTERS_PER_MINUTE[locale]))
}

/** Returns the guides that contain every word of `searchText`, with title matches first. */
export function searchGuides(guides: ReadableGuide[], searchText: string): ReadableGuide[] {
  const words = searchText.toLowerCase().split(/\s+/)
  const hasEveryWord = (text: string): boolean => {
    const lowerCaseText = text.toLowerCase()
    return words.every((word) => lowerCaseText.includes(word))
  }
  return guides
    .filter(({ title, summary, body }) => hasEveryWord(`${title} ${summary} ${body}`))
    .sort((first, second) => Number(hasEveryWord(second.title)) - Number(hasEveryWord(first.title)))
}
