import { test as baseTest } from 'vitest'
import { createShowcase } from '../builders/assistant'
import { startConversation } from '../builders/chat'
import { buildRss, createArticle, LOOPBACK_FEEDS, startFeedServer } from '../builders/learn'
import { createDraft, publishListing } from '../builders/listings'
import { uploadPhoto } from '../builders/photos'
import { createPlace } from '../builders/places'
import { changeReportStatus, createReport } from '../builders/reports'
import { createPaidOrder, createProduct } from '../builders/shop'
import { startTestServer, type TestServer } from '../test-server'

export type Fixtures = Awaited<ReturnType<typeof createFixtures>>

const HOME_POINT = { lat: 3.1098765, lng: 101.6043217 }

/** The records that rows share. A row that deletes or closes a record creates its own. */
async function createFixtures(server: TestServer, feedUrl: string) {
  const [stranger, owner, enquirer, moderator, admin] = await Promise.all([
    server.createUser(),
    server.createUser(),
    server.createUser(),
    server.createUser({ role: 'moderator' }),
    server.createUser({ role: 'admin' }),
  ])
  const photo = await uploadPhoto(owner)
  const listing = await publishListing(owner, HOME_POINT)
  const product = await createProduct(admin, { stock: 1000 })
  return {
    server,
    feedUrl,
    visitor: server.visitor,
    stranger,
    owner,
    enquirer,
    moderator,
    admin,
    photo,
    listing,
    product,
    draft: await createDraft(owner),
    conversation: await startConversation(enquirer, listing),
    report: await createReport(owner, { ...HOME_POINT, microchip: '458098500123456' }),
    reunitedReport: await changeReportStatus(owner, (await createReport(owner)).id, 'reunited'),
    closedReport: await changeReportStatus(owner, (await createReport(owner)).id, 'closed'),
    showcase: await createShowcase(owner, { isPublic: true }),
    privateShowcase: await createShowcase(owner),
    order: await createPaidOrder(owner, product),
    place: await createPlace(admin),
    article: await createArticle(admin),
  }
}

export const test = baseTest.extend<{ fixtures: Fixtures }>({
  fixtures: [
    async ({}, use) => {
      const environment = { ...LOOPBACK_FEEDS.environment, RATE_LIMIT_SCALE: '1000' }
      const server = await startTestServer({ environment })
      const feedServer = await startFeedServer(buildRss())
      await use(await createFixtures(server, feedServer.url))
      feedServer.stop()
      await server.stop()
    },
    { scope: 'file' },
  ],
})
