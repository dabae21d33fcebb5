import type { Point } from '@pulang/shared/geo/distance'
import type { StateName } from '@pulang/shared/geo/states'
import sql, { type Sql } from 'sql-template-tag'
import type { DistanceCursor, TimeCursor } from '../lib/pagination'
import { joinConditions } from './fragments'
import type { SortedCardRow } from './listing-cards'

/** A sort order of available listings, from a cursor on. Its queries select `listings.*, sort_key`. */
export interface ListingOrder {
  /**
   * Selects the first `rowCount` listings that meet `condition`, and perhaps some later ones, from
   * an index. If `condition` requires a state, passing it as `state` shortens the scan.
   */
  buildIndexScan: (condition: Sql, rowCount: number, state?: StateName) => Sql
  /** Selects the search keys of the first days or cells, which hold roughly `share` of the pets. */
  buildLeadingKeys: (share: number, state?: StateName) => Sql
  /** Adds `sort_key` to the rows of the query `listings`, and keeps those that follow the cursor. */
  addSortKey: (listings: Sql) => Sql
  /** Sorts and limits `query`, which selects `id` and `sort_key`. */
  limitRows: (query: Sql, rowCount: number) => Sql
  compareRows: (first: SortedCardRow, second: SortedCardRow) => number
}

// Most available pets are spread over about this many days, and this many cells.
const TYPICAL_DAY_COUNT = 180
const TYPICAL_CELL_COUNT = 600

// The first page has a cursor too, so that it shares its prepared statement with the later pages.
const NIL_UUID = '00000000-0000-0000-0000-000000000000'
const FIRST_TIME_CURSOR: TimeCursor = ['infinity', NIL_UUID]
const FIRST_DISTANCE_CURSOR: DistanceCursor = [-1, NIL_UUID]

const LAST_PUBLISHED_AT = sql`
  (SELECT max(published_at) FROM listings WHERE visible_status = 'available')`

export function createNewestOrder([cursorTime, cursorId] = FIRST_TIME_CURSOR): ListingOrder {
  const addSortKey = (listings: Sql): Sql => sql`
    SELECT *, published_at AS sort_key FROM (${listings}) AS listings
    WHERE (published_at, id) < (${cursorTime}::timestamptz, ${cursorId}::uuid)`
  const limitRows = (query: Sql, rowCount: number): Sql =>
    sql`${query} ORDER BY sort_key DESC, id DESC LIMIT ${rowCount}`

  return {
    buildIndexScan: (condition, rowCount) => {
      const listings = sql`SELECT * FROM listings WHERE ${condition} AND published_at IS NOT NULL`
      return limitRows(addSortKey(listings), rowCount)
    },
    buildLeadingKeys: (share) => sql`
      SELECT build_day_key(least(${cursorTime}, ${LAST_PUBLISHED_AT}) - make_interval(days => age))
      FROM generate_series(0, ${Math.ceil(share * TYPICAL_DAY_COUNT)}) AS age`,
    addSortKey,
    limitRows,
    compareRows: (first, second) =>
      `${first.sortKey} ${first.id}` < `${second.sortKey} ${second.id}` ? 1 : -1,
  }
}

// Ordering by (sort_key, id) would lose the index order, so ties are taken and sorted afterwards.
function limitWithTies(query: Sql, rowCount: number): Sql {
  return sql`${query} ORDER BY sort_key FETCH FIRST (${rowCount}) ROWS WITH TIES`
}

export function createNearestOrder(
  { lat, lng }: Point,
  [cursorDistance, cursorId] = FIRST_DISTANCE_CURSOR,
): ListingOrder {
  const origin = sql`(SELECT project_to_mercator(${lat}, ${lng}))`
  const isAtOrBeyondCursor = sql`sort_key >= ${cursorDistance}`
  const followsCursorId = sql`
    id > CASE WHEN sort_key = ${cursorDistance} THEN ${cursorId}::uuid ELSE ${NIL_UUID} END`
  const buildCells = (state?: StateName): Sql => sql`
    SELECT * FROM (SELECT *, sort_point <-> ${origin} AS sort_key FROM listing_cells) AS cells
    WHERE ${joinConditions([isAtOrBeyondCursor, state && sql`state = ${state}`])}`

  return {
    buildIndexScan: (condition, rowCount, state) => {
      const listings = sql`
        SELECT listings.*, sort_key FROM (${buildCells(state)}) AS cells, LATERAL (
          SELECT * FROM listings
          WHERE (area_lat, area_lng, state) = (cells.area_lat, cells.area_lng, cells.state)
            AND ${condition} AND ${followsCursorId}
          ORDER BY id LIMIT ${rowCount}
        ) AS listings`
      return limitWithTies(listings, rowCount)
    },
    buildLeadingKeys: (share, state) => {
      const cells = limitWithTies(buildCells(state), Math.ceil(share * TYPICAL_CELL_COUNT))
      return sql`SELECT build_cell_key(area_lat, area_lng) FROM (${cells}) AS cells`
    },
    addSortKey: (listings) => sql`
      SELECT * FROM (
        SELECT *, project_to_mercator(area_lat, area_lng) <-> ${origin} AS sort_key
        FROM (${listings}) AS listings
      ) AS listings
      WHERE ${isAtOrBeyondCursor} AND ${followsCursorId}`,
    limitRows: (query, rowCount) => sql`
      SELECT * FROM (${limitWithTies(query, rowCount)}) AS nearest
      ORDER BY sort_key, id LIMIT ${rowCount}`,
    compareRows: (first, second) =>
      Number(first.sortKey) - Number(second.sortKey) || (first.id < second.id ? -1 : 1),
  }
}
