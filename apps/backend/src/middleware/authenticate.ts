import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { hasRole } from '@pulang/shared/rules/roles'
import type { RequestHandler } from 'express'
import { ApiError } from '../lib/api-error'
import type { Actor } from '../services/context'
import type { SessionService } from '../services/session-service'

declare module 'express-serve-static-core' {
  interface Locals {
    actor?: Actor
  }
}

export function readBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function createAuthentication(endpoint: Endpoint, sessions: SessionService): RequestHandler {
  const { access, method, allowsPendingDeletion } = endpoint
  const isRead = method === 'get'
  const allowCached = isRead && (access === 'public' || access === 'member')

  return async (request, response, next) => {
    const token = readBearerToken(request.headers.authorization)
    if (!token && access === 'public') return next()
    if (!token) throw new ApiError('UNAUTHENTICATED')

    const actor = await sessions.authenticateToken(token, { allowCached })
    if (access !== 'public' && !hasRole(actor, access)) throw new ApiError('FORBIDDEN')
    if (actor.isPendingDeletion && !isRead && !allowsPendingDeletion) {
      throw new ApiError('ACCOUNT_PENDING_DELETION')
    }
    response.locals.actor = actor
    next()
  }
}
