import { STATUS_CODES, type IncomingMessage } from 'node:http'
import type { Duplex } from 'node:stream'
import { SOCKET_SUBPROTOCOL } from '@pulang/shared/contracts/socket'
import { ApiError } from '../lib/api-error'
import { readBearerToken } from '../middleware/authenticate'

/** The token is never read from the address, which proxies write to their logs. */
export function readSocketToken({ headers }: IncomingMessage): string {
  const [protocol, offeredToken] = headers['sec-websocket-protocol']?.split(',') ?? []
  const subprotocolToken = protocol === SOCKET_SUBPROTOCOL ? offeredToken?.trim() : undefined
  const token = readBearerToken(headers.authorization) ?? subprotocolToken
  if (!token) throw new ApiError('UNAUTHENTICATED')
  return token
}

/** By default ws would echo the first offer, whatever it is. */
export function selectSubprotocol(offers: Set<string>): string | false {
  return offers.has(SOCKET_SUBPROTOCOL) && SOCKET_SUBPROTOCOL
}

export function refuseHandshake(stream: Duplex, status: number): void {
  const response = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`
  stream.end(response, () => stream.destroy())
}
