import { randomUUID } from 'node:crypto'
import { ApiClient } from '@pulang/dev-backend/api-client'
import { submitPayment } from '@pulang/dev-backend/samples/products'
import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { describe, expect, vi } from 'vitest'
import { startIsolatedServer } from '../../../test/api-test'
import {
  buildPaidStatus,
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

async function settleAfterMinutes(server, minutes: number) {
  server.clock.advance({ minutes })
  await server.runScheduledJob('settle_orders')
}

async function listReceipts(server, address: string) {
  await server.waitForJobs()
  return server.outbox.listMessages(address).filter(({ text }) => text.includes('RM35.90'))
}

describe('callbacks', () => {
  test('an approval marks the order paid', async ({ user, product, paidOrder }) => {
    expect(paidOrder).toMatchObject({ status: 'paid', paymentUrl: null })
    expect(await getStock(user, product)).toBe(4)
  })

  test('a decline fails the order and releases its stock', async ({
    user,
    product,
    pendingOrder,
  }) => {
    await submitPayment(pendingOrder, 'decline')
    expect(await getOrder(user, pendingOrder)).toMatchObject({
      status: 'failed',
      failureReason: 'declined',
    })
    expect(await getStock(user, product)).toBe(5)
  })

  test('a repeated callback counts once', async ({ server, user, pendingOrder }) => {
    const sendCallback = () =>
      server.payment.sendCallback(pendingOrder.paymentRef, buildPaidStatus(pendingOrder))
    await Promise.all([sendCallback(), sendCallback(), sendCallback()])
    expect(await getOrder(user, pendingOrder)).toMatchObject({
      attentionReasons: [],
      payments: [{ amountSen: 3590 }],
    })
    expect(await listReceipts(server, user.email)).toHaveLength(1)
  })

  test('a decline that arrives after the payment is ignored', async ({
    server,
    user,
    product,
    paidOrder,
  }) => {
    await server.payment.sendCallback(paidOrder.paymentRef, { status: 'failed' })
    expect(await getOrder(user, paidOrder)).toEqual(paidOrder)
    expect(await getStock(user, product)).toBe(4)
  })

  test('a failed order that is then paid takes its stock again', async ({
    user,
    product,
    pendingOrder,
  }) => {
    await submitPayment(pendingOrder, 'decline')
    await submitPayment(pendingOrder, 'approve')
    expect(await getOrder(user, pendingOrder)).toMatchObject({
      status: 'paid',
      attentionReasons: [],
    })
    expect(await getStock(user, product)).toBe(4)
  })

  test.for([
    ['no', {}],
    ['an invalid', { 'x-signature': '0'.repeat(64) }],
  ])(
    'a callback with %s signature is refused',
    async ([, headers], { server, user, pendingOrder }) => {
      const body = JSON.stringify({
        reference: pendingOrder.paymentRef,
        ...buildPaidStatus(pendingOrder),
      })
      const response = await fetch(`${server.url}/payments/callback`, {
        method: 'POST',
        headers,
        body,
      })
      expect(await response.json()).toMatchObject({ error: { code: 'INVALID_SIGNATURE' } })
      expect(await getOrder(user, pendingOrder)).toEqual(pendingOrder)
    },
  )

  test('a wrong amount leaves the order unpaid and flagged', async ({
    server,
    user,
    pendingOrder,
  }) => {
    await server.payment.sendCallback(pendingOrder.paymentRef, {
      ...buildPaidStatus(pendingOrder),
      amountSen: 3589,
    })
    expect(await getOrder(user, pendingOrder)).toMatchObject({
      status: 'pending',
      attentionReasons: ['wrong_amount'],
      payments: [{ amountSen: 3589 }],
    })
  })

  test('a second payment is flagged', async ({ server, user, paidOrder }) => {
    await server.payment.sendCallback(paidOrder.paymentRef, buildPaidStatus(paidOrder, 'txn_2'))
    expect((await getOrder(user, paidOrder)).attentionReasons).toEqual(['paid_twice'])
  })

  test('a payment for a cancelled order is flagged', async ({ server, user, pendingOrder }) => {
    const order = await cancelOrder(user, pendingOrder)
    await server.payment.sendCallback(order.paymentRef, buildPaidStatus(order))
    expect(await getOrder(user, order)).toMatchObject({
      status: 'cancelled',
      attentionReasons: ['refund_due'],
    })
  })
})

describe('redirect', () => {
  test('the buyer returns to returnUri, and its query changes nothing', async ({
    user,
    product,
  }) => {
    const order = await createOrder(user, product, { returnUri: 'pulang://browser-return' })
    const returnUrl = (await submitPayment(order, 'decline')).headers.get('Location')
    const response = await fetch(`${returnUrl}&status=paid`, { redirect: 'manual' })
    expect(response.headers.get('Location')).toBe(`pulang://browser-return?orderId=${order.id}`)
    expect((await getOrder(user, order)).status).toBe('failed')
  })

  test('an unlisted returnUri is refused', async ({ server }) => {
    const url = `${server.url}/payments/return?orderId=${randomUUID()}&returnUri=https://elsewhere.example`
    expect((await fetch(url, { redirect: 'manual' })).status).toBe(400)
  })
})

describe('settlement', () => {
  // The scheduler may claim a look-up just before the test does, so the status is polled.
  function pollStatus(user, order) {
    return expect.poll(async () => (await getOrder(user, order)).status, { timeout: 10_000 })
  }

  test('stock is held for 30 minutes', async ({ server, user, product, pendingOrder }) => {
    await settleAfterMinutes(server, 28)
    expect(await getStock(user, product)).toBe(4)
    await settleAfterMinutes(server, 2)
    expect(await getStock(user, product)).toBe(5)
    expect(await getOrder(user, pendingOrder)).toMatchObject({
      status: 'failed',
      failureReason: 'expired',
    })
  })

  test('the job settles an order whose callback was lost', async ({
    server,
    user,
    pendingOrder,
  }) => {
    server.payment.setStatus(pendingOrder.paymentRef, buildPaidStatus(pendingOrder))
    await settleAfterMinutes(server, 2)
    await pollStatus(user, pendingOrder).toBe('paid')
  })

  test('the job finds a payment made a day after expiry', async ({
    server,
    user,
    pendingOrder,
  }) => {
    await settleAfterMinutes(server, 30)
    await settleAfterMinutes(server, 30)
    server.payment.setStatus(pendingOrder.paymentRef, buildPaidStatus(pendingOrder))
    await settleAfterMinutes(server, 24 * 60)
    await pollStatus(user, pendingOrder).toBe('paid')
  })

  test('the buyer can request a look-up', async ({ server, user, pendingOrder }) => {
    server.payment.setStatus(pendingOrder.paymentRef, buildPaidStatus(pendingOrder))
    const { status } = await user.call(ordersApi.lookUpPayment, { params: { id: pendingOrder.id } })
    expect(status).toBe('paid')
  })

  async function payAfterSellOut(server, admin, buyer) {
    const product = await createProduct(admin, { stock: 1 })
    const order = await createOrder(buyer, product)
    await settleAfterMinutes(server, 30)
    await createPaidOrder(admin, product)
    await submitPayment(order, 'approve')
    return { product, order }
  }

  test('a late payment with no stock left is flagged', async ({ server, admin, user }) => {
    const { order, product } = await payAfterSellOut(server, admin, user)
    expect(await getOrder(user, order)).toMatchObject({
      status: 'paid',
      attentionReasons: ['paid_without_stock'],
    })
    expect(await getStock(user, product)).toBe(0)
  })

  test('an order paid without stock ships only after a restock', async ({
    server,
    admin,
    user,
  }) => {
    const { order, product } = await payAfterSellOut(server, admin, user)
    await expect(shipOrder(admin, order)).rejects.toMatchObject({ code: 'OUT_OF_STOCK' })
    await updateProduct(admin, product, { stock: 3 })
    expect(await shipOrder(admin, order)).toMatchObject({ status: 'shipped', attentionReasons: [] })
    expect(await getStock(user, product)).toBe(2)
  })
})

describe('receipts', () => {
  async function signInByMobile(server, mobileNumber: string) {
    const readMessage = () => server.outbox.listMessages(mobileNumber).at(-1)?.text
    const { token } = await new SignInFlow(server.url, mobileNumber).completeSignIn(readMessage)
    return new ApiClient(server.url, token)
  }

  test("the receipt is mailed in the buyer's language", async ({ server, product }) => {
    const buyer = await server.createUser({ locale: 'ms' })
    const { number } = await createPaidOrder(buyer, product)
    expect(await listReceipts(server, buyer.email)).toMatchObject([
      {
        subject: `Resit Pulang untuk pesanan #${number}`,
        text: expect.stringContaining('1 × Canvas tote: RM35.90'),
      },
    ])
  })

  test.for([
    { donationSen: 1250, expectedNote: ' RM12.50 goes to homeless animals.' },
    { donationSen: 0, expectedNote: '' },
  ])(
    'a donation of $donationSen sen adds the note $expectedNote',
    async ({ donationSen, expectedNote }, { server, admin, user }) => {
      const { number } = await createPaidOrder(user, await createProduct(admin, { donationSen }))
      const [receipt] = await listReceipts(server, user.email)
      expect(receipt.text).toContain(`Thank you for order #${number}.${expectedNote}\n`)
    },
  )

  test('a mobile account receives it by SMS', async ({ server, product }) => {
    await createPaidOrder(await signInByMobile(server, '+60121110001'), product)
    expect(await listReceipts(server, '+60121110001')).toMatchObject([{ channel: 'sms' }])
  })

  test('a mobile account can give an email for it', async ({ server, product }) => {
    const receiptEmail = 'receipts@example.com'
    await createPaidOrder(await signInByMobile(server, '+60121110002'), product, { receiptEmail })
    expect(await listReceipts(server, receiptEmail)).toMatchObject([{ channel: 'mail' }])
  })
})

describe('gateway faults', () => {
  const bill = { reference: 'bill_1', paymentUrl: 'https://gateway.example/bill_1' }
  const rejectCall = () => Promise.reject(new Error('Gateway is down'))

  async function startShop(payment) {
    const server = await startIsolatedServer({ gateways: { payment } })
    const admin = await server.createUser({ role: 'admin' })
    return { server, admin, product: await createProduct(admin) }
  }

  test('without a gateway, ordering is unavailable', async () => {
    const { admin, product } = await startShop(undefined)
    await expect(createOrder(admin, product)).rejects.toMatchObject({ code: 'FEATURE_UNAVAILABLE' })
  })

  test('a failure to create the bill releases the stock', async () => {
    const { admin, product } = await startShop({ create: rejectCall })
    await expect(createOrder(admin, product)).rejects.toMatchObject({ code: 'PAYMENT_UNAVAILABLE' })
    expect(await getStock(admin, product)).toBe(5)
  })

  test('the order is committed before the gateway is called', async () => {
    const create = vi.fn()
    const { admin, product } = await startShop({ create })
    let stockDuringCall: number | undefined
    create.mockImplementation(async () => {
      stockDuringCall = await getStock(admin, product)
      return bill
    })
    await createOrder(admin, product)
    expect(stockDuringCall).toBe(4)
  })

  test('orders expire while look-ups fail', async () => {
    const { server, admin, product } = await startShop({
      create: async () => bill,
      getStatus: rejectCall,
    })
    await createOrder(admin, product)
    await settleAfterMinutes(server, 30)
    expect(await getStock(admin, product)).toBe(5)
  })
})
