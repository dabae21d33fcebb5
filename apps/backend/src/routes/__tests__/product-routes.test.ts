import { productsApi } from '@pulang/shared/contracts/products'
import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { createDraft } from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'
import { createOrder, createProduct, updateProduct } from '../../../test/builders/shop'
import { test } from '../../../test/shop-test'

test('a visitor sees listed products only', async ({ server, admin, product }) => {
  const unlisted = await createProduct(admin, { isListed: false })
  const query = { ids: `${product.id},${unlisted.id}` }
  const { data } = await server.visitor.call(productsApi.listProducts, { query })
  expect(data).toEqual([product])
})

test('an unlisted product is not found by a member', async ({ admin, user }) => {
  const { id } = await createProduct(admin, { isListed: false })
  const request = user.call(productsApi.getProduct, { params: { id } })
  await expect(request).rejects.toMatchObject({ status: 404 })
})

test('repeating a create returns the first product', async ({ admin, product }) => {
  const { id, photoId } = product
  expect(await createProduct(admin, { id, photoId })).toEqual(product)
})

test('the price cannot drop below the donation', async ({ admin, product }) => {
  const update = updateProduct(admin, product, { priceSen: 1000 })
  await expect(update).rejects.toMatchObject({ fields: { donationSen: expect.any(String) } })
})

test('a stock edit keeps sales made meanwhile subtracted', async ({ admin, user, product }) => {
  await createOrder(user, product)
  const updated = await updateProduct(admin, product, { stock: 15, baseStock: 5, baseVersion: 1 })
  expect(updated.stock).toBe(14)
})

test('a repeated stock edit is not applied twice', async ({ admin, product }) => {
  const changes = { stock: 15, baseStock: 5, baseVersion: 1 }
  await updateProduct(admin, product, changes)
  const repeat = updateProduct(admin, product, changes)
  await expect(repeat).rejects.toMatchObject({ code: 'VERSION_CONFLICT' })
})

test('a product photo outlives the admin who uploaded it', async ({ server }) => {
  const uploader = await server.createUser({ role: 'admin' })
  const { imageUrl } = await createProduct(uploader)
  await server.database.execute(sql`DELETE FROM users WHERE id = ${uploader.id}`)
  expect((await fetch(imageUrl)).status).toBe(200)
})

test("a product cannot take another user's photo", async ({ admin, user, product }) => {
  const update = updateProduct(admin, product, { photoId: (await uploadPhoto(user)).id })
  await expect(update).rejects.toMatchObject({ code: 'PHOTO_NOT_OWNED' })
})

test("a product cannot take a listing's photo", async ({ admin, product }) => {
  const { photoIds } = await createDraft(admin)
  const update = updateProduct(admin, product, { photoId: photoIds[0] })
  await expect(update).rejects.toMatchObject({ fields: { photoId: expect.any(String) } })
})
