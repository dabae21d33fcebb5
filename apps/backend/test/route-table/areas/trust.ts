import { flagsApi } from '@pulang/shared/contracts/flags'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import { privacyApi } from '@pulang/shared/contracts/privacy'
import { createConversation, startConversation } from '../../builders/chat'
import { publishListing } from '../../builders/listings'
import type { Fixtures } from '../fixtures'
import { defineIsolatedRow, defineRow, toIdRequest } from '../row'

async function buildListingFlag({ owner }: Fixtures) {
  const { id } = await publishListing(owner)
  return { targetType: 'listing', targetId: id, reason: 'scam' } as const
}

async function createListingCase(fixtures: Fixtures) {
  return fixtures.admin.call(moderationApi.hideItem, { body: await buildListingFlag(fixtures) })
}

async function createConversationCase({ server, listing, admin }: Fixtures) {
  const reporter = await server.createUser()
  const { id } = await startConversation(reporter, listing)
  await reporter.call(flagsApi.createFlag, {
    body: { targetType: 'conversation', targetId: id, reason: 'abuse' },
  })
  const queue = await admin.call(moderationApi.listQueue, { query: {} })
  return queue.data.find(({ targetId }) => targetId === id)
}

// Statuses: visitor, stranger, owner, moderator, admin.
export const TRUST_ROWS = [
  defineRow(flagsApi.createFlag, [401, 201, 403, 201, 201], async (fixtures) => ({
    body: await buildListingFlag(fixtures),
  })),
  defineIsolatedRow(
    flagsApi.createFlag,
    [401, 404, 201, 404, 404],
    async ({ owner, enquirer }) => ({
      body: {
        targetType: 'conversation',
        targetId: (await createConversation(owner, enquirer)).id,
        reason: 'abuse',
      },
    }),
  ),

  defineRow(moderationApi.listQueue, [401, 403, 403, 200, 200]),
  defineRow(moderationApi.hideItem, [401, 403, 403, 201, 201], async (fixtures) => ({
    body: await buildListingFlag(fixtures),
  })),
  defineRow(moderationApi.getCase, [401, 403, 403, 200, 200], async (fixtures) =>
    toIdRequest(await createListingCase(fixtures)),
  ),
  // A case about the moderator's own listing.
  defineRow(moderationApi.getCase, [401, 403, 403, 404, 200], async (fixtures) =>
    toIdRequest(await createListingCase({ ...fixtures, owner: fixtures.moderator })),
  ),
  defineRow(moderationApi.listCaseMessages, [401, 403, 403, 200, 200], async (fixtures) =>
    toIdRequest(await createConversationCase(fixtures)),
  ),
  defineRow(moderationApi.decideCase, [401, 403, 403, 200, 200], async (fixtures) =>
    toIdRequest(await createListingCase(fixtures), { action: 'restore' }),
  ),
  defineRow(moderationApi.listAuditLog, [401, 403, 403, 200, 200]),

  defineRow(moderationApi.listAccounts, [401, 403, 403, 200, 200]),
  defineRow(moderationApi.getAccountStanding, [401, 403, 403, 200, 200], ({ owner }) =>
    toIdRequest(owner),
  ),
  defineRow(moderationApi.suspendAccount, [401, 403, 403, 200, 200], async ({ server }) =>
    toIdRequest(await server.createUser(), { reason: 'scam' }),
  ),
  defineRow(moderationApi.suspendAccount, [401, 403, 403, 403, 200], async ({ server }) =>
    toIdRequest(await server.createUser({ role: 'moderator' }), { reason: 'scam' }),
  ),
  defineRow(moderationApi.liftSuspension, [401, 403, 403, 200, 200], ({ owner }) =>
    toIdRequest(owner),
  ),
  defineRow(moderationApi.setVerification, [401, 403, 403, 200, 200], async ({ server }) =>
    toIdRequest(await server.createUser({ listerType: 'shelter' }), { isVerified: true }),
  ),

  defineIsolatedRow(privacyApi.requestDeletion, [401, 200, 200, 200, 200]),
  defineRow(privacyApi.cancelDeletion, [401, 200, 200, 200, 200]),
  defineRow(privacyApi.downloadRecords, [401, 200, 200, 200, 200]),
  defineRow(privacyApi.countPhotos, [401, 200, 200, 200, 200]),
  defineRow(privacyApi.downloadPhotos, [401, 200, 200, 200, 200]),
  defineRow('GET /privacy', [200, 200, 200, 200, 200]),
  defineRow('GET /terms', [200, 200, 200, 200, 200]),
  defineRow('GET /delete-account', [200, 200, 200, 200, 200]),
  defineRow('POST /delete-account', [200, 200, 200, 200, 200], ({ owner }) => ({
    body: { address: owner.email, challenge: '', code: '' },
  })),
  // An image element sends no token, so the unguessable id is the credential.
  defineRow('GET /media/grants/:id/:fileName', [200, 200, 200, 200, 200], async (fixtures) => {
    const { cover } = await createListingCase(fixtures)
    return { params: { id: cover.key.replace('grants/', ''), fileName: 'card.webp' } }
  }),
]
