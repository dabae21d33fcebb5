import { Logger as WorkerLogger } from 'graphile-worker'
import type { Logger } from 'pino'
import sql from 'sql-template-tag'
import type { Queryable } from './database'

/** A job name that carries the type of its payload. Payloads hold ids, never personal data. */
export interface JobType<Payload> {
  readonly name: string
  readonly payloadType?: Payload
}

interface JobOptions {
  delaySeconds?: number
  /** Jobs that share a queue name run one at a time, across all servers. */
  queueName?: string
}

/** Pass the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  database: Queryable,
  jobType: JobType<Payload>,
  payload: Payload,
  { delaySeconds = 0, queueName }: JobOptions = {},
): Promise<void> {
  await database.execute(sql`
    SELECT graphile_worker.add_job(
      ${jobType.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}), queue_name => ${queueName}
    )`)
}

// The library's messages quote job errors verbatim, so they go through the redacting serializer.
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error({ error: new Error(message) }, 'job queue error')
  })
}
