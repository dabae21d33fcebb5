import type { ListingFields } from '@pulang/shared/contracts/listings'
import { LOCALES } from '@pulang/shared/rules/locale'
import { COLOURS, SPECIES } from '@pulang/shared/rules/pets'
import { translatePet } from '../../i18n/pets'

const MAX_QUERY_TERM_COUNT = 8
const MIN_PREFIX_LENGTH = 3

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

// Chinese has no spaces, so each character is a token and a run of them is matched as a phrase.
function splitIntoTerms(text: string): string[][] {
  const normalizedText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()
  const terms = normalizedText.match(TERM_PATTERN) ?? []
  return terms.map((term) => (HAN_PATTERN.test(term) ? Array.from(term) : [term]))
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
  return splitIntoTerms(parts.join(' ')).flat().join(' ')
}

/** Returns the input of `to_tsquery`: all terms are required, and the last may be unfinished. */
export function buildSearchQuery(text: string): string {
  const terms = splitIntoTerms(text).slice(0, MAX_QUERY_TERM_COUNT)
  const lastToken = terms.at(-1)?.at(-1) ?? ''
  const query = terms.map((tokens) => tokens.join(' <-> ')).join(' & ')
  return lastToken.length >= MIN_PREFIX_LENGTH ? `${query}:*` : query
}
