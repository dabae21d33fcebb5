import { randomUUID } from 'node:crypto'
import { blocksApi } from '@pulang/shared/contracts/blocks'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { test } from '../../../test/api-test'
import {
  createConversation,
  ENQUIRY_TEXT,
  listConversations,
  listMessages,
  sendMessage,
  startConversation,
} from '../../../test/builders/chat'
import { changeListingStatus, createDraft, publishListing } from '../../../test/builders/listings'
import { changeReportStatus, createReport } from '../../../test/builders/reports'
import type { TestUser } from '../../../test/test-server'

function markRead(user: TestUser, id: string, sequence: number) {
  return user.call(conversationsApi.markConversationRead, { params: { id }, body: { sequence } })
}

describe('enquiring', () => {
  test('the owner receives a push, in their language, that opens the chat', async ({ server }) => {
    const owner = await server.createUser({ locale: 'ms' })
    const { id } = await createConversation(owner, await server.createUser({ displayName: 'Wei' }))
    await server.waitForJobs()
    expect(owner.listPushes()).toMatchObject([
      { title: 'Wei bertanya tentang Milo', body: ENQUIRY_TEXT, path: `/chats/${id}` },
    ])
  })

  test('concurrent enquiries from one adopter share a conversation', async ({ user, stranger }) => {
    const listing = await publishListing(user)
    await Promise.all([1, 2, 3].map(() => startConversation(stranger, listing)))
    expect(await listConversations(user)).toMatchObject([{ unreadCount: 3 }])
  })

  test('a repeated id stores one message', async ({ user, stranger }) => {
    const listing = await publishListing(user)
    const id = randomUUID()
    await Promise.all([1, 2].map(() => startConversation(stranger, listing, { id })))
    expect(await listMessages(user, id)).toHaveLength(1)
  })

  test("another account's id is refused", async ({ server, user, stranger }) => {
    const listing = await publishListing(user)
    const { id } = await startConversation(stranger, listing)
    const enquiry = startConversation(await server.createUser(), listing, { id })
    await expect(enquiry).rejects.toMatchObject({ code: 'ID_CONFLICT' })
  })

  test('an owner cannot enquire about their own listing', async ({ user }) => {
    await expect(createConversation(user, user)).rejects.toMatchObject({ code: 'SELF_ENQUIRY' })
  })

  test('a draft takes no enquiry', async ({ user, stranger }) => {
    const enquiry = startConversation(stranger, await createDraft(user))
    await expect(enquiry).rejects.toMatchObject({ code: 'NOT_FOUND' })
  })

  test('an adopted pet takes no new enquiry', async ({ user, stranger }) => {
    const listing = await changeListingStatus(user, (await publishListing(user)).id, 'adopted')
    await expect(startConversation(stranger, listing)).rejects.toMatchObject({
      code: 'ENQUIRIES_CLOSED',
    })
  })

  test('a conversation continues after the adoption', async ({ user, stranger }) => {
    const { id, subjectId } = await createConversation(user, stranger)
    await changeListingStatus(user, subjectId, 'adopted')
    const message = await sendMessage(stranger, { conversationId: id, text: 'He has settled in' })
    expect(message.sequence).toBe(2)
  })

  test('an enquiry names the existing conversation', async ({ user, stranger }) => {
    const { id, subjectType, subjectId } = await createConversation(user, stranger)
    const params = { subjectType, subjectId }
    expect(await stranger.call(conversationsApi.getEnquiry, { params })).toMatchObject({ id })
  })
})

describe('writing about a report', () => {
  function contactAuthor(finder: TestUser, subjectId: string) {
    const body = { subjectType: 'report', subjectId, text: 'I saw her today' } as const
    return finder.call(conversationsApi.startConversation, { body })
  }

  test('the conversation reaches the author', async ({ user, stranger }) => {
    const report = await createReport(user, { kind: 'lost', petName: 'Luna' })
    await contactAuthor(stranger, report.id)
    expect(await listConversations(user)).toMatchObject([
      { subject: { status: 'lost', name: 'Luna' } },
    ])
  })

  test.for([
    ['reunited', 'ENQUIRIES_CLOSED'],
    ['closed', 'NOT_FOUND'],
  ] as const)('a %s report is refused with %s', async ([status, code], { user, stranger }) => {
    const { id } = await createReport(user)
    await changeReportStatus(user, id, status)
    await expect(contactAuthor(stranger, id)).rejects.toMatchObject({ code })
  })

  test('a block made elsewhere holds', async ({ user, stranger }) => {
    const { id } = await createReport(user)
    await user.call(blocksApi.blockUser, { body: { userId: stranger.id } })
    await expect(contactAuthor(stranger, id)).rejects.toMatchObject({
      code: 'RECIPIENT_UNAVAILABLE',
    })
  })
})

