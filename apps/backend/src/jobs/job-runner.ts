import { EventEmitter } from 'node:events'
import { setTimeout } from 'node:timers/promises'
import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker'
import pTimeout from 'p-timeout'
import { createPool } from '../db/database'
import { createWorkerLogger } from '../db/job-queue'
import { WorkerLease } from '../db/worker-lease'
import type { Context } from '../services/context'
import { WORKER_COUNTS, type JobHandler } from './job'

// Each worker group keeps one connection for LISTEN.
const POOL_SIZE = Object.keys(WORKER_COUNTS).length + 3
const RECOVERY_INTERVAL_MS = 2000
const RESTART_DELAY_MS = 1000
// Longer than a gateway call. A job that outlasts it loses its lock and runs again.
const STOP_TIMEOUT_MS = 15_000

// Unbatched, graphile-worker does not await the write of a job's outcome, so a lost connection
// ends the process with an unhandled rejection. Batched, it shuts down the worker pool instead.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } }

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return setTimeout(delayMs, undefined, { signal }).catch(() => undefined)
}

function buildTaskOptions(jobs: JobHandler[]): RunnerOptions {
  return {
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  }
}

/** Runs every worker group until `signal` aborts. Rejects if a group or the lease fails. */
async function runWorkerGroups(
  { settings, logger }: Context,
  jobs: JobHandler[],
  signal: AbortSignal,
): Promise<void> {
  const pool = createPool({ connectionString: settings.DATABASE_URL, max: POOL_SIZE }, logger)
  const lease = new WorkerLease(settings.DATABASE_URL, logger)
  const runners: Runner[] = []
  const workerPoolIds: string[] = []
  let hasGroupFailed = false
  const events: WorkerEvents = new EventEmitter()
  events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id))
  events.on('pool:gracefulShutdown', () => (hasGroupFailed = true))
  // The query may have locked a job before its connection was lost.
  events.on('worker:getJob:error', () => (hasGroupFailed = true))
  const sharedOptions = {
    pgPool: pool,
    preset: PRESET,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    events,
  }

  try {
    await lease.connect()
    for (const [group, concurrency] of Object.entries(WORKER_COUNTS)) {
      const taskOptions = buildTaskOptions(jobs.filter((job) => job.group === group))
      runners.push(await run({ ...sharedOptions, ...taskOptions, concurrency }))
    }
    await lease.acquire(workerPoolIds)
    while (!signal.aborted) {
      if (hasGroupFailed) throw new Error('A worker group failed to update the job queue')
      await lease.unlockOrphanedJobs()
      await waitUnlessAborted(RECOVERY_INTERVAL_MS, signal)
    }
  } finally {
    const stopping = Promise.allSettled(runners.map((runner) => runner.stop()))
    await pTimeout(stopping, { milliseconds: STOP_TIMEOUT_MS, message: false })
    await Promise.all([lease.release(), pool.end()])
  }
}

/**
 * Starts the queue workers and the scheduler, and replaces them after a database failure, so that
 * jobs whose outcome was not recorded run again. The result waits for running jobs, then stops.
 */
export function startJobRunner(context: Context, jobs: JobHandler[]): () => Promise<void> {
  const controller = new AbortController()
  const { signal } = controller

  async function superviseWorkerGroups(): Promise<void> {
    while (!signal.aborted) {
      try {
        await runWorkerGroups(context, jobs, signal)
      } catch (error) {
        context.logger.warn({ error }, 'job workers will restart')
        await waitUnlessAborted(RESTART_DELAY_MS, signal)
      }
    }
  }

  const supervision = superviseWorkerGroups()
  return () => {
    controller.abort()
    return supervision
  }
}
