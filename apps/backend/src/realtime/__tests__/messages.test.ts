import { randomUUID } from 'node:crypto'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import { accountApi } from '@pulang/shared/contracts/account'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { CHAT_LIMITS } from '@pulang/shared/rules/chat'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { test as apiTest, startIsolatedServer } from '../../../test/api-test'
import { createConversation, listMessages, sendMessage } from '../../../test/builders/chat'
import { uploadPhoto } from '../../../test/builders/photos'
import type { TestServer, TestUser } from '../../../test/test-server'
import { CLOSE_CODES } from '../connection'

/** `stranger` has enquired about a listing of `user`. */
const test = apiTest.extend<{ conversationId: string }>({
  conversationId: async ({ user, stranger }, use) =>
    use((await createConversation(user, stranger)).id),
})

test('the recipient receives message.new and then unread.count', async ({
  user,
  stranger,
  conversationId,
}) => {
  const [sender, recipient] = await Promise.all([user, stranger].map(SocketClient.connect))
  sender.sendEvent({ type: 'message.send', conversationId, text: 'Yes' })
  await recipient.waitForEvent(({ type }) => type === 'unread.count')
  expect(recipient.events).toMatchObject([
    { type: 'message.new', message: { conversationId, senderId: user.id, text: 'Yes' } },
    { type: 'notification.new' },
    { type: 'unread.count', count: 1 },
  ])
})

test('a retry is acknowledged, but not stored again', async ({ user, conversationId }) => {
  const fields = { id: randomUUID(), conversationId, text: 'Yes' }
  const [first, second] = await Promise.all([sendMessage(user, fields), sendMessage(user, fields)])
  expect(second).toEqual(first)
  expect(await listMessages(user, conversationId, { after: 1 })).toEqual([first])
})

test("another sender's message id is refused", async ({ user, stranger, conversationId }) => {
  const { id } = await sendMessage(user, { conversationId, text: 'Yes' })
  await expect(sendMessage(stranger, { id, conversationId, text: 'No' })).rejects.toMatchObject({
    code: 'ID_CONFLICT',
  })
})

test('concurrent senders get consecutive sequence numbers', async ({
  user,
  stranger,
  conversationId,
}) => {
  const sockets = await Promise.all([user, stranger, user, stranger].map(SocketClient.connect))
  const messages = await Promise.all(
    sockets.map((socket) => socket.sendMessage({ conversationId, text: 'Hi' })),
  )
  expect(messages.map(({ sequence }) => sequence).sort()).toEqual([2, 3, 4, 5])
})

test('a burst on one socket is stored in the order sent', async ({ user, conversationId }) => {
  const socket = await SocketClient.connect(user)
  const texts = Array.from({ length: 30 }, (_unused, index) => String(index))
  await Promise.all(texts.map((text) => socket.sendMessage({ conversationId, text })))
  const messages = await listMessages(user, conversationId, { after: 1, limit: 100 })
  expect(messages.map(({ text }) => text).reverse()).toEqual(texts)
})

test('the messages of a conversation share one notification', async ({
  user,
  stranger,
  conversationId,
}) => {
  await sendMessage(stranger, { conversationId, text: 'Hello?' })
  const { data } = await user.call(notificationsApi.listNotifications, { query: {} })
  expect(data).toMatchObject([{ body: 'Hello?' }])
})

test('a message is pushed to its recipient', async ({ server, user, stranger, conversationId }) => {
  await sendMessage(user, { conversationId, text: 'Yes' })
  await server.waitForJobs()
  expect(stranger.listPushes()).toMatchObject([{ body: 'Yes', path: `/chats/${conversationId}` }])
})

test('a push that a stopped process left behind is still sent', async ({
  server,
  user,
  stranger,
  conversationId,
}) => {
  await sendMessage(user, { conversationId, text: 'Yes' })
  server.core.notifications.pushQueue.cancelFlush()
  await server.runScheduledJob('flush_push_batch')
  expect(stranger.listPushes()).toHaveLength(1)
})

