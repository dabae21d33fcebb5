import { readdir } from 'node:fs/promises'
import { accountApi } from '@pulang/shared/contracts/account'
import { privacyApi } from '@pulang/shared/contracts/privacy'
import { RETENTION } from '@pulang/shared/rules/privacy'
import { unzipSync } from 'fflate'
import sql, { raw } from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { createFullAccount, PHONE_DIGITS, TEXT_MARKER } from '../../../test/builders/full-account'
import { publishListing } from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'
import { signInAgain } from '../../../test/builders/trust'
import type { TestServer, TestUser } from '../../../test/test-server'
import { EXPORT_SECTIONS, WITHHELD_REFERENCES } from '../../db/personal-data'

/** Returns each `table.column` that has a foreign key to a user. */
async function listUserReferences({ database }: TestServer) {
  const rows = await database.queryRows<{ reference: string }>(sql`
    SELECT conrelid::regclass || '.' || attname AS reference
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = 'users'::regclass`)
  return rows.map(({ reference }) => reference)
}

async function listTablesMatching({ database }: TestServer, patterns: string[]) {
  const tables = await database.queryRows<{ name: string }>(sql`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables`)
  const matchingNames = []
  for (const { name } of tables) {
    const query = sql`SELECT FROM ${raw(name)} AS entry WHERE entry::text ~* ${patterns.join('|')}`
    if (await database.queryOptional(query)) matchingNames.push(name)
  }
  return matchingNames
}

async function downloadRecords(user: TestUser) {
  const response = await user.sendRequest(privacyApi.downloadRecords)
  return (await response.json()) as Record<string, unknown[]> & { photos: { key: string }[] }
}

async function runErasureAfter(server: TestServer, days: number) {
  server.clock.advance({ days })
  await server.runScheduledJob('erase_accounts')
}

describe('erasure', () => {
  test('nothing of a user who used every feature remains in any table or file', async () => {
    const server = await startIsolatedServer()
    const { user } = await createFullAccount(server)
    const photoKeys = (await downloadRecords(user)).photos.map(({ key }) => key)
    const userTables = (await listUserReferences(server)).map((name) => name.split('.')[0])
    expect(await listTablesMatching(server, [user.id])).toEqual(expect.arrayContaining(userTables))

    await user.call(privacyApi.requestDeletion)
    await runErasureAfter(server, RETENTION.deletionWaitDays)

    const patterns = [TEXT_MARKER, PHONE_DIGITS, user.id, ...photoKeys]
    expect(await listTablesMatching(server, patterns)).toEqual([])
    const filePaths = await readdir(server.settings.MEDIA_DIR, { recursive: true })
    expect(filePaths.join()).not.toMatch(new RegExp(photoKeys.join('|')))
    expect(await server.database.queryRows(sql`SELECT status, total_sen FROM orders`)).toEqual([
      { status: 'shipped', totalSen: 3590 },
    ])
  })

  test('an account is kept during the wait', async ({ server, user }) => {
    const { deletionRequestedAt } = await user.call(privacyApi.requestDeletion)
    await runErasureAfter(server, RETENTION.deletionWaitDays - 1)
    const returningUser = await signInAgain(server, user)
    expect(await returningUser.call(accountApi.getAccount)).toMatchObject({
      id: user.id,
      deletionRequestedAt,
    })
  })

  test('a repeated request keeps the first date', async ({ server, user }) => {
    const firstResult = await user.call(privacyApi.requestDeletion)
    const returningUser = await signInAgain(server, user)
    expect(await returningUser.call(privacyApi.requestDeletion)).toEqual(firstResult)
  })

  test('cancelling restores the listings and prevents the erasure', async ({ server, user }) => {
    const listing = await publishListing(user)
    await user.call(privacyApi.requestDeletion)
    const returningUser = await signInAgain(server, user)
    await returningUser.call(privacyApi.cancelDeletion)
    await runErasureAfter(server, RETENTION.deletionWaitDays)
    expect((await fetch(listing.shareUrl)).status).toBe(200)
  })
})

describe('export', () => {
  test('every reference to a user is exported or explicitly withheld', async ({ server }) => {
    const declaredReferences = [
      ...Object.values(EXPORT_SECTIONS).map(({ reference }) => reference),
      ...Object.keys(WITHHELD_REFERENCES),
    ]
    const references = await listUserReferences(server)
    expect(references.filter((name) => !declaredReferences.includes(name))).toEqual([])
  })

  test("a full account fills every section, without secrets or another user's address", async () => {
    const { user, peer } = await createFullAccount(await startIsolatedServer())
    const records = await downloadRecords(user)
    expect(Object.keys(EXPORT_SECTIONS).filter((name) => !records[name]?.length)).toEqual([])
    expect(JSON.stringify(records)).not.toMatch(new RegExp(`tokenHash|codeHash|${peer.email}`))
  })

  test("the photo archive holds the caller's photos only", async ({ user, stranger }) => {
    const [photo] = await Promise.all([uploadPhoto(user), uploadPhoto(stranger)])
    const response = await user.sendRequest(privacyApi.downloadPhotos)
    const files = unzipSync(new Uint8Array(await response.arrayBuffer()))
    expect(Object.keys(files)).toEqual([`${photo.id}.jpg`])
  })
})
