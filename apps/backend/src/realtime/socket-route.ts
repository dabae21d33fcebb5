import {
  clientEventSchemas,
  type ClientEventFields,
  type ClientEventType,
  type ServerEvent,
} from '@pulang/shared/contracts/socket'
import type { z } from 'zod'
import type { Actor } from '../services/context'

type SocketReply = ServerEvent | void

interface SocketRouteOptions {
  /** An account awaiting deletion may send only the events that set this. */
  allowsPendingDeletion?: true
}

/** The handler of one client event type. A returned event is sent to the calling socket. */
export interface SocketRoute extends SocketRouteOptions {
  type: ClientEventType
  schema: z.ZodType
  handle(actor: Actor, event: unknown): SocketReply | Promise<SocketReply>
}

/** Binds a handler to its contract. The dispatcher validates the event before calling it. */
export function defineSocketRoute<Type extends ClientEventType>(
  type: Type,
  handle: (actor: Actor, event: ClientEventFields<Type>) => SocketReply | Promise<SocketReply>,
  options: SocketRouteOptions = {},
): SocketRoute {
  return { type, schema: clientEventSchemas[type], handle, ...options }
}
