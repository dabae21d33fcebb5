import type { AlertSettings } from '@pulang/shared/contracts/alerts'
import { MAX_RADIUS_KM, REPORT_LIMITS } from '@pulang/shared/rules/reports'
import sql from 'sql-template-tag'
import { formatMalaysiaDate } from '../lib/malaysia-date'
import { buildRestriction } from './blocks'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'
import { buildRadiusCondition } from './radius'
import type { ReportRow } from './reports'

export function findAlertSubscription(
  database: Queryable,
  userId: string,
): Promise<AlertSettings | undefined> {
  return database.queryOptional(sql`
    SELECT area_lat AS lat, area_lng AS lng, radius_km, species
    FROM alert_subscriptions WHERE user_id = ${userId}`)
}

export async function upsertAlertSubscription(
  database: Queryable,
  userId: string,
  { lat, lng, radiusKm, species }: AlertSettings,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO alert_subscriptions (user_id, area_lat, area_lng, radius_km, species)
    VALUES (${userId}, ${lat}, ${lng}, ${radiusKm}, ${species})
    ON CONFLICT (user_id) DO UPDATE SET
      area_lat = excluded.area_lat, area_lng = excluded.area_lng,
      radius_km = excluded.radius_km, species = excluded.species`)
}

export async function deleteAlertSubscription(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`DELETE FROM alert_subscriptions WHERE user_id = ${userId}`)
}

export function countAlertingReports(
  database: Queryable,
  ownerId: string,
  since: Date,
): Promise<number> {
  return countRows(
    database,
    sql`reports
    WHERE owner_id = ${ownerId} AND created_at > ${since} AND alert_status <> 'skipped'`,
  )
}

/** Counts one alert against the daily cap of each subscriber due one, and returns their ids. */
export async function reserveAlerts(
  transaction: Transaction,
  { ownerId, species, areaLat, areaLng }: ReportRow,
  now: Date,
): Promise<string[]> {
  const today = formatMalaysiaDate(now)
  const rows = await transaction.queryRows<{ userId: string }>(sql`
    UPDATE alert_subscriptions SET
      alert_count = CASE WHEN alert_day = ${today} THEN alert_count + 1 ELSE 1 END,
      alert_day = ${today}
    WHERE ${buildRadiusCondition({ lat: areaLat, lng: areaLng }, MAX_RADIUS_KM, sql`radius_km`)}
      AND ${species} = ANY(species)
      AND user_id <> ${ownerId} AND ${buildRestriction(ownerId, sql`user_id`)} IS NULL
      AND (alert_day IS DISTINCT FROM ${today}
        OR alert_count < ${REPORT_LIMITS.maxAlertsPerSubscriberPerDay})
    RETURNING user_id`)
  return rows.map((row) => row.userId)
}

export async function markAlertSent(
  transaction: Transaction,
  reportId: string,
  alertedCount: number,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE reports SET alert_status = 'sent', alerted_count = ${alertedCount} WHERE id = ${reportId}`)
}
