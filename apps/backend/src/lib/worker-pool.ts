import { Piscina } from 'piscina'
import { resolveWorkerPath } from '../paths'

type PoolOptions = ConstructorParameters<typeof Piscina>[0] & { idleTimeout: number }

/** One thread by default. It starts on first use, and frees its memory after `idleTimeout` ms. */
export function createWorkerPool<Task, Result>(
  workerName: string,
  options: PoolOptions,
): Piscina<Task, Result> {
  const filename = resolveWorkerPath(workerName)
  return new Piscina({ filename, minThreads: 0, maxThreads: 1, ...options })
}
