import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware'
import { createPersistOptions, type Migration } from './persistence'

const OWNER_KEY = 'pulang.data-owner'
const GUEST_ID = 'guest'
const OWNER_SEPARATOR = '@'

type PrivateStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>

const rehydrators: (() => Promise<void> | void)[] = []
let ownerIdPromise: Promise<string> | undefined

function getOwnerId(): Promise<string> {
  ownerIdPromise ??= AsyncStorage.getItem(OWNER_KEY).then((ownerId) => ownerId ?? GUEST_ID)
  return ownerIdPromise
}

function buildKey(name: string, ownerId: string): string {
  return `${name}${OWNER_SEPARATOR}${ownerId}`
}

const ownerStorage: StateStorage = {
  getItem: async (name) => AsyncStorage.getItem(buildKey(name, await getOwnerId())),
  setItem: async (name, value) => AsyncStorage.setItem(buildKey(name, await getOwnerId()), value),
  removeItem: async (name) => AsyncStorage.removeItem(buildKey(name, await getOwnerId())),
}

/**
 * A persisted store that belongs to one account. It survives a 401, no other account can read it,
 * and sign-out erases it. State written while signed out passes to the account that signs in.
 */
export function createPrivateStore<State extends object>(
  name: string,
  version: number,
  initialState: State,
  migrate?: Migration<State>,
): PrivateStore<State> {
  const options = createPersistOptions(name, version, migrate)
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage<State>(() => ownerStorage),
      // The default merges into the current state, which may be the previous owner's.
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
    }),
  )
  rehydrators.push(store.persist.rehydrate)
  if (Platform.OS === 'web') {
    // Otherwise a second tab's next write would overwrite the drafts that the first one stored.
    window.addEventListener('storage', ({ key }) => {
      if (key?.startsWith(buildKey(options.name, ''))) void store.persist.rehydrate()
    })
  }
  return store
}

export async function restorePrivateStores(): Promise<void> {
  await Promise.all(rehydrators.map((rehydrate) => rehydrate()))
}

async function listOwnerKeys(ownerId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith(buildKey('', ownerId)))
}

async function setOwner(ownerId: string): Promise<void> {
  await AsyncStorage.setItem(OWNER_KEY, ownerId)
  ownerIdPromise = Promise.resolve(ownerId)
  await restorePrivateStores()
}

/** Switches every private store to the data of `userId`. */
export async function openPrivateData(userId: string): Promise<void> {
  if ((await getOwnerId()) === userId) return
  const [guestKeys, userKeys] = await Promise.all([listOwnerKeys(GUEST_ID), listOwnerKeys(userId)])
  for (const [guestKey, value] of await AsyncStorage.multiGet(guestKeys)) {
    const userKey = guestKey.replace(buildKey('', GUEST_ID), buildKey('', userId))
    if (value && !userKeys.includes(userKey)) await AsyncStorage.setItem(userKey, value)
  }
  await setOwner(userId)
  await AsyncStorage.multiRemove(guestKeys)
}

export async function erasePrivateData(): Promise<void> {
  const ownerId = await getOwnerId()
  await AsyncStorage.multiRemove(await listOwnerKeys(ownerId))
  await setOwner(GUEST_ID)
}

/** Returns the stored JSON of all owners' private stores, including stores not loaded yet. */
export async function readAllPrivateData(): Promise<string> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(OWNER_SEPARATOR))
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value).join('\n')
}
