import { randomUUID } from 'node:crypto'
import type { NewPlace, Place, PlaceFields } from '@pulang/shared/contracts/places'
import type { StateName } from '@pulang/shared/geo/states'
import type { WeeklySchedule } from '@pulang/shared/rules/weekly-schedule'
import {
  findPlace,
  insertPlaces,
  lockPlace,
  lockPlacesCompiledBefore,
  markPlaceDeleted,
  updatePlaces,
  updateSchedules,
} from '../db/places'
import { ApiError, requireFound } from '../lib/api-error'
import { assertInMalaysia } from '../lib/geo/malaysia'
import { formatMalaysiaDate } from '../lib/malaysia-date'
import { compileHours } from '../lib/places/opening-hours'
import { buildPlaceRecord, toPlaceFields, type PlaceRecord } from '../lib/places/place-record'
import { hasEffectiveChanges } from '../lib/versioning'
import type { Context } from './context'
import { toPlace } from './place-views'

// Compiling hours is synchronous, so small batches leave the event loop free for requests.
const REFRESH_BATCH_SIZE = 25

function assertHoursReadable({ hours, schedule }: PlaceRecord): void {
  if (hours !== null && schedule === null) throw new ApiError('HOURS_UNREADABLE')
}

/** Admins' changes to places, and the periodic recompilation of their schedules. */
export class PlaceService {
  constructor(private readonly context: Context) {}

  async createPlace({ id = randomUUID(), ...input }: NewPlace & { id?: string }): Promise<Place> {
    const { database, clock } = this.context
    assertInMalaysia(input)
    const identity = { id, sourceRef: `manual:${id}` }
    const record = buildPlaceRecord(identity, toPlaceFields(input), this.getToday())
    assertHoursReadable(record)

    await insertPlaces(database, [record])
    const row = await findPlace(database, id)
    if (!row) throw new ApiError('ID_CONFLICT')
    return toPlace(row, clock.now())
  }

  updatePlace(
    placeId: string,
    { baseVersion, ...changes }: Partial<PlaceFields> & { baseVersion?: number },
  ): Promise<Place> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      const row = requireFound(await lockPlace(transaction, placeId))
      const currentFields = toPlaceFields(row)
      const fields = { ...currentFields, ...changes }
      if (hasEffectiveChanges(currentFields, fields, { version: row.version, baseVersion })) {
        assertInMalaysia(fields)
        const record = buildPlaceRecord(row, fields, this.getToday())
        // Imported hours may be unreadable already, which must not block other corrections.
        if (fields.hours !== row.hours) assertHoursReadable(record)
        await updatePlaces(transaction, [record], { isEdited: true })
      }
      return toPlace(requireFound(await findPlace(transaction, placeId)), clock.now())
    })
  }

  async deletePlace(placeId: string): Promise<void> {
    if (!(await markPlaceDeleted(this.context.database, placeId))) throw new ApiError('NOT_FOUND')
  }

  previewHours(hours: string, state: StateName): WeeklySchedule | null {
    return compileHours(hours, state, this.getToday()).schedule
  }

  /** Moves each date-dependent schedule on to the seven days from today. */
  async refreshSchedules(): Promise<void> {
    const today = this.getToday()
    let refreshedCount
    do {
      refreshedCount = await this.context.database.runTransaction(async (transaction) => {
        const rows = await lockPlacesCompiledBefore(transaction, today, REFRESH_BATCH_SIZE)
        const records = rows.map((row) => buildPlaceRecord(row, toPlaceFields(row), today))
        await updateSchedules(transaction, records)
        return rows.length
      })
    } while (refreshedCount === REFRESH_BATCH_SIZE)
  }

  private getToday(): string {
    return formatMalaysiaDate(this.context.clock.now())
  }
}
