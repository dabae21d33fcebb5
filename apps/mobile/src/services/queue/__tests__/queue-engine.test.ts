import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { listingsApi, type OwnListing } from '@pulang/shared/contracts/listings'
import { photosApi } from '@pulang/shared/contracts/photos'
import fc from 'fast-check'
import {
  buildRequest,
  isUnsent,
  selectDraftRequests,
  type QueueState,
  type WriteContent,
} from '@/lib/queued-write'
import { RequestError } from '@/lib/request-error'
import { setServerUrl } from '@/lib/server-url'
import { useQueueStore } from '@/store/draft-store'
import { useSessionStore } from '@/store/session-store'
import { callApi, requestEnvelope } from '../../api-client'
import { retryWrite } from '../draft-queue'
import { QueueEngine } from '../queue-engine'

const PHOTO_PATH = require.resolve('../../../../assets/favicon.png')
const FAULTS = ['lostRequest', 'lostResponse', 'unavailable', 'unauthenticated', 'crash'] as const
type Fault = (typeof FAULTS)[number] | 'none'

const ERRORS_BEFORE_SENDING = {
  lostRequest: new RequestError('NETWORK'),
  unavailable: new RequestError('SERVER_BUSY', 503),
  unauthenticated: new RequestError('UNAUTHENTICATED', 401),
}

/** Runs the engine against the real server, with a fault drawn for each request and stored state. */
class SimulatedDevice {
  state: QueueState
  engine: QueueEngine
  private storedJson = JSON.stringify({ writes: [], draftVersions: {} })
  private faults: Fault[] = []
  private onCrash = () => {}

  constructor() {
    this.restart()
  }

  restart() {
    this.state = JSON.parse(this.storedJson)
    const engine = new QueueEngine({
      getState: () => this.state,
      saveState: async (changes) => {
        if (engine !== this.engine) return new Promise(() => {})
        if (this.faults.shift() === 'crash') return this.crash()
        this.state = { ...this.state, ...changes }
        this.storedJson = JSON.stringify(this.state)
      },
      canSend: () => engine === this.engine,
      uploadPhoto: ({ id }) =>
        this.sendWithFault(() => ({
          ...buildRequest(photosApi.uploadPhoto, { body: {} }),
          headers: { 'Content-Type': 'multipart/form-data' },
          data: { id, file: createReadStream(PHOTO_PATH) },
        })),
      sendRequest: ({ method, url, body }) =>
        this.sendWithFault(() => ({ method, url, data: body })),
      refreshCache: async () => true,
      onSendingChange: () => {},
      onRefused: () => {},
    })
    this.engine = engine
  }

  async sync(faults: Fault[] = []) {
    this.faults = [...faults]
    const crashed = new Promise<void>((resolve) => (this.onCrash = resolve))
    await Promise.race([this.engine.sendWrites(), crashed])
    this.faults = []
  }

  addWrite(content: Omit<WriteContent, 'title' | 'invalidates'>) {
    return this.engine.addWrite(randomUUID(), { title: '', invalidates: [], ...content })
  }

  /** Saves as an editor does: from the queued draft if there is one, else from `baseVersion`. */
  saveListing(recordId: string, baseVersion: number | null, fields, followUps = []) {
    const draft = this.state.writes.filter((write) => write.recordId === recordId).at(-1)
      ?.draft ?? {
      id: randomUUID(),
      recordId,
      baseVersion,
      wasQueued: false,
      route: { name: 'PetEditor' },
      values: {},
    }
    return this.addWrite({
      kind: 'listing',
      recordId,
      photos: fields.photoIds?.map((id) => ({ id, fileName: 'photo.png' })),
      draft: { ...draft, wasQueued: true },
      requests: selectDraftRequests(draft, {
        create: buildRequest(listingsApi.createListing, { body: { id: recordId, ...fields } }),
        update: buildRequest(listingsApi.updateListing, { params: { id: recordId }, body: fields }),
        followUps,
      }),
    })
  }

  setFavourite(listingId: string, isFavourite: boolean) {
    const request = isFavourite
      ? buildRequest(favouritesApi.addFavourite, { body: { listingId } })
      : buildRequest(favouritesApi.removeFavourite, { params: { listingId } })
    return this.addWrite({
      kind: 'favourite',
      recordId: listingId,
      isToggle: true,
      requests: [request],
    })
  }

  // The old engine never resumes, as if its process had been killed.
  private crash() {
    this.restart()
    this.onCrash()
    return new Promise<never>(() => {})
  }

  private async sendWithFault(buildConfig: () => object) {
    const fault = this.faults.shift()
    if (fault in ERRORS_BEFORE_SENDING) throw ERRORS_BEFORE_SENDING[fault]
    const { data } = await requestEnvelope<{ version?: number }>(buildConfig())
    if (fault === 'lostResponse') throw new RequestError('NETWORK')
    return fault === 'crash' ? this.crash() : data
  }
}

function fetchListing(id: string) {
  return callApi(listingsApi.getListing, { params: { id } }) as Promise<OwnListing>
}

async function countOwnListings() {
  const { draft = 0, archived = 0 } = await callApi(listingsApi.countOwnListings, { query: {} })
  return draft + archived
}

