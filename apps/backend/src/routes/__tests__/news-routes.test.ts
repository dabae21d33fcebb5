import { randomUUID } from 'node:crypto'
import { feedsApi, newsApi } from '@pulang/shared/contracts/news'
import { expect, onTestFinished } from 'vitest'
import { startIsolatedServer, test as apiTest } from '../../../test/api-test'
import { buildRss, createArticle, startFeedServer } from '../../../test/builders/learn'
import { uploadPhoto } from '../../../test/builders/photos'

const test = apiTest.extend({
  admin: async ({ server }, use) => use(await server.createUser({ role: 'admin' })),
})

test('articles are paged by date, and a scheduled one appears when it is due', async () => {
  const server = await startIsolatedServer()
  const admin = await server.createUser({ role: 'admin' })
  for (const dayOffset of [-1, 1, -3, -2]) {
    const publishedAt = new Date(Date.now() + dayOffset * 86_400_000).toISOString()
    await createArticle(admin, { title: `Day ${dayOffset}`, publishedAt })
  }
  server.clock.advance({ days: 2 })
  const first = await server.visitor.call(newsApi.listArticles, { query: { limit: 3 } })
  const second = await server.visitor.call(newsApi.listArticles, {
    query: { cursor: first.nextCursor },
  })
  expect([...first.data, ...second.data].map(({ title }) => title)).toEqual([
    'Day 1',
    'Day -1',
    'Day -2',
    'Day -3',
  ])
})

test('a visitor reads an article with its source', async ({ server, admin }) => {
  const params = await createArticle(admin, { sourceUrl: 'https://paws.example/1' })
  expect(await server.visitor.call(newsApi.getArticle, { params })).toMatchObject({
    sourceOrg: 'Sample Paws',
    sourceUrl: 'https://paws.example/1',
    body: 'Come **early**.',
  })
})

test.for([{ isPublished: false }, { publishedAt: '2099-01-01T00:00:00+23:00' }])(
  'an article with %j is not public',
  async (overrides, { server, admin }) => {
    const params = await createArticle(admin, overrides)
    await expect(server.visitor.call(newsApi.getArticle, { params })).rejects.toMatchObject({
      status: 404,
    })
  },
)

test.for([
  { sourceUrl: 'javascript:alert(1)' },
  { imageUrl: 'data:image/png;base64,' },
  { title: ' ' },
  { body: 'a\0b' },
  { publishedAt: '9999-12-31T23:00:00-08:00' },
])('%j is invalid', async (overrides, { admin }) => {
  await expect(createArticle(admin, overrides)).rejects.toMatchObject({ status: 400 })
})

test('a member cannot create an article', async ({ user }) => {
  await expect(createArticle(user)).rejects.toMatchObject({ status: 403 })
})

test('creating twice with one id returns the same article', async ({ admin }) => {
  const id = randomUUID()
  const [first, second] = await Promise.all([
    createArticle(admin, { id }),
    createArticle(admin, { id }),
  ])
  expect(second).toEqual(first)
})

test('an edit based on a stale version is refused', async ({ admin }) => {
  const params = await createArticle(admin)
  const updateTitle = (title) =>
    admin.call(newsApi.updateArticle, { params, body: { title, baseVersion: 1 } })
  await updateTitle('First')
  await expect(updateTitle('Second')).rejects.toMatchObject({ code: 'VERSION_CONFLICT' })
})

test("an uploaded picture survives another admin's edit", async ({ server, admin }) => {
  const photo = await uploadPhoto(admin)
  const params = await createArticle(admin, { photoId: photo.id })
  const otherAdmin = await server.createUser({ role: 'admin' })
  await otherAdmin.call(newsApi.updateArticle, {
    params,
    body: { title: 'Edited', photoId: photo.id },
  })
  expect(await server.visitor.call(newsApi.getArticle, { params })).toMatchObject({
    title: 'Edited',
    imageUrl: photo.url,
  })
})

test('a deleted article is gone', async ({ admin }) => {
  const params = await createArticle(admin)
  await admin.call(newsApi.deleteArticle, { params })
  await expect(admin.call(newsApi.getManagedArticle, { params })).rejects.toMatchObject({
    status: 404,
  })
})

test.for(['127.0.0.1', 'localhost'])(
  'a feed on %s is refused without a request',
  async (host, { admin }) => {
    const publisher = await startFeedServer(buildRss())
    onTestFinished(publisher.stop)
    const body = { url: publisher.url.replace('127.0.0.1', host), sourceOrg: 'Sample Paws' }
    await expect(admin.call(feedsApi.createFeed, { body })).rejects.toMatchObject({
      code: 'FEED_ADDRESS_BLOCKED',
    })
    expect(publisher.requestHeaders).toEqual([])
  },
)
