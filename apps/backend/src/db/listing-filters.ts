import type { ListingFilters } from '@pulang/shared/contracts/listings'
import { computeBirthDayRange } from '@pulang/shared/rules/age'
import sql, { type Sql } from 'sql-template-tag'
import { parseSearchText } from '../lib/listings/search-text'
import { joinConditions } from './fragments'

const MIN_PREFIX_LENGTH = 3

/** Every word must match by its stem, except that the last may be the start of a word instead. */
export function buildTextCondition(searchText: string): Sql {
  const { finishedTokens, lastToken } = parseSearchText(searchText)
  const prefix = lastToken.length >= MIN_PREFIX_LENGTH ? `${lastToken}:*` : lastToken
  const lastQuery = sql`
    (plainto_tsquery('pet_search', ${lastToken}) || to_tsquery('simple', ${prefix}))`
  const finishedQuery = sql`plainto_tsquery('pet_search', ${finishedTokens.join(' ')})`
  const query = finishedTokens.length > 0 ? sql`${finishedQuery} && ${lastQuery}` : lastQuery
  // Without the subquery, a prepared statement would parse the tokens again for each row.
  return sql`search_vector @@ (SELECT ${query})`
}

export function buildFilterCondition(filters: ListingFilters, now: Date): Sql {
  const { species, gender, ageBand, state, vaccinated, spayed, q } = filters
  const birthDays = ageBand && computeBirthDayRange(ageBand, now)
  return joinConditions([
    sql`visible_status = 'available'`,
    species && sql`species = ${species}`,
    gender && sql`gender = ${gender}`,
    state && sql`state = ${state}`,
    birthDays && sql`birth_day BETWEEN ${birthDays.min} AND ${birthDays.max}`,
    vaccinated !== undefined && sql`vaccinated = ${vaccinated}`,
    spayed !== undefined && sql`spayed = ${spayed}`,
    q && buildTextCondition(q),
  ])
}
