import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import type { PlaceType } from '@pulang/shared/rules/places'
import { acquireLock } from '../db/locks'
import { insertPlaces, lockPlacesBySourceRef, updatePlaces } from '../db/places'
import { formatMalaysiaDate } from '../lib/malaysia-date'
import { buildPlaceRecord, toPlaceFields, type PlaceRecord } from '../lib/places/place-record'
import { readPlaceFile } from '../lib/places/read-place-file'
import type { SkippedEntry } from '../lib/places/source-entry'
import type { Context } from './context'

export interface PlaceImportOptions {
  /** The type of table rows that have none. */
  type?: PlaceType
  dryRun?: boolean
  /** Replaces places that an admin has edited or deleted. */
  overwriteEdits?: boolean
}

interface ImportedEntry {
  label: string
  action: 'created' | 'updated' | 'unchanged'
  record: PlaceRecord
  warnings: string[]
}

export type PlaceImportOutcome = ImportedEntry | (SkippedEntry & { action: 'skipped' })

function listRecords(outcomes: PlaceImportOutcome[], action: 'created' | 'updated'): PlaceRecord[] {
  return outcomes.flatMap((outcome) => (outcome.action === action ? outcome.record : []))
}

export class PlaceImportService {
  constructor(private readonly context: Pick<Context, 'database' | 'clock'>) {}

  /** Upserts by sourceRef in one transaction, and returns an outcome for each entry of the file. */
  async importPlaces(
    content: Buffer,
    options: PlaceImportOptions = {},
  ): Promise<PlaceImportOutcome[]> {
    const { database, clock } = this.context
    const today = formatMalaysiaDate(clock.now())
    const entries = await readPlaceFile(content, options.type)
    const sourceRefs = entries.flatMap((entry) => ('sourceRef' in entry ? entry.sourceRef : []))

    return database.runTransaction(async (transaction) => {
      await acquireLock(transaction, 'place-import')
      const rows = await lockPlacesBySourceRef(transaction, sourceRefs)
      const rowsBySourceRef = new Map(rows.map((row) => [row.sourceRef, row]))

      const outcomes = entries.map((entry): PlaceImportOutcome => {
        if ('skipReason' in entry) return { ...entry, action: 'skipped' }
        const { label, sourceRef, fields } = entry
        const row = rowsBySourceRef.get(sourceRef)
        if (row?.isEdited && !options.overwriteEdits) {
          const skipReason = 'edited or deleted in Manage; use --overwrite-edits to replace it'
          return { label, action: 'skipped', skipReason }
        }

        const record = buildPlaceRecord(row ?? { id: randomUUID(), sourceRef }, fields, today)
        const warnings = [...entry.warnings]
        if (record.hours && !record.schedule) {
          warnings.push(`hours "${record.hours}" are ambiguous or invalid; shown as unknown`)
        }
        if (!row) return { label, action: 'created', record, warnings }
        const isUnchanged = !row.isEdited && isDeepStrictEqual(toPlaceFields(row), fields)
        return { label, action: isUnchanged ? 'unchanged' : 'updated', record, warnings }
      })

      if (!options.dryRun) {
        await insertPlaces(transaction, listRecords(outcomes, 'created'))
        await updatePlaces(transaction, listRecords(outcomes, 'updated'), { isEdited: false })
      }
      return outcomes
    })
  }
}
