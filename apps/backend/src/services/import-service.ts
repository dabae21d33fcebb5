import { randomUUID } from 'node:crypto'
import type { ImportOptions, ImportResult, ImportRow } from '@pulang/shared/contracts/imports'
import { IMPORT_LIMITS, type ImportAction } from '@pulang/shared/rules/imports'
import pLimit from 'p-limit'
import { z } from 'zod'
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
import { splitIntoBatches } from '../lib/batches'
import { findNamesakes } from '../lib/imports/find-namesakes'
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

type RunOptions = ImportOptions & { dryRun: boolean }

interface ImportRun extends RunOptions {
  transaction: Transaction
  ownerId: string
  now: Date
  namesakeIds: Map<ParsedRow, string | null>
}

interface PlannedRow extends RowPlan {
  row: ParsedRow
  listingId: string
  existing: MatchedListing | undefined
  /** The row is new and has no code, but an existing listing has its name. */
  hasNamesake: boolean
}

async function planBatch(run: ImportRun, rows: ParsedRow[]): Promise<PlannedRow[]> {
  const { transaction, ownerId, now, namesakeIds } = run
  const getNamesakeKey = (row: ParsedRow): string =>
    (run.sameName === 'update' && namesakeIds.get(row)) || ''
  const importKeys = rows.map(({ importKey }) => importKey)
  const listingIds = [...importKeys, ...rows.map(getNamesakeKey)].filter((key) =>
    z.regexes.guid.test(key),
  )
  const listings = await lockListingsByImportKey(transaction, ownerId, { importKeys, listingIds })
  const listingsByKey = new Map(listings.map((listing) => [listing.importKey, listing]))

  return rows.map((row) => {
    const hasNamesake = !listingsByKey.has(row.importKey) && namesakeIds.has(row)
    const existing = listingsByKey.get(hasNamesake ? getNamesakeKey(row) : row.importKey)
    const plan = existing ? planUpdate(row, existing, now) : planCreation(row, hasNamesake)
    return { ...plan, row, existing, hasNamesake, listingId: existing?.id ?? randomUUID() }
  })
}

function toListingCode({ row, listingId, problems }: PlannedRow): ListingCode {
  const { importKey, code, photoFileNames } = row
  // With its hash stored, a refused description would read as "edited in the app" next time.
  const isDescriptionRefused = problems.some(
    (problem) => problem.code === 'too_short_to_stay_published',
  )
  const valueHashes = isDescriptionRefused
    ? { ...row.valueHashes, description: undefined }
    : row.valueHashes
  return { importKey, code, valueHashes, photoFileNames, listingId }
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
  // A listing that was found by its id keeps the code that it has.
  const codes = plans
    .filter(
      ({ action, existing, listingId }) =>
        action !== 'skipped' && existing?.importKey !== listingId,
    )
    .map(toListingCode)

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

  importListings(actor: Actor, content: Buffer, options: RunOptions): Promise<ImportResult> {
    if (this.importQueue.pendingCount >= MAX_QUEUED_IMPORTS) throw new ApiError('SERVER_BUSY')
    const { database, clock } = this.context
    return this.importQueue(async () => {
      const now = clock.now()
      const defaultState = (await findUser(database, actor.id))?.state ?? undefined
      const task = { content, options: { defaultState, ...options }, now }
      const spreadsheet = await parseSpreadsheetInWorker(task)
      const plans = await this.importRows(actor.id, spreadsheet.rows, { ...options, now })

      if (plans.some(({ hasNamesake }) => hasNamesake)) spreadsheet.questions.push('sameName')
      return { ...spreadsheet, rows: plans.map((plan) => toImportRow(plan, options.dryRun)) }
    })
  }

  private importRows(
    ownerId: string,
    rows: ParsedRow[],
    options: RunOptions & { now: Date },
  ): Promise<PlannedRow[]> {
    return this.context.database.runTransaction(async (transaction) => {
      // Without the lock, two simultaneous imports of one file would both create its listings.
      await acquireLock(transaction, `import:${ownerId}`)
      const namesakeIds = findNamesakes(rows, await listOpenListingNames(transaction, ownerId))
      const run = { ...options, transaction, ownerId, namesakeIds }

      const plans: PlannedRow[] = []
      for (const batchRows of splitIntoBatches(rows, BATCH_SIZE)) {
        const batch = await planBatch(run, batchRows)
        if (!run.dryRun) await saveBatch(run, batch)
        plans.push(...batch)
      }

      const importedCount = await countImportedListings(transaction, ownerId)
      if (importedCount > IMPORT_LIMITS.maxAnimalCountPerAccount) {
        throw new ApiError('IMPORT_LIMIT_REACHED')
      }
      return plans
    })
  }
}
