import type { ListingFilters } from '@pulang/shared/contracts/listings'
import { computeBirthDayRange } from '@pulang/shared/rules/age'
import sql, { type Sql } from 'sql-template-tag'
import { buildSearchQuery } from '../lib/listings/search-text'
import { joinConditions } from './fragments'

/** Without the subquery, a prepared statement would parse `searchText` again for each row. */
export function buildTextCondition(searchText: string): Sql {
  return sql`search_vector @@ (SELECT to_tsquery('pet_search', ${buildSearchQuery(searchText)}))`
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
