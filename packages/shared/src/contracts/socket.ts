import type { ErrorCode } from '../errors/codes'
import type { Notification } from './notifications'

export const SOCKET_PATH = '/socket'

/** Browsers cannot set headers on a handshake, so they offer this subprotocol and then the token. */
export const SOCKET_SUBPROTOCOL = 'bearer'

/** Each frame is one JSON object with a `type`. */
export type ServerEvent =
  | { type: 'notification.new'; notification: Notification }
  | { type: 'error'; code: ErrorCode; message: string }
