import { listingsApi } from '@pulang/shared/contracts/listings'
import { expect } from 'vitest'
import { startIsolatedServer, test as apiTest } from '../../../test/api-test'
import {
  changeListingStatus,
  createDraft,
  LISTING_DESCRIPTION,
  publishListing,
} from '../../../test/builders/listings'
import { GEORGE_TOWN, KUALA_LUMPUR, PETALING_JAYA } from '../../../test/builders/points'

const PETS = [
  { name: 'Oyen', gender: 'male', ageMonths: 2, vaccinated: true, colours: ['orange'] },
  { name: 'Will', species: 'dog', breed: 'Telomian', ageMonths: 40, spayed: true, ...GEORGE_TOWN },
  {
    name: 'Zoë',
    gender: 'female',
    vaccinated: false,
    description: `一只亲人的橘猫。Has two kittens, Elsa and Maryam. Likes puppies. Kennel 3e2a. ${LISTING_DESCRIPTION}`,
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
  [{ q: 'oyen playfu' }, ['Oyen']],
  [{ q: 'Els' }, ['Zoë']],
  [{ q: 'Mary' }, ['Zoë']],
  [{ q: 'puppy' }, ['Zoë']],
  [{ q: '3E2A' }, ['Zoë']],
  [{ q: 'dogs' }, ['Will']],
  [{ q: 'kitten two' }, ['Zoë']],
  [{ q: 'kucing oren' }, ['Oyen']],
  [{ q: 'Penang' }, ['Will']],
  [{ q: '槟城' }, ['Will']],
  [{ q: 'kucing KL' }, ['Zoë']],
  [{ q: '雪' }, []],
  [{ q: '?' }, []],
  [{ q: '?', species: 'cat' }, []],
  [{ q: '' }, ['Zoë', 'Will', 'Oyen']],
  [{ q: '', species: 'cat', gender: 'male', ageBand: 'baby', vaccinated: true }, ['Oyen']],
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

test('a pet that moves to a new cell is found there', async () => {
  const server = await startIsolatedServer()
  const owner = await server.createUser()
  const { id } = await publishListing(owner)
  await owner.call(listingsApi.updateListing, { params: { id }, body: GEORGE_TOWN })

  const query = { sort: 'nearest', state: 'Pulau Pinang', ...KUALA_LUMPUR }
  const page = await server.visitor.call(listingsApi.browseListings, { query })
  expect(page.data).toMatchObject([{ id }])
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
