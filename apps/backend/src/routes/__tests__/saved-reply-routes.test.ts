import { savedRepliesApi } from '@pulang/shared/contracts/saved-replies'
import { CHAT_LIMITS } from '@pulang/shared/rules/chat'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import type { TestUser } from '../../../test/test-server'

function createReply(user: TestUser, id?: string) {
  return user.call(savedRepliesApi.createSavedReply, { body: { id, text: 'Still available' } })
}

function updateReply(user: TestUser, id: string, text: string) {
  return user.call(savedRepliesApi.updateSavedReply, {
    params: { id },
    body: { text, baseVersion: 1 },
  })
}

test('a repeated id stores one reply', async ({ user }) => {
  const reply = await createReply(user)
  await createReply(user, reply.id)
  expect(await user.call(savedRepliesApi.listSavedReplies)).toEqual([reply])
})

test('concurrent requests cannot exceed the limit', async ({ user }) => {
  const limit = CHAT_LIMITS.maxSavedReplyCount
  await Promise.allSettled(Array.from({ length: limit + 5 }, () => createReply(user)))
  expect(await user.call(savedRepliesApi.listSavedReplies)).toHaveLength(limit)
})

test('an edit of an older version is refused', async ({ user }) => {
  const { id } = await createReply(user)
  await updateReply(user, id, 'First edit')
  await expect(updateReply(user, id, 'Second edit')).rejects.toMatchObject({
    code: 'VERSION_CONFLICT',
  })
})

test("another user's reply cannot be edited", async ({ user, stranger }) => {
  const { id } = await createReply(user)
  await expect(updateReply(stranger, id, 'Edit')).rejects.toMatchObject({ code: 'NOT_FOUND' })
})

test('only its owner deletes a reply', async ({ user, stranger }) => {
  const params = { id: (await createReply(user)).id }
  await stranger.call(savedRepliesApi.deleteSavedReply, { params })
  expect(await user.call(savedRepliesApi.listSavedReplies)).toHaveLength(1)
  await user.call(savedRepliesApi.deleteSavedReply, { params })
  expect(await user.call(savedRepliesApi.listSavedReplies)).toEqual([])
})
