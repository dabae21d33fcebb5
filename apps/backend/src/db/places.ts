import type { Place } from '@pulang/shared/contracts/places'
import sql, { type Sql } from 'sql-template-tag'
import type { PlaceRecord } from '../lib/places/place-record'
import type { Queryable, Transaction } from './database'

export type PlaceRow = Omit<Place, 'openStatus'>

interface SourcedPlaceRow extends PlaceRow {
  isEdited: boolean
}

export const PLACE_COLUMNS = sql`
  id, source_ref, version, type, name, address, city, state, lat, lng, phone, hours,
  to_json(services) AS services, schedule`

const RECORD_COLUMNS = sql`
  type, name, address, city, state, lat, lng, sort_point, phone, services, search_words, hours,
  schedule, open_minutes, schedule_date`

const RECORD_VALUES = sql`
  input.type, input.name, input.address, input.city, input.state, input.lat, input.lng,
  "sortPoint", input.phone, input.services, "searchWords", input.hours, input.schedule,
  "openMinutes", "scheduleDate"`

function buildRecordSource(records: PlaceRecord[]): Sql {
  return sql`
    json_to_recordset(${JSON.stringify(records)}) AS input (
      id uuid, "sourceRef" text, type text, name text, address text, city text, state text,
      lat float8, lng float8, "sortPoint" point, phone text, services text[], "searchWords" text[],
      hours text, schedule json, "openMinutes" int4multirange, "scheduleDate" date)`
}

/** Skips a record whose id or source reference is taken. */
export async function insertPlaces(database: Queryable, records: PlaceRecord[]): Promise<void> {
  await database.execute(sql`
    INSERT INTO places (id, source_ref, ${RECORD_COLUMNS})
    SELECT input.id, "sourceRef", ${RECORD_VALUES} FROM ${buildRecordSource(records)}
    ON CONFLICT DO NOTHING`)
}

export async function updatePlaces(
  transaction: Transaction,
  records: PlaceRecord[],
  { isEdited }: { isEdited: boolean },
): Promise<void> {
  await transaction.execute(sql`
    UPDATE places
    SET version = version + 1, is_edited = ${isEdited}, is_deleted = false,
      (${RECORD_COLUMNS}) = (${RECORD_VALUES})
    FROM ${buildRecordSource(records)}
    WHERE places.id = input.id`)
}

export async function updateSchedules(
  transaction: Transaction,
  records: PlaceRecord[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE places
    SET schedule = input.schedule, open_minutes = "openMinutes", schedule_date = "scheduleDate"
    FROM ${buildRecordSource(records)}
    WHERE places.id = input.id`)
}

/** Returns whether the place exists or existed. */
export async function markPlaceDeleted(database: Queryable, placeId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE places SET is_deleted = true, is_edited = true WHERE id = ${placeId}`)
  return rowCount > 0
}

export function findPlace(database: Queryable, placeId: string): Promise<PlaceRow | undefined> {
  return database.queryOptional(
    sql`SELECT ${PLACE_COLUMNS} FROM places WHERE id = ${placeId} AND NOT is_deleted`,
    { prepared: true },
  )
}

export function lockPlace(
  transaction: Transaction,
  placeId: string,
): Promise<PlaceRow | undefined> {
  return transaction.queryOptional(sql`
    SELECT ${PLACE_COLUMNS} FROM places WHERE id = ${placeId} AND NOT is_deleted FOR UPDATE`)
}

/** Includes deleted places. */
export function lockPlacesBySourceRef(
  transaction: Transaction,
  sourceRefs: string[],
): Promise<SourcedPlaceRow[]> {
  return transaction.queryRows(sql`
    SELECT ${PLACE_COLUMNS}, is_edited FROM places WHERE source_ref = ANY(${sourceRefs}) FOR UPDATE`)
}

export function lockPlacesCompiledBefore(
  transaction: Transaction,
  date: string,
  rowCount: number,
): Promise<PlaceRow[]> {
  return transaction.queryRows(sql`
    SELECT ${PLACE_COLUMNS} FROM places WHERE schedule_date < ${date} AND NOT is_deleted
    LIMIT ${rowCount} FOR UPDATE SKIP LOCKED`)
}
