import type { ListingFilters } from '@pulang/shared/contracts/listings'
import sql, { type Sql } from 'sql-template-tag'
import { parseSearchText } from '../lib/listings/search-text'
import type { Queryable } from './database'
import { joinConditions } from './fragments'
import { buildFilterCondition } from './listing-filters'

// The expression and the predicate of the indexes in 015_listing_search.sql.
const LISTING_KEYS = sql`
  list_listing_keys(
    search_vector, state, species, gender, vaccinated, spayed, published_at, area_lat, area_lng
  ) COLLATE "C"`
const IS_SAMPLED = sql`get_byte(uuid_send(id), 15) < 4`
const LISTINGS_PER_SAMPLE = 64

function buildStemKeys(tokens: string[]): Sql {
  return sql`tsvector_to_array(to_tsvector('pet_search', ${tokens.join(' ')}))`
}

function buildKeyCondition({ q, state, species, gender, vaccinated, spayed }: ListingFilters): Sql {
  const { finishedTokens, lastToken } = parseSearchText(q ?? '')
  const filterKey = sql`build_filter_key(${state}, ${species}, ${gender}, ${vaccinated}, ${spayed})`
  const requiredKeys = sql`array_remove(${buildStemKeys(finishedTokens)} || ${filterKey}, NULL)`
  const lastWordKeys = sql`${buildStemKeys([lastToken])} || (left(${lastToken}, 8) || '*')`
  return joinConditions([
    sql`visible_status = 'available' AND ${LISTING_KEYS} @> (SELECT ${requiredKeys})`,
    q && sql`${LISTING_KEYS} && (SELECT ${lastWordKeys})`,
  ])
}

/** Estimates the rows that `buildIndexedMatches` would read, and stops at `maxCount` or just above. */
export async function estimateMatchCount(
  database: Queryable,
  filters: ListingFilters,
  maxCount: number,
): Promise<number> {
  const { count } = await database.queryOne<{ count: number }>(
    sql`
      SELECT count(*) FROM (
        SELECT FROM listings WHERE ${IS_SAMPLED} AND ${buildKeyCondition(filters)}
        LIMIT ${Math.ceil(maxCount / LISTINGS_PER_SAMPLE)}
      ) AS sample`,
    { prepared: true },
  )
  return count * LISTINGS_PER_SAMPLE
}

/** Selects the matches from the search index, in no order. `anyOfKeys` selects keys to narrow by. */
export function buildIndexedMatches(filters: ListingFilters, now: Date, anyOfKeys?: Sql): Sql {
  const keyCondition = joinConditions([
    buildKeyCondition(filters),
    anyOfKeys && sql`${LISTING_KEYS} && ARRAY(${anyOfKeys})`,
  ])
  // The keys hold neither the age nor the end of a long word. OFFSET 0 rules out other indexes.
  return sql`
    SELECT * FROM (SELECT * FROM listings WHERE ${keyCondition} OFFSET 0) AS listings
    WHERE ${buildFilterCondition({ q: filters.q, ageBand: filters.ageBand }, now)}`
}
