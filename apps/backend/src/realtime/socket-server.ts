import type { IncomingMessage, Server } from 'node:http'
import type { Duplex } from 'node:stream'
import { SOCKET_PATH } from '@pulang/shared/contracts/socket'
import type { Request } from 'express'
import pLimit from 'p-limit'
import { WebSocketServer } from 'ws'
import { ApiError } from '../lib/api-error'
import { getAddressKey } from '../middleware/rate-limit'
import type { Actor, Context } from '../services/context'
import type { SessionService } from '../services/session-service'
import { Connection } from './connection'
import { ConnectionRegistry } from './connection-registry'
import { FrameDispatcher } from './frame-dispatcher'
import { readSocketToken, refuseHandshake, selectSubprotocol } from './handshake'
import type { SocketRoute } from './socket-route'

// The longest message fits even when each code point is written as two JSON escapes.
const MAX_FRAME_BYTES = 32 * 1024
const MAX_SOCKETS_PER_USER = 20
// Below the 60 s idle timeout of common proxies.
const HEARTBEAT_INTERVAL_MS = 30_000
// Leaves the rest of the pool to requests while every socket is checked.
const MAX_CONCURRENT_REAUTHENTICATIONS = 2
const DRAIN_TIMEOUT_MS = 2000

/** Accepts authenticated sockets on `httpServer`. The result drains and closes them all. */
export function attachSocketServer(
  httpServer: Server,
  context: Context,
  sessions: SessionService,
  routes: SocketRoute[],
): () => Promise<void> {
  const { eventBus, logger, settings } = context
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: selectSubprotocol,
  })
  const registry = new ConnectionRegistry()
  const dispatcher = new FrameDispatcher(context, routes)
  const limitConcurrency = pLimit(MAX_CONCURRENT_REAUTHENTICATIONS)
  const maxSocketCount = Math.ceil(MAX_SOCKETS_PER_USER * settings.RATE_LIMIT_SCALE)
  let sessionGeneration = 0
  let isDraining = false

  async function acceptSocket(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    if (request.url?.split('?')[0] !== SOCKET_PATH) throw new ApiError('NOT_FOUND')
    const token = readSocketToken(request)
    const generation = sessionGeneration
    const actor = await sessions.authenticateToken(token, {
      // `createHttpServer` gives upgrade requests Express's prototype too.
      getAddressKey: () => getAddressKey(request as Request),
    })
    if (isDraining) throw new ApiError('SERVER_BUSY')
    if (registry.listUserConnections(actor.id).length >= maxSocketCount) {
      throw new ApiError('RATE_LIMITED')
    }

    const authenticate = (): Promise<Actor> =>
      limitConcurrency(() => sessions.authenticateToken(token))
    server.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection(socket, actor, authenticate, dispatcher)
      registry.addConnection(actor.id, connection)
      // A revocation during the handshake could not reach a socket that was not registered yet.
      if (generation !== sessionGeneration) connection.reauthenticate()
    })
  }

  function reauthenticateConnections(connections: Connection[]): void {
    sessionGeneration += 1
    for (const connection of connections) connection.reauthenticate()
  }

  httpServer.on('upgrade', (request, stream, head) => {
    // Node removes its own error listener from an upgraded stream.
    stream.on('error', () => stream.destroy())
    acceptSocket(request, stream, head).catch((error: unknown) => {
      if (error instanceof ApiError) return refuseHandshake(stream, error.status)
      logger.error({ error }, 'socket handshake failed')
      refuseHandshake(stream, 503)
    })
  })

  eventBus.on('userEvent', (userId, event) => {
    for (const connection of registry.listUserConnections(userId)) connection.sendEvent(event)
  })
  eventBus.on('sessionsChanged', (userId) => {
    reauthenticateConnections(registry.listUserConnections(userId))
  })
  eventBus.on('reconnected', () => {
    const connections = registry.listConnections()
    reauthenticateConnections(connections)
    for (const connection of connections) connection.sendEvent({ type: 'sync.required' })
  })

  const heartbeatTimer = setInterval(() => {
    for (const connection of registry.listConnections()) connection.checkHeartbeat()
  }, HEARTBEAT_INTERVAL_MS)

  return async () => {
    isDraining = true
    clearInterval(heartbeatTimer)
    const connections = registry.listConnections()
    await Promise.all(connections.map((connection) => connection.drain(DRAIN_TIMEOUT_MS)))
  }
}
