import { hash, randomBytes } from 'node:crypto'

export function generateSecret(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url')
}

export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer')
}
