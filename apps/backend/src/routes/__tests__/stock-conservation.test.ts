import { ordersApi } from '@pulang/shared/contracts/orders'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { startIsolatedServer } from '../../../test/api-test'
import {
  buildPaidStatus,
  cancelOrder,
  createOrder,
  createProduct,
  getStock,
  shipOrder,
} from '../../../test/builders/shop'

const INITIAL_STOCK = 4
const RUN_COUNT = 20

async function sendCallback({ server }, order, status) {
  expect((await server.payment.sendCallback(order.paymentRef, status)).status).toBe(200)
}

const ORDER_EVENTS = {
  pay: (shop, order) => sendCallback(shop, order, buildPaidStatus(order)),
  payAgain: (shop, order) => sendCallback(shop, order, buildPaidStatus(order, 'txn_2')),
  underpay: (shop, order) =>
    sendCallback(shop, order, { ...buildPaidStatus(order, 'txn_3'), amountSen: 1 }),
  decline: (shop, order) => sendCallback(shop, order, { status: 'failed' }),
  loseCallback: ({ server }, order) =>
    server.payment.setStatus(order.paymentRef, buildPaidStatus(order)),
  cancel: ({ admin }, order) => cancelOrder(admin, order),
  ship: ({ admin }, order) => shipOrder(admin, order),
  settle: ({ server }) => {
    server.clock.advance({ minutes: 30 })
    return server.runScheduledJob('settle_orders')
  },
}

const eventArbitrary = fc.record({
  name: fc.constantFrom('order', 'order', 'order', 'decline', ...Object.keys(ORDER_EVENTS)),
  orderIndex: fc.nat(10),
  productIndexes: fc.shuffledSubarray([0, 1], { minLength: 1 }),
  qty: fc.integer({ min: 1, max: INITIAL_STOCK }),
})

async function applyEvent(shop, { name, orderIndex, productIndexes, qty }) {
  const { buyer, products, orders } = shop
  try {
    if (name === 'order' || orders.length === 0) {
      const items = productIndexes.map((index) => ({ productId: products[index].id, qty }))
      orders.push(await createOrder(buyer, products[0], { items }))
    } else {
      await ORDER_EVENTS[name](shop, orders[orderIndex % orders.length])
    }
  } catch (error) {
    // A conflict is a valid refusal, such as shipping an unpaid order.
    if (error.status !== 409) throw error
  }
}

async function assertStockConserved({ buyer, products }) {
  const { data: orders } = await buyer.call(ordersApi.listOwnOrders, { query: { limit: 100 } })
  const heldItems = orders
    .filter(({ status }) => ['pending', 'paid', 'shipped'].includes(status))
    .filter(({ attentionReasons }) => !attentionReasons.includes('paid_without_stock'))
    .flatMap(({ items }) => items)
  for (const product of products) {
    const stock = await getStock(buyer, product)
    const heldQty = heldItems
      .filter(({ productId }) => productId === product.id)
      .reduce((sum, { qty }) => sum + qty, 0)
    expect(stock).toBeGreaterThanOrEqual(0)
    expect(stock + heldQty).toBe(INITIAL_STOCK)
  }
}

test(
  'stock is never negative or leaked, in any order of events',
  { timeout: 120_000 },
  async () => {
    const server = await startIsolatedServer({ environment: { RATE_LIMIT_SCALE: '100' } })
    const admin = await server.createUser({ role: 'admin' })
    const concurrentEvents = fc.array(eventArbitrary, { minLength: 1, maxLength: 3 })

    const property = fc.asyncProperty(
      fc.array(concurrentEvents, { minLength: 6, maxLength: 10 }),
      async (batches) => {
        const products = [
          await createProduct(admin, { stock: INITIAL_STOCK }),
          await createProduct(admin, { stock: INITIAL_STOCK }),
        ]
        const shop = { server, admin, buyer: await server.createUser(), products, orders: [] }
        for (const events of batches) {
          await Promise.all(events.map((event) => applyEvent(shop, event)))
          // The scheduler may settle an order between the reads; a real leak fails every attempt.
          await vi.waitFor(() => assertStockConserved(shop), { timeout: 5000 })
        }
      },
    )
    await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true })
  },
)
