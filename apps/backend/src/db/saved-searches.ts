import type { ListingFilters } from '@pulang/shared/contracts/listings'
import sql, { join, type Sql } from 'sql-template-tag'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'
import { buildFilterCondition } from './listing-filters'

export interface SavedSearchRow {
  id: string
  userId: string
  filters: ListingFilters
  viewedAt: string
  digestedAt: string
}

const SEARCH_COLUMNS = sql`id, user_id, filters, viewed_at, digested_at`

export function listSavedSearches(database: Queryable, userId: string): Promise<SavedSearchRow[]> {
  return database.queryRows(
    sql`
      SELECT ${SEARCH_COLUMNS} FROM saved_searches WHERE user_id = ${userId}
      ORDER BY created_at DESC, id`,
    { prepared: true },
  )
}

/** Returns undefined if the id is taken. */
export function insertSavedSearch(
  transaction: Transaction,
  { id, userId, filters }: Pick<SavedSearchRow, 'id' | 'userId' | 'filters'>,
  now: Date,
): Promise<SavedSearchRow | undefined> {
  return transaction.queryOptional(sql`
    INSERT INTO saved_searches (id, user_id, filters, created_at, viewed_at, digested_at)
    VALUES (${id}, ${userId}, ${JSON.stringify(filters)}, ${now}, ${now}, ${now})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${SEARCH_COLUMNS}`)
}

/** Pets that the user has seen need no digest, so this advances digested_at as well. */
export async function markSearchViewed(
  database: Queryable,
  userId: string,
  searchId: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE saved_searches SET viewed_at = ${now}, digested_at = ${now}
    WHERE id = ${searchId} AND user_id = ${userId}`)
}

export async function deleteSavedSearch(
  database: Queryable,
  userId: string,
  searchId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM saved_searches WHERE id = ${searchId} AND user_id = ${userId}`)
}

function buildMatchCondition(search: SavedSearchRow, publishedAfter: string, now: Date): Sql {
  return sql`(
    ${buildFilterCondition(search.filters, now)}
    AND published_at > ${publishedAfter} AND owner_id <> ${search.userId})`
}

/** Returns, in the order of `searches`, the number of unviewed matches up to `maxCount`. */
export async function countUnviewedMatches(
  database: Queryable,
  searches: SavedSearchRow[],
  { maxCount, now }: { maxCount: number; now: Date },
): Promise<number[]> {
  if (searches.length === 0) return []
  const countQueries = searches.map(
    (search) => sql`(
      SELECT count(*)::integer FROM (
        SELECT FROM listings WHERE ${buildMatchCondition(search, search.viewedAt, now)}
        LIMIT ${maxCount}
      ) AS matches)`,
  )
  const query = sql`SELECT ARRAY[${join(countQueries)}] AS counts`
  const { counts } = await database.queryOne<{ counts: number[] }>(query)
  return counts
}

/** A pet that matches several of `searches` counts once. */
export async function countUndigestedMatches(
  database: Queryable,
  searches: SavedSearchRow[],
  cutoff: Date,
): Promise<number> {
  if (searches.length === 0) return 0
  const conditions = searches.map((search) =>
    buildMatchCondition(search, search.digestedAt, cutoff),
  )
  return countRows(
    database,
    sql`listings
    WHERE published_at <= ${cutoff} AND (${join(conditions, ' OR ')})`,
  )
}

export async function markSearchesDigested(
  transaction: Transaction,
  userId: string,
  cutoff: Date,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE saved_searches SET digested_at = ${cutoff}
    WHERE user_id = ${userId} AND digested_at < ${cutoff}`)
}

export async function listSearchingUserIds(database: Queryable): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(
    sql`SELECT DISTINCT user_id FROM saved_searches`,
  )
  return rows.map((row) => row.userId)
}

export async function findLastDigestDate(
  database: Queryable,
  userId: string,
): Promise<string | undefined> {
  const row = await database.queryOptional<{ sentOn: string }>(
    sql`SELECT sent_on FROM search_digests WHERE user_id = ${userId}`,
  )
  return row?.sentOn
}

export async function recordDigest(
  transaction: Transaction,
  userId: string,
  date: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO search_digests (user_id, sent_on) VALUES (${userId}, ${date})
    ON CONFLICT (user_id) DO UPDATE SET sent_on = excluded.sent_on`)
}
