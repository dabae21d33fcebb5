import { readdir } from 'node:fs/promises'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { enqueueJob } from '../../src/db/job-queue'
import { MIGRATIONS_DIRECTORY } from '../../src/paths'
import { DELIVER_PUSH_JOB } from '../../src/services/push-service'
import { createConversation } from '../builders/chat'
import { test } from './fault-test'
import { startHangingPush, waitForLockedPush } from './hanging-push'

test('two servers that start together apply each migration once', async ({ cluster }) => {
  const rows = await cluster.database.queryRows(sql`SELECT name FROM migrations ORDER BY id`)
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(await readdir(MIGRATIONS_DIRECTORY))
})

test.for(['SIGKILL', 'SIGTERM'] as const)(
  '%s of one server loses no acknowledged write',
  async (signal, { cluster, load }) => {
    await load.waitForProgress()
    await cluster.stopServer(0, signal)
    await load.waitForProgress(['listings', 'messages'])
    await cluster.restartServer(0)
    await load.expectRecovery()
  },
)

test("a server's death makes the other server's clients catch up", async ({ cluster }) => {
  const [owner, enquirer] = await Promise.all([cluster.createUser(), cluster.createUser()])
  const socket = await SocketClient.connect({
    serverUrl: cluster.servers[1].url,
    token: owner.token,
  })
  await createConversation(owner, enquirer)
  await expect.poll(() => socket.events.map((event) => event.type)).toContain('message.new')
  const earlierEventCount = socket.events.length

  await cluster.stopServer(0, 'SIGKILL')

  await expect
    .poll(() => socket.events.slice(earlierEventCount))
    .toContainEqual({ type: 'sync.required' })
  await socket.close()
})

test('another server sends the push that a killed server had locked', async ({ cluster }) => {
  await cluster.stopServer(1, 'SIGTERM')
  const recipient = await startHangingPush(cluster)

  await cluster.stopServer(0, 'SIGKILL')
  cluster.gateways.clearFaults()
  await cluster.restartServer(1)

  await expect.poll(recipient.listPushes).toHaveLength(1)
})

test('a named queue that a killed server had locked is released', async ({ cluster }) => {
  const { database, gateways } = cluster
  const recipient = await cluster.createUser()
  await createConversation(recipient, await cluster.createUser())
  await expect.poll(() => cluster.listJobs(DELIVER_PUSH_JOB.name)).toEqual([])
  const payload = { notificationIds: [recipient.listPushes()[0].notificationId] }
  gateways.faults.set('push', 'hang')
  await enqueueJob(database, DELIVER_PUSH_JOB, payload, { queueName: 'serial' })
  await enqueueJob(database, DELIVER_PUSH_JOB, payload, { queueName: 'serial' })
  await waitForLockedPush(cluster)

  await Promise.all([cluster.stopServer(0, 'SIGKILL'), cluster.stopServer(1, 'SIGKILL')])
  gateways.clearFaults()
  await cluster.restartServer(0)

  await expect.poll(recipient.listPushes).toHaveLength(3)
})
