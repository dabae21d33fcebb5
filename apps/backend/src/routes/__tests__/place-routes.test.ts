import { randomUUID } from 'node:crypto'
import type { EndpointInput } from '@pulang/shared/contracts/endpoint'
import { placesApi } from '@pulang/shared/contracts/places'
import { describe, expect } from 'vitest'
import { test as apiTest, startIsolatedServer } from '../../../test/api-test'
import { createPlace } from '../../../test/builders/places'
import { GEORGE_TOWN, KUALA_LUMPUR, PETALING_JAYA, SINGAPORE } from '../../../test/builders/points'
import { startTestServer, type TestServer, type TestUser } from '../../../test/test-server'

type PlacesQuery = EndpointInput<typeof placesApi.listPlaces>['query']

/** `directory` is a server with four places that no test changes. */
const test = apiTest.extend<{ directory: TestServer; admin: TestUser }>({
  directory: [
    async ({}, use) => {
      const server = await startTestServer()
      const admin = await server.createUser({ role: 'admin' })
      await createPlace(admin, { name: 'Klinik Mesra', hours: '24/7', ...KUALA_LUMPUR })
      await createPlace(admin, { name: 'Klinik Desa', hours: 'off', ...PETALING_JAYA })
      await createPlace(admin, { name: '爱心兽医', ...GEORGE_TOWN })
      await createPlace(admin, { name: 'Pet World', type: 'store', ...GEORGE_TOWN })
      await use(server)
      await server.stop()
    },
    { scope: 'file' },
  ],
  admin: async ({ server }, use) => use(await server.createUser({ role: 'admin' })),
})

async function listNames(server: TestServer, query: PlacesQuery) {
  const { data } = await server.visitor.call(placesApi.listPlaces, { query })
  return data.map(({ name }) => name)
}

describe('GET /places', () => {
  test.for<[PlacesQuery, string[]]>([
    [{ type: 'vet', ...KUALA_LUMPUR }, ['Klinik Mesra', 'Klinik Desa', '爱心兽医']],
    [{ type: 'store' }, ['Pet World']],
    [{ state: 'Selangor' }, ['Klinik Desa']],
    [{ openNow: true }, ['Klinik Mesra']],
    [{ q: 'KLINIK' }, ['Klinik Desa', 'Klinik Mesra']],
    [{ q: 'mesra' }, ['Klinik Mesra']],
    [{ q: 'klinc mesra' }, ['Klinik Mesra']],
    [{ q: 'pet wrold' }, ['Pet World']],
    [{ q: 'petworld' }, ['Pet World']],
    [{ q: '兽医' }, ['爱心兽医']],
    [{ q: 'zzzzzz' }, []],
  ])('%j finds %j', async ([query, expected], { directory }) => {
    expect(await listNames(directory, query)).toEqual(expected)
  })

  test.for([{}, GEORGE_TOWN])(
    'paging from %j returns each place once',
    async (origin, { directory }) => {
      const names = []
      let cursor: string | undefined
      do {
        const page = await directory.visitor.call(placesApi.listPlaces, {
          query: { ...origin, limit: 1, cursor },
        })
        names.push(page.data[0].name)
        cursor = page.nextCursor ?? undefined
      } while (cursor)
      expect(names).toEqual(await listNames(directory, origin))
    },
  )

  test.for([{ lat: 3 }, { cursor: 'abc' }, { q: '\0' }])(
    '%j is refused',
    async (query, { directory }) => {
      await expect(listNames(directory, query)).rejects.toMatchObject({ status: 400 })
    },
  )

  test('pins follow the same filters', async ({ directory }) => {
    const pins = await directory.visitor.call(placesApi.listPlacePins, { query: { type: 'store' } })
    expect(pins).toMatchObject([{ name: 'Pet World', ...GEORGE_TOWN }])
  })

  test('openNow honours a public holiday that comes after the place was saved', async () => {
    const server = await startIsolatedServer()
    await createPlace(await server.createUser({ role: 'admin' }), { hours: '00:00-24:00; PH off' })
    const now = server.clock.now()
    const nationalDay = Date.parse(`${now.getFullYear() + 1}-08-31T12:00+08:00`)
    server.clock.advance({ seconds: (nationalDay - now.getTime()) / 1000 })
    await server.runScheduledJob('refresh_place_schedules')
    expect(await listNames(server, { openNow: true })).toEqual([])
  })
})

describe('managing places', () => {
  test('a moderator cannot add a place', async ({ server }) => {
    const moderator = await server.createUser({ role: 'moderator' })
    await expect(createPlace(moderator)).rejects.toMatchObject({ status: 403 })
  })

  test.for([
    [SINGAPORE, 'OUTSIDE_MALAYSIA'],
    [{ hours: 'whenever' }, 'HOURS_UNREADABLE'],
  ] as const)('%j is refused with %s', async ([fields, code], { admin }) => {
    await expect(createPlace(admin, fields)).rejects.toMatchObject({ code })
  })

  test('repeating a create returns the first result', async ({ admin }) => {
    const id = randomUUID()
    const place = await createPlace(admin, { id })
    expect(await createPlace(admin, { id, name: 'Other' })).toEqual(place)
  })

  test('an edit keeps the fields that it does not name', async ({ admin }) => {
    const place = await createPlace(admin, { phone: '03-0000 0001', hours: '24/7' })
    const edited = await admin.call(placesApi.updatePlace, {
      params: place,
      body: { name: 'Baharu' },
    })
    expect(edited).toEqual({ ...place, name: 'Baharu', version: 2 })
  })

  test('an edit of a stale version is refused', async ({ admin }) => {
    const params = await createPlace(admin)
    await admin.call(placesApi.updatePlace, { params, body: { name: 'First' } })
    await expect(
      admin.call(placesApi.updatePlace, { params, body: { name: 'Second', baseVersion: 1 } }),
    ).rejects.toMatchObject({ code: 'VERSION_CONFLICT' })
  })

  test('a deleted place is not found', async ({ admin }) => {
    const params = await createPlace(admin)
    await admin.call(placesApi.deletePlace, { params })
    await expect(admin.call(placesApi.getPlace, { params })).rejects.toMatchObject({ status: 404 })
  })
})
