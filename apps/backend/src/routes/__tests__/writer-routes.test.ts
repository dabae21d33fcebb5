import { assistantApi } from '@pulang/shared/contracts/assistant'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { exhaustQuota, getRemainingQuota, writeDescription } from '../../../test/builders/assistant'
import { LISTING_DESCRIPTION } from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'

const LIMIT_ERROR = { status: 429, message: 'Daily AI limit reached, try tomorrow.' }

function writeSummary(client, description = LISTING_DESCRIPTION) {
  return client.call(assistantApi.writeSummary, { body: { description } })
}

test.for([
  ['en', 'Meet Milo!'],
  ['ms', 'Kenali Milo!'],
  ['zh', '来认识Milo吧！'],
] as const)('a draft can be written in %s', async ([locale, expectedText], { user }) => {
  const { description } = await writeDescription(user, { name: 'Milo', locale })
  expect(description).toContain(expectedText)
})

test("the language defaults to the account's", async ({ server }) => {
  const user = await server.createUser({ locale: 'ms' })
  expect((await writeDescription(user, { name: 'Milo' })).description).toContain('Kenali Milo')
})

test('the stand-in names itself', async ({ user }) => {
  expect((await writeDescription(user)).engine).toBe('Development stand-in (templates, not AI)')
})

test('a draft saves no listing', async ({ user }) => {
  await writeDescription(user, { name: 'Milo', species: 'cat' })
  expect((await user.call(listingsApi.listOwnListings, { query: {} })).data).toEqual([])
})

test.for([
  LISTING_DESCRIPTION,
  'a very small orange kitten rescued from a drain behind the market last week',
  '这只橘色的小猫是上个星期在巴刹后面的水沟里被我们救起来的现在已经恢复健康正在等待一个愿意照顾它一辈子的家',
])('"%s" is summarised in at least three points', async (description, { user }) => {
  expect((await writeSummary(user, description)).summaryPoints.length).toBeGreaterThanOrEqual(3)
})

test('an invalid request uses no quota', async ({ user }) => {
  await expect(writeDescription(user, { keywords: ' ' })).rejects.toMatchObject({ status: 400 })
  expect(await getRemainingQuota(user)).toBe(20)
})

test('of 40 concurrent calls, exactly 20 pass', async ({ user }) => {
  const responses = await Promise.all(
    Array.from({ length: 40 }, () =>
      user.sendRequest(assistantApi.writeDescription, { body: { keywords: 'playful' } }),
    ),
  )
  const statuses = responses.map(({ status }) => status).toSorted()
  expect(statuses).toEqual([...Array(20).fill(200), ...Array(20).fill(429)])
})

test('the summary and the Cuteness Meter share the quota of the writer', async ({ user }) => {
  await exhaustQuota(user)
  const body = { photoId: (await uploadPhoto(user)).id }
  await expect(writeSummary(user)).rejects.toMatchObject(LIMIT_ERROR)
  await expect(user.call(assistantApi.scoreCuteness, { body })).rejects.toMatchObject(LIMIT_ERROR)
})

test('each user has a separate quota', async ({ user, stranger }) => {
  await writeDescription(user)
  expect([await getRemainingQuota(user), await getRemainingQuota(stranger)]).toEqual([19, 20])
})

test('the quota resets at midnight in Malaysia', async () => {
  const { clock, createUser } = await startIsolatedServer()
  const user = await createUser()
  const { resetsAt } = await user.call(assistantApi.getQuota)
  expect(resetsAt).toMatch(/T16:00:00.000Z$/)

  clock.advance({ seconds: differenceInSeconds(resetsAt, clock.now()), hours: 23, minutes: 55 })
  await exhaustQuota(user)
  clock.advance({ minutes: 6 })
  expect(await getRemainingQuota(user)).toBe(20)
})

test('without a language model the writer is unavailable', async () => {
  const server = await startIsolatedServer({ gateways: { languageModel: undefined } })
  const request = writeDescription(await server.createUser())
  await expect(request).rejects.toMatchObject({ code: 'FEATURE_UNAVAILABLE' })
})
