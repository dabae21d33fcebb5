import { EMPTY_LISTING_FIELDS, listingsApi } from '@pulang/shared/contracts/listings'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import fc from 'fast-check'
import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { startIsolatedServer, test as apiTest } from '../../../test/api-test'
import { GEORGE_TOWN, KUALA_LUMPUR } from '../../../test/builders/points'
import { insertListings } from '../../db/listings'
import { buildListingRecord } from '../../lib/listings/listing-record'

const pickSkewed = (...values) =>
  fc.oneof(...values.map((value, index) => ({ arbitrary: fc.constant(value), weight: 4 ** index })))

// Selangor shares its cells with Kuala Lumpur, so that cells tie in distance.
const CENTRES = {
  'Pulau Pinang': GEORGE_TOWN,
  Selangor: KUALA_LUMPUR,
  'Kuala Lumpur': KUALA_LUMPUR,
}

const petArbitrary = fc.record({
  name: pickSkewed('buttercup', 'buttercurd', 'butternut', 'milo'),
  species: pickSkewed('dog', 'cat'),
  gender: pickSkewed('male', 'female'),
  ageMonths: pickSkewed(40, 2),
  vaccinated: pickSkewed(null, false, true),
  spayed: pickSkewed(null, true, false),
  state: pickSkewed(...Object.keys(CENTRES)),
  cellIndex: fc.noBias(fc.nat(39)),
  daysListed: fc.noBias(fc.nat(30)),
})

// An id that ends in 00 is in the sample index. Browse then estimates 64 matches for each real one,
// so a few pets reach all the plans that it has for a large catalogue.
const buildSampledId = (index) => `00000000-0000-4000-8000-${String(index + 1).padStart(10, '0')}00`

const PETS = fc.sample(petArbitrary, 240).map((pet, index) => ({
  ...pet,
  id: buildSampledId(index),
  ageBand: pet.ageMonths === 2 ? 'baby' : 'adult',
  lat: CENTRES[pet.state].lat + pet.cellIndex * 0.018,
  lng: CENTRES[pet.state].lng,
}))

const filtersArbitrary = fc.record({
  q: fc.constantFrom(undefined, 'milo', 'butt', 'buttercur', 'dog', 'cat milo', 'selangor'),
  species: pickSkewed('dog', 'cat', undefined),
  state: fc.option(fc.constantFrom(...Object.keys(CENTRES)), { nil: undefined, freq: 2 }),
  gender: fc.constantFrom(undefined, 'female'),
  ageBand: fc.constantFrom(undefined, 'baby', 'adult'),
  vaccinated: fc.constantFrom(undefined, true),
  spayed: fc.constantFrom(undefined, false),
})
const limitArbitrary = fc.constantFrom(7, 20, 100)

function listExpectedPets({ q = '', ...filters }) {
  return PETS.filter((pet) => {
    const text = `${pet.name} ${pet.species} ${pet.state}`.toLowerCase()
    return (
      q.split(' ').every((word) => text.includes(word)) &&
      Object.entries(filters).every(([key, value]) => value === undefined || pet[key] === value)
    )
  })
}

const listIds = (pets) => pets.map(({ id }) => id)

async function publishPets(server, pets) {
  const now = server.clock.now()
  const records = pets.map((pet) =>
    buildListingRecord(pet.id, { ...EMPTY_LISTING_FIELDS, ...pet }, now),
  )
  await insertListings(server.database, (await server.createUser()).id, records, now)
  await server.database.execute(sql`
    UPDATE listings SET status = 'available', published_at = now() - "daysListed" * interval '1 day'
    FROM json_to_recordset(${JSON.stringify(pets)}) AS pets (id uuid, "daysListed" integer)
    WHERE listings.id = pets.id`)
}

async function browseAllPages(server, query) {
  const cards = []
  let cursor
  do {
    const page = await server.visitor.call(listingsApi.browseListings, {
      query: { ...query, cursor },
    })
    cards.push(...page.data)
    cursor = page.nextCursor
  } while (cursor)
  return cards
}

const test = apiTest.extend({
  catalogueServer: [
    async ({ server }, use) => {
      await publishPets(server, PETS)
      await use(server)
    },
    { scope: 'file' },
  ],
})

test('newest-first pages hold every match once, in order', async ({ catalogueServer }) => {
  const property = fc.asyncProperty(filtersArbitrary, limitArbitrary, async (filters, limit) => {
    const expectedPets = listExpectedPets(filters)
      .reverse()
      .sort((first, second) => first.daysListed - second.daysListed)
    expect(listIds(await browseAllPages(catalogueServer, { ...filters, limit }))).toEqual(
      listIds(expectedPets),
    )
  })
  await fc.assert(property, { numRuns: 60, examples: [[{ q: 'milo' }, 100]] })
})

test('nearest-first pages hold every match once, in order', async ({ catalogueServer }) => {
  const originArbitrary = fc.constantFrom(KUALA_LUMPUR, GEORGE_TOWN, { lat: 3.5, lng: 101.7 })
  const property = fc.asyncProperty(
    filtersArbitrary,
    limitArbitrary,
    originArbitrary,
    async (filters, limit, origin) => {
      const cards = await browseAllPages(catalogueServer, {
        ...filters,
        limit,
        sort: 'nearest',
        ...origin,
      })
      expect(listIds(cards).sort()).toEqual(listIds(listExpectedPets(filters)))

      // The server orders by planar distance, which is within 1% of this.
      const distances = cards.map(({ area }) => computeDistanceKm(origin, area))
      expect(distances.filter((distance, index) => distance * 1.01 < distances[index - 1])).toEqual(
        [],
      )
    },
  )
  await fc.assert(property, { numRuns: 60, examples: [[{ q: 'milo' }, 100, GEORGE_TOWN]] })
})

test('a nearest-first search skips no match in a cell that is too full to scan', async () => {
  const server = await startIsolatedServer()
  const pets = [
    ...Array(3000).fill({ name: 'milo', state: 'Kuala Lumpur' }),
    ...Array(10).fill({ name: 'oyen', state: 'Kuala Lumpur' }),
    ...Array(100).fill({ name: 'oyen', state: 'Selangor' }),
  ].map((pet, index) => ({ ...pet, ...KUALA_LUMPUR, id: buildSampledId(index), daysListed: 0 }))
  await publishPets(server, pets)

  const cards = await browseAllPages(server, { q: 'oyen', sort: 'nearest', ...KUALA_LUMPUR })
  expect(cards).toHaveLength(110)
})
