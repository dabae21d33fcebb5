import type { z } from 'zod'

export const API_PREFIX = '/api/v1'

/** The lowest role that may call an endpoint. `public` accepts a token but does not require one. */
export type Access = 'public' | 'member' | 'moderator' | 'admin'

export interface RateLimit {
  readonly requestCount: number
  readonly windowSeconds: number
}

/**
 * One HTTP call: the source of server validation, client types and the OpenAPI document.
 * At most one of `data`, `page` and `download` is set; with none, the response is `{data: null}`.
 */
export interface Endpoint {
  readonly method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** Express-style path below API_PREFIX. */
  readonly path: string
  readonly summary: string
  readonly access: Access
  /** An account awaiting deletion is read-only, except for the endpoints that set this. */
  readonly allowsPendingDeletion?: true
  readonly params?: z.ZodObject
  readonly query?: z.ZodObject
  readonly body?: z.ZodType
  /** The request is multipart: one part named `file`, and the fields of `body` as text. */
  readonly upload?: { readonly maxBytes: number }
  /** The response is `{data}`. An array is a list of one page, so it also has `nextCursor: null`. */
  readonly data?: z.ZodType
  /** The response is `{data: [], nextCursor}`; this is the schema of one item. */
  readonly page?: z.ZodType
  /** The response is a file of this media type. */
  readonly download?: string
  readonly status?: 201
  /** Applies in addition to the global rate limit. */
  readonly rateLimit?: RateLimit
}

export interface Page<Item> {
  data: Item[]
  nextCursor: string | null
}

export interface DownloadedFile {
  fileName: string
  content: Uint8Array
}

type InputPart = 'params' | 'query' | 'body'

/** The request parts as a client supplies them. */
export type EndpointInput<E extends Endpoint> = {
  [Part in InputPart & keyof E]: z.input<E[Part]>
}

/** The request parts after validation. */
export type ParsedInput<E extends Endpoint> = {
  [Part in InputPart & keyof E]: z.output<E[Part]>
}

export type EndpointResult<E extends Endpoint> = E extends { data: infer Schema }
  ? z.output<Schema>
  : E extends { page: infer Schema }
    ? Page<z.output<Schema>>
    : E extends { download: string }
      ? DownloadedFile
      : void

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint
}

/** The request parts with their endpoint-specific types erased. */
export interface RequestParts {
  params?: unknown
  query?: unknown
  body?: unknown
}

/** Returns the path and query string of a request, relative to the server's origin. */
export function buildRequestPath(endpoint: Endpoint, { params, query }: RequestParts): string {
  const pathValues = (params ?? {}) as Record<string, unknown>
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(pathValues[name])),
  )
  const queryString = new URLSearchParams(
    Object.entries(query ?? {})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]): [string, string] => [name, String(value)]),
  ).toString()
  return `${API_PREFIX}${path}${queryString ? `?${queryString}` : ''}`
}
