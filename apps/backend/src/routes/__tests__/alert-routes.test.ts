import { alertsApi } from '@pulang/shared/contracts/alerts'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { privacyApi } from '@pulang/shared/contracts/privacy'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { toCellCentre } from '@pulang/shared/geo/grid'
import { REPORT_LIMITS } from '@pulang/shared/rules/reports'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { PETALING_JAYA, SINGAPORE } from '../../../test/builders/points'
import { createReport, moveNorth, subscribeToAlerts } from '../../../test/builders/reports'
import type { TestServer, TestUser } from '../../../test/test-server'
import { insertBlock } from '../../db/blocks'
import { enqueueJob } from '../../db/job-queue'
import { SEND_ALERTS_JOB } from '../../services/alert-service'

async function collectPushes(server: TestServer, user: TestUser) {
  await server.waitForJobs()
  return user.listPushes()
}

async function exceedDailyCap(server: TestServer) {
  const authors = await Promise.all([1, 2, 3].map(() => server.createUser()))
  await Promise.all([...authors, ...authors].map((author) => createReport(author)))
  await server.waitForJobs()
}

test('a subscriber is alerted in their own language', async ({ server, stranger }) => {
  const user = await server.createUser({ locale: 'ms' })
  await subscribeToAlerts(user)
  const { id } = await createReport(stranger)
  expect(await collectPushes(server, user)).toMatchObject([
    { title: 'Kucing hilang berhampiran Petaling Jaya', path: `/reports/${id}` },
  ])
})

test.for([
  ['outside the radius', moveNorth(PETALING_JAYA, 6)],
  ['of another species', { species: 'dog' }],
] as const)('a report %s sends no alert', async ([, fields], { server, user, stranger }) => {
  await subscribeToAlerts(user)
  await createReport(stranger, fields)
  expect(await collectPushes(server, user)).toEqual([])
})

test('an author is not alerted to their own report', async ({ server, user }) => {
  await subscribeToAlerts(user)
  await createReport(user)
  expect(await collectPushes(server, user)).toEqual([])
})

test('alerts stop after unsubscribing', async ({ server, user, stranger }) => {
  await subscribeToAlerts(user)
  await user.call(alertsApi.deleteAlertSubscription)
  await createReport(stranger)
  expect(await collectPushes(server, user)).toEqual([])
})

test('a blocked author sends no alert', async ({ server, user, stranger }) => {
  await subscribeToAlerts(user)
  await insertBlock(server.database, user.id, stranger.id, new Date())
  await createReport(stranger)
  expect(await collectPushes(server, user)).toEqual([])
})

test('an account awaiting deletion is not counted as alerted', async ({
  server,
  user,
  stranger,
}) => {
  const point = moveNorth(PETALING_JAYA, 100)
  await subscribeToAlerts(user, point)
  await user.call(privacyApi.requestDeletion)

  const { id } = await createReport(stranger, point)
  await server.waitForJobs()

  const report = await stranger.call(reportsApi.getReport, { params: { id } })
  expect(report).toMatchObject({ alertStatus: 'sent', alertedCount: 0 })
})

test("an alert holds none of the author's words", async ({ server, user, stranger }) => {
  await subscribeToAlerts(user)
  await createReport(stranger, { petName: 'CASINO', placeLabel: 'CASINO', description: 'CASINO' })
  const [push] = await collectPushes(server, user)
  expect(`${push.title} ${push.body}`).not.toContain('CASINO')
})

test("concurrent reports cannot exceed the author's daily cap", async ({
  server,
  user,
  stranger,
}) => {
  await subscribeToAlerts(user)
  await Promise.all([1, 2, 3, 4].map(() => createReport(stranger)))
  expect(await collectPushes(server, user)).toHaveLength(REPORT_LIMITS.maxAlertsPerAuthorPerDay)
})

test("concurrent reports cannot exceed the subscriber's daily cap", async ({ server, user }) => {
  await subscribeToAlerts(user)
  await exceedDailyCap(server)
  expect(user.listPushes()).toHaveLength(REPORT_LIMITS.maxAlertsPerSubscriberPerDay)
})

test("the subscriber's cap resets on the next day", async ({ server, user, stranger }) => {
  await subscribeToAlerts(user)
  await exceedDailyCap(server)
  server.clock.advance({ days: 1 })
  const { id } = await createReport(stranger)
  expect((await collectPushes(server, user)).at(-1).path).toBe(`/reports/${id}`)
})

test('a repeated job alerts nobody twice', async ({ server, user, stranger }) => {
  await subscribeToAlerts(user)
  const { id } = await createReport(stranger)
  await enqueueJob(server.database, SEND_ALERTS_JOB, { reportId: id })
  expect(await collectPushes(server, user)).toHaveLength(1)
})

test('with no push gateway the alert is in the notification list', async () => {
  const server = await startIsolatedServer({ gateways: { push: undefined } })
  const user = await server.createUser()
  await subscribeToAlerts(user)
  await createReport(await server.createUser())
  await server.waitForJobs()
  const { data } = await user.call(notificationsApi.listNotifications, { query: {} })
  expect(data).toMatchObject([{ title: 'Lost cat near Petaling Jaya' }])
})

test('only the grid cell of the area is stored', async ({ user }) => {
  await subscribeToAlerts(user)
  const subscription = await user.call(alertsApi.getAlertSubscription)
  expect(subscription).toMatchObject(toCellCentre(PETALING_JAYA, 'report'))
})

test('an area outside Malaysia is rejected', async ({ user }) => {
  await expect(subscribeToAlerts(user, SINGAPORE)).rejects.toMatchObject({ status: 422 })
})
