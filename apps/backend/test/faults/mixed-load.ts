import { randomUUID } from 'node:crypto'
import { setMaxListeners } from 'node:events'
import { setTimeout } from 'node:timers/promises'
import { expect } from 'vitest'
import type { Cluster } from './cluster'
import { createFailover } from './failover'
import { WORKLOAD_FACTORIES } from './workloads'

const WRITE_INTERVAL_MS = 150
const MAX_WRITE_COUNT = 500
const PROGRESS_WRITE_COUNT = 2

/** Runs each workload against each server. A writer stops by itself after MAX_WRITE_COUNT records. */
export async function startMixedLoad(cluster: Cluster) {
  const controller = new AbortController()
  const { signal } = controller
  // Each socket of a ChatReader adds a listener.
  setMaxListeners(0, signal)
  let isWriting = true

  const writers = await Promise.all(
    cluster.servers.flatMap((_server, serverIndex) =>
      Object.entries(WORKLOAD_FACTORIES).map(async ([name, createWorkload]) => {
        const sendWithFailover = createFailover(cluster, serverIndex, signal)
        const workload = await createWorkload({ cluster, sendWithFailover, signal })
        return { name, workload, acknowledgedIds: [] as string[] }
      }),
    ),
  )
  const writing = Promise.allSettled(
    writers.map(async ({ workload, acknowledgedIds }) => {
      while (isWriting && acknowledgedIds.length < MAX_WRITE_COUNT) {
        const id = randomUUID()
        await workload.writeRecord(id)
        acknowledgedIds.push(id)
        await setTimeout(WRITE_INTERVAL_MS)
      }
    }),
  )

  /** Resolves when each named workload has completed a write that began after this call. */
  async function waitForProgress(workloadNames = Object.keys(WORKLOAD_FACTORIES)) {
    const selectedWriters = writers.filter(({ name }) => workloadNames.includes(name))
    await Promise.all(
      selectedWriters.map(async ({ name, acknowledgedIds }) => {
        const expectedCount = acknowledgedIds.length + PROGRESS_WRITE_COUNT
        await expect
          .poll(() => acknowledgedIds.length, { message: name })
          .toBeGreaterThanOrEqual(expectedCount)
      }),
    )
  }

  /** Rejects if a writer received a response that was neither a success nor a 503. */
  async function stopWriting() {
    isWriting = false
    const failure = (await writing).find((result) => result.status === 'rejected')
    if (failure) throw failure.reason
  }

  /** Checks that writes succeed again, and that each acknowledged record is stored exactly once. */
  async function expectRecovery() {
    await waitForProgress()
    await stopWriting()
    await expect.poll(cluster.getReadiness).toMatchObject([{ status: 200 }, { status: 200 }])
    for (const { workload, acknowledgedIds } of writers) {
      const rows = await cluster.database.queryRows<{ id: string }>(workload.storedIdsQuery)
      expect(rows.map((row) => row.id).toSorted()).toEqual(acknowledgedIds.toSorted())
      await workload.expectSideEffects(acknowledgedIds)
    }
  }

  function stop() {
    controller.abort()
    return stopWriting()
  }

  return { waitForProgress, expectRecovery, stop }
}
