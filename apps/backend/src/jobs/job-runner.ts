import { parseCronItems, run } from 'graphile-worker'
import { createPool } from '../db/database'
import { createWorkerLogger } from '../db/job-queue'
import type { Context } from '../services/context'
import type { JobHandler } from './job'

const CONCURRENCY = 4

/** Starts the queue workers and the scheduler. The result waits for running jobs, then stops. */
export async function startJobRunner(
  { settings, logger }: Context,
  jobs: JobHandler[],
): Promise<() => Promise<void>> {
  const pool = createPool({ connectionString: settings.DATABASE_URL, max: CONCURRENCY }, logger)
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  })

  return async () => {
    await runner.stop()
    await pool.end()
  }
}
