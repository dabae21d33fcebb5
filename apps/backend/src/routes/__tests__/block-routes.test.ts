import { SocketClient } from '@pulang/dev-backend/socket-client'
import { blocksApi } from '@pulang/shared/contracts/blocks'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { createConversation, listConversations, sendMessage } from '../../../test/builders/chat'
import type { TestUser } from '../../../test/test-server'

const REFUSAL = { code: 'RECIPIENT_UNAVAILABLE' }

function blockUser(blocker: TestUser, { id }: { id: string }) {
  return blocker.call(blocksApi.blockUser, { body: { userId: id } })
}

test('a block holds on a socket that is already open', async ({ user, stranger }) => {
  const { id } = await createConversation(user, stranger)
  const socket = await SocketClient.connect(stranger)
  await blockUser(user, stranger)
  await expect(socket.sendMessage({ conversationId: id, text: 'Hi' })).rejects.toMatchObject(
    REFUSAL,
  )
})

test('a block holds through another listing', async ({ user, stranger }) => {
  await blockUser(user, stranger)
  await expect(createConversation(user, stranger)).rejects.toMatchObject(REFUSAL)
  expect(await listConversations(stranger)).toEqual([])
})

test('the blocker cannot write either', async ({ user, stranger }) => {
  await blockUser(user, stranger)
  await expect(createConversation(stranger, user)).rejects.toMatchObject(REFUSAL)
})

test('a retry of a message stored before the block is acknowledged', async ({ user, stranger }) => {
  const { id: conversationId } = await createConversation(user, stranger)
  const message = await sendMessage(stranger, { conversationId, text: 'Hi' })
  await blockUser(user, stranger)
  expect(await sendMessage(stranger, { id: message.id, conversationId, text: 'Hi' })).toEqual(
    message,
  )
})

test("blocking clears the conversation from the blocker's inbox and badges", async ({
  user,
  stranger,
}) => {
  await createConversation(user, stranger)
  await blockUser(user, stranger)
  expect(await listConversations(user)).toEqual([])
  expect(await user.call(conversationsApi.countUnreadMessages)).toEqual({ count: 0 })
  expect(await user.call(notificationsApi.countUnreadNotifications)).toEqual({ count: 0 })
})

test('only the blocker is told of the block', async ({ user, stranger }) => {
  const params = { id: (await createConversation(user, stranger)).id }
  await blockUser(user, stranger)
  const views = [user, stranger].map((client) =>
    client.call(conversationsApi.getConversation, { params }),
  )
  expect(await Promise.all(views)).toMatchObject([
    { restriction: 'blocked' },
    { restriction: 'unavailable' },
  ])
})

test('a user blocked twice is listed once', async ({ user, stranger }) => {
  await Promise.all([blockUser(user, stranger), blockUser(user, stranger)])
  const { data } = await user.call(blocksApi.listBlockedUsers, { query: {} })
  expect(data).toMatchObject([{ id: stranger.id }])
})

test('unblocking restores the conversation', async ({ user, stranger }) => {
  const { id } = await createConversation(user, stranger)
  await blockUser(user, stranger)
  await user.call(blocksApi.unblockUser, { params: { userId: stranger.id } })
  await sendMessage(stranger, { conversationId: id, text: 'Hi' })
  expect(await listConversations(user)).toMatchObject([{ lastText: 'Hi' }])
})

test('the blocked user cannot lift the block', async ({ user, stranger }) => {
  await blockUser(user, stranger)
  await stranger.call(blocksApi.unblockUser, { params: { userId: user.id } })
  await expect(createConversation(user, stranger)).rejects.toMatchObject(REFUSAL)
})

test('a user cannot block themselves', async ({ user }) => {
  await expect(blockUser(user, user)).rejects.toMatchObject({ code: 'VALIDATION_FAILED' })
})

test('an unknown user cannot be blocked', async ({ user }) => {
  await expect(blockUser(user, { id: crypto.randomUUID() })).rejects.toMatchObject({ status: 404 })
})
