import { listingsApi } from '@pulang/shared/contracts/listings'
import fc from 'fast-check'
import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { startIsolatedServer, test as apiTest } from '../../../test/api-test'
import {
  changeListingStatus,
  createDraft,
  LISTING_DESCRIPTION,
  publishListing,
} from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'
import { GEORGE_TOWN, KUALA_LUMPUR, PETALING_JAYA } from '../../../test/builders/points'

const PETS = [
  { name: 'Oyen', gender: 'male', ageMonths: 2, vaccinated: true, colours: ['orange'] },
  { name: 'Will', species: 'dog', breed: 'Telomian', ageMonths: 40, spayed: true, ...GEORGE_TOWN },
  {
    name: 'Zoë',
    gender: 'female',
    vaccinated: false,
    description: `一只亲人的橘猫。Has two kittens. ${LISTING_DESCRIPTION}`,
    ...KUALA_LUMPUR,
  },
]

const test = apiTest.extend({
  browseNames: [
    async ({ server }, use) => {
      const owner = await server.createUser()
      for (const pet of PETS) await publishListing(owner, pet)
      await createDraft(owner)
      await changeListingStatus(owner, (await publishListing(owner)).id, 'reserved')
      await use(async (query) => {
        const page = await server.visitor.call(listingsApi.browseListings, { query })
        return page.data.map(({ name }) => name)
      })
    },
    { scope: 'file' },
  ],
})

test.for([
  [{}, ['Zoë', 'Will', 'Oyen']],
  [{ species: 'dog' }, ['Will']],
  [{ gender: 'female' }, ['Zoë']],
  [{ ageBand: 'baby' }, ['Oyen']],
  [{ state: 'Pulau Pinang' }, ['Will']],
  [{ vaccinated: true }, ['Oyen']],
  [{ vaccinated: false }, ['Zoë']],
  [{ spayed: true, species: 'cat' }, []],
  [{ sort: 'nearest', ...PETALING_JAYA }, ['Oyen', 'Zoë', 'Will']],
  [{ q: 'zoe' }, ['Zoë']],
  [{ q: 'WILL' }, ['Will']],
  [{ q: 'telom' }, ['Will']],
  [{ q: 'kitten two' }, ['Zoë']],
  [{ q: 'kucing oren' }, ['Oyen']],
  [{ q: '狗' }, ['Will']],
  [{ q: '橘猫' }, ['Zoë']],
  [{ q: '亲人的橘猫' }, ['Zoë']],
  [{ q: 'cat', sort: 'nearest', ...PETALING_JAYA }, ['Oyen', 'Zoë']],
  [{ q: 'kopitiam', sort: 'nearest', limit: 1, ...GEORGE_TOWN }, ['Will']],
  [{ q: "oyen' & !(:*" }, ['Oyen']],
])('browsing with %j returns %j', async ([query, expectedNames], { browseNames }) => {
  expect(await browseNames(query)).toEqual(expectedNames)
})

test.for([{ sort: 'nearest' }, { cursor: 'garbage' }, { limit: 101 }, { q: 'a\0' }])(
  'browsing with %j is a bad request',
  async (query, { browseNames }) => {
    await expect(browseNames(query)).rejects.toMatchObject({ status: 400 })
  },
)

test('paging never skips or repeats a pet, even when sort keys tie', async () => {
  const server = await startIsolatedServer()
  const owner = await server.createUser()
  const photoIds = [(await uploadPhoto(owner)).id]
  const points = [KUALA_LUMPUR, PETALING_JAYA, GEORGE_TOWN]
  const listings = await Promise.all(
    Array.from({ length: 45 }, (_, index) =>
      publishListing(owner, { photoIds, ...points[index % 3] }),
    ),
  )
  await server.database.execute(sql`
    UPDATE listings SET published_at = '2027-01-01', sort_point = point(11300000, 345000)
    WHERE state = 'Selangor'`)
  const expectedIds = listings.map(({ id }) => id).sort()

  const queries = fc.record({
    sort: fc.constantFrom('newest', 'nearest'),
    limit: fc.integer({ min: 2, max: 50 }),
    lat: fc.double({ min: 1, max: 7, noNaN: true }),
    lng: fc.double({ min: 100, max: 119, noNaN: true }),
  })
  const property = fc.asyncProperty(queries, async (query) => {
    const ids = []
    let cursor
    do {
      const page = await server.visitor.call(listingsApi.browseListings, {
        query: { ...query, cursor },
      })
      ids.push(...page.data.map(({ id }) => id))
      cursor = page.nextCursor
    } while (cursor)
    expect(ids.sort()).toEqual(expectedIds)
  })
  await fc.assert(property, { numRuns: 25 })
})

test('an adopted pet stays in "just adopted" for seven days', async () => {
  const server = await startIsolatedServer()
  const owner = await server.createUser()
  await changeListingStatus(owner, (await publishListing(owner)).id, 'adopted')

  server.clock.advance({ days: 6, hours: 22 })
  expect(await server.visitor.call(listingsApi.listJustAdopted)).toHaveLength(1)
  server.clock.advance({ hours: 4 })
  expect(await server.visitor.call(listingsApi.listJustAdopted)).toHaveLength(0)
})
