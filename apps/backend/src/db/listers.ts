import type { PublicUser } from '@pulang/shared/contracts/account'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable } from './database'
import { buildOlderThanCondition } from './fragments'
import { CARD_COLUMNS, type SortedCardRow } from './listing-cards'
import { buildOwnerCondition } from './own-listings'
import { PUBLIC_USER_JSON } from './users'

interface ListerRow {
  profile: PublicUser
  availableCount: number
  adoptedCount: number
  firstPublishedAt: string
}

/** Returns undefined unless the user has a once-published listing that is not hidden or deleted. */
export function findLister(database: Queryable, userId: string): Promise<ListerRow | undefined> {
  return database.queryOptional(
    sql`
      SELECT ${PUBLIC_USER_JSON} AS profile, min(published_at) AS first_published_at,
        count(*) FILTER (WHERE visible_status = 'available') AS available_count,
        count(adopted_at) AS adopted_count
      FROM users JOIN listings ON owner_id = users.id
      WHERE users.id = ${userId}
        AND published_at IS NOT NULL AND visible_status <> 'hidden' AND NOT is_deleted
      GROUP BY users.id`,
    { prepared: true },
  )
}

export function listListerCards(
  database: Queryable,
  userId: string,
  { cursor, rowCount }: PageRange,
): Promise<SortedCardRow[]> {
  return database.queryRows(
    sql`
      SELECT ${CARD_COLUMNS}, created_at AS sort_key FROM listings
      WHERE ${buildOwnerCondition(userId, { status: 'available' })}
        AND ${buildOlderThanCondition(sql`created_at, id`, cursor)}
      ORDER BY created_at DESC, id DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}