test('a third user cannot write', async ({ server, conversationId }) => {
  const message = sendMessage(await server.createUser(), { conversationId, text: 'Hi' })
  await expect(message).rejects.toMatchObject({ code: 'NOT_FOUND' })
})

test('the length limit counts code points', async ({ user, conversationId }) => {
  const text = '🐈'.repeat(CHAT_LIMITS.maxMessageLength)
  expect(await sendMessage(user, { conversationId, text })).toMatchObject({ text })
})

test.for([
  ['no content', {}],
  ['blank text', { text: ' \n' }],
  ['a NUL character', { text: 'a\0b' }],
  ['text over the limit', { text: 'a'.repeat(CHAT_LIMITS.maxMessageLength + 1) }],
  ['both text and a photo', { text: 'Hi', photoId: randomUUID() }],
] as const)('a message with %s is refused', async ([, content], { user }) => {
  const message = sendMessage(user, { conversationId: randomUUID(), ...content })
  await expect(message).rejects.toMatchObject({ code: 'VALIDATION_FAILED' })
})

test('an account that starts deletion cannot write on its open socket', async ({
  server,
  user,
  conversationId,
}) => {
  const socket = await SocketClient.connect(user)
  await server.database.execute(
    sql`UPDATE users SET deletion_requested_at = now() WHERE id = ${user.id}`,
  )
  server.core.context.eventBus.publish('sessionsChanged', user.id)
  await expect(socket.sendMessage({ conversationId, text: 'Hi' })).rejects.toMatchObject({
    code: 'ACCOUNT_PENDING_DELETION',
  })
})

test('a suspended account cannot be messaged', async ({
  server,
  user,
  stranger,
  conversationId,
}) => {
  await server.database.execute(sql`UPDATE users SET suspended_at = now() WHERE id = ${user.id}`)
  await expect(sendMessage(stranger, { conversationId, text: 'Hi' })).rejects.toMatchObject({
    code: 'RECIPIENT_UNAVAILABLE',
  })
})

describe('photos', () => {
  test('a chat photo is kept out of shared caches', async ({ user, stranger, conversationId }) => {
    await sendMessage(user, { conversationId, photoId: (await uploadPhoto(user)).id })
    const [{ photo }] = await listMessages(stranger, conversationId)
    expect((await fetch(photo.url)).headers.get('cache-control')).toMatch(/^private/)
  })

  test("another user's photo is refused", async ({ user, stranger, conversationId }) => {
    const photoId = (await uploadPhoto(stranger)).id
    await expect(sendMessage(user, { conversationId, photoId })).rejects.toMatchObject({
      code: 'PHOTO_NOT_OWNED',
    })
  })

  test('a photo is detached once its recipient is erased', async ({
    server,
    user,
    stranger,
    conversationId,
  }) => {
    const photoId = (await uploadPhoto(user)).id
    await sendMessage(user, { conversationId, photoId })
    await server.database.execute(
      sql`UPDATE users SET deletion_requested_at = '2020-01-01' WHERE id = ${stranger.id}`,
    )
    await server.runScheduledJob('erase_accounts')
    const query = sql`SELECT FROM photo_attachments WHERE photo_id = ${photoId}`
    expect(await server.database.queryRows(query)).toEqual([])
  })
})

describe('two servers on one database', () => {
  async function connectToSecondServer({ settings }: TestServer, { token }: TestUser) {
    const { url } = await startIsolatedServer({
      environment: { DATABASE_URL: settings.DATABASE_URL },
    })
    return SocketClient.connect({ serverUrl: url, token })
  }

  test('a message reaches a socket on the other server', async ({
    server,
    user,
    stranger,
    conversationId,
  }) => {
    const recipient = await connectToSecondServer(server, stranger)
    const received = recipient.waitForEvent(({ type }) => type === 'message.new')
    const message = await sendMessage(user, { conversationId, text: '🐈'.repeat(2000) })
    expect(await received).toEqual({ type: 'message.new', message })
  })

  test('signing out closes the socket on the other server', async ({ server, user }) => {
    const socket = await connectToSecondServer(server, user)
    await user.call(accountApi.deleteSession)
    expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated)
  })
})
