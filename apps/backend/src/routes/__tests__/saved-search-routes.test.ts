import { randomUUID } from 'node:crypto'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { MAX_SAVED_SEARCH_COUNT, savedSearchesApi } from '@pulang/shared/contracts/saved-searches'
import { describe, expect } from 'vitest'
import { test } from '../../../test/api-test'
import { hideListing, insertDrafts, publishListing } from '../../../test/builders/listings'
import { getNextMalaysiaMidnight } from '../../lib/malaysia-date'

function saveSearch(client, filters: object, id?: string) {
  return client.call(savedSearchesApi.createSavedSearch, { body: { id, filters } })
}

function listSearches(client) {
  return client.call(savedSearchesApi.listSavedSearches)
}

test('saving the same filters again returns the first search', async ({ user }) => {
  const first = await saveSearch(user, { species: 'cat', vaccinated: true })
  const second = await saveSearch(user, { vaccinated: true, species: 'cat' })
  expect(second.id).toBe(first.id)
})

test("another account's search id gives a conflict", async ({ user, stranger }) => {
  const id = randomUUID()
  await saveSearch(user, {}, id)
  await expect(saveSearch(stranger, {}, id)).rejects.toMatchObject({ status: 409 })
})

test('concurrent saves cannot exceed the limit', async ({ user }) => {
  await Promise.allSettled(
    Array.from({ length: MAX_SAVED_SEARCH_COUNT + 3 }, (_unused, index) =>
      saveSearch(user, { q: `search ${index}` }),
    ),
  )
  expect(await listSearches(user)).toHaveLength(MAX_SAVED_SEARCH_COUNT)
})

test('only its owner can delete a search', async ({ user, stranger }) => {
  const { id } = await saveSearch(user, {})
  await stranger.call(savedSearchesApi.deleteSavedSearch, { params: { id } })
  expect(await listSearches(user)).toHaveLength(1)
  await user.call(savedSearchesApi.deleteSavedSearch, { params: { id } })
  expect(await listSearches(user)).toEqual([])
})

test('newCount counts visible matches that others published later', async ({
  server,
  user,
  stranger,
}) => {
  await publishListing(stranger, { species: 'dog' })
  await saveSearch(user, { species: 'dog' })
  await publishListing(stranger, { species: 'dog' })
  await publishListing(stranger, { species: 'cat' })
  await publishListing(user, { species: 'dog' })
  await hideListing(server, (await publishListing(stranger, { species: 'dog' })).id)
  expect(await listSearches(user)).toMatchObject([{ newCount: 1 }])
})

test('viewing a search resets newCount', async ({ user, stranger }) => {
  const { id } = await saveSearch(user, {})
  await publishListing(stranger)
  await user.call(savedSearchesApi.markSavedSearchViewed, { params: { id } })
  expect(await listSearches(user)).toMatchObject([{ newCount: 0 }])
})

describe('digest', () => {
  async function runDigestsAfter(server, hours: number) {
    server.clock.advance({ hours })
    await server.runScheduledJob('send_search_digests')
  }

  function advanceToMalaysiaMidnight({ clock }) {
    const now = clock.now()
    clock.advance({ seconds: (getNextMalaysiaMidnight(now) - now) / 1000 })
  }

  test('300 pets that match two searches give one push', async ({ server, user, stranger }) => {
    await saveSearch(user, { species: 'cat' })
    await saveSearch(user, { q: 'kucing' })
    await insertDrafts(server, stranger, 300)
    await stranger.call(listingsApi.changeListingStatuses, {
      body: { status: 'available', selection: { filters: {}, excludedIds: [] } },
    })
    await runDigestsAfter(server, 1)
    expect(user.listPushes()).toMatchObject([{ title: '300 new pets match your searches' }])
  })

  test('a match after the digest waits for the next Malaysian day', async ({
    server,
    user,
    stranger,
  }) => {
    advanceToMalaysiaMidnight(server)
    await saveSearch(user, {})
    await publishListing(stranger)
    await runDigestsAfter(server, 1)
    await publishListing(stranger)
    await runDigestsAfter(server, 22)
    expect(user.listPushes()).toHaveLength(1)
    await runDigestsAfter(server, 2)
    expect(user.listPushes()).toHaveLength(2)
  })

  test('a pet is announced once', async ({ server, user, stranger }) => {
    await saveSearch(user, {})
    await publishListing(stranger)
    await Promise.all([runDigestsAfter(server, 1), runDigestsAfter(server, 0)])
    await runDigestsAfter(server, 24)
    expect(user.listPushes()).toMatchObject([{ title: 'A new pet matches your search' }])
  })

  test('matches that the user has viewed give no push', async ({ server, user, stranger }) => {
    const { id } = await saveSearch(user, {})
    await publishListing(stranger)
    await user.call(savedSearchesApi.markSavedSearchViewed, { params: { id } })
    await runDigestsAfter(server, 1)
    expect(user.listPushes()).toEqual([])
  })
})
