import { randomUUID } from 'node:crypto'
import type { ApiClient } from '@pulang/dev-backend/api-client'
import {
  EMPTY_LISTING_FIELDS,
  listingsApi,
  type ListingFields,
} from '@pulang/shared/contracts/listings'
import type { LifecycleStatus } from '@pulang/shared/rules/listing-lifecycle'
import sql from 'sql-template-tag'
import { insertListings } from '../../src/db/listings'
import { buildListingRecord } from '../../src/lib/listings/listing-record'
import type { TestServer, TestUser } from '../test-server'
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

/** Inserts many ready drafts in one statement. They share one photo. */
export async function insertDrafts(server: TestServer, owner: TestUser, draftCount: number) {
  const fields = {
    ...EMPTY_LISTING_FIELDS,
    ...PETALING_JAYA,
    species: 'cat',
    state: 'Selangor',
    description: LISTING_DESCRIPTION,
    photoIds: [(await uploadPhoto(owner)).id],
  } satisfies ListingFields
  const now = server.clock.now()
  const records = Array.from({ length: draftCount }, (_unused, index) =>
    buildListingRecord(randomUUID(), { ...fields, name: `Cat ${index + 1}` }, now),
  )
  await insertListings(server.database, owner.id, records, now)
}

export async function hideListing(server: TestServer, id: string) {
  await server.database.execute(sql`UPDATE listings SET is_hidden = true WHERE id = ${id}`)
}
