import type { ServerEvent } from '@pulang/shared/contracts/socket'
import type { z } from 'zod'
import type { Actor } from '../services/context'

/** The handler of one client event type. A returned event is sent to the calling socket. */
export interface SocketRoute {
  type: string
  schema: z.ZodType
  handle(actor: Actor, event: unknown): Promise<ServerEvent | undefined>
}
