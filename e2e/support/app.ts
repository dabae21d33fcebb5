import type { Page } from '@playwright/test'
import { PETALING_JAYA } from '@pulang/backend/test/builders/points'
import type { User } from '@pulang/shared/contracts/account'

/** The output directory of `npm run build:e2e`. */
export const WEB_DIR = 'dev/mobile/dist'

const ONBOARDED_PREFERENCES = {
  locale: 'en',
  location: { ...PETALING_JAYA, state: 'Selangor', city: 'Petaling Jaya', source: 'town' },
}

export interface AppState {
  /** Starts signed in as this user. */
  user?: { token: string; account: User }
  /** Overrides stored preferences; `null` is a fresh install. */
  preferences?: object | null
}

export function recordConsoleProblems(page: Page, problems: string[]) {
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

/** Writes `state` to the browser's storage, from which the app reads it when it next starts. */
export async function seedAppStorage(page: Page, serverUrl: string, state: AppState) {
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
  await page.evaluate(`void Object.assign(localStorage, ${JSON.stringify(storage)})`)
}

export async function loadApp(page: Page, serverUrl: string, path: string, state: AppState = {}) {
  await seedAppStorage(page, serverUrl, state)
  await page.goto(`${serverUrl}${path}`)
}

/** Resolves when the current screen has a heading and no loading placeholder. */
export async function waitForContent(page: Page) {
  await page.getByRole('heading').first().waitFor()
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' })
}
