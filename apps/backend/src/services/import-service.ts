import { randomUUID } from 'node:crypto'
import { idSchema } from '@pulang/shared/contracts/fields'
import type { ImportOptions, ImportResult, ImportRow } from '@pulang/shared/contracts/imports'
import { IMPORT_LIMITS, type ImportAction } from '@pulang/shared/rules/imports'
import pLimit from 'p-limit'
import type { Transaction } from '../db/database'
import {
  countImportedListings,
  listOpenListingNames,
  lockListingsByImportKey,
  upsertListingCodes,
  type ListingCode,
} from '../db/listing-codes'
import { insertListings, updateListings } from '../db/listings'
import { acquireLock } from '../db/locks'
import { findUser } from '../db/users'
import { ApiError } from '../lib/api-error'
import type { ParsedRow } from '../lib/imports/parse-spreadsheet'
import {
  planCreation,
  planUpdate,
  type MatchedListing,
  type RowPlan,
} from '../lib/imports/plan-row'
import { parseSpreadsheetInWorker, SPREADSHEET_THREAD_COUNT } from '../lib/imports/spreadsheet-pool'
import { buildListingRecord, type ListingRecord } from '../lib/listings/listing-record'
import type { Actor, Context } from './context'

// Other requests run between batches.
const BATCH_SIZE = 200
const MAX_QUEUED_IMPORTS = 8

interface ImportRun {
  transaction: Transaction
  ownerId: string
  now: Date
  /** Lower-case. */
  existingNames: Set<string>
}

interface PlannedRow extends RowPlan {
  row: ParsedRow
  listingId: string
  existing: MatchedListing | undefined
}

async function planBatch(run: ImportRun, rows: ParsedRow[]): Promise<PlannedRow[]> {
  const importKeys = rows.map(({ importKey }) => importKey)
  const listingIds = importKeys.filter((key) => idSchema.safeParse(key).success)
  const listings = await lockListingsByImportKey(run.transaction, run.ownerId, {
    importKeys,
    listingIds,
  })
  const listingsByKey = new Map(listings.map((listing) => [listing.importKey, listing]))
  return rows.map((row) => {
    const existing = listingsByKey.get(row.importKey)
    const plan = existing
      ? planUpdate(row, existing, run.now)
      : planCreation(row, run.existingNames)
    return { ...plan, row, existing, listingId: existing?.id ?? randomUUID() }
  })
}

async function saveBatch(
  { transaction, ownerId, now }: ImportRun,
  plans: PlannedRow[],
): Promise<void> {
  const buildRecords = (selectedAction: ImportAction): ListingRecord[] =>
    plans.flatMap(({ action, fields, changedColumns, row, existing, listingId }) => {
      if (action !== selectedAction || !fields) return []
      const birthDay =
        existing && !changedColumns.includes('age') ? existing.birthDay : row.birthDay
      return buildListingRecord(listingId, fields, now, birthDay)
    })
  // A row that names a listing by its id needs no code.
  const codes = plans
    .filter(({ action, row, listingId }) => action !== 'skipped' && row.importKey !== listingId)
    .map(({ row: { importKey, code, valueHashes, photoFileNames }, listingId }): ListingCode => ({
      importKey,
      code,
      valueHashes,
      photoFileNames,
      listingId,
    }))

  await insertListings(transaction, ownerId, buildRecords('created'), now)
  await updateListings(transaction, buildRecords('updated'), now)
  await upsertListingCodes(transaction, ownerId, codes)
}

function toImportRow(plan: PlannedRow, isDryRun: boolean): ImportRow {
  const { row, action, changedColumns, problems, existing } = plan
  const outcome = { row: row.rowNumber, code: row.code, action, changedColumns, problems }
  if (!plan.fields) return { ...outcome, name: row.values.name ?? '', listing: null }

  const { lat, lng, summaryPoints, ...fields } = plan.fields
  const id = isDryRun && !existing ? null : plan.listingId
  const status = existing?.visibleStatus ?? 'draft'
  return { ...outcome, name: fields.name, listing: { ...fields, id, status } }
}

/** Turns a lister's spreadsheet into listings. It never changes a status, and saves all rows or none. */
export class ImportService {
  private readonly importQueue = pLimit(SPREADSHEET_THREAD_COUNT)

  constructor(private readonly context: Context) {}

  importListings(
    actor: Actor,
    content: Buffer,
    { dryRun, ...options }: ImportOptions & { dryRun: boolean },
  ): Promise<ImportResult> {
    if (this.importQueue.pendingCount >= MAX_QUEUED_IMPORTS) throw new ApiError('SERVER_BUSY')
    const { database, clock } = this.context
    return this.importQueue(async () => {
      const now = clock.now()
      const defaultState = (await findUser(database, actor.id))?.state ?? undefined
      const task = { content, options: { defaultState, ...options }, now }
      const { rows, ...spreadsheet } = await parseSpreadsheetInWorker(task)
      return { ...spreadsheet, rows: await this.importRows(actor.id, rows, { dryRun, now }) }
    })
  }

  private importRows(
    ownerId: string,
    rows: ParsedRow[],
    { dryRun, now }: { dryRun: boolean; now: Date },
  ): Promise<ImportRow[]> {
    return this.context.database.runTransaction(async (transaction) => {
      // Without the lock, two simultaneous imports of one file would both create its listings.
      await acquireLock(transaction, `import:${ownerId}`)
      const names = await listOpenListingNames(transaction, ownerId)
      const existingNames = new Set(names.map((name) => name.toLowerCase()))
      const run = { transaction, ownerId, now, existingNames }

      const results: ImportRow[] = []
      for (let start = 0; start < rows.length; start += BATCH_SIZE) {
        const plans = await planBatch(run, rows.slice(start, start + BATCH_SIZE))
        if (!dryRun) await saveBatch(run, plans)
        results.push(...plans.map((plan) => toImportRow(plan, dryRun)))
      }

      const importedCount = await countImportedListings(transaction, ownerId)
      if (importedCount > IMPORT_LIMITS.maxAnimalCountPerAccount) {
        throw new ApiError('IMPORT_LIMIT_REACHED')
      }
      return results
    })
  }
}
