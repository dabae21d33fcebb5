import type { Page } from '@playwright/test'
import {
  darkenImage,
  exhaustQuota,
  getRemainingQuota,
  uploadCatPhoto,
  zoomImageOut,
} from '@pulang/backend/test/builders/assistant'
import { createDraft, publishListing } from '@pulang/backend/test/builders/listings'
import { resolveFixturePath } from '@pulang/backend/test/builders/photos'
import { assistantApi } from '@pulang/shared/contracts/assistant'
import { photosApi } from '@pulang/shared/contracts/photos'
import { getButton, getVisibleText, uploadFiles } from './support/actions'
import { expect, test } from './support/fixtures'
import { fetchOwnListings } from './support/pet-editor'

async function scoreFixture(page: Page, fileName: string) {
  await getButton(page, /^Score (a|another) photo$/).click()
  const response = page.waitForResponse(/\/ai\/cuteness$/)
  await uploadFiles(page, 'Choose from library', resolveFixturePath(fileName))
  await response
}

function getGauge(page: Page) {
  return page.getByRole('img', { name: /^Cuteness score/ })
}

test('check 6: at the daily limit, Write with AI shows the message and makes no call', async ({
  page,
  openApp,
  user,
}) => {
  await exhaustQuota(user)
  const requestUrls: string[] = []
  page.on('request', (request) => requestUrls.push(request.url()))
  await openApp('/pet-editor', { user })
  await getButton(page, 'Write with AI').click()

  await expect(getVisibleText(page, 'Daily AI limit reached, try tomorrow.')).toBeVisible()
  await expect(getButton(page, 'Write a draft')).toBeDisabled()
  expect(requestUrls.filter((url) => url.includes('/ai/describe'))).toEqual([])
})

test('check 7: a cup of coffee is refused, and a cat gets a score that is stored on the photo', async ({
  page,
  openApp,
  user,
}) => {
  await openApp('/account', { user })
  await getButton(page, /^Cuteness Meter/).click()
  await scoreFixture(page, 'coffee.jpg')
  await expect(getVisibleText(page, 'No pet found in this photo')).toBeVisible()
  await expect(getGauge(page)).toHaveCount(0)

  await scoreFixture(page, 'cat.jpg')
  const [{ id }] = (await user.call(assistantApi.listCutenessHistory, { query: {} })).data
  const { cutenessScore, cutenessTips } = await user.call(photosApi.getPhoto, { params: { id } })
  await expect(getGauge(page)).toHaveAccessibleName(`Cuteness score ${cutenessScore} out of 100`)
  expect(cutenessTips.length).toBeLessThanOrEqual(3)
  await expect(getVisibleText(page, '18 of 20 AI uses left today')).toBeVisible()
})

test('a scored photo can become the cover of a listing', async ({ page, openApp, user }) => {
  const listing = await publishListing(user)
  const { id: photoId } = await uploadCatPhoto(user)
  await user.call(assistantApi.scoreCuteness, { body: { photoId, petId: listing.id } })
  await openApp(`/cuteness?petId=${listing.id}`, { user })
  await getButton(page, 'Use as cover').click()

  await expect(getButton(page, 'Cover photo')).toBeVisible()
  expect(await fetchOwnListings(user)).toMatchObject([{ photoIds: [photoId, ...listing.photoIds] }])
})

test('an edited draft and its summary are saved without publishing', async ({
  page,
  openApp,
  user,
}) => {
  const { id } = await createDraft(user, { description: '' })
  await openApp(`/pet-editor/${id}`, { user })
  await getButton(page, 'Write with AI').click()
  await page.getByLabel('Keywords').fill('manja, suka bermain, pandai guna pasir')
  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click()
  await getButton(page, 'Write a draft').click()
  const draftField = page.getByRole('textbox', { name: 'Draft' })
  await expect(draftField).toHaveValue(/^Kenali Milo!/)
  await expect(getVisibleText(page, /Development stand-in/)).toBeVisible()
  const description = `${await draftField.inputValue()} Takut guruh.`
  await draftField.fill(description)
  await getButton(page, 'Use this draft').click()

  await getButton(page, 'Summarise').click()
  await page.getByRole('textbox', { name: 'Point 1', exact: true }).fill('Sangat manja')
  await getButton(page, 'Use these points').click()
  await getButton(page, 'Save draft').click()

  const summaryPoints = expect.arrayContaining(['Sangat manja'])
  await expect
    .poll(() => fetchOwnListings(user))
    .toMatchObject([{ status: 'draft', description, summaryPoints }])
  expect(await getRemainingQuota(user)).toBe(18)
})

test('an enhanced photo replaces the original only when it is kept', async ({
  page,
  openApp,
  user,
}) => {
  const original = await uploadCatPhoto(user, (image) => darkenImage(zoomImageOut(image)))
  const { id } = await createDraft(user, { photoIds: [original.id] })
  await openApp(`/pet-editor/${id}`, { user })
  await getButton(page, 'Enhance photo').click()
  await getButton(page, 'Discard').click()

  await getButton(page, 'Enhance photo').click()
  await getButton(page, 'After').click()
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '0')
  await expect(getVisibleText(page, /contrast adjusted · Cropped/)).toBeVisible()
  await getButton(page, 'Keep').click()
  await getButton(page, 'Save draft').click()

  async function fetchCover() {
    const [{ photoIds }] = await fetchOwnListings(user)
    return user.call(photosApi.getPhoto, { params: { id: photoIds[0] } })
  }
  await expect.poll(fetchCover).toMatchObject({ enhanced: true })
})
