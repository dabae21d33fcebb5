import AsyncStorage from '@react-native-async-storage/async-storage'

// Browsers have no keychain. The content security policy keeps other scripts from this storage.
const TOKEN_KEY = 'pulang.token'

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY)
}

export function writeToken(token: string | null): Promise<void> {
  return token ? AsyncStorage.setItem(TOKEN_KEY, token) : AsyncStorage.removeItem(TOKEN_KEY)
}
