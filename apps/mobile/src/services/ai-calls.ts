import { assistantApi, type AiQuota } from '@pulang/shared/contracts/assistant'
import type { Endpoint, EndpointInput, EndpointResult } from '@pulang/shared/contracts/endpoint'
import { isFuture } from 'date-fns/isFuture'
import { RequestError } from '@/lib/request-error'
import { callApi } from './api-client'
import { buildQueryKey, invalidateEndpoints, queryClient } from './query-client'

// Longer than the largest AI_TIMEOUT_SECONDS, so the server times out and refunds the call first.
const AI_REQUEST_TIMEOUT_MS = 130_000

/** Discards a cached quota from an earlier day. */
export function selectCurrentQuota(quota: AiQuota | undefined): AiQuota | undefined {
  return quota && isFuture(quota.resetsAt) ? quota : undefined
}

/** Calls an endpoint that uses AI quota. When none remains, it rejects without a request. */
export async function callAiEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointResult<E>> {
  const quota = queryClient.getQueryData<AiQuota>(buildQueryKey(assistantApi.getQuota))
  if (selectCurrentQuota(quota)?.remaining === 0) throw new RequestError('AI_LIMIT_REACHED', 429)
  try {
    return await callApi(endpoint, input, { timeout: AI_REQUEST_TIMEOUT_MS })
  } finally {
    void invalidateEndpoints([assistantApi.getQuota])
  }
}
