import type { Order } from '@pulang/shared/contracts/orders'
import type { Product } from '@pulang/shared/contracts/products'
import { test as apiTest } from './api-test'
import { createOrder, createPaidOrder, createProduct } from './builders/shop'
import type { TestUser } from './test-server'

interface ShopFixtures {
  admin: TestUser
  /** New for each test: 5 units at 3590 sen, of which 1250 is a donation. */
  product: Product
  /** An order by `user` for one unit of `product`. */
  pendingOrder: Order
  paidOrder: Order
}

export const test = apiTest.extend<ShopFixtures>({
  admin: [
    async ({ server }, use) => use(await server.createUser({ role: 'admin' })),
    { scope: 'file' },
  ],
  product: async ({ admin }, use) => use(await createProduct(admin)),
  pendingOrder: async ({ user, product }, use) => use(await createOrder(user, product)),
  paidOrder: async ({ user, product }, use) => use(await createPaidOrder(user, product)),
})
