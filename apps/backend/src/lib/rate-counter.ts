import type { RateLimit } from '@pulang/shared/contracts/endpoint'
import { LRUCache } from 'lru-cache'
import type { Settings } from '../config/settings'
import { ApiError } from './api-error'

const MAX_KEY_COUNT = 50_000

/** A fixed-window rate limit for events that Express middleware does not see. */
export class RateCounter {
  private readonly counts: LRUCache<string, number>
  private readonly maxCount: number

  constructor(
    settings: Settings,
    private readonly limit: RateLimit,
  ) {
    const ttl = limit.windowSeconds * 1000
    this.counts = new LRUCache({ max: MAX_KEY_COUNT, ttl, noUpdateTTL: true })
    this.maxCount = Math.ceil(limit.requestCount * settings.RATE_LIMIT_SCALE)
  }

  assertBelowLimit(key: string): void {
    if ((this.counts.get(key) ?? 0) < this.maxCount) return
    throw new ApiError('RATE_LIMITED', { retryAfterSeconds: this.limit.windowSeconds })
  }

  countEvent(key: string): void {
    this.counts.set(key, (this.counts.get(key) ?? 0) + 1)
  }
}
