import type { Transaction } from '../db/database'
import { enqueueJob } from '../db/job-queue'
import { insertPendingPushes, takePendingPushes } from '../db/pending-pushes'
import { splitIntoBatches } from '../lib/batches'
import type { Context } from './context'
import { DELIVER_PUSH_JOB } from './push-service'

const MAX_PUSHES_PER_JOB = 500
const BATCH_DELAY_MS = 200

/** Turns notifications into delivery jobs. A push commits in the transaction that causes it. */
export class PushQueue {
  private flushTimer: NodeJS.Timeout | undefined

  constructor(private readonly context: Context) {}

  async enqueuePushes(transaction: Transaction, notificationIds: string[]): Promise<void> {
    for (const batch of splitIntoBatches(notificationIds, MAX_PUSHES_PER_JOB)) {
      await enqueueJob(transaction, DELIVER_PUSH_JOB, { notificationIds: batch })
    }
  }

  /**
   * For frequent transactions. Enqueueing a job issues NOTIFY, which serialises commits, so this
   * stores a plain row, and one later transaction moves all such rows into a job.
   */
  async addToBatch(transaction: Transaction, notificationIds: string[]): Promise<void> {
    await insertPendingPushes(transaction, notificationIds)
    transaction.runAfterCommit(() => {
      this.flushTimer ??= setTimeout(() => {
        this.flushBatch().catch((error: unknown) => {
          this.context.logger.warn({ error }, 'push batch left for the next flush')
        })
      }, BATCH_DELAY_MS)
    })
  }

  /** Also takes the rows of other processes, including one that has crashed. */
  flushBatch(): Promise<void> {
    this.cancelFlush()
    return this.context.database.runTransaction(async (transaction) =>
      this.enqueuePushes(transaction, await takePendingPushes(transaction)),
    )
  }

  cancelFlush(): void {
    clearTimeout(this.flushTimer)
    this.flushTimer = undefined
  }
}
