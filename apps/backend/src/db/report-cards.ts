import type { ReportCard, ReportsQuery } from '@pulang/shared/contracts/reports'
import type { Point } from '@pulang/shared/geo/distance'
import type { ReportStatus } from '@pulang/shared/rules/reports'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable } from './database'
import { buildOlderThanCondition, joinConditions } from './fragments'
import { buildRadiusCondition } from './radius'

export interface ReportCardRow extends Omit<ReportCard, 'status' | 'lat' | 'lng' | 'cover'> {
  visibleStatus: ReportStatus
  areaLat: number
  areaLng: number
  coverKey: string
  coverPlaceholder: string
}

export const REPORT_CARD_COLUMNS = sql`
  reports.id, visible_status, kind, species, pet_name, last_seen_at, place_label, area_lat,
  area_lng, cover_key, cover_placeholder, reports.created_at`

export function listOpenReportCards(
  database: Queryable,
  { kind, species, radiusKm, origin }: ReportsQuery & { origin?: Point },
  { cursor, rowCount }: PageRange,
): Promise<ReportCardRow[]> {
  const conditions = joinConditions([
    sql`visible_status = 'open'`,
    kind && sql`kind = ${kind}`,
    species && sql`species = ${species}`,
    origin && buildRadiusCondition(origin, radiusKm),
    buildOlderThanCondition(sql`created_at, id`, cursor),
  ])
  return database.queryRows(sql`
    SELECT ${REPORT_CARD_COLUMNS} FROM reports WHERE ${conditions}
    ORDER BY created_at DESC, id DESC LIMIT ${rowCount}`)
}

export function listOwnReportCards(
  database: Queryable,
  ownerId: string,
  { cursor, rowCount }: PageRange,
): Promise<ReportCardRow[]> {
  return database.queryRows(
    sql`
      SELECT ${REPORT_CARD_COLUMNS} FROM reports
      WHERE owner_id = ${ownerId} AND ${buildOlderThanCondition(sql`created_at, id`, cursor)}
      ORDER BY created_at DESC, id DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}
