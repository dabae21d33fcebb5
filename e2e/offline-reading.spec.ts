import { rm } from 'node:fs/promises'
import { LISTING_DESCRIPTION, publishListing } from '@pulang/backend/test/builders/listings'
import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { addWeeks } from 'date-fns/addWeeks'
import { getButton, getVisibleText } from './support/actions'
import { expect, test } from './support/fixtures'
import { disconnectFromServer, readStoredData } from './support/network'

test.describe('the offline cache', { tag: '@offline' }, () => {
  test('Browse, an opened pet and favourites are readable weeks later', async ({
    page,
    server,
    user,
    stranger,
    openApp,
  }) => {
    const { id } = await publishListing(stranger)
    await user.call(favouritesApi.addFavourite, { body: { listingId: id } })
    await openApp('/pets', { user })
    const photo = page
      .getByRole('img', { name: 'Photo 1 of 1' })
      .and(page.locator('[src*="/media/"]'))
    await getButton(page, /^Milo/).click()
    await expect(photo).toHaveJSProperty('naturalWidth', 64)
    await expect.poll(() => readStoredData(page)).toContain(LISTING_DESCRIPTION)

    await disconnectFromServer(page)
    await rm(server.settings.MEDIA_DIR, { recursive: true })
    await page.clock.setSystemTime(addWeeks(new Date(), 6))
    await page.goto('/pets')
    await expect(getVisibleText(page, "You're offline")).toBeVisible()
    await getButton(page, /^Milo/).click()
    await expect(getVisibleText(page, LISTING_DESCRIPTION)).toBeVisible()
    await expect(photo).toHaveJSProperty('naturalWidth', 64)
    await page.goto('/favourites')
    await expect(getButton(page, 'Remove Milo from favourites')).toBeVisible()
  })

  test('a failing server leaves cached pets on screen with a retry', async ({
    page,
    stranger,
    openApp,
  }) => {
    const { id } = await publishListing(stranger)
    await openApp(`/pets/${id}`)
    await expect.poll(() => readStoredData(page)).toContain(LISTING_DESCRIPTION)
    await page.route('**/api/v1/**', (route) => route.fulfill({ status: 502 }))
    await page.reload()

    await expect(getButton(page, 'Try again')).toBeVisible()
    await expect(getVisibleText(page, LISTING_DESCRIPTION)).toBeVisible()
  })

  test('a favourite added offline shows at once and is sent on reconnect', async ({
    page,
    user,
    stranger,
    openApp,
  }) => {
    const { id } = await publishListing(stranger)
    await openApp('/pets', { user })
    await getButton(page, /^Milo/).waitFor()
    const reconnect = await disconnectFromServer(page)
    await getButton(page, 'Add Milo to favourites').click()
    await page.goto('/favourites')
    await expect(getButton(page, 'Remove Milo from favourites')).toBeVisible()

    await reconnect()
    await expect.poll(() => user.call(favouritesApi.listFavouriteIds)).toEqual([id])
  })
})
