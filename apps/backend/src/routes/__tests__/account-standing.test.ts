import { extractCode, SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import { accountApi } from '@pulang/shared/contracts/account'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import { privacyApi } from '@pulang/shared/contracts/privacy'
import { staffApi } from '@pulang/shared/contracts/staff'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { createShowcase } from '../../../test/builders/assistant'
import { publishListing } from '../../../test/builders/listings'
import { createReport } from '../../../test/builders/reports'
import { hideItem, listAuditLog, suspendAccount, verifyAccount } from '../../../test/builders/trust'
import type { TestUser } from '../../../test/test-server'
import { test } from '../../../test/trust-test'

describe.for([
  { name: 'suspension', deactivate: suspendAccount },
  {
    name: 'a deletion request',
    deactivate: (_moderator: TestUser, user: TestUser) => user.call(privacyApi.requestDeletion),
  },
])('$name', ({ deactivate }) => {
  test('ends tokens, sockets and devices', async ({ server, user, moderator }) => {
    const socket = await SocketClient.connect(user)
    await deactivate(moderator, user)
    await socket.closed
    expect((await user.sendRequest(accountApi.getAccount)).status).toBe(401)
    expect(
      await server.database.queryRows(sql`SELECT FROM devices WHERE user_id = ${user.id}`),
    ).toEqual([])
  })

  test('hides listings, reports, profiles and photos', async ({ server, user, moderator }) => {
    const listing = await publishListing(user)
    const urls = [
      listing.shareUrl,
      ...listing.photos.map(({ url }) => url),
      (await createReport(user)).shareUrl,
      (await createShowcase(user, { isPublic: true })).shareUrl,
      `${server.url}/share/listers/${user.id}`,
    ]
    await deactivate(moderator, user)
    for (const url of urls) expect((await fetch(url)).status, url).toBe(404)
  })
})

test('a suspended user is told the reason at sign-in', async ({ server, user, moderator }) => {
  await suspendAccount(moderator, user)
  const flow = new SignInFlow(server.url, user.email)
  await flow.requestCode()
  const response = await flow.submitCode(
    extractCode(server.outbox.listMessages(user.email).at(-1)?.text),
  )
  expect(await response.text()).toContain('Reason: scam or fraud.')
})

test('lifting a suspension restores the content but not the old token', async ({
  user,
  moderator,
}) => {
  const listing = await publishListing(user)
  await suspendAccount(moderator, user)
  await moderator.call(moderationApi.liftSuspension, { params: { id: user.id } })
  expect((await fetch(listing.shareUrl)).status).toBe(200)
  expect((await user.sendRequest(accountApi.getAccount)).status).toBe(401)
})

test.for(['moderator', 'admin'] as const)(
  'a moderator cannot suspend the role %s',
  async (role, { server, moderator }) => {
    const colleague = await server.createUser({ role })
    await expect(suspendAccount(moderator, colleague)).rejects.toMatchObject({ status: 403 })
  },
)

test('a verified shelter is shown as verified on its listings', async ({ server, moderator }) => {
  const shelter = await server.createUser({ listerType: 'shelter' })
  await verifyAccount(moderator, shelter)
  expect((await publishListing(shelter)).lister.isVerified).toBe(true)
})

test('an individual cannot be verified', async ({ user, moderator }) => {
  await expect(verifyAccount(moderator, user)).rejects.toMatchObject({ code: 'NOT_VERIFIABLE' })
})

test('a moderator cannot verify their own account', async ({ moderator }) => {
  await expect(verifyAccount(moderator, moderator)).rejects.toMatchObject({ status: 403 })
})

test('a search by part of a name finds the account with its history', async ({
  server,
  moderator,
}) => {
  const lister = await server.createUser({ displayName: 'Rumah 100% Kucing' })
  await hideItem(moderator, await publishListing(lister))
  const { data } = await moderator.call(moderationApi.listAccounts, { query: { q: '% kuc' } })
  expect(data).toMatchObject([{ id: lister.id, listingCount: 1, caseCounts: { actioned: 1 } }])
})

test('every change to an account is in the audit log', async ({ server }) => {
  const admin = await server.createUser({ role: 'admin' })
  const shelter = await server.createUser({ listerType: 'shelter' })
  await verifyAccount(admin, shelter)
  await verifyAccount(admin, shelter, false)
  await admin.call(staffApi.changeRole, { body: { address: shelter.email, role: 'moderator' } })
  await suspendAccount(admin, shelter)
  await admin.call(moderationApi.liftSuspension, { params: { id: shelter.id } })

  const expectedActions = ['lift_suspension', 'suspend', 'change_role', 'unverify', 'verify']
  expect(await listAuditLog(admin, shelter)).toMatchObject(
    expectedActions.map((action) => ({ action, actor: { id: admin.id } })),
  )
})
