import { blocksApi } from '@pulang/shared/contracts/blocks'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { test as apiTest } from '../../../test/api-test'
import { startConversation } from '../../../test/builders/chat'
import { publishListing } from '../../../test/builders/listings'

/** `listing` belongs to `user`, and `stranger` has enquired about it. */
const test = apiTest.extend({
  listing: async ({ user, stranger }, use) => {
    const listing = await publishListing(user)
    await startConversation(stranger, listing)
    await use(listing)
  },
})

function markAdopted(owner, { id }, adopterId?: string) {
  const body = { status: 'adopted', adopterId }
  return owner.call(listingsApi.changeListingStatus, { params: { id }, body })
}

function listEnquirers(client, { id }, query = {}) {
  return client.call(listingsApi.listEnquirers, { params: { id }, query })
}

async function listNotifications(client) {
  return (await client.call(notificationsApi.listNotifications, { query: {} })).data
}

function blockUser(blocker, { id }) {
  return blocker.call(blocksApi.blockUser, { body: { userId: id } })
}

test('enquirers are paged, latest message first', async ({ server, user, stranger, listing }) => {
  const latestEnquirer = await server.createUser()
  await startConversation(latestEnquirer, listing)
  const first = await listEnquirers(user, listing, { limit: 1 })
  const second = await listEnquirers(user, listing, { limit: 1, cursor: first.nextCursor })
  expect([...first.data, ...second.data]).toMatchObject([
    { id: latestEnquirer.id },
    { id: stranger.id },
  ])
})

test('only the owner can list the enquirers', async ({ stranger, listing }) => {
  await expect(listEnquirers(stranger, listing)).rejects.toMatchObject({ status: 403 })
})

test('an enquirer whom the owner blocked is not listed', async ({ user, stranger, listing }) => {
  await blockUser(user, stranger)
  expect((await listEnquirers(user, listing)).data).toEqual([])
})

test('the adopter is offered a showcase profile', async ({ user, stranger, listing }) => {
  await markAdopted(user, listing, stranger.id)
  expect(await listNotifications(stranger)).toMatchObject([
    { title: 'Milo is going home with you', path: `/showcases/adopted/${listing.id}` },
  ])
})

test('another enquirer is told in their own language', async ({
  server,
  user,
  stranger,
  listing,
}) => {
  const enquirer = await server.createUser({ locale: 'ms' })
  await startConversation(enquirer, listing)
  await markAdopted(user, listing, stranger.id)
  expect(await listNotifications(enquirer)).toMatchObject([
    { title: 'Milo sudah ada keluarga', path: '/pets?species=cat' },
  ])
})

test('concurrent and repeated requests send one push', async ({
  server,
  user,
  stranger,
  listing,
}) => {
  await Promise.all([markAdopted(user, listing), markAdopted(user, listing)])
  await markAdopted(user, listing, stranger.id)
  await server.waitForJobs()
  expect(stranger.listPushes()).toMatchObject([{ title: 'Milo has found a home' }])
})

test('an enquirer who blocked the owner is not told', async ({ user, stranger, listing }) => {
  await blockUser(stranger, user)
  await markAdopted(user, listing)
  expect(await listNotifications(stranger)).toEqual([])
})

test('the adopter must be an enquirer', async ({ server, user, listing }) => {
  const outsider = await server.createUser()
  await expect(markAdopted(user, listing, outsider.id)).rejects.toMatchObject({
    code: 'ADOPTER_NOT_ENQUIRER',
  })
})

test('adopterId is rejected with any other status', async ({ user, stranger, listing }) => {
  const request = user.call(listingsApi.changeListingStatus, {
    params: { id: listing.id },
    body: { status: 'reserved', adopterId: stranger.id },
  })
  await expect(request).rejects.toMatchObject({ code: 'VALIDATION_FAILED' })
})

test('the public listing does not reveal the adopter', async ({
  server,
  user,
  stranger,
  listing,
}) => {
  await markAdopted(user, listing, stranger.id)
  const response = await server.visitor.call(listingsApi.getListing, { params: listing })
  expect(JSON.stringify(response)).not.toContain(stranger.id)
})

test('erasing the adopter keeps the listing', async ({ server, user, stranger, listing }) => {
  await markAdopted(user, listing, stranger.id)
  await server.database.execute(sql`DELETE FROM users WHERE id = ${stranger.id}`)
  const response = await user.call(listingsApi.getListing, { params: listing })
  expect(response.status).toBe('adopted')
})
