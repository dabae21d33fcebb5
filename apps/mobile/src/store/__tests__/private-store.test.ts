import AsyncStorage from '@react-native-async-storage/async-storage'
import { addCartLine, useCartStore } from '../cart-store'
import { deleteAutosave, findAutosave, storeAutosave, useQueueStore } from '../draft-store'
import { createPrivateStore, openPrivateData } from '../private-store'

const USER_ID = 'aina'
const AUTOSAVE_KEY = 'listing:new'

function buildDraft(name: string) {
  return { id: `draft-${name}`, values: { name } }
}

/** Writes as the account, then as the guest, and signs the account in again. */
async function writeAsBothOwners(write, accountValue, guestValue) {
  await openPrivateData(USER_ID)
  write(accountValue)
  await openPrivateData(null)
  write(guestValue)
  await openPrivateData(USER_ID)
}

/** Lists the drafts in the order in which successive editors open them. */
function drainAutosaves(): string[] {
  const draft = findAutosave(AUTOSAVE_KEY)
  if (!draft) return []
  deleteAutosave(draft.id)
  return [draft.values.name, ...drainAutosaves()]
}

beforeEach(async () => {
  await AsyncStorage.clear()
  await openPrivateData(null)
})

test('state stored under an earlier version is kept', async () => {
  await createPrivateStore('test-versions', 1, { name: '' }).setState({ name: 'Oyen' })
  const updatedStore = createPrivateStore('test-versions', 2, { name: '', breed: 'unknown' })
  await updatedStore.persist.rehydrate()
  expect(updatedStore.getState()).toEqual({ name: 'Oyen', breed: 'unknown' })
})

test('the autosaves that release 0.1.0 stored for a guest and an account both open', async () => {
  const serializeDraft = (name) =>
    JSON.stringify({ version: 1, state: { drafts: { [AUTOSAVE_KEY]: buildDraft(name) } } })
  await AsyncStorage.setItem('pulang.autosave@aina', serializeDraft('Oyen'))
  await AsyncStorage.setItem('pulang.autosave@guest', serializeDraft('Comel'))
  await openPrivateData(USER_ID)
  expect(drainAutosaves()).toEqual(['Comel', 'Oyen'])
})

test('a write during a change of owner does not reach the next owner', async () => {
  await openPrivateData(USER_ID)
  const hydration = openPrivateData(null)
  storeAutosave(AUTOSAVE_KEY, buildDraft('Oyen'))
  await hydration
  await openPrivateData('daniel')
  expect(drainAutosaves()).toEqual([])
})

describe('sign-in', () => {
  test("keeps the guest's autosave and the account's", async () => {
    const storeDraft = (name) => storeAutosave(AUTOSAVE_KEY, buildDraft(name))
    await writeAsBothOwners(storeDraft, 'Oyen', 'Comel')
    expect(drainAutosaves()).toEqual(['Comel', 'Oyen'])
  })

  test("queues the guest's writes after the account's", async () => {
    await writeAsBothOwners((id) => useQueueStore.setState({ writes: [{ id }] }), 'first', 'second')
    expect(useQueueStore.getState().writes).toEqual([{ id: 'first' }, { id: 'second' }])
  })

  test('keeps the products of both carts', async () => {
    const lines = [
      { productId: 'tote', qty: 1 },
      { productId: 'mug', qty: 2 },
    ]
    await writeAsBothOwners(addCartLine, ...lines)
    expect(useCartStore.getState().lines).toEqual(lines)
  })

  test('keeps the larger quantity of a product that is in both carts', async () => {
    await writeAsBothOwners((qty) => addCartLine({ productId: 'mug', qty }), 3, 1)
    expect(useCartStore.getState().lines).toEqual([{ productId: 'mug', qty: 3 }])
  })

  test('leaves nothing for the next guest', async () => {
    storeAutosave(AUTOSAVE_KEY, buildDraft('Comel'))
    await openPrivateData(USER_ID)
    await openPrivateData(null)
    expect(drainAutosaves()).toEqual([])
  })
})
