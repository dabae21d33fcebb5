import type { Endpoint, EndpointResult, ParsedInput } from '@pulang/shared/contracts/endpoint'
import type { Actor } from '../services/context'

export interface UploadedFile {
  fileName: string
  content: Buffer
}

type RouteRequest<E extends Endpoint> = ParsedInput<E> & {
  actor: E['access'] extends 'public' ? Actor | undefined : Actor
  file: E extends { upload: object } ? UploadedFile : undefined
}

export interface Route {
  endpoint: Endpoint
  handle(request: object): unknown
}

/** Binds a handler to its contract. The router authenticates and validates before calling it. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (request: RouteRequest<E>) => EndpointResult<E> | Promise<EndpointResult<E>>,
): Route {
  return { endpoint, handle }
}
