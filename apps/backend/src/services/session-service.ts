import type { Session, TokenRequest } from '@pulang/shared/contracts/account'
import { RETENTION } from '@pulang/shared/rules/privacy'
import { addDays } from 'date-fns/addDays'
import { subMinutes } from 'date-fns/subMinutes'
import { LRUCache } from 'lru-cache'
import type { Transaction } from '../db/database'
import {
  deleteExpiredSessions,
  deleteSession,
  deleteUserSessions,
  findActor,
  insertSession,
} from '../db/sessions'
import { consumeAuthorizationCode } from '../db/sign-in'
import { findUser } from '../db/users'
import { ApiError, requireFound } from '../lib/api-error'
import { RateCounter } from '../lib/rate-counter'
import { generateSecret, hashSecret } from '../lib/secrets'
import type { Actor, Context } from './context'

const AUTHORIZATION_CODE_MINUTES = 5
const ACTOR_CACHE = { max: 20_000, ttl: 5000 }
// As high as an address's limit without a token: past it, valid tokens not seen yet are refused too.
const INVALID_TOKEN_RATE_LIMIT = { requestCount: 12_000, windowSeconds: 60 }

interface AuthenticationOptions {
  /** Saves a query on reads. Publishing `sessionsChanged` empties the cache. */
  allowCached?: boolean
  /** Identifies the client that an invalid token counts against. Not called for an accepted token. */
  getAddressKey?: () => string
}

export class SessionService {
  private readonly actorsByToken = new LRUCache<string, Actor>(ACTOR_CACHE)
  // Exempt from the limit, so that invalid tokens cannot lock out others on a carrier's address.
  private readonly acceptedTokens = new LRUCache<string, true>({ max: 50_000 })
  private readonly invalidTokenCounter: RateCounter
  private cacheGeneration = 0

  constructor(private readonly context: Context) {
    this.invalidTokenCounter = new RateCounter(context.settings, INVALID_TOKEN_RATE_LIMIT)
    context.eventBus.on('sessionsChanged', () => this.clearCache())
    context.eventBus.on('reconnected', () => this.clearCache())
  }

  async createSession({ code, codeVerifier, redirectUri }: TokenRequest): Promise<Session> {
    const { database, clock } = this.context
    const now = clock.now()
    const createdAfter = subMinutes(now, AUTHORIZATION_CODE_MINUTES)
    const grant = await consumeAuthorizationCode(database, hashSecret(code), createdAfter)
    const codeChallenge = hashSecret(codeVerifier).toString('base64url')
    if (grant?.codeChallenge !== codeChallenge || grant.redirectUri !== redirectUri) {
      throw new ApiError('INVALID_GRANT')
    }

    const token = generateSecret()
    await insertSession(database, {
      tokenHash: hashSecret(token),
      userId: grant.userId,
      createdAt: now,
      expiresAt: addDays(now, RETENTION.sessionDays),
    })
    this.acceptedTokens.set(token, true)
    const user = requireFound(await findUser(database, grant.userId))
    return { token, user, isNewUser: grant.isNewUser }
  }

  async authenticateToken(
    token: string,
    { allowCached, getAddressKey }: AuthenticationOptions = {},
  ): Promise<Actor> {
    const cachedActor = allowCached ? this.actorsByToken.get(token) : undefined
    if (cachedActor) return cachedActor

    const addressKey = this.acceptedTokens.has(token) ? undefined : getAddressKey?.()
    if (addressKey !== undefined) this.invalidTokenCounter.assertBelowLimit(addressKey)

    const { database, clock } = this.context
    const generation = this.cacheGeneration
    const actor = await findActor(database, hashSecret(token), clock.now())
    if (!actor) {
      this.acceptedTokens.delete(token)
      if (addressKey !== undefined) this.invalidTokenCounter.countEvent(addressKey)
      throw new ApiError('UNAUTHENTICATED')
    }
    this.acceptedTokens.set(token, true)
    // A revocation during the query means that the row may already be stale.
    if (generation === this.cacheGeneration) this.actorsByToken.set(token, actor)
    return actor
  }

  async endSession(actor: Actor): Promise<void> {
    await deleteSession(this.context.database, actor.sessionId)
    this.context.eventBus.publish('sessionsChanged', actor.id)
  }

  /** Ends every token of the user, with its sockets and push registrations. */
  async endAllSessions(transaction: Transaction, userId: string): Promise<void> {
    await deleteUserSessions(transaction, userId)
    transaction.runAfterCommit(() => this.context.eventBus.publish('sessionsChanged', userId))
  }

  purgeExpiredSessions(): Promise<void> {
    return deleteExpiredSessions(this.context.database, this.context.clock.now())
  }

  private clearCache(): void {
    this.cacheGeneration += 1
    this.actorsByToken.clear()
  }
}
