import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { importsApi } from '@pulang/shared/contracts/imports'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { describe, expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { startConversation } from '../../../test/builders/chat'
import {
  changeListingStatus,
  createDraft,
  hideListing,
  insertDrafts,
  publishListing,
} from '../../../test/builders/listings'
import { createReport } from '../../../test/builders/reports'

const ALL_LISTINGS = { filters: {}, excludedIds: [] }

async function listOwnListings(owner, query = {}) {
  return (await owner.call(listingsApi.listOwnListings, { query })).data
}

async function listNames(owner, query = {}) {
  return (await listOwnListings(owner, query)).map(({ name }) => name)
}

function countOwnListings(owner, query = {}) {
  return owner.call(listingsApi.countOwnListings, { query })
}

function changeStatuses(owner, status: string, selection: object = ALL_LISTINGS) {
  return owner.call(listingsApi.changeListingStatuses, { body: { status, selection } })
}

describe('list', () => {
  test('paging visits each status group in order', async ({ server, user }) => {
    await createDraft(user, { name: 'Draft' })
    await publishListing(user, { name: 'Available' })
    await hideListing(server, (await publishListing(user, { name: 'Hidden' })).id)
    await changeListingStatus(user, (await createDraft(user, { name: 'Archived' })).id, 'archived')

    const names: string[] = []
    let cursor: string | undefined
    do {
      const page = await user.call(listingsApi.listOwnListings, { query: { limit: 1, cursor } })
      names.push(...page.data.map(({ name }) => name))
      cursor = page.nextCursor ?? undefined
    } while (cursor)
    expect(names).toEqual(['Hidden', 'Draft', 'Available', 'Archived'])
  })

  test('a draft names its missing requirements', async ({ user }) => {
    await createDraft(user, { photoIds: [], description: '猫'.repeat(49) })
    const [draft] = await listOwnListings(user)
    expect(draft.missingRequirements).toEqual(['photo', 'description'])
  })

  test('enquiries and favourites are counted per pet', async ({ user, stranger }) => {
    const enquiredListing = await publishListing(user)
    const favouriteListing = await publishListing(user)
    await startConversation(stranger, enquiredListing)
    await stranger.call(favouritesApi.addFavourite, { body: { listingId: favouriteListing.id } })
    expect(await listOwnListings(user)).toMatchObject([
      { id: favouriteListing.id, enquiryCount: 0, favouriteCount: 1 },
      { id: enquiredListing.id, enquiryCount: 1, favouriteCount: 0 },
    ])
  })

  test.for(['OY', 'yen', 'siamese', 'arnab'])(
    'search for %s finds a draft',
    async (q, { user }) => {
      await createDraft(user, { name: 'Oyen', species: 'rabbit', breed: 'Siamese', photoIds: [] })
      await createDraft(user, { name: 'Milo', photoIds: [] })
      expect(await listNames(user, { q })).toEqual(['Oyen'])
    },
  )

  test("search finds an imported pet by the lister's own code", async ({ user }) => {
    const file = new File(['code,name\nTT-104,Oyen\nTT-205,Milo\n'], 'pets.csv')
    await user.call(importsApi.importListings, { query: {}, body: {}, file })
    expect(await listNames(user, { q: 'tt-104' })).toEqual(['Oyen'])
  })

  test('search treats wildcard characters as text', async ({ user }) => {
    await createDraft(user, { photoIds: [] })
    expect(await listNames(user, { q: '%' })).toEqual([])
  })

  test('counts are limited to the search text', async ({ user }) => {
    await publishListing(user, { name: 'Oyen' })
    await createDraft(user, { name: 'Milo', photoIds: [] })
    expect(await countOwnListings(user, { q: 'oyen' })).toEqual({ available: 1 })
  })
})

describe('bulk status change', () => {
  test('one call publishes 5,000 drafts', async () => {
    const server = await startIsolatedServer()
    const user = await server.createUser()
    await insertDrafts(server, user, 5000)
    expect(await changeStatuses(user, 'available')).toMatchObject({ changedCount: 5000 })
    expect(await countOwnListings(user)).toEqual({ available: 5000 })
  })

  test('incomplete drafts are reported and stay drafts', async ({ user }) => {
    await createDraft(user)
    const { id } = await createDraft(user, { name: 'Kaya', photoIds: [] })
    expect(await changeStatuses(user, 'available')).toEqual({
      changedCount: 1,
      skippedCount: 0,
      incompleteCount: 1,
      missingCounts: { photo: 1 },
      incompleteDrafts: [{ id, name: 'Kaya', missingRequirements: ['photo'] }],
    })
    expect(await countOwnListings(user)).toEqual({ available: 1, draft: 1 })
  })

  test('a filter selection omits excluded and unmatched listings', async ({ user }) => {
    await createDraft(user, { name: 'Oyen One' })
    await createDraft(user, { name: 'Milo' })
    const { id } = await createDraft(user, { name: 'Oyen Two' })
    await changeStatuses(user, 'available', { filters: { q: 'oyen' }, excludedIds: [id] })
    expect(await listNames(user, { status: 'available' })).toEqual(['Oyen One'])
  })

  test('publishing leaves a reserved pet reserved', async ({ user }) => {
    await changeListingStatus(user, (await publishListing(user)).id, 'reserved')
    await changeStatuses(user, 'available')
    expect(await countOwnListings(user)).toEqual({ reserved: 1 })
  })

  test('a hidden listing is skipped', async ({ server, user }) => {
    await hideListing(server, (await publishListing(user)).id)
    const result = await changeStatuses(user, 'archived')
    expect(result).toMatchObject({ changedCount: 0, skippedCount: 1 })
  })

  test("another user's ids are ignored", async ({ user, stranger }) => {
    const { id } = await publishListing(user)
    await changeStatuses(stranger, 'archived', { ids: [id] })
    expect(await countOwnListings(user)).toEqual({ available: 1 })
  })

  test('concurrent calls change each listing once', async ({ server, user }) => {
    await insertDrafts(server, user, 50)
    const [first, second] = await Promise.all([
      changeStatuses(user, 'available'),
      changeStatuses(user, 'available'),
    ])
    expect(first.changedCount + second.changedCount).toBe(50)
  })

  test.for([
    ['available', 'public'],
    ['archived', 'private'],
  ])('status %s makes the photos %s', async ([status, expectedCaching], { user }) => {
    const { photos } = await (status === 'archived' ? publishListing : createDraft)(user)
    await changeStatuses(user, status)
    const response = await fetch(photos[0].url)
    expect(response.headers.get('cache-control')).toContain(expectedCaching)
  })

  test('publishing alerts the owner of a similar lost pet', async ({ server, user, stranger }) => {
    const appearance = { species: 'bird', gender: 'male', colours: ['grey', 'white'] }
    await createReport(stranger, appearance)
    await createDraft(user, appearance)
    await server.waitForJobs()
    await changeStatuses(user, 'available')
    await server.waitForJobs()
    expect(stranger.listPushes()).toHaveLength(1)
  })

  test('a misspelled filter is rejected instead of selecting everything', async ({ user }) => {
    const selection = { filters: { statuses: 'draft' }, excludedIds: [] }
    await expect(changeStatuses(user, 'archived', selection)).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
    })
  })
})
