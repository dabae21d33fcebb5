import { createDraft, publishListing } from '@pulang/backend/test/builders/listings'
import { resolveFixturePath } from '@pulang/backend/test/builders/photos'
import { GEORGE_TOWN } from '@pulang/backend/test/builders/points'
import { getButton, getVisibleText, uploadFiles } from './support/actions'
import { expect, test } from './support/fixtures'
import {
  addPhotos,
  fetchOwnListings,
  fillListing,
  getNameField,
  PET_EDITOR_PATH,
} from './support/pet-editor'

test('check 2: a published listing appears in My Pets as available and in Browse', async ({
  page,
  user,
  openApp,
}) => {
  await openApp('/account', { user })
  await getButton(page, 'My Pets').click()
  await expect(getVisibleText(page, 'No pets listed yet')).toBeVisible()
  await getButton(page, 'List a pet').click()
  await fillListing(page, 'Oyen')
  await getButton(page, 'Publish').click()

  await expect(getVisibleText(page, 'Oyen is now listed for adoption')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Available' })).toBeVisible()
  await expect(getButton(page, /^Oyen/)).toBeVisible()
  await page.goto('/pets')
  await expect(getButton(page, /^Oyen/)).toBeVisible()
})

test('check 3: publishing a draft with no photo is blocked and names the photo', async ({
  page,
  user,
  openApp,
}) => {
  const { id } = await createDraft(user, { photoIds: [] })
  await openApp(`${PET_EDITOR_PATH}/${id}`, { user })
  await getButton(page, 'Publish').click()

  await expect(getVisibleText(page, 'Still needed to publish: a photo.')).toBeVisible()
  await expect(getVisibleText(page, 'Add at least one photo')).toBeVisible()
  expect(await fetchOwnListings(user)).toMatchObject([{ status: 'draft' }])
})

test('a blocked publish scrolls past the photos to the missing fields', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(PET_EDITOR_PATH, { user })
  await addPhotos(page, [64, 65, 66, 67, 68, 69, 70])
  await getButton(page, 'Publish').click()
  await expect(getVisibleText(page, '50 more characters to publish')).toBeInViewport()
})

test('an edit saves the optional fields and a new town', async ({ page, user, openApp }) => {
  const { id } = await publishListing(user)
  await openApp(`${PET_EDITOR_PATH}/${id}`, { user })
  await getButton(page, 'Add a key point').click()
  await page.getByRole('textbox', { name: 'Key point 1' }).fill('Good with children')
  await page.getByLabel('Town or area').fill('George T')
  await getButton(page, 'George Town, Penang').click()
  await page.getByLabel('Age in years').fill('1')
  await page.getByLabel('and months').fill('6')
  await page.getByRole('radio', { name: 'Female' }).click()
  await page.getByLabel('Vaccinated').getByRole('radio', { name: 'Yes' }).click()
  await page.getByRole('textbox', { name: 'Breed' }).fill('Siamese')
  await page.getByRole('checkbox', { name: 'Cream' }).click()
  await getButton(page, 'Increase Number of pets').click()
  await page.getByLabel('Adoption fee').fill('50.50')
  await getButton(page, 'Save changes').click()

  await expect
    .poll(() => fetchOwnListings(user))
    .toMatchObject([
      {
        ...GEORGE_TOWN,
        state: 'Pulau Pinang',
        summaryPoints: ['Good with children'],
        ageMonths: 18,
        gender: 'female',
        vaccinated: true,
        spayed: null,
        breed: 'Siamese',
        colours: ['cream'],
        groupSize: 2,
        feeSen: 5050,
      },
    ])
})

test('photos are saved in the order that the user arranged', async ({ page, user, openApp }) => {
  await openApp(PET_EDITOR_PATH, { user })
  await addPhotos(page, [100, 200, 300])
  await getButton(page, 'Photo 3 of 3').click()
  await getButton(page, 'Use as cover').click()
  await getButton(page, 'Photo 2 of 3').click()
  await getButton(page, 'Remove photo').click()
  await getButton(page, 'Save draft').click()

  await expect
    .poll(() => fetchOwnListings(user))
    .toMatchObject([{ photos: [{ width: 300 }, { width: 200 }] }])
})

test('a HEIC photo that the browser cannot decode is sent as it is', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(PET_EDITOR_PATH, { user })
  await uploadFiles(page, 'Add photos', resolveFixturePath('solid.heic'))
  await expect(getButton(page, 'Photo 1 of 1').locator('img[src*="/media/"]')).toBeVisible()
})

test('a copy becomes a new draft with the same photos', async ({ page, user, openApp }) => {
  const { id, photoIds } = await publishListing(user)
  await openApp(`${PET_EDITOR_PATH}?copyOf=${id}`, { user })
  await getNameField(page).fill('Kopi')
  await getButton(page, 'Save draft').click()

  await expect
    .poll(() => fetchOwnListings(user))
    .toMatchObject([
      { name: 'Kopi', status: 'draft', photoIds },
      { name: 'Milo', status: 'available', photoIds },
    ])
})
