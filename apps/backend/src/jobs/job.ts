import type { JobType } from '../db/job-queue'

/** A job runs at least once and is retried when it throws, so it must be idempotent. */
export interface JobHandler {
  name: string
  /** A cron expression in UTC. One server runs each occurrence. */
  schedule?: string
  run(payload: unknown): Promise<void>
}

export function defineJobHandler<Payload>(
  jobType: JobType<Payload>,
  run: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name: jobType.name, run }
}

/** Occurrences missed during downtime are skipped, so `run` must process everything that is due. */
export function defineScheduledJob(
  name: string,
  schedule: string,
  run: () => Promise<void>,
): JobHandler {
  return { name, schedule, run }
}
