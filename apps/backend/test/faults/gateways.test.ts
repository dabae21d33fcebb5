import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { assistantApi } from '@pulang/shared/contracts/assistant'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { describe, expect } from 'vitest'
import { enqueueJob } from '../../src/db/job-queue'
import { SEND_RECEIPT_JOB } from '../../src/services/order-message-service'
import { DELIVER_PUSH_JOB } from '../../src/services/push-service'
import { createOrder, createPaidOrder, createProduct } from '../builders/shop'
import { LANGUAGE_MODEL_GATEWAY, type Cluster } from './cluster'
import { test } from './fault-test'
import { startHangingPush } from './hanging-push'

// Enough hung calls to occupy every worker of both servers for longer than the test may run.
const BACKLOG_JOB_COUNT = 300

function requestCode(cluster: Cluster, address: string) {
  return new SignInFlow(cluster.servers[0].url, address).requestCode()
}

async function waitForFailedJob(cluster: Cluster, jobName: string) {
  await expect
    .poll(() => cluster.listJobs(jobName))
    .toContainEqual(expect.objectContaining({ lastError: expect.any(String) }))
}

describe.for(['hang', 'fail'] as const)('when calls %s', (fault) => {
  test('mail and SMS codes give 503, and receipts are sent later', async ({ cluster, load }) => {
    cluster.gateways.faults.set('mail', fault).set('sms', fault)

    const responses = await Promise.all([
      requestCode(cluster, 'aina@example.com'),
      requestCode(cluster, '+60123456789'),
    ])
    expect(responses.map((response) => response.status)).toEqual([503, 503])
    await waitForFailedJob(cluster, SEND_RECEIPT_JOB.name)
    await load.waitForProgress()

    cluster.gateways.clearFaults()
    await load.expectRecovery()
  })

  test('pushes are sent later', async ({ cluster, load }) => {
    cluster.gateways.faults.set('push', fault)

    await waitForFailedJob(cluster, DELIVER_PUSH_JOB.name)
    await load.waitForProgress()

    cluster.gateways.clearFaults()
    await load.expectRecovery()
  })

  test('the payment gateway stops only orders', async ({ cluster, load }) => {
    const buyer = await cluster.createUser('admin')
    const product = await createProduct(buyer)
    cluster.gateways.faults.set('payment', fault)

    await expect(createOrder(buyer, product)).rejects.toMatchObject({ code: 'PAYMENT_UNAVAILABLE' })
    await load.waitForProgress(['listings', 'messages'])

    cluster.gateways.clearFaults()
    await load.expectRecovery()
  })

  test('the language model stops only the writer', async ({ cluster, load }) => {
    const user = await cluster.createUser()
    cluster.gateways.faults.set(LANGUAGE_MODEL_GATEWAY, fault)

    const request = user.call(assistantApi.writeDescription, { body: { keywords: 'playful' } })

    await expect(request).rejects.toMatchObject({
      code: expect.stringMatching(/^AI_(TIMEOUT|UNAVAILABLE)$/),
    })
    await load.expectRecovery()
  })
})

test('a backlog at a hung push gateway does not delay other jobs', async ({ cluster }) => {
  const recipient = await startHangingPush(cluster)
  const { data: notifications } = await recipient.call(notificationsApi.listNotifications)
  for (let index = 0; index < BACKLOG_JOB_COUNT; index += 1) {
    await enqueueJob(cluster.database, DELIVER_PUSH_JOB, { notificationIds: [notifications[0].id] })
  }
  const buyer = await cluster.createUser('admin')

  const order = await createPaidOrder(buyer, await createProduct(buyer))

  await expect.poll(() => buyer.listMail().at(-1).text).toContain(order.id)
})
