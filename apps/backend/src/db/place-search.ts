import type { PlaceFilters, PlacePin } from '@pulang/shared/contracts/places'
import type { Point } from '@pulang/shared/geo/distance'
import { MINUTES_PER_WEEK } from '@pulang/shared/rules/weekly-schedule'
import sql, { type Sql } from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable } from './database'
import { buildDistanceFrom, joinConditions } from './fragments'
import { PLACE_COLUMNS, type PlaceRow } from './places'

export interface SearchTerm {
  word: string
  maxEditCount: number
}

export interface PlaceCriteria extends Pick<PlaceFilters, 'type' | 'state'> {
  terms: SearchTerm[]
  /** A minute of the week at which the place must be open. */
  openAtMinute: number | undefined
  /** Orders by distance from this point instead of by name. */
  origin: Point | undefined
}

export type PlaceCursor = [sortKey: number | string, id: string]

function buildTermCondition({ word, maxEditCount }: SearchTerm): Sql {
  // Joining the words lets "petworld" find "Pet World", and matches unspaced Chinese.
  const containsWord = sql`strpos(array_to_string(search_words, ''), ${word}) > 0`
  if (maxEditCount === 0) return containsWord
  return sql`(${containsWord} OR EXISTS (
    SELECT FROM unnest(search_words) AS search_word
    WHERE levenshtein_less_equal(search_word, ${word}, ${maxEditCount}) <= ${maxEditCount}))`
}

function buildCondition({ type, state, terms, openAtMinute }: Partial<PlaceCriteria>): Sql {
  return joinConditions([
    sql`NOT is_deleted`,
    type && sql`type = ${type}`,
    state && sql`state = ${state}`,
    // Sunday night's period runs past the end of the week.
    openAtMinute !== undefined &&
      sql`open_minutes @> ANY(${[openAtMinute, openAtMinute + MINUTES_PER_WEEK]}::integer[])`,
    ...(terms ?? []).map(buildTermCondition),
  ])
}

function buildSortKey(origin: Point | undefined): Sql {
  // A prefix of the name keeps the cursor short.
  if (!origin) return sql`left(lower(name), 40)`
  return buildDistanceFrom(origin)
}

export async function hasPlaceMatching(database: Queryable, term: SearchTerm): Promise<boolean> {
  const query = sql`SELECT FROM places WHERE ${buildCondition({ terms: [term] })} LIMIT 1`
  return (await database.queryOptional(query)) !== undefined
}

// WITH TIES keeps the index order, which ordering by (sort_key, id) directly would lose.
export function listPlaces(
  database: Queryable,
  criteria: PlaceCriteria,
  { cursor, rowCount }: PageRange<PlaceCursor>,
): Promise<(PlaceRow & { sortKey: PlaceCursor[0] })[]> {
  const sortKey = buildSortKey(criteria.origin)
  const conditions = joinConditions([
    buildCondition(criteria),
    cursor && sql`(${sortKey}, id) > (${cursor[0]}, ${cursor[1]})`,
  ])
  return database.queryRows(
    sql`
    SELECT * FROM (
      SELECT ${PLACE_COLUMNS}, ${sortKey} AS sort_key FROM places WHERE ${conditions}
      ORDER BY sort_key FETCH FIRST (${rowCount}) ROWS WITH TIES
    ) AS matches
    ORDER BY sort_key, id LIMIT ${rowCount}`,
    { prepared: criteria.terms.length === 0 },
  )
}

export function listPlacePins(
  database: Queryable,
  criteria: PlaceCriteria,
  rowCount: number,
): Promise<PlacePin[]> {
  return database.queryRows(sql`
    SELECT id, type, name, lat, lng FROM places WHERE ${buildCondition(criteria)}
    ORDER BY ${buildSortKey(criteria.origin)} LIMIT ${rowCount}`)
}
