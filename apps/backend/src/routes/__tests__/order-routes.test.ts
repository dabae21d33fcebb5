import { randomUUID } from 'node:crypto'
import { SAMPLE_SHIPPING, submitPayment } from '@pulang/dev-backend/samples/products'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { SHOP_LIMITS } from '@pulang/shared/rules/shop'
import Papa from 'papaparse'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { startIsolatedServer } from '../../../test/api-test'
import {
  cancelOrder,
  createOrder,
  createPaidOrder,
  createProduct,
  getOrder,
  getStock,
  shipOrder,
  updateProduct,
} from '../../../test/builders/shop'
import { test } from '../../../test/shop-test'
import { anonymiseUserOrders } from '../../db/orders'

describe('checkout', () => {
  test('the server prices the order', async ({ admin, user, product }) => {
    const pin = await createProduct(admin, { priceSen: 1205, donationSen: 1 })
    const items = [
      { productId: product.id, qty: 2, priceSen: 1 },
      { productId: pin.id, qty: 3 },
    ]
    const order = await createOrder(user, product, { items })
    expect(order).toMatchObject({ status: 'pending', totalSen: 10_795, donationSen: 2503 })
  })

  test('the address is formatted, with the phone in E.164', async ({ user, product }) => {
    const shipping = { ...SAMPLE_SHIPPING, phone: '012-345 6789' }
    const { shippingAddress } = await createOrder(user, product, { shipping })
    expect(shippingAddress).toBe(
      'Aina Rahman\n12, Jalan Contoh 3, 47300 Petaling Jaya, Selangor\n+60123456789',
    )
  })

  test('an order keeps its lines when the product changes', async ({
    admin,
    user,
    product,
    pendingOrder,
  }) => {
    await updateProduct(admin, product, { name: 'Jute bag', priceSen: 9900, donationSen: 0 })
    expect(await getOrder(user, pendingOrder)).toEqual(pendingOrder)
  })

  test('a changed price is refused before payment', async ({ user, product }) => {
    const order = createOrder(user, product, { expectedTotalSen: 3000 })
    await expect(order).rejects.toMatchObject({ code: 'PRICE_CHANGED' })
  })

  test('an order with a sold-out item holds no stock', async ({ admin, user, product }) => {
    const soldOut = await createProduct(admin, { stock: 0 })
    const items = [product, soldOut].map(({ id }) => ({ productId: id, qty: 1 }))
    await expect(createOrder(user, product, { items })).rejects.toMatchObject({
      code: 'OUT_OF_STOCK',
    })
    expect(await getStock(user, product)).toBe(5)
  })

  test('an unlisted product cannot be ordered', async ({ admin, user }) => {
    const order = createOrder(user, await createProduct(admin, { isListed: false }))
    await expect(order).rejects.toMatchObject({ code: 'OUT_OF_STOCK' })
  })

  test('50 buyers of the last item make one order', async () => {
    const server = await startIsolatedServer({ environment: { RATE_LIMIT_SCALE: '100' } })
    const admin = await server.createUser({ role: 'admin' })
    const product = await createProduct(admin, { stock: 1 })
    const buyers = await Promise.all(Array.from({ length: 50 }, () => server.createUser()))

    const results = await Promise.allSettled(buyers.map((buyer) => createOrder(buyer, product)))

    expect(results.filter(({ reason }) => reason?.code === 'OUT_OF_STOCK')).toHaveLength(49)
    expect((await admin.call(ordersApi.listManagedOrders, { query: {} })).data).toHaveLength(1)
    expect(await getStock(admin, product)).toBe(0)
  })

  test('a double tap on Pay makes one order with one bill', async ({ user, product }) => {
    const id = randomUUID()
    const [first, second] = await Promise.all([
      createOrder(user, product, { id }),
      createOrder(user, product, { id }),
    ])
    expect(second).toEqual(first)
    expect(await getStock(user, product)).toBe(4)
  })

  test("another buyer's order id is a conflict", async ({ stranger, product, pendingOrder }) => {
    const order = createOrder(stranger, product, { id: pendingOrder.id })
    await expect(order).rejects.toMatchObject({ code: 'ID_CONFLICT' })
  })

  test('pending orders per buyer are limited', async ({ admin, user }) => {
    const product = await createProduct(admin, { stock: 100 })
    for (let count = 0; count < SHOP_LIMITS.maxPendingOrderCount; count++) {
      await createOrder(user, product)
    }
    await expect(createOrder(user, product)).rejects.toMatchObject({
      code: 'TOO_MANY_PENDING_ORDERS',
    })
  })

  const item = { productId: randomUUID(), qty: 1 }
  test.for([
    ['no items', { items: [] }],
    ['a negative quantity', { items: [{ ...item, qty: -1 }] }],
    ['a fractional quantity', { items: [{ ...item, qty: 1.5 }] }],
    ['a duplicate product', { items: [item, item] }],
    ['a six-digit postcode', { shipping: { ...SAMPLE_SHIPPING, postcode: '238801' } }],
    ['a foreign phone', { shipping: { ...SAMPLE_SHIPPING, phone: '+6591234567' } }],
    ['a NUL in the name', { shipping: { ...SAMPLE_SHIPPING, name: 'A\0' } }],
    ['an unlisted returnUri', { returnUri: 'https://elsewhere.example/' }],
  ])('an order with %s is invalid', async ([, request], { admin }) => {
    const order = createOrder(admin, { id: item.productId }, request)
    await expect(order).rejects.toMatchObject({ code: 'VALIDATION_FAILED' })
  })
})

