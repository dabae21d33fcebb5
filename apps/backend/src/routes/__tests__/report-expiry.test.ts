import { reportsApi } from '@pulang/shared/contracts/reports'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { changeReportStatus, createReport } from '../../../test/builders/reports'
import type { TestServer, TestUser } from '../../../test/test-server'

const WARNING = 'Your report closes in 3 days'
const CLOSURE = 'Your report has closed'

async function runExpiryAfter(server: TestServer, days: number) {
  // The alert job locks a new report, and expiry leaves a locked report to its next run.
  await server.waitForJobs()
  server.clock.advance({ days })
  await server.runScheduledJob('expire_reports')
}

function listPushTitles(user: TestUser) {
  return user.listPushes().map(({ title }) => title)
}

async function isPublic(server: TestServer, id: string) {
  return (await server.visitor.sendRequest(reportsApi.getReport, { params: { id } })).ok
}

test('nothing happens before day 87', async ({ server, user }) => {
  await createReport(user)
  await runExpiryAfter(server, 86)
  expect(listPushTitles(user)).toEqual([])
})

test('the author is warned once, on day 87', async ({ server, user }) => {
  await createReport(user)
  await runExpiryAfter(server, 87)
  await runExpiryAfter(server, 1)
  expect(listPushTitles(user)).toEqual([WARNING])
})

test('a report closes on day 90', async ({ server, user }) => {
  const { id } = await createReport(user)
  await runExpiryAfter(server, 87)
  await runExpiryAfter(server, 3)
  expect(await isPublic(server, id)).toBe(false)
})

test('after downtime the author still has three days of notice', async ({ server, user }) => {
  await createReport(user)
  await runExpiryAfter(server, 95)
  await runExpiryAfter(server, 2)
  expect(listPushTitles(user)).toEqual([WARNING])
  await runExpiryAfter(server, 1)
  expect(listPushTitles(user)).toEqual([WARNING, CLOSURE])
})

test('an extension keeps a report open past day 90', async ({ server, user }) => {
  const { id } = await createReport(user)
  await runExpiryAfter(server, 87)
  await user.call(reportsApi.extendReport, { params: { id } })
  await runExpiryAfter(server, 30)
  expect(await isPublic(server, id)).toBe(true)
})

test('a reunited report does not expire', async ({ server, user }) => {
  await changeReportStatus(user, (await createReport(user)).id, 'reunited')
  await runExpiryAfter(server, 88)
  expect(listPushTitles(user)).toEqual([])
})

test('two servers warn and close once', async ({ server, user }) => {
  const { DATABASE_URL } = server.settings
  const secondServer = await startIsolatedServer({
    environment: { DATABASE_URL },
    gateways: server.outbox.createGateways(),
  })
  secondServer.clock.advance({ seconds: (server.clock.now().getTime() - Date.now()) / 1000 })
  await createReport(user)
  for (const days of [87, 3]) {
    await Promise.all([runExpiryAfter(server, days), runExpiryAfter(secondServer, days)])
  }
  expect(listPushTitles(user)).toEqual([WARNING, CLOSURE])
})
