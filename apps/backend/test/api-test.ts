import { onTestFinished, test as baseTest } from 'vitest'
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from './test-server'

/** Starts a server for the current test alone: for an empty database, other settings or time travel. */
export async function startIsolatedServer(options?: TestServerOptions) {
  const server = await startTestServer(options)
  onTestFinished(server.stop)
  return server
}

/** `server` is shared by the tests of a file; `user` and `stranger` are new for each test. */
export const test = baseTest.extend<{ server: TestServer; user: TestUser; stranger: TestUser }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer()
      await use(server)
      await server.stop()
    },
    { scope: 'file' },
  ],
  user: async ({ server }, use) => use(await server.createUser()),
  stranger: async ({ server }, use) => use(await server.createUser()),
})
