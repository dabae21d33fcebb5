import { z } from 'zod'
import type { ErrorCode } from '../errors/codes'
import { messageTextSchema, type Message } from './conversations'
import { API_PREFIX } from './endpoint'
import { idSchema } from './fields'
import type { Notification } from './notifications'

export const SOCKET_PATH = `${API_PREFIX}/socket`

/** Browsers cannot set headers on a handshake, so they offer this subprotocol and then the token. */
export const SOCKET_SUBPROTOCOL = 'bearer'

export function buildSocketUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}`
}

/** The fields of each client event, by its `type`. */
export const clientEventSchemas = {
  /** Acknowledged by `message.new`. Repeating an `id` repeats the acknowledgement only. */
  'message.send': z
    .object({
      id: idSchema.optional(),
      conversationId: idSchema,
      text: messageTextSchema.optional(),
      photoId: idSchema.optional(),
    })
    .refine(({ text, photoId }) => (text === undefined) !== (photoId === undefined), {
      path: ['text'],
      message: 'Expected exactly one of text and photoId',
    }),
  /** Apps cannot observe protocol-level pings, so they detect a dead connection with this. */
  ping: z.object({ id: idSchema.optional() }),
}

export type ClientEventType = keyof typeof clientEventSchemas
export type ClientEventFields<Type extends ClientEventType> = z.output<
  (typeof clientEventSchemas)[Type]
>

/** Each frame, in either direction, is one JSON object with a `type`. */
export type ClientEvent = {
  [Type in ClientEventType]: { type: Type } & ClientEventFields<Type>
}[ClientEventType]

export type ServerEvent =
  | { type: 'message.new'; message: Message }
  | { type: 'unread.count'; count: number }
  | { type: 'notification.new'; notification: Notification }
  /** Events may have been missed, so the client must fetch what it shows again. */
  | { type: 'sync.required' }
  | { type: 'pong' }
  /** `id` is that of the rejected client event, if it had one. */
  | {
      type: 'error'
      id?: string
      code: ErrorCode
      message: string
      fields?: Record<string, string>
    }
