import type { Guide } from '@pulang/shared/contracts/guides'
import type { Locale } from '@pulang/shared/rules/locale'
import bites from '../../../backend/content/guides/pictures/bites-and-rabies.webp'
import bleeding from '../../../backend/content/guides/pictures/bleeding-and-road-accidents.webp'
import heatstroke from '../../../backend/content/guides/pictures/heatstroke.webp'
import poisoning from '../../../backend/content/guides/pictures/poisoning.webp'
// Generated from the server's source files by scripts/bundle-first-aid.ts.
import firstAidGuides from '../../assets/first-aid.json'

/** The fields that a guide has whether it was downloaded or shipped with the app. */
export type ReadableGuide = Omit<Guide, 'id' | 'updatedAt'>

export const FIRST_AID_PICTURES: Partial<Record<string, number>> = {
  'bites-and-rabies': bites,
  'bleeding-and-road-accidents': bleeding,
  heatstroke,
  poisoning,
}

export function listFirstAidGuides(locale: Locale): ReadableGuide[] {
  return firstAidGuides.map(({ slug, picture, translations }) => ({
    slug,
    category: 'first_aid',
    picture,
    locale,
    ...translations[locale],
  }))
}
