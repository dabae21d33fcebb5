import type { Page } from '@pulang/shared/contracts/endpoint'
import {
  MAX_REPORTED_DRAFT_COUNT,
  type BulkStatusChange,
  type BulkStatusResult,
  type OwnListingCard,
  type OwnListingCounts,
  type OwnListingFilters,
  type OwnListingsQuery,
} from '@pulang/shared/contracts/listings'
import {
  canChangeInBulk,
  checkCompleteness,
  isPublicStatus,
  LISTING_STATUSES,
} from '@pulang/shared/rules/listing-lifecycle'
import { z } from 'zod'
import type { Transaction } from '../db/database'
import { enqueueJob } from '../db/job-queue'
import { updateListingStatuses } from '../db/listings'
import { countOwnListings, listOwnCards, lockSelectedListings } from '../db/own-listings'
import { splitIntoBatches } from '../lib/batches'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { toOwnListingCard } from './listing-views'
import { ANNOUNCE_MATCHES_JOB } from './match-service'

const MATCH_BATCH_SIZE = 200

const groupCursorSchema = z.tuple([z.enum(LISTING_STATUSES), timeCursorSchema])

function countMissingRequirements(
  drafts: BulkStatusResult['incompleteDrafts'],
): BulkStatusResult['missingCounts'] {
  const counts: BulkStatusResult['missingCounts'] = {}
  for (const requirement of drafts.flatMap((draft) => draft.missingRequirements)) {
    counts[requirement] = (counts[requirement] ?? 0) + 1
  }
  return counts
}

// Short jobs a second apart delay neither a shutdown nor the pushes queued behind them.
async function enqueueMatchJobs(transaction: Transaction, listingIds: string[]): Promise<void> {
  for (const [index, subjectIds] of splitIntoBatches(listingIds, MATCH_BATCH_SIZE).entries()) {
    await enqueueJob(transaction, ANNOUNCE_MATCHES_JOB, { subjectIds }, { delaySeconds: index })
  }
}

/** My Pets: the owner's view of all their listings, and changes to many at once. */
export class OwnListingService {
  constructor(private readonly context: Context) {}

  async listListings(actor: Actor, query: OwnListingsQuery): Promise<Page<OwnListingCard>> {
    const now = this.context.clock.now()
    const page = await loadPage(query, {
      cursorSchema: groupCursorSchema,
      listRows: (range) => listOwnCards(this.context.database, actor.id, query, range),
      getCursor: (row) => [row.visibleStatus, [row.createdAt, row.id]],
    })
    return mapPage(page, (row) => toOwnListingCard(row, now))
  }

  /** Groups without a listing are omitted. */
  async countListings(actor: Actor, filters: OwnListingFilters): Promise<OwnListingCounts> {
    const counts: OwnListingCounts = {}
    for (const row of await countOwnListings(this.context.database, actor.id, filters)) {
      counts[row.status] = row.count
      if (row.quietCount > 0) counts.quiet = row.quietCount
    }
    return counts
  }

  /** Changes every selected listing that can change; the others are counted, not an error. */
  changeStatuses(actor: Actor, { status, selection }: BulkStatusChange): Promise<BulkStatusResult> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      const rows = await lockSelectedListings(transaction, actor.id, selection)
      const candidates = rows
        .filter((row) => canChangeInBulk(row.visibleStatus, status))
        .map((row) => ({
          id: row.id,
          name: row.name,
          missingRequirements: isPublicStatus(status) ? checkCompleteness(row) : [],
        }))
      const ready = candidates.filter((listing) => listing.missingRequirements.length === 0)
      const incomplete = candidates.filter((listing) => listing.missingRequirements.length > 0)

      const readyIds = ready.map((listing) => listing.id)
      await updateListingStatuses(transaction, readyIds, { status }, clock.now())
      if (status === 'available') await enqueueMatchJobs(transaction, readyIds)
      return {
        changedCount: ready.length,
        skippedCount: rows.length - candidates.length,
        incompleteCount: incomplete.length,
        missingCounts: countMissingRequirements(incomplete),
        incompleteDrafts: incomplete.slice(0, MAX_REPORTED_DRAFT_COUNT),
      }
    })
  }
}
