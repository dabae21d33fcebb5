import { ApiClient } from '@pulang/dev-backend/api-client'
import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import type { z } from 'zod'
import type { Fixtures } from './fixtures'
import { createTransport } from './transports'

/** The columns of the table. `owner` owns the records that a request names. */
export const CALLER_NAMES = ['visitor', 'stranger', 'owner', 'moderator', 'admin'] as const
export type CallerName = (typeof CALLER_NAMES)[number]

export interface TableRequest {
  params?: object
  query?: object
  body?: unknown
  file?: File
  /** Sent verbatim instead of `body` and `file`. */
  rawBody?: string
}

type RequestBuilder = (fixtures: Fixtures) => TableRequest | Promise<TableRequest>

export interface Transport {
  /** For example "GET /api/v1/listings/:id" or "SOCKET ping". */
  name: string
  /** Absent for pages, files and callbacks, which have no shared contract. */
  contract?: Partial<Record<'params' | 'query' | 'body', z.ZodType>>
  /** For a socket event, `status` is the HTTP status of its error code, or else 200. */
  sendRequest: (
    client: ApiClient,
    request: TableRequest,
  ) => Promise<{ status: number; text?: string }>
}

export interface Row extends Transport {
  /** In the order of CALLER_NAMES. */
  expectedStatuses: number[]
  buildRequest: RequestBuilder
  needsNewCaller?: true
}

/** `route` is an API endpoint, or a name such as "GET /privacy" or "SOCKET ping". */
export function defineRow(
  route: Endpoint | string,
  expectedStatuses: number[],
  buildRequest: RequestBuilder = () => ({}),
): Row {
  return { ...createTransport(route), expectedStatuses, buildRequest }
}

/** For a request that ends the caller's session or uses up a quota: each call has a new account. */
export function defineIsolatedRow(...parameters: Parameters<typeof defineRow>): Row {
  return { ...defineRow(...parameters), needsNewCaller: true }
}

/** Returns the caller's client and a valid request, creating the records that it consumes. */
export async function prepareCall(fixtures: Fixtures, row: Row, callerName: CallerName) {
  const caller =
    row.needsNewCaller && callerName !== 'visitor'
      ? await fixtures.server.createUser({ role: fixtures[callerName].account.role })
      : fixtures[callerName]
  const request = await row.buildRequest({ ...fixtures, [callerName]: caller })
  return { caller, request }
}

export function toIdRequest({ id }: { id: string }, body?: object): TableRequest {
  return { params: { id }, body }
}
