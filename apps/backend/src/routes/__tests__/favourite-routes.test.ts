import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { changeListingStatus, createDraft, publishListing } from '../../../test/builders/listings'

function addFavourite(client, listingId: string) {
  return client.call(favouritesApi.addFavourite, { body: { listingId } })
}

async function listFavourites(client) {
  return (await client.call(favouritesApi.listFavourites, { query: {} })).data
}

test('adding a favourite twice stores it once', async ({ user, stranger }) => {
  const { id } = await publishListing(stranger)
  await Promise.all([addFavourite(user, id), addFavourite(user, id)])
  expect(await user.call(favouritesApi.listFavouriteIds)).toEqual([id])
})

test('a favourite can be removed', async ({ user, stranger }) => {
  const { id } = await publishListing(stranger)
  await addFavourite(user, id)
  await user.call(favouritesApi.removeFavourite, { params: { listingId: id } })
  expect(await listFavourites(user)).toEqual([])
})

test('an adopted favourite stays listed with its status', async ({ user, stranger }) => {
  const { id } = await publishListing(stranger)
  await addFavourite(user, id)
  await changeListingStatus(stranger, id, 'adopted')
  expect(await listFavourites(user)).toMatchObject([{ name: 'Milo', status: 'adopted' }])
})

test('a deleted favourite keeps only its name', async ({ user, stranger }) => {
  const { id } = await publishListing(stranger)
  await addFavourite(user, id)
  await stranger.call(listingsApi.deleteListing, { params: { id } })
  expect(await listFavourites(user)).toMatchObject([
    { name: 'Milo', status: 'archived', cover: null, area: null },
  ])
})

test("another user's draft cannot be favourited", async ({ user, stranger }) => {
  const { id } = await createDraft(stranger)
  await expect(addFavourite(user, id)).rejects.toMatchObject({ status: 404 })
})
