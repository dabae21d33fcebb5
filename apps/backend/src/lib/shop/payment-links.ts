import type { Settings } from '../../config/settings'
import { ApiError } from '../api-error'
import { buildOrderPath } from '../app-paths'
import { listRedirectUris } from '../links'

export const PAYMENT_CALLBACK_PATH = '/payments/callback'

/** Gateways accept only web addresses, so this path forwards the buyer to the app's scheme. */
export const PAYMENT_RETURN_PATH = '/payments/return'

export function requireAllowedReturnUri(settings: Settings, returnUri: unknown): string {
  const allowedUri = listRedirectUris(settings).find((uri) => uri === returnUri)
  if (allowedUri) return allowedUri
  throw new ApiError('VALIDATION_FAILED', { fields: { returnUri: 'Expected an allowed URI' } })
}

export function buildReturnUrl(settings: Settings, orderId: string, returnUri?: string): string {
  if (returnUri === undefined) return `${settings.PUBLIC_URL}${buildOrderPath(orderId)}`
  const query = new URLSearchParams({
    orderId,
    returnUri: requireAllowedReturnUri(settings, returnUri),
  })
  return `${settings.PUBLIC_URL}${PAYMENT_RETURN_PATH}?${query.toString()}`
}
