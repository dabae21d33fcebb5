import { randomUUID } from 'node:crypto'
import { extractCode, SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { accountApi } from '@pulang/shared/contracts/account'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import type { Fixtures } from '../fixtures'
import { defineIsolatedRow, defineRow } from '../row'

function buildSignInQuery({ server }: Fixtures) {
  return Object.fromEntries(new URL(new SignInFlow(server.url, '').pageUrl).searchParams)
}

async function buildTokenRequest({ server }: Fixtures) {
  const address = `${randomUUID()}@example.com`
  const flow = new SignInFlow(server.url, address)
  await flow.requestCode()
  const redirect = await flow.submitCode(extractCode(server.outbox.listMessages(address)[0].text))
  const code = new URL(redirect.headers.get('Location')).searchParams.get('code')
  return { body: { code, codeVerifier: flow.codeVerifier, redirectUri: flow.redirectUri } }
}

// Statuses: visitor, stranger, owner, moderator, admin.
export const ACCOUNT_ROWS = [
  defineRow('GET /auth/sign-in', [200, 200, 200, 200, 200], (fixtures) => ({
    query: buildSignInQuery(fixtures),
  })),
  defineRow('POST /auth/sign-in', [200, 200, 200, 200, 200], (fixtures) => ({
    query: buildSignInQuery(fixtures),
    body: { address: fixtures.owner.email, challenge: '', code: '' },
  })),
  defineRow(accountApi.createSession, [200, 200, 200, 200, 200], buildTokenRequest),
  defineIsolatedRow(accountApi.deleteSession, [401, 200, 200, 200, 200]),
  defineRow(accountApi.getAccount, [401, 200, 200, 200, 200]),
  defineRow(accountApi.updateAccount, [401, 200, 200, 200, 200], () => ({
    body: { displayName: 'Aina' },
  })),
  defineRow(notificationsApi.registerDevice, [401, 201, 201, 201, 201], () => ({
    body: { token: randomUUID(), platform: 'ios' },
  })),
  defineRow(notificationsApi.listNotifications, [401, 200, 200, 200, 200]),
  defineRow(notificationsApi.countUnreadNotifications, [401, 200, 200, 200, 200]),
  defineRow(notificationsApi.markNotificationsRead, [401, 200, 200, 200, 200], ({ server }) => ({
    body: { until: server.clock.now().toISOString() },
  })),
]
