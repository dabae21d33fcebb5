import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { newsApi, type NewArticle } from '@pulang/shared/contracts/news'
import type { TestUser } from '../test-server'

/** Lets a test server read the feeds of `startFeedServer`. */
export const LOOPBACK_FEEDS = { environment: { FEED_ALLOWED_ADDRESSES: '127.0.0.1' } }

export function createArticle(admin: TestUser, overrides: Partial<NewArticle> = {}) {
  const fields = { sourceOrg: 'Sample Paws', title: 'Adoption day', body: 'Come **early**.' }
  return admin.call(newsApi.createArticle, { body: { ...fields, ...overrides } })
}

/** Each item maps element names to their text. */
export function buildRss(...items: Record<string, string>[]) {
  const itemElements = items.map((item) => {
    const elements = Object.entries(item).map(
      ([name, text]) => `<${name}><![CDATA[${text}]]></${name}>`,
    )
    return `<item>${elements.join('')}</item>`
  })
  return `<rss version="2.0"><channel><title>News</title>${itemElements.join('')}</channel></rss>`
}

/** Serves `xml` on loopback. Assign `xml` or `handleRequest` to change the later responses. */
export async function startFeedServer(xml: string) {
  const httpServer = createServer((request, response) => {
    feedServer.requestHeaders.push(request.headers)
    feedServer.handleRequest(request, response)
  })
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')
  const feedServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/feed`,
    xml,
    requestHeaders: [] as IncomingHttpHeaders[],
    handleRequest: ((_request, response) => response.end(feedServer.xml)) as RequestListener,
    stop: () => httpServer.close().closeAllConnections(),
  }
  return feedServer
}
