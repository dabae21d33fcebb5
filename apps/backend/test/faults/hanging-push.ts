import { expect } from 'vitest'
import { DELIVER_PUSH_JOB } from '../../src/services/push-service'
import { createConversation } from '../builders/chat'
import type { Cluster } from './cluster'

export async function waitForLockedPush(cluster: Cluster) {
  await expect
    .poll(() => cluster.listJobs(DELIVER_PUSH_JOB.name))
    .toContainEqual(expect.objectContaining({ lockedBy: expect.any(String) }))
}

/** Leaves one push job running against a hung gateway, and returns its recipient. */
export async function startHangingPush(cluster: Cluster) {
  const recipient = await cluster.createUser()
  cluster.gateways.faults.set('push', 'hang')
  await createConversation(recipient, await cluster.createUser())
  await waitForLockedPush(cluster)
  return recipient
}
