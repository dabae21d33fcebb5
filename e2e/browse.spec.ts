import { changeListingStatus, publishListing } from '@pulang/backend/test/builders/listings'
import { uploadPhoto } from '@pulang/backend/test/builders/photos'
import { GEORGE_TOWN } from '@pulang/backend/test/builders/points'
import { getButton, getVisibleText } from './support/actions'
import { expect, test } from './support/fixtures'

test('check 1: an empty catalogue shows the message and clear-filters button', async ({
  page,
  openApp,
}) => {
  await openApp('/', { preferences: null })
  await getButton(page, 'Choose a state or town').click()
  await getButton(page, 'Selangor').click()
  await getButton(page, 'Browse all').click()

  await expect(getVisibleText(page, 'No pets match these filters')).toBeVisible()
  await expect(getButton(page, 'Clear filters')).toBeVisible()
})

test('check 8: an adopted favourite is shown greyed as adopted', async ({
  page,
  user,
  stranger,
  openApp,
}) => {
  const { id } = await publishListing(stranger)
  await openApp('/', { user })
  const cachedAsAvailable = page.waitForResponse(
    async (response) =>
      response.url().includes('/favourites?') && (await response.text()).includes(id),
  )
  await getButton(page, 'Add Milo to favourites').click()
  await cachedAsAvailable

  await changeListingStatus(stranger, id, 'adopted')
  await getButton(page, 'Favourites').click()

  const card = getButton(page, /^Adopted Milo/)
  await expect(card.locator('[data-expoimage]').locator('..')).toHaveCSS('filter', 'grayscale(1)')
})

test('a filter narrows the list until its chip is removed', async ({ page, stranger, openApp }) => {
  await publishListing(stranger, { name: 'Oyen' })
  await publishListing(stranger, { name: 'Rimba', species: 'dog' })
  await openApp('/pets')
  await getButton(page, 'Filters').click()
  await page.getByRole('radio', { name: 'Dog' }).click()
  await getButton(page, 'Show pets').click()
  await expect(getButton(page, /^(Oyen|Rimba)/)).toHaveText([/Rimba/])

  await getButton(page, 'Remove Dog').click()
  await expect(getButton(page, /^Oyen/)).toBeVisible()
})

test('search accepts Malay words for an English listing', async ({ page, stranger, openApp }) => {
  await publishListing(stranger, { name: 'Oyen' })
  await publishListing(stranger, { name: 'Rimba', species: 'dog' })
  await openApp('/')
  await getButton(page, 'Search name, breed or town').click()
  await page.getByRole('searchbox').pressSequentially('anjing')
  await expect(getButton(page, /^(Oyen|Rimba)/)).toHaveText([/Rimba/])
})

test('sorting by nearest puts the closest pet first', async ({ page, stranger, openApp }) => {
  await publishListing(stranger, { name: 'Oyen' })
  await publishListing(stranger, { name: 'Laksa', ...GEORGE_TOWN })
  await openApp('/pets')
  const getLeftEdge = async (name: RegExp) => (await getButton(page, name).boundingBox()).x
  await page.getByRole('radio', { name: 'Nearest' }).click()
  await expect
    .poll(async () => (await getLeftEdge(/^Oyen/)) < (await getLeftEdge(/^Laksa/)))
    .toBe(true)
})

test('scrolling loads further pages', async ({ page, stranger, openApp }) => {
  const photoIds = [(await uploadPhoto(stranger)).id]
  await publishListing(stranger, { name: 'Oldest', photoIds })
  await Promise.all(Array.from({ length: 44 }, () => publishListing(stranger, { photoIds })))
  await openApp('/pets')
  await getButton(page, /^Milo/).first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 4000)
    await expect(getButton(page, /^Oldest/)).toBeVisible({ timeout: 300 })
  }).toPass()
})

test('a shared link leads to the public page and back into the app', async ({
  page,
  context,
  stranger,
  openApp,
}) => {
  const { id } = await publishListing(stranger)
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  // Chromium has a share sheet on some operating systems; this test covers the clipboard path.
  await page.addInitScript('delete Navigator.prototype.share')
  await openApp(`/pets/${id}`, { preferences: null })
  await getButton(page, 'Share').click()
  await expect(getVisibleText(page, 'Link copied')).toBeVisible()

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()))
  await expect(page.getByRole('heading')).toHaveText('Milo is looking for a home')
  await page.getByRole('link', { name: 'Continue in the browser' }).click()
  await expect(getVisibleText(page, 'About Milo')).toBeVisible()
})
