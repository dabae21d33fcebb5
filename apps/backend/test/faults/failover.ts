import { AssertionError } from 'node:assert'
import { setTimeout } from 'node:timers/promises'
import { ApiClient } from '@pulang/dev-backend/api-client'
import { ERRORS } from '@pulang/shared/errors/codes'
import type { Cluster } from './cluster'

const RETRY_DELAY_MS = 100

// Stricter than the app, which also retries a 500: no fault may cause one.
function isRetryable(error: Error & { code?: string }) {
  const isApiError = error.code in ERRORS
  return isApiError ? ERRORS[error.code].status === 503 : !(error instanceof AssertionError)
}

export type Failover = ReturnType<typeof createFailover>

/** Returns a function that repeats a request, on alternating servers, until it is acknowledged. */
export function createFailover(
  { servers }: Cluster,
  firstServerIndex: number,
  signal: AbortSignal,
) {
  return async <Result>(user: ApiClient, request: (client: ApiClient) => Promise<Result>) => {
    for (let attempt = 0; ; attempt += 1) {
      const { url } = servers[(firstServerIndex + attempt) % servers.length]
      try {
        return await request(new ApiClient(url, user.token))
      } catch (error) {
        if (signal.aborted || !isRetryable(error)) throw error
        await setTimeout(RETRY_DELAY_MS)
      }
    }
  }
}
