import AsyncStorage from '@react-native-async-storage/async-storage'
import type { TokenKey } from './token-store'

// Browsers have no keychain. The content security policy keeps other scripts from this storage.

export function readToken(key: TokenKey = 'token'): Promise<string | null> {
  return AsyncStorage.getItem(`pulang.${key}`)
}

export function writeToken(token: string | null, key: TokenKey = 'token'): Promise<void> {
  return token
    ? AsyncStorage.setItem(`pulang.${key}`, token)
    : AsyncStorage.removeItem(`pulang.${key}`)
}
