import { test as baseTest, expect, type Page } from '@playwright/test'
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '@pulang/backend/test/test-server'
import { loadApp, recordConsoleProblems, WEB_DIR, type AppState } from './app'

export { expect }

interface Fixtures {
  serverOptions: TestServerOptions
  /** A server with an empty database, for this test alone. */
  server: TestServer
  user: TestUser
  stranger: TestUser
  /** Console errors, warnings and uncaught exceptions. The test fails if any remain at its end. */
  consoleProblems: string[]
  /** Opens the app in `page`. */
  openApp: (path: string, state?: AppState) => Promise<void>
  /** Opens the app on another device, with storage of its own. */
  openSecondDevice: (path: string, state?: AppState) => Promise<Page>
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const environment = { WEB_DIR, ...serverOptions.environment }
    const server = await startTestServer({ ...serverOptions, environment })
    await use(server)
    await server.stop()
  },
  // Makes the browser context depend on the server, so that the context closes first.
  baseURL: ({ server }, use) => use(server.url),
  user: async ({ server }, use) => use(await server.createUser({ displayName: 'Aina' })),
  stranger: async ({ server }, use) => use(await server.createUser({ displayName: 'Daniel' })),
  consoleProblems: async ({ page }, use) => {
    const problems: string[] = []
    recordConsoleProblems(page, problems)
    await use(problems)
    expect(problems).toEqual([])
  },
  openApp: ({ page, server, consoleProblems: _consoleProblems }, use) =>
    use((path, state) => loadApp(page, server.url, path, state)),
  openSecondDevice: async ({ browser, server, consoleProblems }, use) => {
    const pages: Page[] = []
    await use(async (path, state) => {
      const page = await (await browser.newContext()).newPage()
      pages.push(page)
      recordConsoleProblems(page, consoleProblems)
      await loadApp(page, server.url, path, state)
      return page
    })
    for (const page of pages) await page.context().close()
  },
})
