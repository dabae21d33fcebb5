import { createProduct } from '@pulang/backend/test/builders/shop'
import type { TestUser } from '@pulang/backend/test/test-server'
import type { Product } from '@pulang/shared/contracts/products'
import { test as baseTest } from './fixtures'

export { expect } from './fixtures'

/** `product` is "Canvas tote": 5 units at RM35.90, of which RM12.50 is a donation. */
export const test = baseTest.extend<{ admin: TestUser; product: Product }>({
  admin: async ({ server }, use) => use(await server.createUser({ role: 'admin' })),
  product: async ({ admin }, use) => use(await createProduct(admin)),
})
