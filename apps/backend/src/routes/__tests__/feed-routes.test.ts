import { randomUUID } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import { feedsApi, newsApi } from '@pulang/shared/contracts/news'
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest'
import { buildRss, LOOPBACK_FEEDS, startFeedServer } from '../../../test/builders/learn'
import { startTestServer } from '../../../test/test-server'
import { FeedClient, MAX_FEED_BYTES } from '../../lib/news/feed-client'

const ITEM = {
  guid: '1',
  title: 'Adoption day',
  link: 'https://paws.example/1',
  description: 'Come',
}
const LATER_ITEM = { guid: '2', title: 'Thank you', link: 'https://paws.example/2' }

const server = await startTestServer(LOOPBACK_FEEDS)
const admin = await server.createUser({ role: 'admin' })
afterAll(server.stop)
afterEach(async () => {
  for (const feed of await admin.call(feedsApi.listFeeds))
    await admin.call(feedsApi.deleteFeed, { params: feed })
})

async function startPublisher(xml = buildRss(ITEM)) {
  const publisher = await startFeedServer(xml)
  onTestFinished(publisher.stop)
  return publisher
}

function createFeed({ url }, overrides = {}) {
  return admin.call(feedsApi.createFeed, { body: { url, sourceOrg: 'Sample Paws', ...overrides } })
}

async function listArticles() {
  return (await server.visitor.call(newsApi.listArticles, { query: {} })).data
}

function refreshFeeds() {
  return server.runScheduledJob('refresh_feeds')
}

test('adding a feed imports its articles', async () => {
  await createFeed(await startPublisher())
  expect(await listArticles()).toMatchObject([{ title: 'Adoption day', sourceOrg: 'Sample Paws' }])
})

test('retrying with the same id adds one feed', async () => {
  const publisher = await startPublisher()
  const id = randomUUID()
  await Promise.all([createFeed(publisher, { id }), createFeed(publisher, { id })])
  expect(await admin.call(feedsApi.listFeeds)).toMatchObject([{ id, articleCount: 1 }])
})

test('a url cannot be added twice', async () => {
  const publisher = await startPublisher()
  await createFeed(publisher)
  await expect(createFeed(publisher)).rejects.toMatchObject({ code: 'FEED_ALREADY_ADDED' })
})

test('the scheduled job imports only the new entries', async () => {
  const publisher = await startPublisher()
  await createFeed(publisher)
  publisher.xml = buildRss(LATER_ITEM, ITEM, LATER_ITEM)
  await refreshFeeds()
  expect(await listArticles()).toMatchObject([{ title: 'Thank you' }, { title: 'Adoption day' }])
})

test('a story in two feeds is imported once', async () => {
  const copy = { ...ITEM, guid: 'other', link: 'http://www.paws.example/1/?utm_source=rss' }
  await createFeed(await startPublisher())
  await createFeed(await startPublisher(buildRss(copy)))
  expect(await listArticles()).toHaveLength(1)
})

test("a publisher's correction updates the article", async () => {
  const publisher = await startPublisher()
  await createFeed(publisher)
  publisher.xml = buildRss({ ...ITEM, title: 'Postponed' })
  await refreshFeeds()
  expect(await listArticles()).toMatchObject([{ title: 'Postponed' }])
})

test.each([
  ['edit', { title: 'Edited' }, [{ title: 'Edited' }]],
  ['unpublishing', { isPublished: false }, []],
])("a refresh keeps an admin's %s", async (_name, body, expectedArticles) => {
  await createFeed(await startPublisher())
  const [article] = await listArticles()
  await admin.call(newsApi.updateArticle, { params: article, body })
  await refreshFeeds()
  expect(await listArticles()).toMatchObject(expectedArticles)
})

test('an imported article cannot be deleted', async () => {
  await createFeed(await startPublisher())
  const [params] = await listArticles()
  await expect(admin.call(newsApi.deleteArticle, { params })).rejects.toMatchObject({
    code: 'ARTICLE_IS_IMPORTED',
  })
})

