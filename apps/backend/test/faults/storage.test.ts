import { execFile } from 'node:child_process'
import { cp } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { ApiClient } from '@pulang/dev-backend/api-client'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { expect } from 'vitest'
import { ENQUIRY_TEXT, listMessages, sendMessage, startConversation } from '../builders/chat'
import { publishListing } from '../builders/listings'
import { uploadPhoto } from '../builders/photos'
import { createPaidOrder, createProduct, getOrder } from '../builders/shop'
import { createStorage, startCluster, type Storage } from './cluster'
import { test } from './fault-test'
import { startHangingPush } from './hanging-push'

const runCommand = promisify(execFile)

/** Follows the backup and restore steps of docs/operations.md. */
async function restoreBackup(source: Storage) {
  const target = await createStorage()
  const dumpPath = path.join(target.rootDirectory, 'pulang.dump')
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, source.databaseUrl])
  await cp(source.mediaDirectory, target.mediaDirectory, { recursive: true })
  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${target.databaseUrl}`,
    dumpPath,
  ])
  return target
}

test('repeatedly dropped database connections lose no acknowledged write', async ({
  cluster,
  load,
}) => {
  for (let dropCount = 0; dropCount < 5; dropCount += 1) {
    await load.waitForProgress()
    await cluster.storage.dropConnections()
  }
  await load.expectRecovery()
})

test('a database outage gives 503 until it ends', async ({ cluster, load }) => {
  const visitor = new ApiClient(cluster.servers[0].url)
  await load.waitForProgress()
  await cluster.storage.setDatabaseReachable(false)

  const readiness = { status: 503, database: false, eventBus: false, media: true }
  await expect.poll(cluster.getReadiness).toMatchObject([readiness, readiness])
  await expect(visitor.call(listingsApi.browseListings)).rejects.toMatchObject({ status: 503 })

  await cluster.storage.setDatabaseReachable(true)
  await load.expectRecovery()
})

test('a job that fails during a database outage runs again', async ({ cluster }) => {
  const recipient = await startHangingPush(cluster)
  await cluster.storage.setDatabaseReachable(false)
  cluster.gateways.clearFaults()
  await expect.poll(cluster.getReadiness).toMatchObject([{ status: 503 }, { status: 503 }])

  await cluster.storage.setDatabaseReachable(true)

  await expect.poll(recipient.listPushes).toHaveLength(1)
  await expect.poll(cluster.getReadiness).toMatchObject([{ status: 200 }, { status: 200 }])
})

test('an unwritable media directory stops only uploads', async ({ cluster, load }) => {
  const user = await cluster.createUser()
  await load.waitForProgress()
  await cluster.storage.setMediaWritable(false)

  const readiness = { status: 503, database: true, media: false }
  expect(await cluster.getReadiness()).toMatchObject([readiness, readiness])
  await expect(uploadPhoto(user)).rejects.toMatchObject({ status: 503 })
  await load.waitForProgress(['messages', 'orders'])

  await cluster.storage.setMediaWritable(true)
  await load.expectRecovery()
})

test('a dump and the media directory restore to a working service', async ({
  cluster,
  onTestFinished,
}) => {
  const [owner, adopter] = await Promise.all([cluster.createUser('admin'), cluster.createUser()])
  const photo = await uploadPhoto(owner)
  const listing = await publishListing(owner, { name: 'Chelsea', photoIds: [photo.id] })
  const { id: conversationId } = await startConversation(adopter, listing)
  const product = await createProduct(owner)
  const order = await createPaidOrder(adopter, product)

  const restoredCluster = await startCluster(await restoreBackup(cluster.storage))
  onTestFinished(restoredCluster.stop)

  const client = new ApiClient(restoredCluster.servers[0].url, adopter.token)
  const searchPage = await client.call(listingsApi.browseListings, { query: { q: 'chelsea' } })
  expect(searchPage.data).toMatchObject([{ id: listing.id }])
  expect((await fetch(`${client.serverUrl}${new URL(photo.url).pathname}`)).status).toBe(200)
  expect(await listMessages(client, conversationId)).toMatchObject([{ text: ENQUIRY_TEXT }])
  expect(await sendMessage(client, { conversationId, text: 'Hello' })).toMatchObject({
    sequence: 2,
  })
  expect(await getOrder(client, order)).toMatchObject({ status: 'paid' })
  expect(await createPaidOrder(client, product)).toMatchObject({ status: 'paid' })
})
