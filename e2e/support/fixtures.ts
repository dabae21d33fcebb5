import { test as baseTest, expect, type Page } from '@playwright/test'
import { PETALING_JAYA } from '@pulang/backend/test/builders/points'
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '@pulang/backend/test/test-server'

export { expect }

const ONBOARDED_PREFERENCES = {
  locale: 'en',
  location: { ...PETALING_JAYA, state: 'Selangor', city: 'Petaling Jaya', source: 'town' },
}

interface AppState {
  /** Starts signed in as this user. */
  user?: TestUser
  /** Overrides stored preferences; `null` is a fresh install. */
  preferences?: object | null
}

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

function recordConsoleProblems(page: Page, problems: string[]) {
  page.on('pageerror', (error) => problems.push(String(error.stack)))
  page.on('console', (message) => {
    // Chromium itself logs failed requests and software-rendering notices.
    const isBrowserNotice = /^Failed to load resource|^WebSocket|GL Driver|WebGL/.test(
      message.text(),
    )
    const isProblem = message.type() === 'error' || message.type() === 'warning'
    if (isProblem && !isBrowserNotice) problems.push(message.text())
  })
}

async function loadApp(page: Page, serverUrl: string, path: string, state: AppState = {}) {
  const { user, preferences } = state
  const serializeStore = (storeState: object) => JSON.stringify({ state: storeState, version: 1 })
  const storage = {
    ...(preferences !== null && {
      'pulang.preferences': serializeStore({ ...ONBOARDED_PREFERENCES, ...preferences }),
    }),
    ...(user && {
      'pulang.token': user.token,
      'pulang.account': serializeStore({ user: user.account }),
    }),
  }
  await page.goto(`${serverUrl}/healthz`)
  await page.evaluate((entries) => void Object.assign(localStorage, entries), storage)
  await page.goto(`${serverUrl}${path}`)
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const environment = { WEB_DIR: 'dev/mobile/dist', ...serverOptions.environment }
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