test('an entry dated in the future is published at its import time', async () => {
  await createFeed(await startPublisher(buildRss({ ...ITEM, pubDate: '01 Jan 2999 00:00 GMT' })))
  expect(await listArticles()).toHaveLength(1)
})

test('a refresh is conditional, and 304 is a success', async () => {
  const publisher = await startPublisher()
  const validators = { ETag: '"v1"', 'Last-Modified': 'Mon, 02 Mar 2026 01:00:00 GMT' }
  publisher.handleRequest = ({ headers }, response) =>
    response.writeHead(headers['if-none-match'] ? 304 : 200, validators).end(publisher.xml)
  const params = await createFeed(publisher)
  expect(await admin.call(feedsApi.refreshFeed, { params })).toMatchObject({
    errorCode: null,
    articleCount: 1,
  })
  expect(publisher.requestHeaders[1]).toMatchObject({
    'if-none-match': '"v1"',
    'if-modified-since': validators['Last-Modified'],
  })
})

test('a redirect is followed', async () => {
  const [oldSite, newSite] = [await startPublisher(), await startPublisher()]
  oldSite.handleRequest = (_request, response) =>
    response.writeHead(301, { Location: newSite.url }).end()
  expect(await createFeed(oldSite)).toMatchObject({ articleCount: 1 })
})

test.each([
  ['a web page', 'FEED_UNREADABLE', 200, {}, '<html><body>Welcome</body></html>'],
  ['an empty response', 'FEED_UNREADABLE', 200, {}, ''],
  ['a server error', 'FEED_UNREACHABLE', 500, {}, ''],
  ['a redirect loop', 'FEED_UNREACHABLE', 302, { Location: '/feed' }, ''],
  [
    'an oversized compressed body',
    'FEED_TOO_LARGE',
    200,
    { 'Content-Encoding': 'gzip' },
    gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1)),
  ],
])('%s is refused with %s', async (_name, code, status, headers, content) => {
  const publisher = await startPublisher()
  publisher.handleRequest = (_request, response) => response.writeHead(status, headers).end(content)
  await expect(createFeed(publisher)).rejects.toMatchObject({ code })
})

test('a response that never ends times out', async () => {
  const publisher = await startPublisher()
  publisher.handleRequest = (_request, response) => response.write('<rss>')
  const client = new FeedClient({
    publicUrl: server.url,
    allowedAddresses: ['127.0.0.1'],
    timeoutMs: 100,
  })
  await expect(client.fetchFeed(publisher.url)).rejects.toMatchObject({ code: 'FEED_UNREACHABLE' })
})

test('a failing feed is marked and does not stop another', async () => {
  const [failing, working] = [await startPublisher(buildRss()), await startPublisher(buildRss())]
  await createFeed(failing, { sourceOrg: 'A' })
  await createFeed(working, { sourceOrg: 'B' })
  failing.xml = 'Under maintenance'
  working.xml = buildRss(ITEM)
  await refreshFeeds()
  expect(await admin.call(feedsApi.listFeeds)).toMatchObject([
    { errorCode: 'FEED_UNREADABLE', articleCount: 0 },
    { errorCode: null, articleCount: 1 },
  ])
})

test('a paused feed is not requested', async () => {
  const publisher = await startPublisher()
  await admin.call(feedsApi.updateFeed, {
    params: await createFeed(publisher),
    body: { isEnabled: false },
  })
  await refreshFeeds()
  expect(publisher.requestHeaders).toHaveLength(1)
})

test('renaming a feed renames the source of its articles', async () => {
  const params = await createFeed(await startPublisher())
  await admin.call(feedsApi.updateFeed, { params, body: { sourceOrg: 'New name' } })
  expect(await listArticles()).toMatchObject([{ sourceOrg: 'New name' }])
})

test('deleting a feed deletes its articles', async () => {
  await admin.call(feedsApi.deleteFeed, { params: await createFeed(await startPublisher()) })
  expect(await listArticles()).toEqual([])
})
