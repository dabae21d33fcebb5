import { listersApi } from '@pulang/shared/contracts/listers'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { test } from '../../../test/api-test'
import {
  changeListingStatus,
  createDraft,
  hideListing,
  publishListing,
} from '../../../test/builders/listings'

function getLister(server, { id }) {
  return server.visitor.call(listersApi.getLister, { params: { id } })
}

async function listPetNames(server, { id }) {
  const input = { params: { id }, query: {} }
  const { data } = await server.visitor.call(listersApi.listListerListings, input)
  return data.map(({ name }) => name)
}

test('a user who has published nothing has no page', async ({ server, user }) => {
  await createDraft(user)
  await expect(getLister(server, user)).rejects.toMatchObject({ status: 404 })
})

test('the page has the public profile and counts only', async ({ server, user }) => {
  const { publishedAt, lister } = await publishListing(user)
  await changeListingStatus(user, (await publishListing(user)).id, 'adopted')
  expect(await getLister(server, user)).toEqual({
    ...lister,
    availableCount: 1,
    adoptedCount: 1,
    firstPublishedAt: publishedAt,
    shareUrl: `${server.url}/share/listers/${user.id}`,
  })
})

test("only the lister's available pets are listed", async ({ server, user, stranger }) => {
  await publishListing(user, { name: 'Oyen' })
  await createDraft(user)
  await hideListing(server, (await publishListing(user)).id)
  await publishListing(stranger)
  expect(await listPetNames(server, user)).toEqual(['Oyen'])
})

test('a deletion request removes the page and its pets', async ({ server, user }) => {
  await publishListing(user)
  await server.database.execute(
    sql`UPDATE users SET deletion_requested_at = now() WHERE id = ${user.id}`,
  )
  await expect(getLister(server, user)).rejects.toMatchObject({ status: 404 })
  expect(await listPetNames(server, user)).toEqual([])
})

describe('share page', () => {
  function fetchSharePage(server, { id }, search = '') {
    return fetch(`${server.url}/share/listers/${id}${search}`)
  }

  test("it links to each pet's share page", async ({ server, user }) => {
    const { id } = await publishListing(user)
    const response = await fetchSharePage(server, user)
    expect(await response.text()).toContain(`href="/share/pets/${id}?locale=en"`)
  })

  test('"More pets" leads to the next page', async ({ server, user }) => {
    await publishListing(user, { name: 'Oldest' })
    await publishListing(user)
    const firstPage = await (await fetchSharePage(server, user, '?limit=1')).text()
    const [, cursor] = /cursor=([\w-]+)"/.exec(firstPage)
    const response = await fetchSharePage(server, user, `?cursor=${cursor}`)
    expect(await response.text()).toContain('Oldest')
  })

  test('markup in names stays text', async ({ server }) => {
    const owner = await server.createUser({ displayName: '<script>a</script>' })
    await publishListing(owner, { name: '<script>b</script>' })
    const response = await fetchSharePage(server, owner)
    expect(await response.text()).not.toContain('<script>')
  })

  test('it is not found for a user who has published nothing', async ({ server, user }) => {
    expect((await fetchSharePage(server, user)).status).toBe(404)
  })
})
