import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { listersApi } from '@pulang/shared/contracts/listers'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { expect } from 'vitest'
import { startConversation } from '../../../test/builders/chat'
import { publishListing } from '../../../test/builders/listings'
import { GEORGE_TOWN, PETALING_JAYA } from '../../../test/builders/points'
import { createReport } from '../../../test/builders/reports'
import { hideItem } from '../../../test/builders/trust'
import { test } from '../../../test/trust-test'
import { LINK_PREVIEW } from '../../lib/photos/encode-photo'

test.for([
  ['Browse', {}],
  ['Browse by distance', { sort: 'nearest', ...PETALING_JAYA }],
  ['search', { q: 'Milo' }],
] as const)('a hidden listing leaves %s', async ([, query], { server, user, moderator }) => {
  const listing = await publishListing(user)
  const listIds = async () =>
    (await server.visitor.call(listingsApi.browseListings, { query })).data.map(({ id }) => id)
  expect(await listIds()).toContain(listing.id)
  await hideItem(moderator, listing)
  expect(await listIds()).not.toContain(listing.id)
})

test("a hidden listing leaves a report's matches", async ({ user, stranger, moderator }) => {
  const { id } = await createReport(stranger, GEORGE_TOWN)
  const listing = await publishListing(user, GEORGE_TOWN)
  const listMatches = () => stranger.call(reportsApi.listMatches, { params: { id } })
  expect(JSON.stringify(await listMatches())).toContain(listing.id)
  await hideItem(moderator, listing)
  expect(JSON.stringify(await listMatches())).not.toContain(listing.id)
})

test("a hidden listing leaves the lister's page", async ({ server, user, moderator }) => {
  const visibleListing = await publishListing(user)
  await hideItem(moderator, await publishListing(user))
  const { data } = await server.visitor.call(listersApi.listListerListings, {
    params: { id: user.id },
    query: {},
  })
  expect(data).toMatchObject([{ id: visibleListing.id }])
})

test('a hidden listing has no share page', async ({ user, moderator }) => {
  const listing = await publishListing(user)
  await hideItem(moderator, listing)
  expect((await fetch(listing.shareUrl)).status).toBe(404)
})

test("no size of a hidden listing's photo is served", async ({ server, user, moderator }) => {
  const listing = await publishListing(user)
  await hideItem(moderator, listing)
  for (const fileName of [...Object.values(PHOTO_FILE_NAMES), LINK_PREVIEW.fileName]) {
    const response = await fetch(`${server.url}/media/${listing.cover?.key}/${fileName}`)
    expect(response.status).toBe(404)
  }
})

test('Favourites shows a hidden listing without content', async ({ user, stranger, moderator }) => {
  const listing = await publishListing(user, { breed: 'Persian' })
  await stranger.call(favouritesApi.addFavourite, { body: { listingId: listing.id } })
  await hideItem(moderator, listing)
  const { data } = await stranger.call(favouritesApi.listFavourites, { query: {} })
  expect(data).toMatchObject([{ status: 'hidden', cover: null }])
  expect(JSON.stringify(data)).not.toMatch(/Milo|Persian|Petaling/)
})

test("a chat's header shows a hidden listing without content", async ({
  user,
  stranger,
  moderator,
}) => {
  const listing = await publishListing(user)
  const { id } = await startConversation(stranger, listing)
  await hideItem(moderator, listing)
  const { subject } = await stranger.call(conversationsApi.getConversation, { params: { id } })
  expect(subject).toEqual({ status: 'unavailable', name: '', cover: null })
})
