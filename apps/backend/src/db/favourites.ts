import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable } from './database'
import { buildOlderThanCondition } from './fragments'
import { CARD_COLUMNS, type SortedCardRow } from './listing-cards'

export async function insertFavourite(
  database: Queryable,
  userId: string,
  listingId: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO favourites (user_id, listing_id, created_at)
    VALUES (${userId}, ${listingId}, ${now}) ON CONFLICT DO NOTHING`)
}

export async function deleteFavourite(
  database: Queryable,
  userId: string,
  listingId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM favourites WHERE user_id = ${userId} AND listing_id = ${listingId}`)
}

export async function listFavouriteIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database.queryRows<{ listingId: string }>(
    sql`SELECT listing_id FROM favourites WHERE user_id = ${userId}`,
    { prepared: true },
  )
  return rows.map((row) => row.listingId)
}

export function listFavouriteCards(
  database: Queryable,
  userId: string,
  { cursor, rowCount }: PageRange,
): Promise<SortedCardRow[]> {
  return database.queryRows(
    sql`
      SELECT ${CARD_COLUMNS}, favourites.created_at AS sort_key
      FROM favourites JOIN listings ON listings.id = listing_id
      WHERE user_id = ${userId}
        AND ${buildOlderThanCondition(sql`favourites.created_at, listing_id`, cursor)}
      ORDER BY favourites.created_at DESC, listing_id DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}
