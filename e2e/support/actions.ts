import type { FileChooser, Page } from '@playwright/test'
import type { TestServer } from '@pulang/backend/test/test-server'
import { extractCode } from '@pulang/dev-backend/sign-in-flow'
import type { Point } from '@pulang/shared/geo/distance'

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

/** Ignores the screens that a navigator keeps mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  const foregroundElement = page.locator(':not([aria-hidden="true"] *)')
  return page.getByText(text, { exact: true }).and(foregroundElement).filter({ visible: true })
}

/** Presses a button that opens the file chooser, and selects `files` in it. */
export async function uploadFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooserEvent = page.waitForEvent('filechooser')
  await getButton(page, buttonName).click()
  await (await chooserEvent).setFiles(files)
}

/** Presses a button, and returns the download that it starts. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent('download')
  await getButton(page, buttonName).click()
  return downloadEvent
}

/** Grants the location permission and sets the GPS fix. */
export async function setDevicePoint(page: Page, { lat, lng }: Point) {
  await page.context().grantPermissions(['geolocation'])
  await page.context().setGeolocation({ latitude: lat, longitude: lng })
}

/** Opens the sign-in popup from the Sign in screen, and fills it in without submitting the code. */
export async function fillSignInPopup(page: Page, server: TestServer, email: string) {
  const popupEvent = page.waitForEvent('popup')
  await getButton(page, 'Continue with email or mobile').click()
  const popup = await popupEvent
  await popup.getByLabel('Email or mobile number').fill(email)
  await getButton(popup, 'Send code').click()
  await popup.getByLabel('Sign-in code').waitFor()
  const code = extractCode(server.outbox.listMessages(email).at(-1)?.text)
  await popup.getByLabel('Sign-in code').fill(code)
  return popup
}

/** Completes the sign-in popup, starting on the Sign in screen. */
export async function signInThroughPopup(page: Page, server: TestServer, email: string) {
  const popup = await fillSignInPopup(page, server, email)
  await Promise.all([
    popup.waitForEvent('close'),
    getButton(popup, 'Sign in').click({ noWaitAfter: true }),
  ])
}
