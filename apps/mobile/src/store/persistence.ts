import AsyncStorage from '@react-native-async-storage/async-storage'
import { createJSONStorage, type PersistOptions } from 'zustand/middleware'

/** Converts state stored under `storedVersion` to the current shape. */
export type Migration<State> = (storedState: unknown, storedVersion: number) => State

/**
 * Options for a store kept in AsyncStorage. When its shape changes, raise `version` and pass
 * `migrate`. The default keeps state of another version, which zustand would discard.
 */
export function createPersistOptions<State>(
  name: string,
  version: number,
  migrate: Migration<State> = (storedState) => storedState as State,
): PersistOptions<State> {
  return {
    name: `pulang.${name}`,
    version,
    migrate,
    storage: createJSONStorage(() => AsyncStorage),
  }
}
