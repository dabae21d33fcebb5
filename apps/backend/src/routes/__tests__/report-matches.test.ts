import type { ApiClient } from '@pulang/dev-backend/api-client'
import { reportsApi } from '@pulang/shared/contracts/reports'
import type { Locale } from '@pulang/shared/rules/locale'
import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { publishListing } from '../../../test/builders/listings'
import { GEORGE_TOWN, PETALING_JAYA } from '../../../test/builders/points'
import {
  changeReportStatus,
  createReport,
  moveNorth,
  updateReport,
} from '../../../test/builders/reports'
import { insertDescriptor } from '../../db/photo-descriptors'

const MICROCHIP = '458098500123456'
const GINGER_TOM = { gender: 'male' as const, colours: ['orange' as const] }

function listMatches(author: ApiClient, id: string, locale?: Locale) {
  return author.call(reportsApi.listMatches, { params: { id }, query: { locale } })
}

async function listMatchIds(author: ApiClient, id: string) {
  return (await listMatches(author, id)).map((match) => match.id)
}

test.afterEach(async ({ server }) => {
  await server.waitForJobs()
  await server.database.execute(sql`DELETE FROM users`)
})

test('a lost and a found report list each other at once', async ({ user, stranger }) => {
  const lost = await createReport(user)
  const found = await createReport(stranger, { kind: 'found' })
  expect(await listMatchIds(user, lost.id)).toEqual([found.id])
  expect(await listMatchIds(stranger, found.id)).toEqual([lost.id])
})

test.for([
  ['of the same kind', { kind: 'lost' }],
  ['of another species', { kind: 'found', species: 'dog' }],
  ['over 25 km away', { kind: 'found', ...moveNorth(PETALING_JAYA, 27) }],
] as const)('a report %s is no match', async ([, fields], { user, stranger }) => {
  await createReport(stranger, fields)
  expect(await listMatches(user, (await createReport(user)).id)).toEqual([])
})

test('a reunited report is no match', async ({ user, stranger }) => {
  const found = await createReport(stranger, { kind: 'found' })
  await changeReportStatus(stranger, found.id, 'reunited')
  expect(await listMatches(user, (await createReport(user)).id)).toEqual([])
})

test('a hidden report is no match, even by microchip', async ({ server, user, stranger }) => {
  await createReport(stranger, { kind: 'found', microchip: MICROCHIP })
  await server.database.execute(sql`UPDATE reports SET is_hidden = true`)
  const lost = await createReport(user, { microchip: MICROCHIP })
  expect(await listMatches(user, lost.id)).toEqual([])
})

test('the same microchip ranks first at any distance', async ({ user, stranger }) => {
  const lookalike = await createReport(stranger, { kind: 'found', ...GINGER_TOM })
  const chipped = await createReport(stranger, {
    kind: 'found',
    ...GEORGE_TOWN,
    microchip: MICROCHIP,
  })
  const lost = await createReport(user, { ...GINGER_TOM, microchip: MICROCHIP })
  expect(await listMatchIds(user, lost.id)).toEqual([chipped.id, lookalike.id])
})

test.for([
  ['en', ['Within 1 km', 'Within a day of each other', 'Both orange', 'Both male']],
  ['zh', ['相距 1 公里内', '时间相隔不到一天', '都有橘色', '都是公的']],
] as const)(
  'reasons are given in words (%s)',
  async ([locale, expectedTexts], { user, stranger }) => {
    await createReport(stranger, { kind: 'found', ...GINGER_TOM })
    const [match] = await listMatches(user, (await createReport(user, GINGER_TOM)).id, locale)
    expect(match.reasons.map(({ text }) => text)).toEqual(expectedTexts)
  },
)

test('the rank changes once the photos have been described', async ({ server, user, stranger }) => {
  const nearer = await createReport(stranger, { kind: 'found' })
  const lookalike = await createReport(stranger, { kind: 'found', ...moveNorth(PETALING_JAYA, 1) })
  const lost = await createReport(user)
  expect(await listMatchIds(user, lost.id)).toEqual([nearer.id, lookalike.id])

  for (const { photoIds } of [lost, lookalike]) {
    await insertDescriptor(server.database, photoIds[0], Int8Array.of(127, 0))
  }
  expect(await listMatchIds(user, lost.id)).toEqual([lookalike.id, nearer.id])
})

test('a recent adoption listing is a match', async ({ user, stranger }) => {
  const { id } = await publishListing(stranger)
  const matches = await listMatches(user, (await createReport(user)).id)
  expect(matches).toMatchObject([{ id, type: 'listing' }])
})

test('a listing published over 30 days ago is no match', async ({ server, user, stranger }) => {
  await publishListing(stranger)
  await server.database.execute(sql`UPDATE listings SET published_at = now() - interval '31 days'`)
  expect(await listMatches(user, (await createReport(user)).id)).toEqual([])
})

test('only the author can list the matches', async ({ user, stranger }) => {
  const { id } = await createReport(user)
  await expect(listMatches(stranger, id)).rejects.toMatchObject({ status: 403 })
})

test('both authors hear of a strong match once', async ({ server, user, stranger }) => {
  const lost = await createReport(user, GINGER_TOM)
  const found = await createReport(stranger, { kind: 'found', ...GINGER_TOM })
  await updateReport(user, lost.id, { description: 'Red collar' })
  await server.waitForJobs()
  expect(user.listPushes()).toMatchObject([{ path: `/reports/${lost.id}/matches` }])
  expect(stranger.listPushes()).toMatchObject([{ path: `/reports/${found.id}/matches` }])
})

test('a microchip added later is announced as well', async ({ server, user, stranger }) => {
  await createReport(user, { ...GINGER_TOM, microchip: MICROCHIP })
  const found = await createReport(stranger, { kind: 'found', ...GINGER_TOM })
  await server.waitForJobs()
  await updateReport(stranger, found.id, { microchip: MICROCHIP })
  await server.waitForJobs()
  expect(user.listPushes().at(-1).title).toBe('Microchip match · Lost cat')
})

test('the owner hears of a similar pet listed later', async ({ server, user, stranger }) => {
  await createReport(user, GINGER_TOM)
  await server.waitForJobs()
  await publishListing(stranger, GINGER_TOM)
  await server.waitForJobs()
  expect(user.listPushes()).toMatchObject([{ title: 'Possible match · Lost cat' }])
})

test('a weak match is not announced', async ({ server, user, stranger }) => {
  await createReport(user, GINGER_TOM)
  await createReport(stranger, { kind: 'found', colours: ['black'] })
  await server.waitForJobs()
  expect(user.listPushes()).toEqual([])
})

test('one account causes at most ten announcements a day', async ({ server, user, stranger }) => {
  await createReport(user, GINGER_TOM)
  await server.waitForJobs()
  await Promise.all(
    Array.from({ length: 12 }, () => createReport(stranger, { kind: 'found', ...GINGER_TOM })),
  )
  await server.waitForJobs()
  expect(await server.database.queryRows(sql`SELECT FROM announced_matches`)).toHaveLength(10)
})
