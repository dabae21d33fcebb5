import type { ListingFilters } from '@pulang/shared/contracts/listings'
import { STATE_NAMES } from '@pulang/shared/geo/states'
import sql, { type Sql } from 'sql-template-tag'
import type { Queryable } from './database'
import { CARD_COLUMNS, type SortedCardRow } from './listing-cards'
import { buildFilterCondition, buildTextCondition } from './listing-filters'
import type { ListingOrder } from './listing-orders'
import { buildIndexedMatches, estimateMatchCount } from './listing-search'

// These constants choose between queries that return the same page, so they affect only the speed.

/** Fewer filters than this match often enough for a scan in order, without an estimate. */
const MIN_ESTIMATED_FILTER_COUNT = 4
/** Below this many matches, sorting them all is quickest. */
const FEW_MATCHES = 700
/** From this many matches of a text on, a scan in order soon fills a page. */
const MANY_MATCHES = 6000
/** How many pages of matches the leading days or cells should hold. */
const LEADING_PAGE_COUNT = 2.5
const MAX_LEADING_SHARE = 0.1
/** The estimate ignores the age. All but one age band hold about this share of the pets. */
const AGE_BAND_SHARE = 0.15
/** A distant town's name is common overall but absent nearby, so a scan for text needs a bound. */
const MAX_SCANNED_ROW_COUNT = 3000

interface BrowseOptions {
  filters: ListingFilters
  order: ListingOrder
  now: Date
  rowCount: number
}

function countFilters(filters: ListingFilters): number {
  const { species, gender, ageBand, state, vaccinated, spayed } = filters
  const values = [species, gender, ageBand, state, vaccinated, spayed]
  return values.filter((value) => value !== undefined).length
}

function listCards(
  database: Queryable,
  { order, rowCount }: BrowseOptions,
  listings: Sql,
): Promise<SortedCardRow[]> {
  const cards = sql`SELECT ${CARD_COLUMNS}, sort_key FROM (${listings}) AS listings`
  return database.queryRows(order.limitRows(cards, rowCount), { prepared: true })
}

/** Selects every match up to some point of the order. They usually fill a page. */
function buildLeadingMatches(options: BrowseOptions, searchText: string, matchCount: number): Sql {
  const { filters, order, now, rowCount } = options
  if (matchCount < MANY_MATCHES) {
    const pageCount = (matchCount * (filters.ageBand ? AGE_BAND_SHARE : 1)) / rowCount
    const keys = order.buildLeadingKeys(
      Math.min(LEADING_PAGE_COUNT / pageCount, MAX_LEADING_SHARE),
      filters.state,
    )
    return order.addSortKey(buildIndexedMatches(filters, now, keys))
  }
  const condition = buildFilterCondition({ ...filters, q: undefined }, now)
  const scan = order.buildIndexScan(condition, MAX_SCANNED_ROW_COUNT, filters.state)
  const listings = sql`SELECT *, ${buildTextCondition(searchText)} AS is_match FROM (${scan}) AS scan`
  return sql`SELECT * FROM (${order.limitRows(listings, MAX_SCANNED_ROW_COUNT)}) AS scan WHERE is_match`
}

/** A state's name matches all of its pets and few others, and both cases are quick on their own. */
async function listCardsOfEachState(
  database: Queryable,
  options: BrowseOptions,
): Promise<SortedCardRow[]> {
  const pages = await Promise.all(
    STATE_NAMES.map((state) =>
      listBrowseCards(database, { ...options, filters: { ...options.filters, state } }),
    ),
  )
  return pages.flat()
}

export async function listBrowseCards(
  database: Queryable,
  options: BrowseOptions,
): Promise<SortedCardRow[]> {
  const { filters, order, now, rowCount } = options
  const canBeRare = Boolean(filters.q) || countFilters(filters) >= MIN_ESTIMATED_FILTER_COUNT
  const matchCount = canBeRare
    ? await estimateMatchCount(database, filters, MANY_MATCHES)
    : Infinity

  if (matchCount >= FEW_MATCHES) {
    if (!filters.q) {
      const condition = buildFilterCondition(filters, now)
      return listCards(database, options, order.buildIndexScan(condition, rowCount, filters.state))
    }
    const leadingMatches = buildLeadingMatches(options, filters.q, matchCount)
    const cards = await listCards(database, options, leadingMatches)
    if (cards.length === rowCount) return cards
  }
  if (matchCount >= MANY_MATCHES && !filters.state) {
    const cards = await listCardsOfEachState(database, options)
    return cards.sort(order.compareRows).slice(0, rowCount)
  }
  return listCards(database, options, order.addSortKey(buildIndexedMatches(filters, now)))
}
