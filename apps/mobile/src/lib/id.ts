import { getRandomValues } from 'expo-crypto'
import { v4 } from 'uuid'

// Hermes has no crypto.getRandomValues, so uuid is given its random bytes.
export function generateId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) })
}
