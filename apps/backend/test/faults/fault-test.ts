import { test as baseTest } from 'vitest'
import { createStorage, startCluster, type Cluster } from './cluster'
import { startMixedLoad } from './mixed-load'

interface Fixtures {
  sharedCluster: Cluster
  cluster: Cluster
  load: Awaited<ReturnType<typeof startMixedLoad>>
}

/** The tests of a file share one cluster, and each starts with no fault in effect. */
export const test = baseTest.extend<Fixtures>({
  sharedCluster: [
    async ({}, use) => {
      const cluster = await startCluster(await createStorage())
      await use(cluster)
      await cluster.stop()
    },
    { scope: 'file' },
  ],
  cluster: async ({ sharedCluster }, use) => {
    await sharedCluster.clearFaults()
    await use(sharedCluster)
  },
  load: async ({ cluster }, use) => {
    const load = await startMixedLoad(cluster)
    await use(load)
    await load.stop()
  },
})
