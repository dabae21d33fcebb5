import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

export type TokenKey = 'token' | 'signed-out-tokens' | 'code-verifier'

export function readToken(key: TokenKey = 'token'): Promise<string | null> {
  return getItemAsync(`pulang.${key}`)
}

export function writeToken(token: string | null, key: TokenKey = 'token'): Promise<void> {
  return token ? setItemAsync(`pulang.${key}`, token) : deleteItemAsync(`pulang.${key}`)
}
