import type { OwnReport } from '@pulang/shared/contracts/reports'
import type { ReportOutcome } from '@pulang/shared/rules/reports'
import sql, { type Sql } from 'sql-template-tag'
import type { ReportRecord } from '../lib/reports/report-record'
import type { Queryable, Transaction } from './database'
import { buildPhotosJson, type PhotoRow } from './photos'
import { REPORT_CARD_COLUMNS, type ReportCardRow } from './report-cards'
import { PUBLIC_USER_JSON } from './users'

type ReportState = Pick<
  OwnReport,
  'author' | 'version' | 'closesAt' | 'alertStatus' | 'alertedCount' | 'allowsAnonymousSightings'
>

export interface ReportRow extends ReportCardRow, ReportRecord, ReportState {
  ownerId: string
  photos: PhotoRow[]
}

export type DueReportRow = Pick<ReportRow, 'id' | 'ownerId' | 'kind' | 'species' | 'petName'>

const RECORD_COLUMNS = sql`
  kind, species, pet_name, gender, colours, custody, microchip, description, last_seen_at, lat, lng,
  area_lat, area_lng, place_label, state, city, photo_ids, cover_key, cover_placeholder`

function buildRecordValues(record: ReportRecord): Sql {
  const coverSource = sql`FROM photos WHERE photos.id = ${record.photoIds[0]}`
  return sql`
    ${record.kind}, ${record.species}, ${record.petName}, ${record.gender}, ${record.colours},
    ${record.custody}, ${record.microchip}, ${record.description}, ${record.lastSeenAt},
    ${record.lat}, ${record.lng}, ${record.areaLat}, ${record.areaLng}, ${record.placeLabel},
    ${record.state}, ${record.city}, ${record.photoIds},
    (SELECT key ${coverSource}), (SELECT placeholder ${coverSource})`
}

export async function insertReport(
  transaction: Transaction,
  report: Pick<ReportRow, 'id' | 'ownerId' | 'alertStatus'> & { createdAt: Date; closesAt: Date },
  record: ReportRecord,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO reports (id, owner_id, alert_status, created_at, closes_at, ${RECORD_COLUMNS})
    VALUES (${report.id}, ${report.ownerId}, ${report.alertStatus}, ${report.createdAt},
      ${report.closesAt}, ${buildRecordValues(record)})`)
}

export async function updateReport(
  transaction: Transaction,
  reportId: string,
  record: ReportRecord,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE reports SET version = version + 1, (${RECORD_COLUMNS}) = (${buildRecordValues(record)})
    WHERE id = ${reportId}`)
}

export async function updateReportStatus(
  transaction: Transaction,
  reportId: string,
  status: ReportOutcome,
): Promise<void> {
  await transaction.execute(sql`UPDATE reports SET status = ${status} WHERE id = ${reportId}`)
}

export async function updateClosingTime(
  transaction: Transaction,
  reportId: string,
  closesAt: Date,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE reports SET closes_at = ${closesAt}, is_closing_announced = false WHERE id = ${reportId}`)
}

export function findReport(database: Queryable, reportId: string): Promise<ReportRow | undefined> {
  return database.queryOptional(
    sql`
      SELECT ${REPORT_CARD_COLUMNS}, owner_id, version, gender, colours, custody, microchip,
        description, lat, lng, reports.state, city, photo_ids, closes_at, alert_status,
        alerted_count, allows_anonymous_sightings,
        ${PUBLIC_USER_JSON} AS author, ${buildPhotosJson(sql`photo_ids`)} AS photos
      FROM reports JOIN users ON users.id = owner_id
      WHERE reports.id = ${reportId}`,
    { prepared: true },
  )
}

export async function lockReport(
  transaction: Transaction,
  reportId: string,
): Promise<ReportRow | undefined> {
  await transaction.execute(sql`SELECT FROM reports WHERE id = ${reportId} FOR NO KEY UPDATE`)
  return findReport(transaction, reportId)
}

// SKIP LOCKED gives each report to one server, and keeps two servers from deadlocking.
function updateDueReports(
  transaction: Transaction,
  changes: Sql,
  dueCondition: Sql,
  rowCount: number,
): Promise<DueReportRow[]> {
  return transaction.queryRows(sql`
    UPDATE reports SET ${changes}
    WHERE id = ANY(ARRAY(
      SELECT id FROM reports WHERE visible_status = 'open' AND ${dueCondition}
      LIMIT ${rowCount} FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING id, owner_id, kind, species, pet_name`)
}

/** Marks the reports that close by `dueBy`, and postpones them to `earliestClosing` at least. */
export function markClosingAnnounced(
  transaction: Transaction,
  { dueBy, earliestClosing }: { dueBy: Date; earliestClosing: Date },
  rowCount: number,
): Promise<DueReportRow[]> {
  return updateDueReports(
    transaction,
    sql`is_closing_announced = true, closes_at = greatest(closes_at, ${earliestClosing})`,
    sql`NOT is_closing_announced AND closes_at <= ${dueBy}`,
    rowCount,
  )
}

export function closeExpiredReports(
  transaction: Transaction,
  now: Date,
  rowCount: number,
): Promise<DueReportRow[]> {
  const dueCondition = sql`is_closing_announced AND closes_at <= ${now}`
  return updateDueReports(transaction, sql`status = 'closed'`, dueCondition, rowCount)
}
