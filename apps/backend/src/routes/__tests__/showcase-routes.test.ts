import { randomUUID } from 'node:crypto'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { test } from '../../../test/api-test'
import { createAdoption, createShowcase } from '../../../test/builders/assistant'
import { hideListing } from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'

function getShowcase(client, id: string) {
  return client.call(showcasesApi.getShowcase, { params: { id } })
}

function updateShowcase(client, id: string, body: object) {
  return client.call(showcasesApi.updateShowcase, { params: { id }, body })
}

test('a profile is private by default', async ({ user, stranger }) => {
  const { id, shareUrl } = await createShowcase(user)
  await expect(getShowcase(stranger, id)).rejects.toMatchObject({ status: 404 })
  expect((await fetch(shareUrl)).status).toBe(404)
})

test('a public profile has a share page with escaped text', async ({ user }) => {
  const fields = { isPublic: true, story: '<b>Loves</b> boxes', birthday: '2023-03-14' }
  const page = await (await fetch((await createShowcase(user, fields)).shareUrl)).text()
  expect(page).toContain('<meta property="og:title" content="Meet Kaya"')
  expect(page).toContain('Born 14 March 2023')
  expect(page).not.toContain('<b>')
})

test('making a profile private removes its share page', async ({ user }) => {
  const { id, shareUrl } = await createShowcase(user, { isPublic: true })
  await updateShowcase(user, id, { isPublic: false })
  expect((await fetch(shareUrl)).status).toBe(404)
})

test('photos may enter shared caches only once the profile is public', async ({ user }) => {
  const photo = await uploadPhoto(user)
  const { id } = await createShowcase(user, { photoIds: [photo.id] })
  expect((await fetch(photo.url)).headers.get('cache-control')).toMatch(/^private/)
  await updateShowcase(user, id, { isPublic: true })
  expect((await fetch(photo.url)).headers.get('cache-control')).toMatch(/^public/)
})

test('repeating a create returns the first profile', async ({ user }) => {
  const id = randomUUID()
  const showcase = await createShowcase(user, { id })
  expect(await createShowcase(user, { id, name: 'Other' })).toEqual(showcase)
})

test("another user's profile id is a conflict", async ({ user, stranger }) => {
  const { id } = await createShowcase(user)
  await expect(createShowcase(stranger, { id })).rejects.toMatchObject({ code: 'ID_CONFLICT' })
})

test("another user's photo is refused", async ({ user, stranger }) => {
  const photoIds = [(await uploadPhoto(stranger)).id]
  await expect(createShowcase(user, { photoIds })).rejects.toMatchObject({ status: 403 })
})

test('only the owner can edit or delete a profile', async ({ user, stranger }) => {
  const { id } = await createShowcase(user, { isPublic: true })
  await expect(updateShowcase(stranger, id, { name: 'X' })).rejects.toMatchObject({ status: 403 })
  const deletion = stranger.call(showcasesApi.deleteShowcase, { params: { id } })
  await expect(deletion).rejects.toMatchObject({ status: 403 })
})

test.for(['2999-01-01', '2023-02-30', '0000-01-01'])(
  'the birthday %s is refused',
  async (birthday, { user }) => {
    await expect(createShowcase(user, { birthday })).rejects.toMatchObject({ status: 400 })
  },
)

test('an edit based on an older version is a conflict', async ({ user }) => {
  const { id, version: baseVersion } = await createShowcase(user)
  await updateShowcase(user, id, { story: 'First', baseVersion })
  const staleEdit = updateShowcase(user, id, { story: 'Second', baseVersion })
  await expect(staleEdit).rejects.toMatchObject({ code: 'VERSION_CONFLICT' })
})

test('a change of visibility keeps the version', async ({ user }) => {
  const { id, version } = await createShowcase(user)
  expect(await updateShowcase(user, id, { isPublic: true })).toMatchObject({ version })
})

test('a deleted profile leaves the list', async ({ user }) => {
  const { id } = await createShowcase(user)
  await user.call(showcasesApi.deleteShowcase, { params: { id } })
  expect(await user.call(showcasesApi.listOwnShowcases)).toEqual([])
})

test('concurrent creates stop at 50 profiles', async ({ user }) => {
  await Promise.allSettled(Array.from({ length: 53 }, () => createShowcase(user)))
  expect(await user.call(showcasesApi.listOwnShowcases)).toHaveLength(50)
})

describe('an adopted listing', () => {
  function acceptOffer(client, id: string) {
    return client.call(showcasesApi.acceptShowcaseOffer, { params: { id } })
  }

  test('becomes a private profile of the adopter', async ({ server, user }) => {
    const listing = await createAdoption(await server.createUser(), user)
    expect(await acceptOffer(user, listing.id)).toMatchObject({
      ownerId: user.id,
      name: 'Milo',
      breed: 'Siamese',
      birthday: expect.any(String),
      isPublic: false,
    })
  })

  test("gives photos that outlive the lister's account", async ({ server, user }) => {
    const listing = await createAdoption(await server.createUser(), user)
    const { photos } = await acceptOffer(user, listing.id)
    await server.database.execute(sql`DELETE FROM users WHERE id = ${listing.ownerId}`)
    expect((await fetch(photos[0].url)).status).toBe(200)
  })

  test('gives one profile for concurrent requests', async ({ server, user }) => {
    const listing = await createAdoption(await server.createUser(), user)
    await Promise.all([acceptOffer(user, listing.id), acceptOffer(user, listing.id)])
    expect(await user.call(showcasesApi.listOwnShowcases)).toHaveLength(1)
  })

  test('is refused to anyone but the adopter', async ({ server, user, stranger }) => {
    const listing = await createAdoption(await server.createUser(), user)
    await expect(acceptOffer(stranger, listing.id)).rejects.toMatchObject({ status: 404 })
  })

  test('is refused while hidden', async ({ server, user }) => {
    const { id } = await createAdoption(await server.createUser(), user)
    await hideListing(server, id)
    await expect(acceptOffer(user, id)).rejects.toMatchObject({ status: 404 })
  })
})
