import type { Species } from '@pulang/shared/rules/pets'
import sql from 'sql-template-tag'
import type { MatchProfile } from '../lib/reports/match-ranking'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'
import { createNearestOrder } from './listing-orders'

export interface MatchRow extends MatchProfile {
  ownerId: string
  species: Species
  name: string | null
  placeLabel: string
  photoIds: string[]
  coverKey: string
  coverPlaceholder: string
}

const SHARED_COLUMNS = sql`
  id, owner_id, species, gender, colours, photo_ids, area_lat AS lat, area_lng AS lng, cover_key,
  cover_placeholder`

const OPEN_REPORTS = sql`
  SELECT ${SHARED_COLUMNS}, kind AS type, pet_name AS name, place_label, microchip,
    last_seen_at AS seen_at
  FROM reports WHERE visible_status = 'open'`

const LISTING_COLUMNS = sql`
  ${SHARED_COLUMNS}, 'listing' AS type, name, city AS place_label, NULL AS microchip,
  published_at AS seen_at`

/** Returns the open report or available listing with this id. */
export function findMatchSubject(database: Queryable, id: string): Promise<MatchRow | undefined> {
  return database.queryOptional(
    sql`
      ${OPEN_REPORTS} AND id = ${id} UNION ALL
      SELECT ${LISTING_COLUMNS} FROM listings WHERE visible_status = 'available' AND id = ${id}`,
    { prepared: true },
  )
}

/** Returns the nearest reports of the other kind, and those with the same microchip anywhere. */
export function listReportCandidates(
  database: Queryable,
  { type, species, lat, lng, microchip }: MatchRow,
  rowCount: number,
): Promise<MatchRow[]> {
  const source = sql`${OPEN_REPORTS} AND kind = ${type === 'lost' ? 'found' : 'lost'}`
  return database.queryRows(sql`
    (${source} AND species = ${species}
      ORDER BY point(area_lng, area_lat) <-> point(${lng}, ${lat}) LIMIT ${rowCount})
    UNION (${source} AND microchip = ${microchip} LIMIT ${rowCount})`)
}

export function listListingCandidates(
  database: Queryable,
  report: MatchRow,
  publishedSince: Date,
  rowCount: number,
): Promise<MatchRow[]> {
  const condition = sql`
    visible_status = 'available' AND species = ${report.species} AND owner_id <> ${report.ownerId}
      AND published_at >= ${publishedSince}`
  const order = createNearestOrder(report)
  const listings = order.buildIndexScan(condition, rowCount)
  return database.queryRows(
    order.limitRows(
      sql`SELECT ${LISTING_COLUMNS}, sort_key FROM (${listings}) AS listings`,
      rowCount,
    ),
  )
}

export function countAnnouncedMatches(
  database: Queryable,
  sourceUserId: string,
  since: Date,
): Promise<number> {
  return countRows(
    database,
    sql`announced_matches
    WHERE source_user_id = ${sourceUserId} AND created_at > ${since}`,
  )
}

/** Returns false if the pair has been announced before. */
export async function insertAnnouncedMatch(
  transaction: Transaction,
  source: MatchRow,
  { candidate, isMicrochipMatch }: { candidate: MatchRow; isMicrochipMatch: boolean },
  now: Date,
): Promise<boolean> {
  const [lostReport, other] = source.type === 'lost' ? [source, candidate] : [candidate, source]
  const insertedCount = await transaction.execute(sql`
    INSERT INTO announced_matches
      (lost_report_id, subject_id, is_microchip_match, source_user_id, created_at)
    VALUES (${lostReport.id}, ${other.id}, ${isMicrochipMatch}, ${source.ownerId}, ${now})
    ON CONFLICT DO NOTHING`)
  return insertedCount > 0
}
