import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query'
import fc from 'fast-check'
import { MAX_SNAPSHOT_BYTES, MAX_STORED_PAGE_COUNT, serializeSnapshot } from '../cache-snapshot'

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
}

/** `entries` are ordered from the least to the most recently fetched. */
function serializeEntries(entries: [path: string, data: unknown][]) {
  const client = createClient()
  entries.forEach(([path, data], index) =>
    client.setQueryData([path], data, { updatedAt: index + 1 }),
  )
  return serializeSnapshot({ timestamp: 0, buster: '', clientState: dehydrate(client) })
}

function restoreEntries(json: string) {
  const client = createClient()
  hydrate(client, JSON.parse(json).clientState)
  return new Map(client.getQueriesData({}).map(([[path], data]) => [path, data]))
}

test('a snapshot never exceeds the byte limit, whatever the script', () => {
  const textArbitrary = fc
    .tuple(fc.constantFrom('a', '猫', '🐈', '"', '$&'), fc.nat({ max: 200_000 }))
    .map(([character, count]) => character.repeat(count))
  const property = fc.property(fc.array(textArbitrary), (texts) => {
    const json = serializeEntries(texts.map((text, index) => [`/${index}`, text]))
    expect(Buffer.byteLength(json)).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTES)
    expect(restoreEntries(json).size > 0).toBe(texts.length > 0)
  })
  fc.assert(property, { numRuns: 10 })
})

test('a full snapshot keeps favourites and the most recent queries', () => {
  const data = 'a'.repeat(MAX_SNAPSHOT_BYTES * 0.4)
  const { path } = favouritesApi.listFavourites
  const json = serializeEntries([
    [path, data],
    ['/older', data],
    ['/newer', data],
  ])
  expect([...restoreEntries(json).keys()]).toEqual([path, '/newer'])
})

test('a long list keeps its first pages with their cursors', () => {
  const pages = Array.from({ length: 50 }, (_, index) => index)
  const expectedPages = pages.slice(0, MAX_STORED_PAGE_COUNT)
  const json = serializeEntries([['/listings', { pages, pageParams: pages }]])
  expect(restoreEntries(json).get('/listings')).toEqual({
    pages: expectedPages,
    pageParams: expectedPages,
  })
})
