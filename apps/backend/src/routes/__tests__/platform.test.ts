import { capabilitiesApi } from '@pulang/shared/contracts/capabilities'
import { geoApi } from '@pulang/shared/contracts/geo'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { GEORGE_TOWN, SINGAPORE } from '../../../test/builders/points'
import { readSettings } from '../../config/settings'
import { isInMalaysia, TOWNS } from '../../lib/geo/malaysia'
import { createLogger } from '../../lib/logger'

test('the OpenAPI document has an operation for every route', async ({ server }) => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json()
  const operations = Object.values(paths).flatMap((methods) => Object.keys(methods))
  expect(operations).toHaveLength(server.features.flatMap(({ routes }) => routes ?? []).length)
})

test('an unknown API path returns the error envelope', async ({ server }) => {
  const response = await fetch(`${server.url}/api/v1/unknown`)
  expect(await response.json()).toMatchObject({
    error: { code: 'NOT_FOUND', requestId: response.headers.get('X-Request-Id') },
  })
})

test('a healthy server is ready', async ({ server }) => {
  expect((await fetch(`${server.url}/readyz`)).status).toBe(200)
})

test('a missing gateway turns its capability off', async () => {
  const { visitor } = await startIsolatedServer({ gateways: { push: undefined } })
  const capabilities = await visitor.call(capabilitiesApi.getCapabilities)
  expect(capabilities).toMatchObject({ mail: true, push: false })
})

test('invalid settings are named', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow(/DATABASE_URL[^]*PORT/)
})

test('a point is located in its nearest town', async ({ server }) => {
  const locality = await server.visitor.call(geoApi.locatePoint, { query: GEORGE_TOWN })
  expect(locality).toEqual({ state: 'Pulau Pinang', city: 'George Town' })
})

test.for([
  ['Singapore', SINGAPORE],
  ['Hat Yai', { lat: 7.0086, lng: 100.4747 }],
  ['Bandar Seri Begawan', { lat: 4.9031, lng: 114.9398 }],
])('%s is outside Malaysia', async ([, query], { server }) => {
  await expect(server.visitor.call(geoApi.locatePoint, { query })).rejects.toMatchObject({
    status: 422,
    message: 'Only pets in Malaysia can be listed.',
  })
})

test('every bundled town is inside the boundary', () => {
  expect(TOWNS.filter(isInMalaysia)).toHaveLength(731)
})

test('a blank query parameter counts as absent, not as 0', async ({ server }) => {
  const response = await fetch(`${server.url}/api/v1/geo/locate?lat=&lng=`)
  expect(await response.json()).toMatchObject({ error: { code: 'VALIDATION_FAILED' } })
})

test('a list without paging ends like any other', async ({ server }) => {
  const response = await server.visitor.sendRequest(geoApi.listTowns)
  expect(await response.json()).toMatchObject({ nextCursor: null })
})

test('logs contain no address, token, search text or coordinates', async () => {
  const lines: string[] = []
  const logger = createLogger('info', { write: (line) => lines.push(line) })
  const server = await startIsolatedServer({ logger })
  const user = await server.createUser()
  await user.call(listingsApi.browseListings, { query: { q: 'oyen', ...GEORGE_TOWN } })
  logger.error({ error: new Error(`Mailbox ${user.email} is full`) }, 'delivery failed')

  const log = lines.join('')
  expect(log).toContain('"route":"/listings"')
  for (const value of [user.email, user.token, 'oyen', String(GEORGE_TOWN.lat)]) {
    expect(log).not.toContain(value)
  }
})
