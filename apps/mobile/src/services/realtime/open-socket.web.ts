import { SOCKET_SUBPROTOCOL } from '@pulang/shared/contracts/socket'

export function openSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, [SOCKET_SUBPROTOCOL, token])
}
