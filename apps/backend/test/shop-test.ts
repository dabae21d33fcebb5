import type { Product } from '@pulang/shared/contracts/products'
import { test as apiTest } from './api-test'
import { createProduct } from './builders/shop'
import type { TestUser } from './test-server'

/** `product` is new for each test: 5 units at 3590 sen, of which 1250 is a donation. */
export const test = apiTest.extend<{ admin: TestUser; product: Product }>({
  admin: [
    async ({ server }, use) => use(await server.createUser({ role: 'admin' })),
    { scope: 'file' },
  ],
  product: async ({ admin }, use) => use(await createProduct(admin)),
})
