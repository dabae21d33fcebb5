import type { IncomingMessage, Server } from 'node:http'
import { SOCKET_PATH, SOCKET_SUBPROTOCOL } from '@pulang/shared/contracts/socket'
import { WebSocketServer, type WebSocket } from 'ws'
import { readBearerToken } from '../middleware/authenticate'
import type { Context } from '../services/context'
import type { SessionService } from '../services/session-service'
import type { SocketRoute } from './socket-route'

function readSocketToken({ headers }: IncomingMessage): string {
  const [protocol, token] = headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? []
  const subprotocolToken = protocol === SOCKET_SUBPROTOCOL ? token : undefined
  return readBearerToken(headers.authorization) ?? subprotocolToken ?? ''
}

/** Accepts authenticated sockets on `httpServer`. The result closes them all. */
export function attachSocketServer(
  httpServer: Server,
  { eventBus }: Context,
  sessions: SessionService,
  _routes: SocketRoute[],
): () => Promise<void> {
  const server = new WebSocketServer({ noServer: true, path: SOCKET_PATH })
  const userIds = new Map<WebSocket, string>()

  httpServer.on('upgrade', (request, stream, head) => {
    sessions.authenticateToken(readSocketToken(request)).then(
      (actor) =>
        server.handleUpgrade(request, stream, head, (socket) => {
          userIds.set(socket, actor.id)
          socket.on('error', () => socket.terminate())
          socket.on('close', () => userIds.delete(socket))
        }),
      () => stream.end('HTTP/1.1 401 Unauthorized\r\n\r\n'),
    )
  })
  eventBus.on('userEvent', (recipientId, event) => {
    for (const [socket, userId] of userIds) {
      if (userId === recipientId) socket.send(JSON.stringify(event))
    }
  })

  return () => {
    server.clients.forEach((socket) => socket.terminate())
    return Promise.resolve()
  }
}
