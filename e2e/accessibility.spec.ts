import { readdir, readFile } from 'node:fs/promises'
import { AxeBuilder } from '@axe-core/playwright'
import { test as baseTest, expect, type Page } from '@playwright/test'
import { startSampleServer } from '@pulang/backend/test/sample-server'
import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { getButton, getVisibleText } from './support/actions'
import { loadApp, recordConsoleProblems, waitForContent, WEB_DIR } from './support/app'
import { resolveSamplePath, SCREEN_PATHS, type Viewer } from './support/sample-screens'

const ROUTES_DIRECTORY = 'apps/mobile/src/navigation/routes'

const PUBLIC_PAGE_PATHS = [
  '/share/pets/:listing',
  '/share/listers/:shelter',
  '/share/reports/:report',
  '/share/showcases/:showcase',
  '/privacy',
  '/terms',
  '/delete-account',
]

/** By screen, the buttons that open a sheet, a menu or a confirmation. */
const DIALOG_BUTTONS: Record<string, (string | RegExp)[]> = {
  Browse: ['Filters', /^Change location/],
  Stickers: ['Pick me!', 'Add to messenger'],
  Account: [/^Language/],
  DeleteAccount: ['Download my data', 'Delete my account'],
  MyPets: ['Manage Oyen'],
  PetEditor: [/^Photo 1 of/, 'Enhance photo', 'Write with AI', 'Summarise'],
  Chat: ['More options', 'Saved replies'],
  ReportChecklist: [/^Poster/],
  ModerationCase: ['Hide'],
  AccountStanding: ['Suspend'],
  ManageOrder: ['Ship order'],
}

const test = baseTest.extend<object, { server: Awaited<ReturnType<typeof startSampleServer>> }>({
  server: [
    async ({}, use) => {
      const server = await startSampleServer({ WEB_DIR })
      await use(server)
      await server.stop()
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
})

// Runs in one worker, so that the samples are loaded once.
test.describe.configure({ mode: 'default', timeout: 300_000 })

/** Reads the `ScreenParams` declarations as text, because Node cannot import React Native. */
async function listRegisteredScreens() {
  const fileNames = await readdir(ROUTES_DIRECTORY)
  const sources = await Promise.all(
    fileNames.map((fileName) => readFile(`${ROUTES_DIRECTORY}/${fileName}`, 'utf8')),
  )
  return sources.join('\n').match(/(?<=^ {4})[A-Z]\w+(?=:)/gm) ?? []
}

async function expectNoSeriousViolations(page: Page, pageName: string, selector = 'html') {
  // Legacy mode skips the extra tab that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include(selector)
    .options({ resultTypes: ['violations'] })
    .analyze()
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
  expect.soft(findings, pageName).toEqual([])
}

async function auditDialog(page: Page, buttonName: string | RegExp) {
  const dialog = page.getByRole('dialog')
  await getButton(page, buttonName).first().click()
  await dialog.waitFor()
  await waitForContent(page)
  await expectNoSeriousViolations(page, `The dialog of ${buttonName}`, '[role="dialog"]')
  await page.keyboard.press('Escape')
  await dialog.waitFor({ state: 'hidden' })
}

test('every registered screen has a path to audit', async () => {
  const auditedScreens = Object.values(SCREEN_PATHS).flatMap((paths) => Object.keys(paths))
  expect(auditedScreens.sort()).toEqual([...(await listRegisteredScreens()), 'NotFound'].sort())
})

for (const viewer of Object.keys(SCREEN_PATHS) as Viewer[]) {
  test(`the ${viewer}'s screens and dialogs have no serious violation`, async ({
    page,
    server,
  }) => {
    const consoleProblems: string[] = []
    recordConsoleProblems(page, consoleProblems)
    const user = viewer === 'visitor' ? undefined : server.users[viewer]
    const productPath = await resolveSamplePath(server.database, '/products/:product')
    await loadApp(page, server.url, productPath, { user })
    // Without an item, Cart and Checkout show only their empty state.
    if (viewer === 'adopter') await getButton(page, 'Add to cart').click()

    for (const [screenName, path] of Object.entries(SCREEN_PATHS[viewer] ?? {})) {
      await page.goto(await resolveSamplePath(server.database, path))
      await waitForContent(page)
      const isMissing = (await getVisibleText(page, 'This is no longer here').count()) > 0
      expect.soft(isMissing, `${screenName} is not found`).toBe(screenName === 'NotFound')
      await expectNoSeriousViolations(page, screenName)
      for (const buttonName of DIALOG_BUTTONS[screenName] ?? []) await auditDialog(page, buttonName)
    }
    expect(consoleProblems).toEqual([])
  })
}

test('onboarding has no serious violation', async ({ page, server }) => {
  await loadApp(page, server.url, '/', { preferences: null })
  await waitForContent(page)
  await expectNoSeriousViolations(page, 'Onboarding')
})

test('the public pages have no serious violation', async ({ page, server }) => {
  for (const path of PUBLIC_PAGE_PATHS) {
    const response = await page.goto(await resolveSamplePath(server.database, path))
    expect.soft(response?.status(), path).toBe(200)
    await expectNoSeriousViolations(page, path)
  }
})

test('the error page has no serious violation', async ({ page }) => {
  await page.goto(`/share/pets/${crypto.randomUUID()}`)
  await expectNoSeriousViolations(page, 'Error page')
})

test('both steps of the sign-in page have no serious violation', async ({ page, server }) => {
  const email = 'new@example.com'
  await page.goto(new SignInFlow(server.url, email).pageUrl)
  await expectNoSeriousViolations(page, 'Address step')

  await page.getByLabel('Email or mobile number').fill(email)
  await getButton(page, 'Send code').click()
  await page.getByLabel('Sign-in code').waitFor()
  await expectNoSeriousViolations(page, 'Code step')
})
