import type { ApiClient } from '@pulang/dev-backend/api-client'
import { accountApi } from '@pulang/shared/contracts/account'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { describe, expect } from 'vitest'
import { createPublicShowcase, createShowcase } from '../../../test/builders/assistant'
import { createConversation, ENQUIRY_TEXT, sendMessage } from '../../../test/builders/chat'
import {
  changeListingStatus,
  LISTING_DESCRIPTION,
  publishListing,
} from '../../../test/builders/listings'
import { createReport, getReport, subscribeToAlerts } from '../../../test/builders/reports'
import {
  createFlag,
  createFlags,
  decideCase,
  getQueueCard,
  hideItem,
  listAuditLog,
} from '../../../test/builders/trust'
import { test } from '../../../test/trust-test'

async function getListingStatus(owner: ApiClient, { id }: { id: string }) {
  return (await owner.call(listingsApi.getListing, { params: { id } })).status
}

async function listNotifications(client: ApiClient) {
  return (await client.call(notificationsApi.listNotifications, { query: {} })).data
}

async function getPhotoStatus({ photos }: { photos: { url: string }[] }) {
  return (await fetch(photos[0]?.url ?? '', { method: 'HEAD' })).status
}

describe('decisions', () => {
  test('Hide upholds the flags', async ({ user, stranger, moderator }) => {
    const listing = await publishListing(user)
    await createFlag(stranger, listing)
    const result = await decideCase(moderator, await getQueueCard(moderator, listing), 'hide')
    expect(result).toMatchObject({ isHidden: true, flags: [{ status: 'actioned' }] })
  })

  test('Restore returns the earlier status and the photos', async ({ user, moderator }) => {
    const listing = await publishListing(user)
    await changeListingStatus(user, listing.id, 'reserved')
    await decideCase(moderator, await hideItem(moderator, listing), 'restore')
    expect(await getListingStatus(user, listing)).toBe('reserved')
    expect(await getPhotoStatus(listing)).toBe(200)
  })

  test('the same people cannot hide a restored listing again', async ({
    server,
    user,
    stranger,
    moderator,
  }) => {
    const listing = await publishListing(user)
    const reporters = await createFlags(server, listing, 3)
    await decideCase(moderator, await getQueueCard(moderator, listing), 'restore')
    await Promise.allSettled([...reporters, stranger].map((client) => createFlag(client, listing)))
    expect(await getQueueCard(moderator, listing)).toMatchObject({
      isHidden: false,
      reasons: ['scam'],
    })
  })

  test('Dismiss lifts an automatic hide', async ({ server, user, moderator }) => {
    const listing = await publishListing(user)
    await createFlags(server, listing, 3)
    await decideCase(moderator, await getQueueCard(moderator, listing), 'dismiss')
    expect(await getListingStatus(user, listing)).toBe('available')
  })

  test("Dismiss cannot lift a moderator's hide", async ({ user, moderator }) => {
    const hiddenCase = await hideItem(moderator, await publishListing(user))
    await expect(decideCase(moderator, hiddenCase, 'dismiss')).rejects.toMatchObject({
      code: 'INVALID_TRANSITION',
    })
  })

  test('concurrent equal decisions are recorded once', async ({ user, moderator }) => {
    const listing = await publishListing(user)
    await Promise.all([hideItem(moderator, listing), hideItem(moderator, listing)])
    expect(await listAuditLog(moderator, user)).toMatchObject([
      { action: 'hide', actor: { id: moderator.id }, targetName: 'Milo', reason: 'scam' },
    ])
  })

  test('the owner is told the reason, and no name', async ({ user, stranger, moderator }) => {
    const listing = await publishListing(user)
    await createFlag(stranger, listing, { note: 'I am her neighbour' })
    await decideCase(moderator, await getQueueCard(moderator, listing), 'hide', 'abuse')
    expect(await listNotifications(user)).toMatchObject([
      {
        title: 'Your listing for Milo was hidden by a moderator',
        body: 'Reason: abuse or cruelty. If this is a mistake, write to hello@pulang.example.',
      },
    ])
  })

  test('a hidden report is withdrawn with its alerts', async ({
    server,
    user,
    stranger,
    moderator,
  }) => {
    await subscribeToAlerts(stranger)
    const report = await createReport(user)
    await server.waitForJobs()
    expect(await listNotifications(stranger)).toHaveLength(1)

    await hideItem(moderator, report, 'report')
    await expect(getReport(stranger, report.id)).rejects.toMatchObject({ status: 404 })
    expect(await listNotifications(stranger)).toEqual([])
  })

  test('a moderator cannot decide a case about their own listing', async ({
    server,
    moderator,
  }) => {
    const owner = await server.createUser({ role: 'moderator' })
    const hiddenCase = await hideItem(moderator, await publishListing(owner))
    await expect(decideCase(owner, hiddenCase, 'restore')).rejects.toMatchObject({ status: 404 })
  })

  test('the audit log does not tell a moderator who hid their own listing', async ({
    server,
    moderator,
  }) => {
    const owner = await server.createUser({ role: 'moderator' })
    await hideItem(moderator, await publishListing(owner))
    expect(await listAuditLog(owner, owner)).toMatchObject([{ action: 'change_role' }])
  })
})

