import type { ApiClient } from '@pulang/dev-backend/api-client'
import { assistantApi, type DescriptionRequest } from '@pulang/shared/contracts/assistant'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { showcasesApi, type NewShowcase } from '@pulang/shared/contracts/showcases'
import { DAILY_AI_CALL_LIMIT } from '@pulang/shared/rules/assistant'
import sharp, { type Sharp } from 'sharp'
import { startConversation } from './chat'
import { publishListing } from './listings'
import { resolveFixturePath, uploadPhoto } from './photos'

type ImageEdit = (image: Sharp) => Sharp

export const darkenImage: ImageEdit = (image) => image.linear(0.35)

/** Surrounds the photo with a plain wall, as if it were taken from further away. */
export const zoomImageOut: ImageEdit = (image) =>
  image.extend({ top: 300, bottom: 300, left: 400, right: 400, background: '#b8b0a4' })

export function renderCatPhoto(editImage: ImageEdit = (image) => image) {
  return editImage(sharp(resolveFixturePath('cat.jpg')))
    .jpeg({ quality: 92 })
    .toBuffer()
}

export async function uploadCatPhoto(client: ApiClient, editImage?: ImageEdit) {
  return uploadPhoto(client, await renderCatPhoto(editImage))
}

export function writeDescription(client: ApiClient, request: Partial<DescriptionRequest> = {}) {
  return client.call(assistantApi.writeDescription, { body: { keywords: 'playful', ...request } })
}

export async function getRemainingQuota(client: ApiClient) {
  return (await client.call(assistantApi.getQuota)).remaining
}

export async function exhaustQuota(client: ApiClient) {
  await Promise.all(Array.from({ length: DAILY_AI_CALL_LIMIT }, () => writeDescription(client)))
}

/** Returns a listing that records `adopter` as the enquirer who adopted it. */
export async function createAdoption(lister: ApiClient, adopter: ApiClient & { id: string }) {
  const listing = await publishListing(lister, { breed: 'Siamese', ageMonths: 5 })
  await startConversation(adopter, listing)
  const body = { status: 'adopted', adopterId: adopter.id } as const
  return lister.call(listingsApi.changeListingStatus, { params: { id: listing.id }, body })
}

export function createShowcase(owner: ApiClient, fields: Partial<NewShowcase> = {}) {
  const body = { name: 'Kaya', species: 'cat', ...fields } as const
  return owner.call(showcasesApi.createShowcase, { body })
}

export async function createPublicShowcase(owner: ApiClient, fields: Partial<NewShowcase> = {}) {
  const photo = await uploadPhoto(owner)
  return createShowcase(owner, { isPublic: true, photoIds: [photo.id], ...fields })
}
