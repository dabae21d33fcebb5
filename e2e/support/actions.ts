import type { Page } from '@playwright/test'
import type { TestServer } from '@pulang/backend/test/test-server'
import { extractCode } from '@pulang/dev-backend/sign-in-flow'

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

/** Ignores the screens that a navigator keeps mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  const foregroundElement = page.locator(':not([aria-hidden="true"] *)')
  return page.getByText(text, { exact: true }).and(foregroundElement).filter({ visible: true })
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