describe('evidence', () => {
  test("a moderator's photo address ends with the session", async ({ server, user }) => {
    const moderator = await server.createUser({ role: 'moderator' })
    const hiddenCase = await hideItem(moderator, await publishListing(user))
    expect(await getPhotoStatus(hiddenCase)).toBe(200)
    await moderator.call(accountApi.deleteSession)
    expect(await getPhotoStatus(hiddenCase)).toBe(404)
  })

  test("a moderator's photo address expires", async ({ server, user, moderator }) => {
    const hiddenCase = await hideItem(moderator, await publishListing(user))
    server.clock.advance({ hours: 1 })
    expect(await getPhotoStatus(hiddenCase)).toBe(404)
  })

  test('deleting a hidden listing keeps its description and photos in the case', async ({
    user,
    moderator,
  }) => {
    const listing = await publishListing(user)
    const { id } = await hideItem(moderator, listing)
    await user.call(listingsApi.deleteListing, { params: { id: listing.id } })
    expect(await moderator.call(moderationApi.getCase, { params: { id } })).toMatchObject({
      isDeleted: true,
      flaggedDescription: LISTING_DESCRIPTION,
      photos: [{ id: listing.photoIds[0] }],
    })
  })
})

describe('showcase profiles', () => {
  async function createHiddenShowcase(owner: ApiClient, moderator: ApiClient) {
    const showcase = await createPublicShowcase(owner, { story: 'Loves boxes' })
    const hiddenCase = await hideItem(moderator, showcase, 'showcase')
    return { showcase, hiddenCase, params: { id: showcase.id } }
  }

  test('Hide withdraws the profile, its page and its photos', async ({ user, moderator }) => {
    const { showcase, params } = await createHiddenShowcase(user, moderator)
    await expect(moderator.call(showcasesApi.getShowcase, { params })).rejects.toMatchObject({
      status: 404,
    })
    expect((await fetch(showcase.shareUrl)).status).toBe(404)
    expect(await getPhotoStatus(showcase)).toBe(404)
  })

  test('the owner is notified with a link to the hidden profile', async ({ user, moderator }) => {
    const { params } = await createHiddenShowcase(user, moderator)
    expect(await listNotifications(user)).toMatchObject([
      {
        title: 'Your showcase profile for Kaya was hidden by a moderator',
        path: `/showcases/${params.id}`,
      },
    ])
    expect(await user.call(showcasesApi.getShowcase, { params })).toMatchObject({ isHidden: true })
  })

  test('the owner cannot edit a hidden profile', async ({ user, moderator }) => {
    const { params } = await createHiddenShowcase(user, moderator)
    await expect(
      user.call(showcasesApi.updateShowcase, { params, body: { photoIds: [] } }),
    ).rejects.toMatchObject({ code: 'ITEM_HIDDEN' })
  })

  test('Restore returns the page and the photos', async ({ user, moderator }) => {
    const { showcase, hiddenCase } = await createHiddenShowcase(user, moderator)
    await decideCase(moderator, hiddenCase, 'restore')
    expect((await fetch(showcase.shareUrl)).status).toBe(200)
    expect(await getPhotoStatus(showcase)).toBe(200)
  })

  test('deleting a hidden profile leaves its story and photos only in the case', async ({
    user,
    moderator,
  }) => {
    const { showcase, hiddenCase, params } = await createHiddenShowcase(user, moderator)
    await user.call(showcasesApi.deleteShowcase, { params })
    expect(await user.call(showcasesApi.listOwnShowcases)).toEqual([])
    expect(await moderator.call(moderationApi.getCase, { params: hiddenCase })).toMatchObject({
      isDeleted: true,
      description: '',
      flaggedDescription: 'Loves boxes',
      photos: [{ id: showcase.photoIds[0] }],
    })
  })

  test('a hidden profile cannot be recreated with its id', async ({ user, moderator }) => {
    const { params } = await createHiddenShowcase(user, moderator)
    await user.call(showcasesApi.deleteShowcase, { params })
    await expect(createShowcase(user, params)).rejects.toMatchObject({ code: 'ID_CONFLICT' })
  })
})

describe('conversations', () => {
  async function openConversationCase(user: ApiClient, reporter: ApiClient, moderator: ApiClient) {
    const conversation = await createConversation(reporter, user)
    await createFlag(reporter, conversation, { targetType: 'conversation' })
    return getQueueCard(moderator, conversation)
  }

  function listCaseMessages(moderator: ApiClient, { id }: { id: string }, cursor?: string) {
    return moderator.call(moderationApi.listCaseMessages, { params: { id }, query: { cursor } })
  }

  test("a listing's case gives no access to its conversations", async ({
    user,
    stranger,
    moderator,
  }) => {
    const { subjectId } = await createConversation(user, stranger)
    const listingCase = await hideItem(moderator, { id: subjectId })
    await expect(listCaseMessages(moderator, listingCase)).rejects.toMatchObject({ status: 404 })
  })

  test('a moderator reads a flagged conversation up to the decision', async ({
    user,
    stranger,
    moderator,
  }) => {
    const card = await openConversationCase(user, stranger, moderator)
    await decideCase(moderator, card, 'dismiss')
    await sendMessage(user, { conversationId: card.targetId, text: 'Sent later' })
    expect((await listCaseMessages(moderator, card)).data).toMatchObject([{ text: ENQUIRY_TEXT }])
  })

  test('a cursor beyond the decision is refused', async ({ user, stranger, moderator }) => {
    const card = await openConversationCase(user, stranger, moderator)
    await decideCase(moderator, card, 'dismiss')
    const cursor = Buffer.from('100').toString('base64url')
    await expect(listCaseMessages(moderator, card, cursor)).rejects.toMatchObject({ status: 400 })
  })

  test('upholding a flag tells the other participant nothing', async ({
    user,
    stranger,
    moderator,
  }) => {
    await decideCase(moderator, await openConversationCase(user, stranger, moderator), 'uphold')
    expect(await listNotifications(user)).toEqual([])
  })
})
