import { randomUUID } from 'node:crypto'
import { placesApi } from '@pulang/shared/contracts/places'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import type { TestServer } from '../../../test/test-server'
import { PlaceImportService, type PlaceImportOptions } from '../place-import-service'

/** Imports and looks up one place that no other test uses. */
function createPlaceSource(server: TestServer) {
  const name = randomUUID()
  return {
    async importPlace({
      hours = '24/7',
      ...options
    }: PlaceImportOptions & { hours?: string } = {}) {
      const csv = `sourceRef,type,name,lat,lng,hours\n${name},vet,${name},3.15,101.7,${hours}`
      const [outcome] = await new PlaceImportService(server.core.context).importPlaces(
        Buffer.from(csv),
        options,
      )
      return outcome
    },
    async listPlaces() {
      return (await server.visitor.call(placesApi.listPlaces, { query: { q: name } })).data
    },
  }
}

test('a second import changes nothing', async ({ server }) => {
  const source = createPlaceSource(server)
  await source.importPlace()
  expect(await source.importPlace()).toMatchObject({ action: 'unchanged' })
  expect(await source.listPlaces()).toMatchObject([{ version: 1 }])
})

test('a changed row updates the place with its sourceRef', async ({ server }) => {
  const source = createPlaceSource(server)
  await source.importPlace()
  await source.importPlace({ hours: 'off' })
  expect(await source.listPlaces()).toMatchObject([{ openStatus: 'closed' }])
})

test('a dry run saves nothing', async ({ server }) => {
  const source = createPlaceSource(server)
  await source.importPlace({ dryRun: true })
  expect(await source.listPlaces()).toEqual([])
})

test('unreadable hours are kept as text, with a warning', async ({ server }) => {
  const source = createPlaceSource(server)
  expect(await source.importPlace({ hours: '10AM' })).toMatchObject({
    warnings: [expect.stringContaining('10AM')],
  })
  expect(await source.listPlaces()).toMatchObject([{ hours: '10AM', openStatus: 'unknown' }])
})

test.for([
  [false, 0],
  [true, 1],
] as const)(
  'overwriteEdits %s leaves %i of a deleted place',
  async ([overwriteEdits, expectedCount], { server }) => {
    const source = createPlaceSource(server)
    await source.importPlace()
    const [params] = await source.listPlaces()
    const admin = await server.createUser({ role: 'admin' })
    await admin.call(placesApi.deletePlace, { params })

    await source.importPlace({ overwriteEdits })
    expect(await source.listPlaces()).toHaveLength(expectedCount)
  },
)
