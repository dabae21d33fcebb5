import type { Page } from '@playwright/test'
import { publishListing } from '@pulang/backend/test/builders/listings'
import { SINGAPORE } from '@pulang/backend/test/builders/points'
import { accountApi } from '@pulang/shared/contracts/account'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { getButton, getVisibleText, setDevicePoint, signInThroughPopup } from './support/actions'
import { expect, test } from './support/fixtures'
import { disconnectFromServer, readStoredData } from './support/network'
import { fetchOwnListings, fillListing, getNameField, PET_EDITOR_PATH } from './support/pet-editor'

const PHOTO_WIDTHS = [100, 200, 300]
const PUBLISHED_LISTING = {
  name: 'Oyen',
  status: 'available',
  photos: PHOTO_WIDTHS.map((width) => ({ width })),
}

function getPendingItem(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true })
}

/** Starts in the editor and ends in My Pets. Returns the function that reconnects. */
async function publishOffline(page: Page) {
  const reconnect = await disconnectFromServer(page)
  await getVisibleText(page, "You're offline").waitFor()
  await fillListing(page, 'Oyen', PHOTO_WIDTHS)
  await getButton(page, 'Publish').click()
  await expect(getPendingItem(page, 'Oyen')).toContainText('Waiting to send')
  return reconnect
}

test.describe('the draft queue', { tag: '@offline' }, () => {
  test('a listing written offline survives a restart and is published once', async ({
    page,
    user,
    openApp,
  }) => {
    await openApp(PET_EDITOR_PATH, { user })
    const reconnect = await publishOffline(page)
    await page.reload()
    await expect(getPendingItem(page, 'Oyen')).toContainText('Waiting to send')
    expect(await fetchOwnListings(user)).toEqual([])

    await reconnect()
    await expect(page.getByRole('heading', { name: 'Available' })).toBeVisible()
    await expect(getPendingItem(page, 'Oyen')).toBeHidden()
    expect(await fetchOwnListings(user)).toMatchObject([PUBLISHED_LISTING])
  })

  test('losing each request and each response in turn publishes once', async ({
    page,
    user,
    openApp,
  }) => {
    // A photo whose response was lost is found by its id, so its file is not sent a third time.
    const photoFaults = ['photos request', 'photos response']
    const plannedFaults = [
      ...PHOTO_WIDTHS.flatMap(() => photoFaults),
      ...['listings request', 'listings response', 'listings none'],
      ...['status request', 'status response', 'status none'],
    ]
    const appliedFaults: string[] = []
    await openApp(PET_EDITOR_PATH, { user })
    const reconnect = await publishOffline(page)
    await getButton(page, '1 unsent').click()
    await page.route(/\/api\/v1\/(photos|listings|listings\/.+\/status)$/, async (route) => {
      const fault = plannedFaults[appliedFaults.length]?.split(' ')[1]
      appliedFaults.push(`${route.request().url().split('/').at(-1)} ${fault}`)
      if (fault === 'none') return route.continue()
      if (fault === 'response') await route.fetch()
      await route.abort()
    })
    await reconnect()

    await expect(async () => {
      // This skips the backoff. The button disappears at any moment, so it is not waited for.
      await getButton(page, 'Send now').evaluateAll((buttons) => buttons[0]?.click())
      expect(await getVisibleText(page, 'Everything is sent').isVisible()).toBe(true)
    }).toPass({ intervals: [100] })
    expect(appliedFaults).toEqual(plannedFaults)
    expect(await fetchOwnListings(user)).toMatchObject([PUBLISHED_LISTING])
  })

  test('a 401 in mid-sync resumes after sign-in', async ({ page, server, user, openApp }) => {
    const otherDevice = await server.createUser({ email: user.email })
    await openApp(PET_EDITOR_PATH, { user })
    await page.route(
      '**/status',
      async (route) => {
        await user.call(accountApi.deleteSession)
        await route.continue()
      },
      { times: 1 },
    )
    await fillListing(page, 'Oyen', PHOTO_WIDTHS)
    await getButton(page, 'Publish').click()
    await expect(getVisibleText(page, /You were signed out/)).toBeVisible()
    expect(await fetchOwnListings(otherDevice)).toMatchObject([{ status: 'draft' }])

    await signInThroughPopup(page, server, user.email)
    await expect.poll(() => fetchOwnListings(otherDevice)).toMatchObject([PUBLISHED_LISTING])
  })

  for (const { buttonNames, expectedName } of [
    { buttonNames: ['Use my version'], expectedName: 'Mine' },
    { buttonNames: ['Keep the other', 'Discard'], expectedName: 'Theirs' },
  ]) {
    test(`a conflicting edit waits for "${buttonNames[0]}"`, async ({ page, user, openApp }) => {
      const { id } = await publishListing(user)
      await openApp(`${PET_EDITOR_PATH}/${id}`, { user })
      await getNameField(page).fill('Mine')
      const reconnect = await disconnectFromServer(page)
      await getButton(page, 'Save changes').click()
      await user.call(listingsApi.updateListing, { params: { id }, body: { name: 'Theirs' } })
      await reconnect()
      await expect(getPendingItem(page, 'Mine')).toContainText('Which version should stay?')
      expect(await fetchOwnListings(user)).toMatchObject([{ name: 'Theirs' }])

      for (const name of buttonNames) await getButton(page, name).click()
      await expect(getButton(page, new RegExp(`^${expectedName}`))).toBeVisible()
      await expect(getPendingItem(page, 'Mine')).toBeHidden()
      expect(await fetchOwnListings(user)).toMatchObject([{ name: expectedName }])
    })
  }

  test('a refused listing blocks no other and can be corrected', async ({
    page,
    user,
    openApp,
  }) => {
    await setDevicePoint(page, SINGAPORE)
    await openApp(PET_EDITOR_PATH, { user })
    const reconnect = await disconnectFromServer(page)
    await getVisibleText(page, "You're offline").waitFor()
    await getNameField(page).fill('Abroad')
    await getButton(page, 'Use my location').click()
    await expect.poll(() => readStoredData(page)).toContain(String(SINGAPORE.lng))
    await getButton(page, 'Save draft').click()
    await getButton(page, 'List a pet').click()
    await getNameField(page).fill('Local')
    await getButton(page, 'Save draft').click()
    await reconnect()
    await expect(getPendingItem(page, 'Abroad')).toContainText(
      'Only pets in Malaysia can be listed.',
    )
    await expect.poll(() => fetchOwnListings(user)).toMatchObject([{ name: 'Local' }])

    await getButton(page, 'Edit unsent changes to Abroad').click()
    await getButton(page, /^State:/).click()
    await page.getByRole('radio', { name: 'Sabah' }).click()
    await getButton(page, 'Save draft').click()
    await expect
      .poll(() => fetchOwnListings(user))
      .toMatchObject([{ name: 'Abroad', city: 'Kota Kinabalu' }, { name: 'Local' }])
  })

  test('a form begun signed out survives a restart and sign-in', async ({
    page,
    server,
    user,
    openApp,
  }) => {
    await openApp(PET_EDITOR_PATH)
    await fillListing(page, 'Oyen', PHOTO_WIDTHS)
    await page.goto('/sign-in')
    await signInThroughPopup(page, server, user.email)
    await expect(page).toHaveURL('/')
    await page.goto(PET_EDITOR_PATH)
    await expect(getVisibleText(page, 'We kept what you entered last time.')).toBeVisible()
    await getButton(page, 'Publish').click()
    await expect.poll(() => fetchOwnListings(user)).toMatchObject([PUBLISHED_LISTING])
  })
})

