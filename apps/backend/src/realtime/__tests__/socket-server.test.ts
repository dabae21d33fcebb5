import { once } from 'node:events'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import { accountApi } from '@pulang/shared/contracts/account'
import { buildSocketUrl, SOCKET_SUBPROTOCOL } from '@pulang/shared/contracts/socket'
import fc from 'fast-check'
import sql from 'sql-template-tag'
import { describe, expect, onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'
import { startIsolatedServer, test } from '../../../test/api-test'
import { createConversation } from '../../../test/builders/chat'
import { startTestServer, type TestServer } from '../../../test/test-server'
import { CLOSE_CODES } from '../connection'

const MESSAGE_TOO_BIG = 1009
const ABNORMAL_CLOSURE = 1006

function sendFrame(client: SocketClient, frame: string | Uint8Array) {
  client.socket.send(frame)
  return client.waitForEvent(({ type }) => type === 'error' || type === 'pong')
}

function sendPing(client: SocketClient) {
  return sendFrame(client, '{"type":"ping"}')
}

describe('the handshake', () => {
  test('accepts the token as a subprotocol, and does not echo it', async ({ server, user }) => {
    const socket = new WebSocket(buildSocketUrl(server.url), [SOCKET_SUBPROTOCOL, user.token])
    await once(socket, 'open')
    expect(socket.protocol).toBe(SOCKET_SUBPROTOCOL)
  })

  test.for([undefined, 'unknown'])('refuses the token %s with 401', async (token, { server }) => {
    await expect(SocketClient.connect({ serverUrl: server.url, token })).rejects.toThrow('401')
  })

  test('ignores a token in the address', async ({ server, user }) => {
    const socket = new WebSocket(`${buildSocketUrl(server.url)}?token=${user.token}`)
    await expect(once(socket, 'open')).rejects.toThrow('401')
  })

  test("refuses a user's 21st socket with 429", async ({ user }) => {
    await Promise.all(Array.from({ length: 20 }, () => SocketClient.connect(user)))
    await expect(SocketClient.connect(user)).rejects.toThrow('429')
  })
})

describe('frames', () => {
  test('any malformed frame is answered with a client error', async ({ user }) => {
    const client = await SocketClient.connect(user)
    const eventArbitrary = fc
      .object()
      .map((fields) => JSON.stringify({ ...fields, type: 'message.send' }))
    const frameArbitrary = fc.oneof(fc.string(), fc.json(), fc.uint8Array(), eventArbitrary)
    const property = fc.asyncProperty(frameArbitrary, async (frame) => {
      expect((await sendFrame(client, frame)).code).toMatch(/MALFORMED_REQUEST|VALIDATION_FAILED/)
    })
    const nestedFrame = `{"type":"message.send","text":${'['.repeat(15_000)}${']'.repeat(15_000)}}`
    await fc.assert(property, { examples: [[nestedFrame], ['{"type":"constructor"}']] })
  })

  test('an oversized frame closes the socket', async ({ user }) => {
    const client = await SocketClient.connect(user)
    client.socket.send('a'.repeat(40_000))
    expect(await client.closed).toBe(MESSAGE_TOO_BIG)
  })

  test('a flood closes the socket', async ({ user }) => {
    const client = await SocketClient.connect(user)
    for (let index = 0; index < 500; index += 1) client.sendEvent({ type: 'ping' })
    expect(await client.closed).toBe(CLOSE_CODES.policyViolation)
  })

  test("the rate limit covers all of an account's sockets", async ({ user }) => {
    const client = await SocketClient.connect(user)
    for (let index = 0; index <= 300; index += 1) client.sendEvent({ type: 'ping' })
    await client.waitForEvent(({ type }) => type === 'error')
    expect(await sendPing(await SocketClient.connect(user))).toMatchObject({ code: 'RATE_LIMITED' })
  })

  test('a client that stops reading is dropped', async ({ server, user }) => {
    const client = await SocketClient.connect(user)
    const event = { type: 'error', code: 'INTERNAL', message: 'a'.repeat(1_000_000) } as const
    // The client shares this event loop, so it reads nothing until the loop ends.
    for (let index = 0; index < 64; index += 1) {
      server.core.context.eventBus.emit('userEvent', user.id, event)
    }
    expect(await client.closed).toBe(ABNORMAL_CLOSURE)
  })
})

test("signing out leaves the sockets of the account's other sessions open", async ({
  server,
  user,
}) => {
  const otherDevice = await SocketClient.connect(await server.createUser({ email: user.email }))
  await user.call(accountApi.deleteSession)
  expect(await sendPing(otherDevice)).toEqual({ type: 'pong' })
})

describe('after the event bus reconnects', () => {
  function dropBusConnection({ database }: TestServer) {
    return database.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'pulang_event_bus'`)
  }

  test('clients are told to catch up', async ({ server, user }) => {
    const client = await SocketClient.connect(user)
    const received = client.waitForEvent(() => true)
    await dropBusConnection(server)
    expect(await received).toEqual({ type: 'sync.required' })
  })

  test('a revocation that was missed closes the socket', async ({ server, user }) => {
    const client = await SocketClient.connect(user)
    await server.database.execute(sql`DELETE FROM sessions WHERE user_id = ${user.id}`)
    await dropBusConnection(server)
    expect(await client.closed).toBe(CLOSE_CODES.unauthenticated)
  })
})

describe('timers', () => {
  async function connectWithFakeIntervals() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
    onTestFinished(() => void vi.useRealTimers())
    const server = await startIsolatedServer()
    return SocketClient.connect(await server.createUser())
  }

  test('a client that misses a heartbeat is dropped', async () => {
    const client = await connectWithFakeIntervals()
    vi.advanceTimersByTime(60_000)
    expect(await client.closed).toBe(ABNORMAL_CLOSURE)
  })

  test('a client that answers the heartbeat stays connected', async () => {
    const client = await connectWithFakeIntervals()
    for (let index = 0; index < 3; index += 1) {
      vi.advanceTimersByTime(30_000)
      await once(client.socket, 'ping')
      expect(await sendPing(client)).toEqual({ type: 'pong' })
    }
  })
})

test('stopping acknowledges the frames already received, then closes', async () => {
  const server = await startTestServer()
  const [owner, enquirer] = await Promise.all([server.createUser(), server.createUser()])
  const { id } = await createConversation(owner, enquirer)
  const client = await SocketClient.connect(owner)
  const sends = ['1', '2', '3'].map((text) => client.sendMessage({ conversationId: id, text }))
  // A protocol-level pong shows that the server has read the frames before it.
  client.socket.ping()
  await once(client.socket, 'pong')
  await server.stop()
  expect(await Promise.all(sends)).toHaveLength(3)
  expect(await client.closed).toBe(CLOSE_CODES.goingAway)
})
