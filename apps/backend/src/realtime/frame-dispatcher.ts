import { idSchema } from '@pulang/shared/contracts/fields'
import type { ServerEvent } from '@pulang/shared/contracts/socket'
import { z } from 'zod'
import { ApiError, parseInput, toServerError } from '../lib/api-error'
import { RateCounter } from '../lib/rate-counter'
import type { Actor, Context } from '../services/context'
import type { SocketRoute } from './socket-route'

const FRAME_RATE_LIMIT = { requestCount: 300, windowSeconds: 60 }

const envelopeSchema = z.looseObject({ type: z.string() })

function parseEnvelope(frame: string): z.output<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(frame))
  } catch {
    return undefined
  }
}

/** Limits, validates and routes client frames, as the API router does for requests. */
export class FrameDispatcher {
  private readonly frameCounter: RateCounter

  constructor(
    private readonly context: Context,
    private readonly routes: SocketRoute[],
  ) {
    this.frameCounter = new RateCounter(context.settings, FRAME_RATE_LIMIT)
  }

  /** Returns the reply, if there is one. A failure becomes an `error` event. */
  async dispatchFrame(actor: Actor, frame: string): Promise<ServerEvent | void> {
    const envelope = parseEnvelope(frame)
    try {
      this.frameCounter.assertBelowLimit(actor.id)
      this.frameCounter.countEvent(actor.id)
      const route = this.requireRoute(envelope?.type)
      if (actor.isPendingDeletion && !route.allowsPendingDeletion) {
        throw new ApiError('ACCOUNT_PENDING_DELETION')
      }
      return await route.handle(actor, parseInput(route.schema, envelope))
    } catch (error) {
      const isExpected = error instanceof ApiError
      if (!isExpected) this.context.logger.error({ error }, 'socket event failed')
      const { code, message, fields } = isExpected ? error : toServerError(error)
      return { type: 'error', id: idSchema.safeParse(envelope?.id).data, code, message, fields }
    }
  }

  private requireRoute(type: string | undefined): SocketRoute {
    const route = this.routes.find((candidate) => candidate.type === type)
    if (route) return route
    const types = this.routes.map((candidate) => candidate.type).join(', ')
    throw new ApiError('MALFORMED_REQUEST', {
      message: `Expected a JSON object whose type is one of: ${types}.`,
    })
  }
}
