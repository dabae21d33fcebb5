import { readFile } from 'node:fs/promises'
import { resolveFixturePath } from '@pulang/backend/test/builders/photos'
import {
  buildPaidStatus,
  createOrder,
  createPaidOrder,
  getStock,
  updateProduct,
} from '@pulang/backend/test/builders/shop'
import { productsApi } from '@pulang/shared/contracts/products'
import { downloadFile, getButton, getVisibleText, uploadFiles } from './support/actions'
import { expect, test } from './support/shop-fixtures'

test('an admin adds a product', async ({ page, openApp, admin }) => {
  await openApp('/manage/products', { user: admin })
  await getButton(page, 'Add a product').click()
  await uploadFiles(page, 'Add a photo', resolveFixturePath('coffee.jpg'))
  await getButton(page, 'Photo 1 of 1').waitFor()
  await page.getByLabel('Name', { exact: true }).fill('Kopi mug')
  await page.getByLabel('Stock').fill('12')
  await page.getByLabel('Price (RM)').fill('28.90')
  await page.getByLabel('Goes to animals (RM)').fill('10')
  await getButton(page, 'Save').click()

  await expect(getButton(page, /Kopi mug/)).toBeVisible()
  const { data } = await admin.call(productsApi.listProducts, { query: {} })
  expect(data).toMatchObject([{ priceSen: 2890, donationSen: 1000, stock: 12 }])
})

test.describe('a restock from 5 to 15', () => {
  test.beforeEach(async ({ page, openApp, admin, product }) => {
    await openApp('/manage/products', { user: admin })
    await getButton(page, new RegExp(product.name)).click()
    await page.getByLabel('Stock').fill('15')
  })

  test('subtracts a sale made while editing', async ({ page, context, user, product }) => {
    await context.setOffline(true)
    await getVisibleText(page, "You're offline").waitFor()
    await createOrder(user, product)
    // Reconnecting refetches the product, which must not change the base of the edit.
    const refetch = page.waitForResponse(`**/products/${product.id}`)
    await context.setOffline(false)
    await refetch
    await getButton(page, 'Save').click()
    await expect(getVisibleText(page, '14 in stock')).toBeVisible()
  })

  test('replaces a conflicting restock instead of adding to it', async ({
    page,
    admin,
    product,
  }) => {
    await updateProduct(admin, product, { stock: 20 })
    await getButton(page, 'Save').click()
    await getButton(page, 'Save mine').click()
    await expect.poll(() => getStock(admin, product)).toBe(15)
  })
})

test('an admin resolves, ships and exports an order', async ({
  page,
  openApp,
  server,
  admin,
  user,
  product,
}) => {
  const order = await createPaidOrder(user, product)
  await server.payment.sendCallback(order.paymentRef, buildPaidStatus(order))
  await openApp('/manage/orders', { user: admin })
  await page.getByRole('radio', { name: 'Needs attention 1' }).click()
  await getButton(page, /Paid twice/).click()
  await getButton(page, 'Mark as resolved').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as resolved' }).click()
  await expect(getButton(page, 'Mark as resolved')).toHaveCount(0)

  await getButton(page, 'Ship order').click()
  await page.getByLabel('Tracking number').fill('EP123456789MY')
  await getButton(page, 'Save and notify the buyer').click()
  await expect(getVisibleText(page, 'EP123456789MY')).toBeVisible()

  await getButton(page, 'Back').click()
  await page.getByRole('radio', { name: 'Shipped' }).click()
  const download = await downloadFile(page, 'Export as CSV')
  expect(await readFile(await download.path(), 'utf8')).toContain('EP123456789MY')
})
