import type { Page } from '@playwright/test'
import { getStock, updateProduct } from '@pulang/backend/test/builders/shop'
import type { TestUser } from '@pulang/backend/test/test-server'
import { submitPayment } from '@pulang/dev-backend/samples/products'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { getButton, getVisibleText, signInThroughPopup } from './support/actions'
import { expect, test } from './support/shop-fixtures'

async function listOrders(user: TestUser) {
  return (await user.call(ordersApi.listOwnOrders, { query: {} })).data
}

/** Starts on the Product screen, and ends on a completed Checkout form. */
async function prepareCheckout(page: Page) {
  await getButton(page, 'Add to cart').click()
  await getButton(page, 'View cart').click()
  await getButton(page, 'Check out').click()
  await page.getByLabel("Recipient's name").fill('Aina Rahman')
  await page.getByLabel('Mobile number').fill('012-345 6789')
  await page.getByLabel('House number and street').fill('12, Jalan Contoh 3')
  await page.getByLabel('Postcode').fill('80000')
  await page.getByLabel('Town or city').fill('Johor Bahru')
  await getButton(page, 'State: Choose').click()
  await page.getByRole('radio', { name: 'Johor' }).click()
}

async function openPaymentPage(page: Page, buttonName = 'Pay RM35.90') {
  const popupEvent = page.waitForEvent('popup')
  await getButton(page, buttonName).click()
  return popupEvent
}

async function completePayment(page: Page, outcome: 'Approve' | 'Decline', buttonName?: string) {
  const popup = await openPaymentPage(page, buttonName)
  await Promise.all([
    popup.waitForEvent('close'),
    getButton(popup, outcome).click({ noWaitAfter: true }),
  ])
}

test('a purchase empties the cart and adds to the total raised', async ({
  page,
  openApp,
  user,
  product,
}) => {
  await openApp('/account', { user })
  await getButton(page, /^Shop & Save Lives/).click()
  await getButton(page, /Canvas tote/).click()
  await prepareCheckout(page)
  await completePayment(page, 'Approve')

  await expect(getVisibleText(page, 'Thank you!')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, 'RM12.50')).toBeVisible()
  await expect(getButton(page, 'Cart')).toBeVisible()
  expect(await getStock(user, product)).toBe(4)
})

test("a visitor's cart survives a restart and signing in", async ({
  page,
  openApp,
  server,
  product,
}) => {
  await openApp(`/products/${product.id}`)
  await getButton(page, 'Add to cart').click()
  await getButton(page, 'Increase Canvas tote').click()
  await page.goto('/cart')
  await getButton(page, 'Check out').click()
  await signInThroughPopup(page, server, (await server.createUser()).email)
  await expect(getButton(page, 'Pay RM71.80')).toBeVisible()
})

test.describe('from a completed checkout form', () => {
  test.beforeEach(async ({ page, openApp, user, product }) => {
    await openApp(`/products/${product.id}`, { user })
    await prepareCheckout(page)
  })

  test('the payment popup shows the order when its opener was closed', async ({ page }) => {
    const popup = await openPaymentPage(page)
    await getButton(popup, 'Approve').waitFor()
    await page.close()
    await getButton(popup, 'Approve').click()
    await expect(getVisibleText(popup, 'Thank you!')).toBeVisible()
  })

  test('check 12: a declined payment fails the order, keeps the cart and shows an error', async ({
    page,
    user,
  }) => {
    await completePayment(page, 'Decline')

    await expect(page.getByRole('alert')).toContainText('Your payment was declined')
    expect(await listOrders(user)).toMatchObject([{ status: 'failed' }])

    await getButton(page, 'Try again').click()
    await expect(getVisibleText(page, 'Canvas tote')).toBeVisible()
    await expect(page.getByLabel('Postcode')).toHaveValue('80000')
    await completePayment(page, 'Approve')
    await expect(getVisibleText(page, 'Thank you!')).toBeVisible()
  })

  test('a payment made while the app is closed removes only what was bought', async ({
    page,
    user,
  }) => {
    await (await openPaymentPage(page)).close()
    await page.goto('/cart')
    await expect(getButton(page, 'View order')).toBeVisible()
    await getButton(page, 'Increase Canvas tote').click({ clickCount: 2 })
    await expect(getVisibleText(page, '3 × RM35.90')).toBeVisible()

    await page.goto('about:blank')
    await submitPayment((await listOrders(user))[0], 'approve')
    await page.goto('/cart')
    await expect(getVisibleText(page, '2 × RM35.90')).toBeVisible()
  })

  test('cancelling an unpaid order leads back to the cart', async ({ page }) => {
    await (await openPaymentPage(page)).close()
    await getButton(page, 'Cancel order').click()
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click()
    await expect(getVisibleText(page, 'This order was cancelled')).toBeInViewport()
    await getButton(page, 'View cart').click()
    await expect(getButton(page, 'Check out')).toBeVisible()
  })

  test('a blocked popup opens on the next tap', async ({ page }) => {
    await page.evaluate(() => {
      const { open } = window
      window.open = () => {
        window.open = open
        return null
      }
    })
    await getButton(page, 'Pay RM35.90').click()
    await completePayment(page, 'Approve', 'Continue to payment')
    await expect(getVisibleText(page, 'Thank you!')).toBeVisible()
  })

  test('a price that changes during checkout is explained first', async ({
    page,
    user,
    admin,
    product,
  }) => {
    await updateProduct(admin, product, { priceSen: 3990 })
    await getButton(page, 'Pay RM35.90').click()

    await expect(getVisibleText(page, 'Canvas tote is now RM39.90. It was RM35.90.')).toBeVisible()
    await getButton(page, 'Accept changes').click()
    await expect(getButton(page, 'Pay RM39.90')).toBeEnabled()
    expect(await listOrders(user)).toEqual([])
  })

  test('checkout says when it is offline', async ({ page, context }) => {
    await context.setOffline(true)
    await expect(getVisibleText(page, "You're offline")).toBeVisible()
    await expect(getButton(page, 'Pay RM35.90')).toBeDisabled()
  })

  test('a lost response does not place a second order', async ({ page, user }) => {
    await page.route('**/api/v1/orders', async (route) => {
      if (route.request().method() !== 'POST') return route.continue()
      await route.fetch()
      await route.abort()
    })
    await getButton(page, 'Pay RM35.90').click()
    await getButton(page, 'View order').click()
    await expect(getButton(page, 'Continue to payment')).toBeEnabled()
    expect(await listOrders(user)).toHaveLength(1)
  })
})

test.describe('without a payment gateway', () => {
  test.use({ serverOptions: { gateways: { payment: undefined } } })

  test('the cart says so instead of offering checkout', async ({ page, openApp, product }) => {
    await openApp(`/products/${product.id}`)
    await getButton(page, 'Add to cart').click()
    await getButton(page, 'View cart').click()
    await expect(getVisibleText(page, /not taking payments/)).toBeVisible()
    await expect(getButton(page, 'Check out')).toHaveCount(0)
  })
})
