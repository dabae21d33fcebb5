import type { JobType } from '../db/job-queue'

/** Workers per process. Jobs that wait on a gateway have their own, so a hung one delays no other. */
export const WORKER_COUNTS = { general: 4, push: 4, receipts: 2 }
type WorkerGroup = keyof typeof WORKER_COUNTS

/** A job runs at least once and is retried when it throws, so it must be idempotent. */
export interface JobHandler {
  name: string
  group: WorkerGroup
  /** A cron expression in UTC. One server runs each occurrence. */
  schedule?: string
  run(payload: unknown): Promise<void>
}

export function defineJobHandler<Payload>(
  jobType: JobType<Payload>,
  run: (payload: Payload) => Promise<void>,
  group: WorkerGroup = 'general',
): JobHandler {
  return { name: jobType.name, group, run }
}

/** Occurrences missed during downtime are skipped, so `run` must process everything that is due. */
export function defineScheduledJob(
  name: string,
  schedule: string,
  run: () => Promise<void>,
): JobHandler {
  return { name, group: 'general', schedule, run }
}
