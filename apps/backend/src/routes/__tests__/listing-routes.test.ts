import { randomUUID } from 'node:crypto'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { changeListingStatus, createDraft, publishListing } from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'
import { PETALING_JAYA, SINGAPORE } from '../../../test/builders/points'
import { moveNorth } from '../../../test/builders/reports'
import { TOWNS } from '../../lib/geo/malaysia'

function getListing(client, id: string) {
  return client.call(listingsApi.getListing, { params: { id } })
}

function updateListing(client, id: string, body: object) {
  return client.call(listingsApi.updateListing, { params: { id }, body })
}

test('a draft may be empty', async ({ user }) => {
  const draft = await user.call(listingsApi.createListing, { body: {} })
  expect(draft).toMatchObject({ status: 'draft', name: '', photos: [] })
})

test('publishing without a photo names the photo', async ({ user }) => {
  const { id } = await createDraft(user, { photoIds: [] })
  await expect(changeListingStatus(user, id, 'available')).rejects.toMatchObject({
    status: 422,
    message: 'A published listing needs at least one photo.',
  })
})

test('an edit cannot make a published listing incomplete', async ({ user }) => {
  const { id } = await publishListing(user)
  const update = updateListing(user, id, { description: 'Short' })
  await expect(update).rejects.toMatchObject({ code: 'LISTING_INCOMPLETE' })
})

test('a draft is invisible to other users', async ({ user, stranger }) => {
  const { id } = await createDraft(user)
  await expect(getListing(stranger, id)).rejects.toMatchObject({ status: 404 })
})

test('only the owner can edit', async ({ user, stranger }) => {
  const { id } = await publishListing(user)
  await expect(updateListing(stranger, id, { name: 'Mine' })).rejects.toMatchObject({ status: 403 })
})

test("another user's photo cannot be attached", async ({ user, stranger }) => {
  const photoIds = [(await uploadPhoto(stranger)).id]
  await expect(createDraft(user, { photoIds })).rejects.toMatchObject({ code: 'PHOTO_NOT_OWNED' })
})

test('reordering photos changes the cover', async ({ user }) => {
  const [first, second] = [await uploadPhoto(user), await uploadPhoto(user)]
  const { id } = await createDraft(user, { photoIds: [first.id, second.id] })
  const listing = await updateListing(user, id, { photoIds: [second.id, first.id] })
  expect(listing).toMatchObject({
    cover: { key: second.key },
    photos: [{ id: second.id }, { id: first.id }],
  })
})

test('repeating a create returns the first listing', async ({ user }) => {
  const id = randomUUID()
  const first = await user.call(listingsApi.createListing, { body: { id, name: 'First' } })
  const second = await user.call(listingsApi.createListing, { body: { id, name: 'Second' } })
  expect(second).toEqual(first)
})

test("another account's listing id conflicts", async ({ user, stranger }) => {
  const { id } = await createDraft(user)
  const create = stranger.call(listingsApi.createListing, { body: { id } })
  await expect(create).rejects.toMatchObject({ status: 409 })
})

test('an edit based on an older version conflicts', async ({ user }) => {
  const { id, version } = await createDraft(user)
  await updateListing(user, id, { name: 'Oyen' })
  const update = updateListing(user, id, { name: 'Tompok', baseVersion: version })
  await expect(update).rejects.toMatchObject({ code: 'VERSION_CONFLICT' })
})

test('a retried edit does not conflict with itself', async ({ user }) => {
  const { id, version } = await createDraft(user)
  const first = await updateListing(user, id, { name: 'Oyen', baseVersion: version })
  expect(await updateListing(user, id, { name: 'Oyen', baseVersion: version })).toEqual(first)
})

test('an adopted listing cannot become available again', async ({ user }) => {
  const { id } = await publishListing(user)
  await changeListingStatus(user, id, 'adopted')
  const change = changeListingStatus(user, id, 'available')
  await expect(change).rejects.toMatchObject({ code: 'INVALID_TRANSITION' })
})

test('a point outside Malaysia is rejected', async ({ user }) => {
  await expect(createDraft(user, SINGAPORE)).rejects.toMatchObject({ code: 'OUTSIDE_MALAYSIA' })
})

test("the location defaults to the capital of the account's state", async ({ server }) => {
  const user = await server.createUser({ state: 'Sarawak' })
  const draft = await user.call(listingsApi.createListing, { body: {} })
  expect(draft).toMatchObject({ state: 'Sarawak', city: 'Kuching', lat: 1.55 })
})

test('changing the town moves the point', async ({ user }) => {
  const { id } = await createDraft(user)
  const listing = await updateListing(user, id, { state: 'Perak', city: 'Ipoh' })
  expect(listing).toMatchObject({ lat: 4.5841, lng: 101.0829 })
})

test('moving the exact point within its cell changes no public field', async ({ server, user }) => {
  const { id } = await publishListing(user)
  const before = await getListing(server.visitor, id)
  await updateListing(user, id, { lat: PETALING_JAYA.lat - 0.004, lng: PETALING_JAYA.lng - 0.009 })
  expect(await getListing(server.visitor, id)).toEqual(before)
})

test('the age advances with time', async () => {
  const server = await startIsolatedServer()
  const { id } = await publishListing(await server.createUser(), { ageMonths: 2 })
  server.clock.advance({ days: 95 })
  expect((await getListing(server.visitor, id)).ageMonths).toBe(5)
})

test('own listings are counted by status, without deleted ones', async ({ user }) => {
  await createDraft(user)
  await publishListing(user)
  const { id } = await publishListing(user)
  await user.call(listingsApi.deleteListing, { params: { id } })
  expect(await user.call(listingsApi.countOwnListings, { query: {} })).toEqual({
    draft: 1,
    available: 1,
  })
})

test('own listings are paged, newest first', async ({ user }) => {
  for (const name of ['A', 'B', 'C']) await createDraft(user, { name })
  const first = await user.call(listingsApi.listOwnListings, { query: { limit: 2 } })
  const query = { limit: 2, cursor: first.nextCursor }
  const second = await user.call(listingsApi.listOwnListings, { query })
  expect([...first.data, ...second.data].map(({ name }) => name)).toEqual(['C', 'B', 'A'])
})

test("clearing the exact point moves a listing to its town's centre", async ({ user }) => {
  const { id, state, city } = await createDraft(user, moveNorth(PETALING_JAYA, 0.2))

  const listing = await user.call(listingsApi.updateListing, {
    params: { id },
    body: { state, city, lat: null, lng: null },
  })

  expect(TOWNS).toContainEqual({ state, city, lat: listing.lat, lng: listing.lng })
})
