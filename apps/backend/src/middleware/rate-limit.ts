import type { RateLimit } from '@pulang/shared/contracts/endpoint'
import type { Request, RequestHandler } from 'express'
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'
import type { Settings } from '../config/settings'
import { ApiError } from '../lib/api-error'

// Malaysian carriers put many subscribers behind one IP address.
const SHARED_ADDRESS_FACTOR = 10

/** Returns the client's IPv4 address or IPv6 subnet. */
export function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '')
}

/** Counts per account when the request has one, and otherwise per IP address. */
export function createRateLimiter(settings: Settings, limit: RateLimit): RequestHandler {
  const accountLimit = Math.ceil(limit.requestCount * settings.RATE_LIMIT_SCALE)
  return rateLimit({
    windowMs: limit.windowSeconds * 1000,
    limit: (_request, { locals }) => accountLimit * (locals.actor ? 1 : SHARED_ADDRESS_FACTOR),
    keyGenerator: (request, { locals }) => locals.actor?.id ?? getAddressKey(request),
    standardHeaders: false,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('RATE_LIMITED', { retryAfterSeconds: limit.windowSeconds })),
  })
}
