import { publishListing } from '@pulang/backend/test/builders/listings'
import { accountApi } from '@pulang/shared/contracts/account'
import { fillSignInPopup, getButton, getVisibleText, signInThroughPopup } from './support/actions'
import { expect, test } from './support/fixtures'

test('sign-in returns to the action that asked for it', async ({
  page,
  server,
  stranger,
  openApp,
}) => {
  const { id } = await publishListing(stranger)
  await openApp(`/pets/${id}`)
  await getButton(page, 'Add Milo to favourites').click()
  await signInThroughPopup(page, server, 'new@example.com')
  await page.getByLabel('Your name').fill('Siti')
  await getButton(page, 'Continue').click()

  await expect(page).toHaveURL(`/pets/${id}`)
  await expect(getButton(page, 'Remove Milo from favourites')).toBeVisible()
})

test('sign-in finishes in the popup when its opener was reloaded', async ({
  page,
  server,
  user,
  openApp,
}) => {
  await openApp('/sign-in')
  const popup = await fillSignInPopup(page, server, user.email)
  await page.reload()
  await getButton(popup, 'Sign in').click()
  await expect(getButton(popup, /^Aina/)).toBeVisible()
})

test('sign-in is unavailable offline', async ({ page, context, openApp }) => {
  await openApp('/sign-in')
  await expect(getButton(page, 'Continue with email or mobile')).toBeEnabled()
  await context.setOffline(true)
  await expect(getButton(page, 'Continue with email or mobile')).toBeDisabled()
})

test('a refused token leads to sign-in and back', async ({ page, server, user, openApp }) => {
  await user.call(accountApi.deleteSession)
  await openApp('/favourites', { user })
  await expect(getVisibleText(page, /You were signed out/)).toBeVisible()
  await signInThroughPopup(page, server, user.email)
  await expect(getVisibleText(page, 'No favourites yet')).toBeVisible()
})

test('a profile edit is saved and shown', async ({ page, user, openApp }) => {
  await openApp('/account', { user })
  await getButton(page, /^Aina/).click()
  await page.getByLabel('Your name').fill('Rumah Kucing')
  await page.getByRole('radio', { name: 'Shelter' }).click()
  await getButton(page, 'Save').click()

  await expect(getButton(page, /^Rumah Kucing/)).toBeVisible()
  expect(await user.call(accountApi.getAccount)).toMatchObject({ listerType: 'shelter' })
})

test('leaving an edited profile asks first', async ({ page, user, openApp }) => {
  await openApp('/account/profile', { user })
  await page.getByLabel('Your name').fill('Unsaved')
  await getButton(page, 'Back').click()
  await getButton(page, 'Keep editing').click()
  await expect(page.getByLabel('Your name')).toHaveValue('Unsaved')
})

test('changing the language updates the account', async ({ page, user, openApp }) => {
  await openApp('/account', { user })
  await getButton(page, /^Language/).click()
  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click()
  await expect.poll(() => user.call(accountApi.getAccount)).toMatchObject({ locale: 'ms' })
})

test('a notification category can be muted', async ({ page, user, openApp }) => {
  await openApp('/account/notifications', { user })
  await page.getByRole('switch', { name: 'Orders' }).click()
  await expect
    .poll(() => user.call(accountApi.getAccount))
    .toMatchObject({ mutedCategories: ['orders'] })
})

test('signing out revokes the token', async ({ page, user, openApp }) => {
  await openApp('/account', { user })
  await getButton(page, 'Sign out').click()
  await expect(getButton(page, 'Sign in')).toBeVisible()
  await expect.poll(async () => (await user.sendRequest(accountApi.getAccount)).status).toBe(401)
})
