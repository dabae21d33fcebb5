import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand'
import { persist, type StorageValue } from 'zustand/middleware'
import { createPersistOptions, type Migration } from './persistence'

const GUEST_ID = 'guest'
const OWNER_SEPARATOR = '@'
// Release 0.1.0 stored the owner's id under this key.
const LEGACY_OWNER_KEY = 'pulang.data-owner'

type PrivateStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>

interface PrivateStoreOptions<State> {
  migrate?: Migration<State>
  /**
   * Required if the store is written while signed out: adds that state to the account that signs
   * in. It must be idempotent, because it runs again if the app is killed midway.
   */
  mergeGuestState?: (accountState: State, guestState: State) => State
}

const rehydrators: (() => Promise<void> | void)[] = []
let currentOwnerId = GUEST_ID

function buildKey(name: string, ownerId: string): string {
  return `${name}${OWNER_SEPARATOR}${ownerId}`
}

/** A persisted store with separate state for each account, and for the signed-out guest. */
export function createPrivateStore<State extends object>(
  name: string,
  version: number,
  initialState: State,
  { migrate, mergeGuestState }: PrivateStoreOptions<State> = {},
): PrivateStore<State> {
  const options = createPersistOptions(name, version, migrate)
  // Lags behind currentOwnerId until hydration ends, so state is never written to another owner.
  let loadedOwnerId = currentOwnerId

  async function readState(ownerId: string): Promise<State | undefined> {
    const json = await AsyncStorage.getItem(buildKey(options.name, ownerId))
    if (!json) return undefined
    const stored = JSON.parse(json) as Required<StorageValue<State>>
    const needsMigration = migrate && stored.version !== version
    const state = needsMigration ? migrate(stored.state, stored.version) : stored.state
    return { ...initialState, ...state }
  }

  function writeState(ownerId: string, state: State): Promise<void> {
    return AsyncStorage.setItem(buildKey(options.name, ownerId), JSON.stringify({ state, version }))
  }

  function deleteState(ownerId: string): Promise<void> {
    return AsyncStorage.removeItem(buildKey(options.name, ownerId))
  }

  async function adoptGuestState(userId: string, accountState: State): Promise<State> {
    const guestState = await readState(GUEST_ID)
    if (!guestState || !mergeGuestState) return accountState
    const mergedState = mergeGuestState(accountState, guestState)
    await writeState(userId, mergedState)
    await deleteState(GUEST_ID)
    return mergedState
  }

  async function loadState(ownerId: string): Promise<State> {
    const ownState = (await readState(ownerId)) ?? initialState
    const state = ownerId === GUEST_ID ? ownState : await adoptGuestState(ownerId, ownState)
    // zustand discards the result of a hydration that a later one has superseded.
    if (ownerId === currentOwnerId) loadedOwnerId = ownerId
    return state
  }

  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: {
        getItem: async () => ({ state: await loadState(currentOwnerId), version }),
        setItem: (_name, { state }) => writeState(loadedOwnerId, state),
        removeItem: () => deleteState(loadedOwnerId),
      },
    }),
  )
  rehydrators.push(store.persist.rehydrate)
  if (Platform.OS === 'web') {
    // Otherwise a second tab's next write would overwrite the drafts that the first one stored.
    window.addEventListener('storage', ({ key }) => {
      if (key === buildKey(options.name, currentOwnerId)) void store.persist.rehydrate()
    })
  }
  return store
}

/** Switches every private store to the state of `userId`, or to the guest's if it is null. */
export async function openPrivateData(userId: string | null): Promise<void> {
  currentOwnerId = userId ?? GUEST_ID
  await Promise.all(rehydrators.map((rehydrate) => rehydrate()))
}

export async function erasePrivateData(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith(buildKey('', userId)))
  await AsyncStorage.multiRemove([...keys, LEGACY_OWNER_KEY])
}

/** Returns the stored JSON of all owners' private stores, including stores not loaded yet. */
export async function readAllPrivateData(): Promise<string> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(OWNER_SEPARATOR))
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value).join('\n')
}
