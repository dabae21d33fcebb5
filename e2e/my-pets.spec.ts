import type { Page } from '@playwright/test'
import { startConversation } from '@pulang/backend/test/builders/chat'
import {
  changeListingStatus,
  createDraft,
  hideListing,
  insertDrafts,
  publishListing,
} from '@pulang/backend/test/builders/listings'
import { getButton, getVisibleText } from './support/actions'
import { expect, test } from './support/fixtures'

async function chooseAction(page: Page, petName: string, actionLabel: string) {
  await getButton(page, `Manage ${petName}`).click()
  await getButton(page, actionLabel).click()
}

function getStatusChips(page: Page) {
  return page.getByRole('radiogroup', { name: 'Status' }).getByRole('radio')
}

test('five enquirers and one adoption give exactly four notices', async ({
  page,
  server,
  user,
  openApp,
}) => {
  const listing = await publishListing(user)
  const enquirers = await Promise.all(
    ['Farah', 'Wei Jie', 'Priya', 'Hakim', 'Grace'].map((displayName) =>
      server.createUser({ displayName }),
    ),
  )
  for (const enquirer of enquirers) await startConversation(enquirer, listing)

  await openApp('/my-pets', { user })
  await expect(getVisibleText(page, '5 enquiries')).toBeVisible()
  await chooseAction(page, 'Milo', 'Mark adopted')
  await page.getByRole('radio', { name: 'Priya' }).click()
  await getButton(page, 'Mark adopted').click()
  await expect(getStatusChips(page)).toHaveText(['All 1', 'Adopted 1'])

  await server.waitForJobs()
  const notice = { title: 'Milo has found a home' }
  const offer = { title: 'Milo is going home with you', path: `/showcases/adopted/${listing.id}` }
  const pushes = enquirers.map((enquirer) => enquirer.listPushes())
  expect(pushes).toMatchObject([[notice], [notice], [offer], [notice], [notice]])
})

test('select all publishes unloaded pages too and reports incomplete drafts', async ({
  page,
  server,
  user,
  openApp,
}) => {
  await insertDrafts(server, user, 100)
  await createDraft(user, { name: 'Kaya', photoIds: [] })
  await createDraft(user, { name: 'Oyen' })

  await openApp('/my-pets', { user })
  await getButton(page, 'Select').click()
  await getButton(page, 'Select all').click()
  await page.getByRole('checkbox', { name: 'Oyen' }).click()
  await getButton(page, 'Publish').click()
  await getButton(page, 'Publish 101 pets').click()

  await expect(page.getByRole('heading', { name: '100 pets published' })).toBeVisible()
  await expect(getButton(page, 'Kaya Needs a photo')).toBeVisible()
  await getButton(page, 'Close').click()
  await expect(getStatusChips(page)).toHaveText(['All 102', 'Drafts 2', 'Available 100'])
})

test('a searched pet is reserved, archived and deleted', async ({ page, user, openApp }) => {
  await publishListing(user, { name: 'Oyen' })
  await publishListing(user, { name: 'Milo' })
  await openApp('/my-pets', { user })
  await page.getByRole('searchbox').fill('oy')
  await expect(getStatusChips(page)).toHaveText(['All 1', 'Available 1'])

  await chooseAction(page, 'Oyen', 'Mark reserved')
  await expect(getStatusChips(page)).toHaveText(['All 1', 'Reserved 1'])

  await chooseAction(page, 'Oyen', 'Archive')
  await getButton(page, 'Archive').click()
  await expect(getStatusChips(page)).toHaveText(['All 1', 'Archived 1'])

  await chooseAction(page, 'Oyen', 'Delete')
  await getButton(page, 'Delete').click()
  await getButton(page, 'Show all my pets').click()
  await expect(getStatusChips(page)).toHaveText(['All 1', 'Available 1'])
})

test('"List again" on Pet Detail publishes a copy of an adopted pet', async ({
  page,
  user,
  openApp,
}) => {
  const { id } = await publishListing(user)
  await changeListingStatus(user, id, 'adopted')
  await openApp(`/pets/${id}`, { user })
  await getButton(page, 'Manage').click()
  await getButton(page, 'List again').click()
  await getButton(page, 'Publish').click()
  await expect(getStatusChips(page)).toHaveText(['All 2', 'Available 1', 'Adopted 1'])
})

test('a hidden pet says so and can only be deleted', async ({ page, server, user, openApp }) => {
  await hideListing(server, (await publishListing(user)).id)
  await openApp('/my-pets', { user })
  await expect(getVisibleText(page, 'Hidden for review. Only you can see it.')).toBeVisible()
  await getButton(page, 'Manage Milo').click()
  const actions = page.getByRole('dialog').getByRole('button').filter({ hasText: /./ })
  await expect(actions).toHaveText(['Delete'])
})

test.describe('offline', { tag: '@offline' }, () => {
  test.beforeEach(async ({ page, context, user, openApp }) => {
    await publishListing(user)
    await openApp('/my-pets', { user })
    await getButton(page, 'Manage Milo').waitFor()
    await getButton(page, 'Select').waitFor()
    await context.setOffline(true)
    await getVisibleText(page, "You're offline").waitFor()
  })

  test('a status change is sent on reconnect', async ({ page, context }) => {
    await chooseAction(page, 'Milo', 'Mark reserved')
    await expect(page.getByRole('group', { name: 'Milo' })).toContainText('Waiting to send')

    await context.setOffline(false)
    await expect(getStatusChips(page)).toHaveText(['All 1', 'Reserved 1'])
  })

  test('deleting says that it needs a connection', async ({ page }) => {
    await chooseAction(page, 'Milo', 'Delete')
    await expect(getVisibleText(page, /^Deleting needs a connection/)).toBeVisible()
  })

  test('a selection is kept until bulk changes are possible again', async ({ page, context }) => {
    await getButton(page, 'Select').click()
    await getButton(page, 'Select all').click()
    await expect(getVisibleText(page, /^These changes need a connection/)).toBeVisible()

    await context.setOffline(false)
    await expect(getButton(page, 'Archive')).toBeEnabled()
  })
})
