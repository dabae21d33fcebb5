import type { Town } from '@pulang/shared/contracts/geo'
import type { StateName } from '@pulang/shared/geo/states'
import { TOWNS } from '../geo/malaysia'
import { parseStateName } from '../geo/state-names'
import { createAliasLookup, toLookupKey } from '../words'

const expandTownName = createAliasLookup({
  'Kuala Lumpur': 'kl, 吉隆坡',
  'Petaling Jaya': 'pj, 八打灵再也',
  'Johor Bahru': 'jb, johor baru, johor baharu, 新山',
  'Kota Kinabalu': 'kk, 亚庇',
  'George Town': '乔治市',
  Ipoh: '怡保',
  Klang: '巴生',
  Kuching: '古晋',
  Seremban: '芙蓉',
})

const townsByKey = new Map<string, Town[]>()
for (const town of TOWNS) {
  const key = toLookupKey(town.city)
  townsByKey.set(key, [...(townsByKey.get(key) ?? []), town])
}

function findTowns(name: string): Town[] {
  return townsByKey.get(toLookupKey(expandTownName(name) ?? name)) ?? []
}

/** Returns a known town's usual spelling, and any other name as it is. */
export function normalizeTownName(name: string): string {
  return findTowns(name)[0]?.city ?? name
}

/** Reads a cell such as "Ipoh", "Cheras, Selangor" or "Penang". `states` are all that it can mean. */
export function parseLocality(text: string): { city?: string; states: StateName[] } {
  const towns = findTowns(text)
  if (towns.length > 0) return { city: towns[0]?.city, states: towns.map(({ state }) => state) }

  const parts = text.split(/[,，]/).map((part) => part.trim())
  const lastPart = parts.at(-1) ?? ''
  const state = parseStateName(lastPart)
  if (!state) return { city: text, states: findTowns(lastPart).map((town) => town.state) }
  return { city: normalizeTownName(parts.slice(0, -1).join(', ')) || undefined, states: [state] }
}
