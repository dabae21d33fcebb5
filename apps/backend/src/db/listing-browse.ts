import type { ListingFilters } from '@pulang/shared/contracts/listings'
import type { Point } from '@pulang/shared/geo/distance'
import { computeBirthDayRange } from '@pulang/shared/rules/age'
import sql, { type Sql } from 'sql-template-tag'
import { buildSearchQuery } from '../lib/listings/search-text'
import type { DistanceCursor, TimeCursor } from '../lib/pagination'
import type { Queryable } from './database'
import { buildDistanceFrom, buildOlderThanCondition, joinConditions } from './fragments'
import { CARD_COLUMNS, type SortedCardRow } from './listing-cards'

const MAX_SEARCH_WALK_ROW_COUNT = 1000

interface BrowseOptions {
  filters: ListingFilters
  now: Date
  rowCount: number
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
    q && sql`search_vector @@ to_tsquery('pet_search', ${buildSearchQuery(q)})`,
  ])
}

export function listNewestCards(
  database: Queryable,
  { filters, now, rowCount }: BrowseOptions,
  cursor: TimeCursor | undefined,
): Promise<SortedCardRow[]> {
  return database.queryRows(
    sql`
      SELECT ${CARD_COLUMNS}, published_at AS sort_key FROM listings
      WHERE ${buildFilterCondition(filters, now)} AND published_at IS NOT NULL
        AND ${buildOlderThanCondition(sql`published_at, id`, cursor)}
      ORDER BY published_at DESC, id DESC LIMIT ${rowCount}`,
    // The best plan for a text search depends on how common its words are.
    { prepared: !filters.q },
  )
}

export async function listNearestCards(
  database: Queryable,
  { filters, now, rowCount }: BrowseOptions,
  origin: Point,
  cursor: DistanceCursor | undefined,
): Promise<SortedCardRow[]> {
  const distance = buildDistanceFrom(origin)
  const matchesFilters = buildFilterCondition(filters, now)
  const followsCursor = joinConditions([
    sql`sort_point IS NOT NULL`,
    cursor && sql`(${distance}, id) > (${cursor[0]}::float8, ${cursor[1]}::uuid)`,
  ])
  // Ordering by (distance, id) would lose the index order, so the inner query takes ties instead.
  const buildPageQuery = (source: Sql): Sql => sql`
    SELECT * FROM (
      SELECT ${CARD_COLUMNS}, ${distance} AS sort_key FROM ${source}
      ORDER BY sort_key FETCH FIRST (${rowCount}) ROWS WITH TIES
    ) AS nearest
    ORDER BY sort_key, id LIMIT ${rowCount}`
  const matches = sql`listings WHERE ${matchesFilters} AND ${followsCursor}`
  if (!filters.q) return database.queryRows(buildPageQuery(matches), { prepared: true })

  // A word can be common overall but absent nearby, as a distant town's name is. So the walk
  // outwards is bounded, and if it does not fill the page, all matches are sorted instead.
  const nearbyCards = await database.queryRows<SortedCardRow>(
    buildPageQuery(sql`(
      SELECT * FROM listings WHERE visible_status = 'available' AND ${followsCursor}
      ORDER BY ${distance} FETCH FIRST (${MAX_SEARCH_WALK_ROW_COUNT}) ROWS WITH TIES
    ) AS listings WHERE ${matchesFilters}`),
  )
  if (nearbyCards.length === rowCount) return nearbyCards
  // OFFSET 0 keeps the planner from using the distance index for the sort.
  return database.queryRows(buildPageQuery(sql`(SELECT * FROM ${matches} OFFSET 0) AS listings`))
}
