import { once } from 'node:events'
import { ApiClient } from '@pulang/dev-backend/api-client'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import { accountApi } from '@pulang/shared/contracts/account'
import { capabilitiesApi } from '@pulang/shared/contracts/capabilities'
import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import { buildSocketUrl } from '@pulang/shared/contracts/socket'
import { expect, vi } from 'vitest'
import { WebSocket } from 'ws'
import { test as apiTest } from '../../test/api-test'
import { createTransport } from '../../test/route-table/transports'
import { startTestServer, type TestServer } from '../../test/test-server'

const RATE_LIMIT_SCALE = 0.005
const ACCOUNT_REQUEST_LIMIT = 6
const INVALID_TOKEN_LIMIT = 60
const MAX_REQUEST_COUNT = 100

/** Users sign in on `server`, so they reach `limitedServer` with their limits unused. */
const test = apiTest.extend<{ limitedServer: TestServer }>({
  limitedServer: async ({ server }, use) => {
    const { DATABASE_URL } = server.settings
    const environment = {
      DATABASE_URL,
      RATE_LIMIT_SCALE: String(RATE_LIMIT_SCALE),
      TRUSTED_PROXY_COUNT: '1',
    }
    const limitedServer = await startTestServer({ environment })
    await use(limitedServer)
    await limitedServer.stop()
  },
})

async function isRateLimited(
  { url }: TestServer,
  { token }: Pick<ApiClient, 'token'>,
  route: Endpoint | string,
) {
  const { status } = await createTransport(route).sendRequest(new ApiClient(url, token), {
    params: {},
  })
  return status === 429
}

/** Sends requests until one is rate limited, and returns how many were not. */
async function exhaustRateLimit(...parameters: Parameters<typeof isRateLimited>) {
  let requestCount = 0
  while (requestCount < MAX_REQUEST_COUNT && !(await isRateLimited(...parameters))) {
    requestCount += 1
  }
  return requestCount
}

test("each endpoint's own limit counts accounts on one address separately", async ({
  server,
  limitedServer,
}) => {
  const routes = server.features.flatMap((feature) => feature.routes ?? [])

  for (const { endpoint } of routes.filter((route) => route.endpoint.rateLimit)) {
    const endpointLimit = Math.ceil(endpoint.rateLimit.requestCount * RATE_LIMIT_SCALE)
    for (let accountIndex = 0; accountIndex < 2; accountIndex += 1) {
      const user = await server.createUser({ role: 'admin' })
      const requestCount = await exhaustRateLimit(limitedServer, user, endpoint)
      expect(requestCount, endpoint.path).toBe(Math.min(endpointLimit, ACCOUNT_REQUEST_LIMIT))
    }
  }
})

test("an account's sessions share one limit", async ({ server, limitedServer, user }) => {
  const secondSession = await server.createUser({ email: user.email })

  await exhaustRateLimit(limitedServer, user, accountApi.getAccount)

  expect(await isRateLimited(limitedServer, secondSession, accountApi.getAccount)).toBe(true)
})

test('visitors on one address share ten times the limit of an account', async ({
  limitedServer,
}) => {
  const { visitor } = limitedServer

  expect(await exhaustRateLimit(limitedServer, visitor, capabilitiesApi.getCapabilities)).toBe(60)
})

test('visitors at their limit do not limit an account on their address', async ({
  limitedServer,
  user,
}) => {
  await exhaustRateLimit(limitedServer, limitedServer.visitor, capabilitiesApi.getCapabilities)

  expect(await isRateLimited(limitedServer, user, capabilitiesApi.getCapabilities)).toBe(false)
})

test('socket limits count accounts on one address separately', async ({
  limitedServer,
  user,
  stranger,
}) => {
  await exhaustRateLimit(limitedServer, user, 'SOCKET ping')

  expect(await isRateLimited(limitedServer, stranger, 'SOCKET ping')).toBe(false)
})

test('requests that a role forbids count towards the limit', async ({ limitedServer, user }) => {
  const requestCount = await exhaustRateLimit(limitedServer, user, moderationApi.listQueue)
  expect(requestCount).toBe(ACCOUNT_REQUEST_LIMIT)
})

function exhaustInvalidTokenLimit(
  server: TestServer,
  route: Endpoint | string = accountApi.getAccount,
) {
  return exhaustRateLimit(server, { token: 'invalid' }, route)
}

test.for([
  { name: 'requests', route: accountApi.getAccount },
  { name: 'socket handshakes', route: 'SOCKET ping' },
])('$name with an invalid token are limited', async ({ route }, { limitedServer }) => {
  expect(await exhaustInvalidTokenLimit(limitedServer, route)).toBe(INVALID_TOKEN_LIMIT)
})

test('an invalid token over the limit costs no query', async ({ limitedServer }) => {
  await exhaustInvalidTokenLimit(limitedServer)
  const queryOptional = vi.spyOn(limitedServer.database, 'queryOptional')

  await isRateLimited(limitedServer, { token: 'another' }, accountApi.getAccount)

  expect(queryOptional.mock.calls.filter(([query]) => query.text.includes('sessions'))).toEqual([])
})

test('invalid tokens do not lock out a session on their address', async ({
  limitedServer,
  user,
}) => {
  await SocketClient.connect({ serverUrl: limitedServer.url, token: user.token })
  await exhaustInvalidTokenLimit(limitedServer)
  expect(await isRateLimited(limitedServer, user, accountApi.updateAccount)).toBe(false)
})

test('invalid tokens are counted by the forwarded address', async ({ limitedServer }) => {
  await exhaustInvalidTokenLimit(limitedServer)
  const headers = { Authorization: 'Bearer invalid', 'X-Forwarded-For': '203.0.113.7' }
  const socket = new WebSocket(buildSocketUrl(limitedServer.url), { headers })
  await expect(once(socket, 'open')).rejects.toThrow('401')
})