test.describe('two accounts on one device', { tag: '@offline' }, () => {
  test('sign-out warns, then leaves nothing for the next account', async ({
    page,
    server,
    user,
    stranger,
    openApp,
  }) => {
    await openApp(PET_EDITOR_PATH, { user })
    const reconnect = await publishOffline(page)
    await page.goto('/account')
    await getButton(page, 'Sign out').click()
    await expect(getVisibleText(page, /^1 change has not been sent/)).toBeVisible()
    await getButton(page, 'Sign out anyway').click()
    await getButton(page, 'Sign in').click()
    await reconnect()
    await signInThroughPopup(page, server, stranger.email)
    await getButton(page, 'My Pets').click()

    await expect(getVisibleText(page, 'No pets listed yet')).toBeVisible()
    await expect
      .poll(() => readStoredData(page))
      .not.toMatch(new RegExp(`Oyen|${user.id}|${user.token}`))
    expect((await user.sendRequest(accountApi.getAccount)).status).toBe(401)
    expect(await fetchOwnListings(stranger)).toEqual([])
  })

  test('a queue left by a 401 waits for its own account', async ({
    page,
    server,
    user,
    stranger,
    openApp,
  }) => {
    const otherDevice = await server.createUser({ email: user.email })
    await openApp(PET_EDITOR_PATH, { user })
    const reconnect = await publishOffline(page)
    await page.goto('/account')
    await user.call(accountApi.deleteSession)
    await reconnect()
    await signInThroughPopup(page, server, stranger.email)
    await expect(getButton(page, /^Daniel/)).toBeVisible()
    await expect(getButton(page, 'Unsent changes')).toBeHidden()

    await getButton(page, 'Sign out').click()
    await getButton(page, 'Sign in').click()
    await signInThroughPopup(page, server, user.email)
    await expect.poll(() => fetchOwnListings(otherDevice)).toMatchObject([PUBLISHED_LISTING])
    expect(await fetchOwnListings(stranger)).toEqual([])
  })
})