describe('a conversation', () => {
  test.for([
    'getConversation',
    'listMessages',
    'markConversationRead',
    'dismissNeedsReply',
  ] as const)('%s is refused to a third user', async (name, { server, user, stranger }) => {
    const { id } = await createConversation(user, stranger)
    const admin = await server.createUser({ role: 'admin' })
    const body = name === 'markConversationRead' ? { sequence: 1 } : undefined
    const response = await admin.sendRequest(conversationsApi[name], { params: { id }, body })
    expect(response.status).toBe(404)
  })

  test('shows nothing of a hidden listing', async ({ server, user, stranger }) => {
    const { subjectId } = await createConversation(user, stranger)
    await server.database.execute(sql`UPDATE listings SET is_hidden = true WHERE id = ${subjectId}`)
    const [{ subject }] = await listConversations(stranger)
    expect(subject).toEqual({ status: 'unavailable', name: '', cover: null })
  })

  test('keeps the name of a deleted listing', async ({ user, stranger }) => {
    const { subjectId } = await createConversation(user, stranger)
    await user.call(listingsApi.deleteListing, { params: { id: subjectId } })
    const [{ subject }] = await listConversations(stranger)
    expect(subject).toEqual({ status: 'unavailable', name: 'Milo', cover: null })
  })

  test('pages the messages above a sequence number, newest first', async ({ user, stranger }) => {
    const { id } = await createConversation(user, stranger)
    for (const text of ['2', '3', '4']) await sendMessage(user, { conversationId: id, text })
    const query = { after: 1, limit: 2 }
    const page = await user.call(conversationsApi.listMessages, { params: { id }, query })
    const rest = await listMessages(user, id, { ...query, cursor: page.nextCursor })
    expect([...page.data, ...rest].map(({ text }) => text)).toEqual(['4', '3', '2'])
  })
})

describe('unread messages', () => {
  test('reading up to a sequence number leaves later messages unread', async ({
    user,
    stranger,
  }) => {
    const { id } = await createConversation(user, stranger)
    await sendMessage(stranger, { conversationId: id, text: 'Hello?' })
    await markRead(user, id, 1)
    expect(await user.call(conversationsApi.countUnreadMessages)).toEqual({ count: 1 })
  })

  test('a stale read position does not make messages unread again', async ({ user, stranger }) => {
    const { id } = await createConversation(user, stranger)
    await markRead(user, id, 1)
    await markRead(user, id, 0)
    expect(await user.call(conversationsApi.countUnreadMessages)).toEqual({ count: 0 })
  })

  test("reading does not change the other participant's count", async ({ user, stranger }) => {
    await markRead(stranger, (await createConversation(user, stranger)).id, 1)
    expect(await user.call(conversationsApi.countUnreadMessages)).toEqual({ count: 1 })
  })

  test('reading a conversation also reads its notification', async ({ user, stranger }) => {
    await markRead(user, (await createConversation(user, stranger)).id, 1)
    const { data } = await user.call(notificationsApi.listNotifications, { query: {} })
    expect(data.filter(({ category }) => category === 'messages')).toMatchObject([{ isRead: true }])
  })
})

describe('the inbox', () => {
  test('pages sent and received enquiries by latest message', async ({ user, stranger }) => {
    const first = await createConversation(user, stranger)
    const second = await createConversation(stranger, user)
    const third = await createConversation(user, stranger)
    await sendMessage(user, { conversationId: first.id, text: 'Yes' })
    const page = await user.call(conversationsApi.listConversations, { query: { limit: 2 } })
    const rest = await listConversations(user, { cursor: page.nextCursor })
    expect([...page.data, ...rest].map(({ id }) => id)).toEqual([first.id, third.id, second.id])
  })

  test('filters by subject', async ({ user, stranger }) => {
    const { id, subjectId } = await createConversation(user, stranger)
    await createConversation(user, stranger)
    expect(await listConversations(user, { subjectId })).toMatchObject([{ id }])
  })

  test('groups by pet, with counts', async ({ server, user, stranger }) => {
    const listing = await publishListing(user, { name: 'Oyen' })
    const { id } = await startConversation(stranger, listing)
    await sendMessage(user, { conversationId: id, text: 'Yes' })
    await createConversation(user, stranger)
    await startConversation(await server.createUser(), listing)
    const { data } = await user.call(conversationsApi.listConversationGroups, { query: {} })
    expect(data).toMatchObject([
      { subject: { name: 'Oyen' }, conversationCount: 2, needsReplyCount: 1, unreadCount: 1 },
      { subject: { name: 'Milo' }, conversationCount: 1 },
    ])
  })
})

describe('needs reply', () => {
  const listWaiting = (user: TestUser) => listConversations(user, { needsReply: true })

  test('filters the groups', async ({ user, stranger }) => {
    const { subjectId } = await createConversation(user, stranger)
    await createConversation(stranger, user)
    const query = { needsReply: true }
    const { data } = await user.call(conversationsApi.listConversationGroups, { query })
    expect(data).toMatchObject([{ subjectId }])
  })

  test('stays set after reading', async ({ user, stranger }) => {
    const { id } = await createConversation(user, stranger)
    await markRead(user, id, 1)
    expect(await listWaiting(user)).toMatchObject([{ id }])
  })

  test('is cleared by replying', async ({ user, stranger }) => {
    const { id } = await createConversation(user, stranger)
    await sendMessage(user, { conversationId: id, text: 'Yes' })
    expect(await listWaiting(user)).toEqual([])
  })

  test('is cleared by the adoption', async ({ user, stranger }) => {
    const { subjectId } = await createConversation(user, stranger)
    await changeListingStatus(user, subjectId, 'adopted')
    expect(await listWaiting(user)).toEqual([])
  })

  test('can be dismissed until the next message', async ({ user, stranger }) => {
    const { id } = await createConversation(user, stranger)
    await user.call(conversationsApi.dismissNeedsReply, { params: { id } })
    expect(await listWaiting(user)).toEqual([])
    await sendMessage(stranger, { conversationId: id, text: 'Hello?' })
    expect(await listWaiting(user)).toMatchObject([{ id }])
  })

  test('cannot be dismissed by the sender', async ({ user, stranger }) => {
    const { id } = await createConversation(user, stranger)
    await stranger.call(conversationsApi.dismissNeedsReply, { params: { id } })
    expect(await listWaiting(user)).toMatchObject([{ id }])
  })
})
