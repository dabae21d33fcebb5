import AsyncStorage from '@react-native-async-storage/async-storage'
import { createJSONStorage, type PersistOptions } from 'zustand/middleware'

/**
 * Options for a store kept in AsyncStorage. When its shape changes, raise `version` and add a
 * `migrate` function: zustand discards stored state of another version otherwise.
 */
export function createPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return { name: `pulang.${name}`, version, storage: createJSONStorage(() => AsyncStorage) }
}
