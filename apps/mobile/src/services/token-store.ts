import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

const TOKEN_KEY = 'pulang.token'

export function readToken(): Promise<string | null> {
  return getItemAsync(TOKEN_KEY)
}

export function writeToken(token: string | null): Promise<void> {
  return token ? setItemAsync(TOKEN_KEY, token) : deleteItemAsync(TOKEN_KEY)
}
