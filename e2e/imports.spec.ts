import type { Page } from '@playwright/test'
import { buildPetsCsv, importPet } from '@pulang/backend/test/builders/imports'
import { insertDrafts } from '@pulang/backend/test/builders/listings'
import { createSolidImage } from '@pulang/backend/test/builders/photos'
import { downloadFile, getButton, getVisibleText, uploadFiles } from './support/actions'
import { expect, test } from './support/fixtures'

function chooseCsv(page: Page, csv: string) {
  const file = { name: 'pets.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) }
  return uploadFiles(page, 'Choose a file', file)
}

test('a shelter imports 300 animals, adds photos, publishes them and re-imports a changed file', async ({
  page,
  user,
  openApp,
}) => {
  test.slow()
  const animals = Array<Record<string, string>>(300).fill({})
  const buffer = await createSolidImage().jpeg().toBuffer()
  const photos = animals.map((_animal, index) => ({
    name: `C${index + 1}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }))
  await openApp('/my-pets', { user })

  await test.step('import', async () => {
    await getButton(page, 'Import or export a spreadsheet').click()
    await chooseCsv(page, buildPetsCsv(animals))
    await getButton(page, 'Import 300 pets').click()
    await expect(getVisibleText(page, '300 new drafts')).toBeVisible()
  })

  await test.step('add photos', async () => {
    await getButton(page, 'Add photos in bulk').click()
    await uploadFiles(page, 'Choose photos', photos)
    await getButton(page, 'Add 300 photos').click()
    await expect(getVisibleText(page, '300 of 300 photos added')).toBeVisible({ timeout: 240_000 })
  })

  await test.step('publish', async () => {
    await getButton(page, 'Go to My Pets').click()
    await getButton(page, 'Select').click()
    await getButton(page, 'Select all').click()
    await getButton(page, 'Publish').click()
    await getButton(page, 'Publish 300 pets').click()
    await expect(page.getByRole('radio', { name: 'Available 300' })).toBeVisible()
  })

  await test.step('re-import', async () => {
    await page.goto('/import')
    await chooseCsv(page, buildPetsCsv([{ fee: 'RM80' }, ...animals]))
    await expect(getVisibleText(page, 'Changes: Adoption fee')).toBeVisible()
    await getButton(page, 'Import 301 pets').click()
    await expect(getVisibleText(page, '1 new draft · 1 changed · 299 unchanged')).toBeVisible()
    await getButton(page, 'Go to My Pets').click()
    await expect(page.getByRole('radio', { name: 'All 301' })).toBeVisible()
  })
})

test('a file with unknown headers and bare ages imports after remapping', async ({
  page,
  user,
  openApp,
}) => {
  await openApp('/import', { user })
  await chooseCsv(page, 'Panggilan;Tua\nTam;3')
  await getButton(page, 'Choose columns').click()
  await getButton(page, 'Name: Not in my file').click()
  await page.getByRole('radio', { name: 'Panggilan' }).click()
  await getButton(page, 'Age: Not in my file').click()
  await page.getByRole('radio', { name: 'Tua' }).click()
  await getButton(page, 'Use these columns').click()
  await expect(getVisibleText(page, /is “3” months or years/)).toBeVisible()

  await page.getByRole('radio', { name: 'Years' }).click()
  await expect(getVisibleText(page, /^3 years/)).toBeVisible()
})

test('a downloaded export previews as unchanged', async ({ page, user, openApp }) => {
  await importPet(user)
  await openApp('/import', { user })
  const download = await downloadFile(page, /^Export my pets/)
  await uploadFiles(page, 'Choose a file', await download.path())
  await expect(page.getByRole('radio', { name: 'Unchanged 1' })).toBeVisible()
})

test('an export of 5,001 pets has a second part with one pet', async ({
  page,
  server,
  user,
  openApp,
}) => {
  await insertDrafts(server, user, 5001)
  await openApp('/import', { user })
  const download = await downloadFile(page, /^Export my pets \(part 2 of 2\)/)
  await uploadFiles(page, 'Choose a file', await download.path())
  await expect(page.getByRole('radio', { name: 'All 1', exact: true })).toBeVisible()
})
