import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { hasRole } from '@pulang/shared/rules/roles'
import type { RequestHandler } from 'express'
import { ApiError } from '../lib/api-error'
import type { Actor } from '../services/context'
import type { SessionService } from '../services/session-service'
import { getAddressKey } from './rate-limit'

declare module 'express-serve-static-core' {
  interface Locals {
    actor?: Actor
  }
}

export function readBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function createAuthentication(
  { access, method }: Endpoint,
  sessions: SessionService,
): RequestHandler {
  const allowCached = method === 'get' && (access === 'public' || access === 'member')

  return async (request, response, next) => {
    const token = readBearerToken(request.headers.authorization)
    if (!token && access === 'public') return next()
    if (!token) throw new ApiError('UNAUTHENTICATED')

    response.locals.actor = await sessions.authenticateToken(token, {
      allowCached,
      getAddressKey: () => getAddressKey(request),
    })
    next()
  }
}

export function createAuthorization({
  access,
  method,
  allowsPendingDeletion,
}: Endpoint): RequestHandler {
  return (_request, { locals: { actor } }, next) => {
    if (access !== 'public' && !(actor && hasRole(actor, access))) throw new ApiError('FORBIDDEN')
    if (actor?.isPendingDeletion && method !== 'get' && !allowsPendingDeletion) {
      throw new ApiError('ACCOUNT_PENDING_DELETION')
    }
    next()
  }
}
