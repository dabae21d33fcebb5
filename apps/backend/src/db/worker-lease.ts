import type pg from 'pg'
import type { Logger } from 'pino'
import { createClient } from './database'

/**
 * Advisory locks that mark this process's worker pools as alive. graphile-worker alone keeps the
 * jobs and named queues of a dead pool locked for four hours; these locks end with the connection.
 */
export class WorkerLease {
  private readonly client: pg.Client
  private workerPoolIds: string[] = []

  constructor(databaseUrl: string, logger: Logger) {
    this.client = createClient(databaseUrl, 'pulang_worker_lease', logger)
  }

  async connect(): Promise<void> {
    await this.client.connect()
    // A host that loses power never closes its connection, so PostgreSQL has to.
    await this.client.query("SET idle_session_timeout = '60s'")
  }

  async acquire(workerPoolIds: string[]): Promise<void> {
    this.workerPoolIds = workerPoolIds
    await this.client.query(
      'SELECT pg_advisory_lock(hashtextextended(id, 0)) FROM unnest($1::text[]) AS id',
      [workerPoolIds],
    )
  }

  /** Also keeps the lease alive. The age condition spares a pool that is still starting. */
  async unlockOrphanedJobs(): Promise<void> {
    await this.client.query(
      `WITH owners AS MATERIALIZED (
         SELECT DISTINCT locked_by FROM graphile_worker.jobs
         WHERE locked_at < now() - interval '3 seconds' AND locked_by <> ALL($1)
       )
       SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by]) FROM owners
       WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`,
      [this.workerPoolIds],
    )
  }

  release(): Promise<void> {
    return this.client.end()
  }
}