test("order history has only the caller's orders", async ({
  user,
  stranger,
  product,
  pendingOrder,
}) => {
  await createOrder(stranger, product)
  expect((await user.call(ordersApi.listOwnOrders, { query: {} })).data).toEqual([pendingOrder])
})

describe('fulfilment', () => {
  test('shipping twice notifies the buyer once', async ({ server, admin, user, paidOrder }) => {
    await server.waitForJobs()
    await shipOrder(admin, paidOrder)
    await shipOrder(admin, paidOrder)
    await server.waitForJobs()
    expect(user.listPushes().filter(({ body }) => body.includes('EP123456789MY'))).toHaveLength(1)
  })

  test('an unpaid order cannot be shipped', async ({ admin, pendingOrder }) => {
    const shipment = shipOrder(admin, pendingOrder)
    await expect(shipment).rejects.toMatchObject({ code: 'INVALID_TRANSITION' })
  })

  test('a buyer cannot cancel a paid order', async ({ user, paidOrder }) => {
    const cancellation = cancelOrder(user, paidOrder)
    await expect(cancellation).rejects.toMatchObject({ code: 'INVALID_TRANSITION' })
  })

  test('a cancelled paid order needs attention until refunded', async ({ admin, paidOrder }) => {
    const { id, number } = await cancelOrder(admin, paidOrder)
    const query = { view: 'attention', q: `#${number}` }
    const listFlagged = async () => (await admin.call(ordersApi.listManagedOrders, { query })).data
    expect(await listFlagged()).toMatchObject([{ id, attentionReasons: ['refund_due'] }])

    await admin.call(ordersApi.resolveOrderAttention, {
      params: { id },
      body: { reason: 'refund_due' },
    })
    expect(await listFlagged()).toEqual([])
  })

  test('the total raised counts paid and shipped orders only', async ({ admin, user, product }) => {
    const before = await user.call(ordersApi.getShopImpact)
    await createPaidOrder(user, product)
    await shipOrder(admin, await createPaidOrder(user, product))
    await cancelOrder(admin, await createPaidOrder(user, product))
    await submitPayment(await createOrder(user, product), 'decline')
    await createOrder(user, product)
    expect((await user.call(ordersApi.getShopImpact)).raisedSen).toBe(before.raisedSen + 2500)
  })

  test('the export has the amounts, and no formula', async ({ admin, user, product }) => {
    const shipping = { ...SAMPLE_SHIPPING, name: '=1+1' }
    const { paymentRef } = await createPaidOrder(user, product, { shipping })
    const response = await admin.sendRequest(ordersApi.exportOrders, { query: { q: paymentRef } })
    const { data } = Papa.parse(await response.text(), { header: true, skipEmptyLines: true })
    expect(data).toMatchObject([
      { total_sen: '3590', received_sen: '3590', name: "'=1+1", phone: '012-345 6789' },
    ])
  })
})

describe('erasure', () => {
  async function eraseUser({ database }, user) {
    await anonymiseUserOrders(database, user.id)
    await database.execute(sql`DELETE FROM users WHERE id = ${user.id}`)
  }

  test('an order keeps its amounts and no personal data', async ({
    server,
    admin,
    user,
    product,
  }) => {
    const { id } = await shipOrder(admin, await createPaidOrder(user, product))
    await eraseUser(server, user)
    const row = await server.database.queryOne(sql`SELECT * FROM orders WHERE id = ${id}`)
    expect(row).toMatchObject({ userId: null, totalSen: 3590, attentionReasons: [] })
    expect(JSON.stringify(row)).not.toMatch(/Aina|Jalan|123456789|example\.com/)
  })

  test('a paid, unshipped order needs attention', async ({ server, admin, user, paidOrder }) => {
    await eraseUser(server, user)
    expect((await getOrder(admin, paidOrder)).attentionReasons).toEqual(['address_erased'])
  })

  test('an order paid after erasure needs attention', async ({
    server,
    admin,
    user,
    pendingOrder,
  }) => {
    await eraseUser(server, user)
    await submitPayment(pendingOrder, 'approve')
    expect((await getOrder(admin, pendingOrder)).attentionReasons).toEqual(['address_erased'])
  })
})
