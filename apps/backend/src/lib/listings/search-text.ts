import type { ListingFields } from '@pulang/shared/contracts/listings'
import { LOCALES } from '@pulang/shared/rules/locale'
import { COLOURS, SPECIES } from '@pulang/shared/rules/pets'
import { translatePet } from '../../i18n/pets'
import { STATE_ALIASES } from '../geo/state-names'

const MAX_QUERY_TOKEN_COUNT = 12

const TERM_PATTERN = /\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu
const HAN_PATTERN = /\p{Script=Han}/u

const ATTRIBUTE_KEYS = [
  ...SPECIES.map((species) => `species.${species}` as const),
  ...COLOURS.map((colour) => `colour.${colour}` as const),
].filter((key) => !key.endsWith('.other'))

/** The species and colour names in every language, so that "kucing" finds a cat described in English. */
const ATTRIBUTE_WORDS = new Map<string, string>(
  ATTRIBUTE_KEYS.map((key) => [key, LOCALES.map((locale) => translatePet(locale, key)).join(' ')]),
)

function splitIntoTerms(text: string): string[] {
  const normalizedText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()
  return normalizedText.match(TERM_PATTERN) ?? []
}

// Chinese has no spaces, so a run of characters is matched by its overlapping pairs. Unlike a
// phrase of single characters, a pair has planner statistics and needs no recheck of the row.
function listCharacterPairs(term: string): string[] {
  const characters = Array.from(term)
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`)
}

function listDocumentTokens(term: string): string[] {
  return HAN_PATTERN.test(term) ? [...term, ...listCharacterPairs(term)] : [term]
}

function listQueryTokens(term: string): string[] {
  const pairs = HAN_PATTERN.test(term) ? listCharacterPairs(term) : []
  return pairs.length > 0 ? pairs : [term]
}

/** Returns the input of `to_tsvector` for a listing. */
export function buildSearchDocument(fields: ListingFields): string {
  const parts = [
    fields.name,
    fields.breed,
    fields.city,
    fields.state,
    ATTRIBUTE_WORDS.get(`species.${fields.species}`),
    ...fields.colours.map((colour) => ATTRIBUTE_WORDS.get(`colour.${colour}`)),
    fields.description,
  ]
  const tokens = splitIntoTerms(parts.join(' ')).flatMap(listDocumentTokens)
  // "Penang" and 槟城 find Pulau Pinang. Only pairs are indexed, so that 雪 does not find all of 雪兰莪.
  const stateTerms = fields.state ? splitIntoTerms(STATE_ALIASES[fields.state]) : []
  return [...tokens, ...stateTerms.flatMap(listQueryTokens)].join(' ')
}

/** Returns the tokens, of letters and digits only, that a listing must all have. */
export function parseSearchText(text: string): { finishedTokens: string[]; lastToken: string } {
  const tokens = splitIntoTerms(text).flatMap(listQueryTokens).slice(0, MAX_QUERY_TOKEN_COUNT)
  return { finishedTokens: tokens.slice(0, -1), lastToken: tokens.at(-1) ?? '' }
}
