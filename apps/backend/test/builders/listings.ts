import type { ApiClient } from '@pulang/dev-backend/api-client'
import { listingsApi, type ListingFields } from '@pulang/shared/contracts/listings'
import type { LifecycleStatus } from '@pulang/shared/rules/listing-lifecycle'
import { uploadPhoto } from './photos'
import { PETALING_JAYA } from './points'

export const LISTING_DESCRIPTION = 'Found behind a kopitiam. Gentle, playful and litter trained.'

/** Creates a draft that is ready to publish. */
export async function createDraft(owner: ApiClient, fields: Partial<ListingFields> = {}) {
  const photoIds = fields.photoIds ?? [(await uploadPhoto(owner)).id]
  const defaults = { name: 'Milo', species: 'cat', description: LISTING_DESCRIPTION } as const
  const body = { ...defaults, ...PETALING_JAYA, photoIds, ...fields }
  return owner.call(listingsApi.createListing, { body })
}

export function changeListingStatus(owner: ApiClient, id: string, status: LifecycleStatus) {
  return owner.call(listingsApi.changeListingStatus, { params: { id }, body: { status } })
}

export async function publishListing(owner: ApiClient, fields: Partial<ListingFields> = {}) {
  const draft = await createDraft(owner, fields)
  return changeListingStatus(owner, draft.id, 'available')
}
