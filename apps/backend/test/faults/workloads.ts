import type { Order } from '@pulang/shared/contracts/orders'
import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { createConversation, sendMessage } from '../builders/chat'
import { publishListing } from '../builders/listings'
import { uploadPhoto } from '../builders/photos'
import { buildPaidStatus, createOrder, createProduct, getOrder, getStock } from '../builders/shop'
import { ChatReader } from './chat-reader'
import type { Cluster } from './cluster'
import { createFailover, type Failover } from './failover'

const INITIAL_STOCK = 10_000

interface WorkloadContext {
  cluster: Cluster
  sendWithFailover: Failover
  signal: AbortSignal
}

interface Workload {
  /** Resolves once a server has acknowledged the record. */
  writeRecord(id: string): Promise<void>
  /** Selects the ids of the stored records. */
  storedIdsQuery: ReturnType<typeof sql>
  /** Checks what should follow from the acknowledged records. */
  expectSideEffects(acknowledgedIds: string[]): Promise<void>
}

async function createListingWorkload({
  cluster,
  sendWithFailover,
}: WorkloadContext): Promise<Workload> {
  const owner = await cluster.createUser()
  const photoUrls: string[] = []
  return {
    async writeRecord(id) {
      const photo = await sendWithFailover(owner, (client) =>
        uploadPhoto(client, undefined, { id }),
      )
      await sendWithFailover(owner, (client) =>
        publishListing(client, { id, photoIds: [photo.id] }),
      )
      photoUrls.push(photo.url)
    },
    storedIdsQuery: sql`SELECT id FROM listings WHERE owner_id = ${owner.id}`,
    async expectSideEffects() {
      for (const url of photoUrls) expect((await fetch(url, { method: 'HEAD' })).status).toBe(200)
    },
  }
}

async function createChatWorkload({
  cluster,
  sendWithFailover,
  signal,
}: WorkloadContext): Promise<Workload> {
  const [owner, enquirer] = await Promise.all([cluster.createUser(), cluster.createUser()])
  const { id: conversationId } = await createConversation(owner, enquirer)
  const readers = cluster.servers.map(
    (_server, index) =>
      new ChatReader(owner, conversationId, createFailover(cluster, index, signal)),
  )
  const readerErrors: unknown[] = []
  for (const reader of readers) {
    reader.followConversation(signal).catch((error) => readerErrors.push(error))
  }
  return {
    async writeRecord(id) {
      await sendWithFailover(enquirer, (client) =>
        sendMessage(client, { id, conversationId, text: id }),
      )
    },
    // The first message is the enquiry.
    storedIdsQuery: sql`SELECT id FROM messages WHERE conversation_id = ${conversationId} AND sequence > 1`,
    async expectSideEffects(acknowledgedIds) {
      expect(readerErrors).toEqual([])
      for (const reader of readers) {
        await expect.poll(() => reader.listMessageIds().slice(1)).toEqual(acknowledgedIds)
      }
      // A conversation has one notification, so a delayed push carries the latest text.
      await expect
        .poll(() => owner.listPushes().map((push) => push.body))
        .toContain(acknowledgedIds.at(-1))
    },
  }
}

async function createOrderWorkload({
  cluster,
  sendWithFailover,
}: WorkloadContext): Promise<Workload> {
  const [admin, buyer] = await Promise.all([cluster.createUser('admin'), cluster.createUser()])
  const product = await createProduct(admin, { stock: INITIAL_STOCK })
  const paidOrders: Order[] = []

  async function sendPaidCallback(order: Order) {
    const response = await cluster.gateways.payment.sendCallback(
      order.paymentRef,
      buildPaidStatus(order, order.id),
    )
    if (!response.ok) throw Object.assign(new Error(), (await response.json()).error)
  }

  return {
    async writeRecord(id) {
      const order = await sendWithFailover(buyer, (client) => createOrder(client, product, { id }))
      if (order.status === 'failed') return
      await sendWithFailover(buyer, () => sendPaidCallback(order))
      paidOrders.push(order)
    },
    storedIdsQuery: sql`SELECT id FROM orders WHERE user_id = ${buyer.id}`,
    async expectSideEffects() {
      expect(await getStock(buyer, product)).toBe(INITIAL_STOCK - paidOrders.length)
      for (const order of paidOrders) {
        expect(await getOrder(buyer, order)).toMatchObject({ status: 'paid' })
        await expect
          .poll(() => buyer.listMail().some(({ text }) => text.includes(order.id)))
          .toBe(true)
        await expect
          .poll(() => buyer.listPushes().some(({ path }) => path.includes(order.id)))
          .toBe(true)
      }
    },
  }
}

export const WORKLOAD_FACTORIES = {
  listings: createListingWorkload,
  messages: createChatWorkload,
  orders: createOrderWorkload,
}
