import { accountApi } from '@pulang/shared/contracts/account'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { expect, vi } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import type { TestServer, TestUser } from '../../../test/test-server'

function buildRequest(user: TestUser, overrides = {}) {
  const renderText = (locale: string) => ({ title: `Title in ${locale}`, body: 'Body' })
  return { userIds: [user.id], category: 'adoption', path: '/pets', renderText, ...overrides }
}

async function notifyUser(server: TestServer, user: TestUser, overrides = {}) {
  await server.database.runTransaction((transaction) =>
    server.core.notifications.notifyUsers(transaction, buildRequest(user, overrides)),
  )
  await server.waitForJobs()
}

async function listNotifications(user: TestUser) {
  return (await user.call(notificationsApi.listNotifications, { query: {} })).data
}

test("a push is in the recipient's language", async ({ server }) => {
  const user = await server.createUser({ locale: 'ms' })
  await notifyUser(server, user)
  expect(user.listPushes()).toMatchObject([{ title: 'Title in ms', path: '/pets' }])
})

test.for([{ pushOptIn: false }, { mutedCategories: ['adoption'] }])(
  'with %j a notification is listed but not pushed',
  async (settings, { server }) => {
    const user = await server.createUser(settings)
    await notifyUser(server, user)
    expect(await listNotifications(user)).toHaveLength(1)
    expect(user.listPushes()).toEqual([])
  },
)

test('a rolled-back transaction notifies nobody', async ({ server, user }) => {
  const work = server.database.runTransaction(async (transaction) => {
    await server.core.notifications.notifyUsers(transaction, buildRequest(user))
    throw new Error('rollback')
  })
  await expect(work).rejects.toThrow('rollback')
  await server.waitForJobs()
  expect([...user.listPushes(), ...(await listNotifications(user))]).toEqual([])
})

test('a long text is shortened to fit a push payload', async ({ server, user }) => {
  const text = '🐈'.repeat(2000)
  await notifyUser(server, user, { renderText: () => ({ title: text, body: text }) })
  expect(Buffer.byteLength(JSON.stringify(user.listPushes()[0]))).toBeLessThan(4096)
})

test('notifications with one collapse key occupy one row', async ({ server, user }) => {
  await notifyUser(server, user, { collapseKey: 'chat' })
  await notifyUser(server, user, { collapseKey: 'chat', path: '/latest' })
  expect(await listNotifications(user)).toMatchObject([{ path: '/latest' }])
})

test('marking as read leaves later notifications unread', async ({ server, user }) => {
  await notifyUser(server, user)
  const [{ createdAt }] = await listNotifications(user)
  await notifyUser(server, user)
  await user.call(notificationsApi.markNotificationsRead, { body: { until: createdAt } })
  expect(await user.call(notificationsApi.countUnreadNotifications)).toEqual({ count: 1 })
})

test('signing out stops pushes to the device', async ({ server, user }) => {
  await user.call(accountApi.deleteSession)
  await notifyUser(server, user)
  expect(user.listPushes()).toEqual([])
})

test('a dead token is not used again', async () => {
  const send = vi.fn().mockResolvedValue(['dead_token'])
  const server = await startIsolatedServer({ gateways: { push: { send } } })
  const user = await server.createUser()
  await notifyUser(server, user)
  await notifyUser(server, user)
  expect(send).toHaveBeenCalledTimes(1)
})

test('a retry goes only to the device that needs it', async () => {
  const send = vi.fn(async (messages) =>
    messages.map(({ token }) => (token === 'throttled' ? 'retry' : 'accepted')),
  )
  const server = await startIsolatedServer({ gateways: { push: { send } } })
  const user = await server.createUser()
  await user.call(notificationsApi.registerDevice, {
    body: { token: 'throttled', platform: 'ios' },
  })
  await notifyUser(server, user)
  await expect
    .poll(() => send.mock.calls[1], { timeout: 15_000 })
    .toMatchObject([[{ token: 'throttled' }]])
})
