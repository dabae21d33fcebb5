import type * as visionWorker from '../../workers/vision.worker'
import { ApiError } from '../api-error'
import { createWorkerPool } from '../worker-pool'

type VisionTasks = typeof visionWorker
type VisionResult<Name extends keyof VisionTasks> = Awaited<ReturnType<VisionTasks[Name]>>

// About 15 seconds of work, and more than one user's daily quota.
const MAX_PENDING_TASKS = 32
// The thread holds the detectors' memory, so it starts on first use and exits when idle.
const IDLE_TIMEOUT_MS = 600_000

/** Runs the functions of vision.worker.ts on one thread, behind a bounded queue. */
export class VisionPool {
  private readonly pool = createWorkerPool('vision', { idleTimeout: IDLE_TIMEOUT_MS })

  async runTask<Name extends keyof VisionTasks>(
    name: Name,
    input: Parameters<VisionTasks[Name]>[0],
  ): Promise<VisionResult<Name>> {
    if (this.pool.queueSize >= MAX_PENDING_TASKS) throw new ApiError('SERVER_BUSY')
    return (await this.pool.run(input, { name })) as VisionResult<Name>
  }

  close(): Promise<void> {
    return this.pool.destroy()
  }
}
