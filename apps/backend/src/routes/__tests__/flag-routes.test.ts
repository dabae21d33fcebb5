import { randomUUID } from 'node:crypto'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { FLAG_LIMITS } from '@pulang/shared/rules/moderation'
import { expect } from 'vitest'
import { createPublicShowcase, createShowcase } from '../../../test/builders/assistant'
import { createConversation } from '../../../test/builders/chat'
import { createDraft, publishListing } from '../../../test/builders/listings'
import { createReport } from '../../../test/builders/reports'
import {
  createFlag,
  createFlags,
  getQueueCard,
  hideItem,
  listAuditLog,
} from '../../../test/builders/trust'
import { test } from '../../../test/trust-test'

test('a user can flag a target only once', async ({ user, stranger }) => {
  const listing = await publishListing(user)
  await createFlag(stranger, listing)
  await expect(createFlag(stranger, listing)).rejects.toMatchObject({ code: 'ALREADY_FLAGGED' })
})

test('a retry with the same id returns the first flag', async ({ user, stranger }) => {
  const listing = await publishListing(user)
  const flag = await createFlag(stranger, listing, { id: randomUUID() })
  expect(await createFlag(stranger, listing, { id: flag.id })).toEqual(flag)
})

test('an owner cannot flag their own listing', async ({ user }) => {
  const listing = await publishListing(user)
  await expect(createFlag(user, listing)).rejects.toMatchObject({ code: 'SELF_FLAG' })
})

test('a draft cannot be flagged', async ({ user, stranger }) => {
  await expect(createFlag(stranger, await createDraft(user))).rejects.toMatchObject({ status: 404 })
})

test('a private showcase profile cannot be flagged', async ({ user, stranger }) => {
  await expect(
    createFlag(stranger, await createShowcase(user), { targetType: 'showcase' }),
  ).rejects.toMatchObject({ status: 404 })
})

test('a listing that a moderator hid cannot be flagged', async ({ user, stranger, moderator }) => {
  const listing = await publishListing(user)
  await hideItem(moderator, listing)
  await expect(createFlag(stranger, listing)).rejects.toMatchObject({ status: 404 })
})

test('only a participant can flag a conversation', async ({ user, stranger, moderator }) => {
  const conversation = await createConversation(user, stranger)
  await expect(
    createFlag(moderator, conversation, { targetType: 'conversation' }),
  ).rejects.toMatchObject({ status: 404 })
})

test('two flags leave a listing visible', async ({ server, user, moderator }) => {
  const listing = await publishListing(user)
  await createFlags(server, listing, 2)
  expect(await getQueueCard(moderator, listing)).toMatchObject({
    isHidden: false,
    reasons: ['scam', 'scam'],
  })
})

test.for([3, 6])(
  '%i concurrent flags hide a listing exactly once',
  async (flagCount, { server, user, moderator }) => {
    const listing = await publishListing(user)
    await createFlags(server, listing, flagCount)
    expect(await getQueueCard(moderator, listing)).toMatchObject({ isHidden: true })
    expect(await listAuditLog(moderator, user)).toMatchObject([
      { action: 'auto_hide', actor: null },
    ])
  },
)

test('three flags leave a lost pet report visible', async ({ server, user, moderator }) => {
  const report = await createReport(user)
  await createFlags(server, report, 3, { targetType: 'report' })
  expect(await getQueueCard(moderator, report)).toMatchObject({ isHidden: false })
})

test('a flagged showcase profile joins the queue', async ({ user, stranger, moderator }) => {
  const showcase = await createShowcase(user, { isPublic: true })
  await createFlag(stranger, showcase, { targetType: 'showcase' })
  expect(await getQueueCard(moderator, showcase)).toMatchObject({ name: 'Kaya', reasons: ['scam'] })
})

test("three flags on a showcase profile leave its report's photo served", async ({
  server,
  user,
}) => {
  const showcase = await createPublicShowcase(user)
  const { photos } = await createReport(user, { photoIds: showcase.photoIds })
  await createFlags(server, showcase, 3, { targetType: 'showcase' })
  expect((await fetch(photos[0].url, { method: 'HEAD' })).status).toBe(200)
})

test('moderators are notified of a new case', async ({ server, user, stranger }) => {
  const moderator = await server.createUser({ role: 'moderator' })
  await createFlag(stranger, await publishListing(user))
  const { data } = await moderator.call(notificationsApi.listNotifications, { query: {} })
  expect(data).toMatchObject([{ path: '/moderation' }])
})

test('the daily cap holds for concurrent flags, and ends after a day', async ({
  server,
  user,
  stranger,
}) => {
  const laterListing = await publishListing(user)
  const { photoIds } = laterListing
  const listings = await Promise.all(
    Array.from({ length: FLAG_LIMITS.maxDailyCount + 1 }, () => publishListing(user, { photoIds })),
  )
  const results = await Promise.allSettled(listings.map((listing) => createFlag(stranger, listing)))
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'FLAG_LIMIT_REACHED' } },
  ])

  server.clock.advance({ days: 1 })
  expect(await createFlag(stranger, laterListing)).toMatchObject({ status: 'open' })
})
