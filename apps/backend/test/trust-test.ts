import { test as apiTest } from './api-test'
import type { TestUser } from './test-server'

export const test = apiTest.extend<{ moderator: TestUser }>({
  moderator: [
    async ({ server }, use) => use(await server.createUser({ role: 'moderator' })),
    { scope: 'file' },
  ],
})