const faultArbitrary = fc.oneof(
  fc.constant<Fault>('none'),
  fc.constant<Fault>('none'),
  fc.constantFrom(...FAULTS),
)
const recordIndexArbitrary = fc.nat({ max: 1 })
const commandArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('save'),
      index: recordIndexArbitrary,
      addsPhoto: fc.boolean(),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      faults: fc.array(faultArbitrary, { maxLength: 20, size: 'max' }),
    }),
  },
  fc.record({ type: fc.constant('favourite'), isFavourite: fc.boolean() }),
  fc.record({ type: fc.constant('restart') }),
)

beforeAll(() => {
  const { url, users } = JSON.parse(process.env.SAMPLE_SERVER)
  setServerUrl(url)
  useSessionStore.setState({ token: users.admin.token })
})

test('random failures and restarts lose nothing and double nothing', async () => {
  const {
    data: [{ id: favouriteId }],
  } = await callApi(listingsApi.browseListings, { query: { q: 'Oyen' } })

  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { maxLength: 16, size: 'max' }),
    async (commands) => {
      const device = new SimulatedDevice()
      const recordIds = [randomUUID(), randomUUID()]
      const expectedListings = new Map<string, { name: string; photoIds: string[] }>()
      const initialCount = await countOwnListings()
      let expectsFavourite = false
      await device.setFavourite(favouriteId, expectsFavourite)

      for (const [commandIndex, command] of commands.entries()) {
        if (command.type === 'restart') device.restart()
        if (command.type === 'sync') await device.sync(command.faults)
        if (command.type === 'favourite') {
          expectsFavourite = command.isFavourite
          await device.setFavourite(favouriteId, expectsFavourite)
        }
        if (command.type === 'save') {
          const id = recordIds[command.index]
          const previous = expectedListings.get(id)
          const isQueued = device.state.writes.some(({ recordId }) => recordId === id)
          const baseVersion = previous && !isQueued ? (await fetchListing(id)).version : null
          const photoIds = command.addsPhoto ? [randomUUID()] : (previous?.photoIds ?? [])
          const fields = { name: `Save ${commandIndex}`, photoIds }
          // Archiving stands for publishing, which would change the samples of other test files.
          const body = { status: 'archived' } as const
          const archive = buildRequest(listingsApi.changeListingStatus, { params: { id }, body })
          await device.saveListing(id, baseVersion, fields, [archive])
          expectedListings.set(id, fields)
        }
      }
      await device.sync()

      expect(device.state.writes.filter(isUnsent)).toEqual([])
      expect(await countOwnListings()).toBe(initialCount + expectedListings.size)
      for (const [id, fields] of expectedListings) {
        expect(await fetchListing(id)).toMatchObject({ ...fields, status: 'archived' })
      }
      const favouriteIds = await callApi(favouritesApi.listFavouriteIds, {})
      expect(favouriteIds.includes(favouriteId)).toBe(expectsFavourite)
    },
  )
  await fc.assert(property, { numRuns: 20 })
})

test('a write that keeps failing does not delay another record', async () => {
  const device = new SimulatedDevice()
  const [failingId, otherId] = [randomUUID(), randomUUID()]
  await device.saveListing(failingId, null, { photoIds: [randomUUID()] })
  await device.saveListing(otherId, null, { name: 'Other' })
  await device.sync(['unavailable'])
  expect(device.state.writes.filter(isUnsent)).toMatchObject([
    { recordId: failingId, refusal: null },
  ])
})

test('a second save replaces one that has not left the device', async () => {
  const device = new SimulatedDevice()
  const id = randomUUID()
  await device.saveListing(id, null, { name: 'First' })
  await device.saveListing(id, null, { name: 'Second' })
  await device.sync()
  expect(await fetchListing(id)).toMatchObject({ name: 'Second', version: 1 })
})

test('saving a conflicting draft again does not overwrite the other edit', async () => {
  const device = new SimulatedDevice()
  const { id, version } = await callApi(listingsApi.createListing, { body: {} })
  await callApi(listingsApi.updateListing, { params: { id }, body: { name: 'Theirs' } })
  for (const name of ['Mine', 'Mine again']) {
    await device.saveListing(id, version, { name })
    await device.sync()
  }
  expect(device.state.writes).toMatchObject([{ refusal: 'VERSION_CONFLICT' }])
  expect(await fetchListing(id)).toMatchObject({ name: 'Theirs' })
})

test('a favourite of a listing that no longer exists is dropped', async () => {
  const device = new SimulatedDevice()
  await device.setFavourite(randomUUID(), true)
  await device.sync()
  expect(device.state.writes).toEqual([])
})

test("a visitor's refused write is retried as the account that has signed in", async () => {
  const id = randomUUID()
  const write = {
    id: randomUUID(),
    acknowledgedCount: 0,
    refusal: 'FORBIDDEN',
    kind: 'listing',
    recordId: id,
    invalidates: [],
    isAnonymous: true,
    requests: [buildRequest(listingsApi.createListing, { body: { id } })],
  }
  useQueueStore.setState({ writes: [write] })
  await retryWrite(write.id)
  expect(await fetchListing(id)).toMatchObject({ id })
})
