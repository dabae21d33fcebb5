import type { Page } from '@playwright/test'
import { LISTING_DESCRIPTION } from '@pulang/backend/test/builders/listings'
import { createSolidImage } from '@pulang/backend/test/builders/photos'
import type { ApiClient } from '@pulang/dev-backend/api-client'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { getButton, uploadFiles } from './actions'

export const PET_EDITOR_PATH = '/pet-editor'

export function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name', exact: true })
}

/** Adds one photo per width. Tests tell the photos apart by their widths. */
export async function addPhotos(page: Page, widths: number[]) {
  const files = widths.map(async (width) => ({
    name: `${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await createSolidImage(width).jpeg().toBuffer(),
  }))
  await uploadFiles(page, 'Add photos', await Promise.all(files))
  await getButton(page, `Photo ${widths.length} of ${widths.length}`).waitFor()
}

export async function fillListing(page: Page, name: string, photoWidths = [64]) {
  await addPhotos(page, photoWidths)
  await getNameField(page).fill(name)
  await page.getByRole('radio', { name: 'Cat' }).click()
  await page.getByRole('textbox', { name: 'Description' }).fill(LISTING_DESCRIPTION)
}

export async function fetchOwnListings(owner: ApiClient) {
  const { data } = await owner.call(listingsApi.listOwnListings, { query: {} })
  return Promise.all(data.map(({ id }) => owner.call(listingsApi.getListing, { params: { id } })))
}
