import { createConversation, ENQUIRY_TEXT } from '@pulang/backend/test/builders/chat'
import { publishListing } from '@pulang/backend/test/builders/listings'
import { createFlags } from '@pulang/backend/test/builders/trust'
import { accountApi } from '@pulang/shared/contracts/account'
import { downloadFile, getButton, getVisibleText, signInThroughPopup } from './support/actions'
import { expect, test } from './support/fixtures'

test('check 11: three flags move a listing from Browse to the Moderation Queue', async ({
  page,
  server,
  user,
  stranger,
  openApp,
  openSecondDevice,
}) => {
  const listing = await publishListing(stranger)
  await createFlags(server, listing, 2)
  await openApp('/pets', { user })
  await getVisibleText(page, 'Milo').click()
  await getButton(page, 'Report listing').click()
  await page.getByRole('radio', { name: 'Scam or fraud' }).click()
  await getButton(page, 'Send report').click()
  await expect(getVisibleText(page, 'Thank you. A moderator will review it.')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, 'No pets match these filters')).toBeVisible()

  const moderatorPage = await openSecondDevice('/account', {
    user: await server.createUser({ role: 'moderator' }),
  })
  await getButton(moderatorPage, 'Moderation Queue').click()
  await expect(getButton(moderatorPage, /Milo.*Hidden.*Scam or fraud · 3/)).toBeVisible()
})

test('a moderator hides an unflagged listing, sees its photo and restores it', async ({
  page,
  server,
  user,
  openApp,
}) => {
  const listing = await publishListing(user)
  await openApp(`/pets/${listing.id}`, { user: await server.createUser({ role: 'moderator' }) })
  await getButton(page, 'Hide as moderator').click()
  await page.getByRole('radio', { name: 'Wrong information' }).click()
  const photoResponse = page.waitForResponse(/\/media\/grants\//)
  await getButton(page, 'Hide').click()
  expect((await photoResponse).status()).toBe(200)

  await getButton(page, 'Restore').click()
  await expect(getVisibleText(page, 'Restored to its earlier status.')).toBeVisible()
  expect((await fetch(listing.shareUrl)).status).toBe(200)
})

test('a reported conversation leads a moderator to suspend its sender', async ({
  page,
  server,
  user,
  stranger,
  openApp,
  openSecondDevice,
}) => {
  const { id } = await createConversation(user, stranger)
  await openApp(`/chats/${id}`, { user })
  await getButton(page, 'More options').click()
  await getButton(page, 'Report conversation').click()
  await page.getByRole('radio', { name: 'Abuse or cruelty' }).click()
  await getButton(page, 'Send report').click()
  await expect(getVisibleText(page, /^Thank you/)).toBeVisible()

  const moderatorPage = await openSecondDevice('/moderation', {
    user: await server.createUser({ role: 'moderator' }),
  })
  await getButton(moderatorPage, /^Conversation/).click()
  await expect(getVisibleText(moderatorPage, ENQUIRY_TEXT)).toBeVisible()
  await getButton(moderatorPage, 'Manage').click()
  await getButton(moderatorPage, 'Suspend').click()
  await moderatorPage.getByRole('radio', { name: 'Abuse or cruelty' }).click()
  await getButton(moderatorPage, 'Suspend account').click()
  await expect(getButton(moderatorPage, 'Lift suspension')).toBeVisible()
  expect((await stranger.sendRequest(accountApi.getAccount)).status).toBe(401)
})

test("a moderator verifies a shelter from the lister's page", async ({ page, server, openApp }) => {
  const shelter = await server.createUser({ listerType: 'shelter' })
  await publishListing(shelter)
  await openApp(`/listers/${shelter.id}`, { user: await server.createUser({ role: 'moderator' }) })
  await getButton(page, 'Account history').click()
  await getButton(page, 'Mark as verified').click()
  await getButton(page, 'Verify').click()
  await expect(getVisibleText(page, 'Account verified')).toBeVisible()
})

test('a user downloads their data', async ({ page, user, openApp }) => {
  await openApp('/account/privacy', { user })
  await getButton(page, 'Download my data').click()
  const download = await downloadFile(page, /^Account and activity/)
  expect(download.suggestedFilename()).toBe('pulang-data.json')
})

test('signing in after a deletion request offers to cancel it', async ({
  page,
  server,
  user,
  openApp,
}) => {
  const listing = await publishListing(user)
  await openApp('/account', { user })
  await getButton(page, 'Request data deletion').click()
  await getButton(page, 'Delete my account').click()
  await getButton(page, 'Delete').click()
  await expect(getVisibleText(page, /^Your account will be erased on/)).toBeVisible()
  await expect(page).toHaveURL('/account')

  await getButton(page, 'Sign in').click()
  await signInThroughPopup(page, server, user.email)
  await getButton(page, 'Keep my account').click()
  await expect(getVisibleText(page, 'Welcome back')).toBeVisible()
  expect((await fetch(listing.shareUrl)).status).toBe(200)
})
