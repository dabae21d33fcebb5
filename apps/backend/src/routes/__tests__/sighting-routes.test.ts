import { randomUUID } from 'node:crypto'
import { sightingsApi } from '@pulang/shared/contracts/sightings'
import { addHours } from 'date-fns/addHours'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { uploadPhoto } from '../../../test/builders/photos'
import { SINGAPORE } from '../../../test/builders/points'
import {
  changeReportStatus,
  createReport,
  createSighting,
  listSightings,
} from '../../../test/builders/reports'
import { insertBlock } from '../../db/blocks'

test("a visitor's sighting is pushed to the author", async ({ server, user }) => {
  const { id } = await createReport(user, { petName: 'Oyen' })
  await createSighting(server.visitor, id)
  await server.waitForJobs()
  expect(user.listPushes()).toMatchObject([
    { title: 'New sighting · Lost cat: Oyen', path: `/reports/${id}/sightings` },
  ])
})

test('the timeline is ordered by the time seen', async ({ user, stranger }) => {
  const { id } = await createReport(user)
  await createSighting(stranger, id, { note: 'later' })
  await createSighting(stranger, id, {
    note: 'earlier',
    seenAt: addHours(new Date(), -2).toISOString(),
  })
  expect(await listSightings(user, id)).toMatchObject([{ note: 'later' }, { note: 'earlier' }])
})

test('only the author can list sightings', async ({ user, stranger }) => {
  const { id } = await createReport(user)
  await expect(listSightings(stranger, id)).rejects.toMatchObject({ status: 403 })
})

test('a repeated request adds one sighting', async ({ server, user }) => {
  const { id } = await createReport(user)
  const fields = { id: randomUUID() }
  await Promise.all([1, 2].map(() => createSighting(server.visitor, id, fields)))
  expect(await listSightings(user, id)).toHaveLength(1)
})

test('a signed-in witness can add a photo', async ({ user, stranger }) => {
  const { id } = await createReport(user)
  const photo = await uploadPhoto(stranger)
  await createSighting(stranger, id, { photoId: photo.id })
  expect(await listSightings(user, id)).toMatchObject([{ photo: { key: photo.key } }])
})

test.for([
  ['SIGHTING_NEEDS_ACCOUNT', { photoId: randomUUID() }],
  ['OUTSIDE_MALAYSIA', SINGAPORE],
  ['TIME_IN_FUTURE', { seenAt: addHours(new Date(), 5).toISOString() }],
  ['VALIDATION_FAILED', { lat: undefined, lng: undefined }],
  ['VALIDATION_FAILED', { lng: undefined }],
] as const)('a visitor receives %s for %j', async ([code, fields], { server, user }) => {
  const { id } = await createReport(user)
  await expect(createSighting(server.visitor, id, fields)).rejects.toMatchObject({ code })
})

test('turning anonymous sightings off refuses only visitors', async ({
  server,
  user,
  stranger,
}) => {
  const { id } = await createReport(user)
  const body = { allowsAnonymousSightings: false }
  await user.call(sightingsApi.updateSightingSettings, { params: { id }, body })
  await expect(createSighting(server.visitor, id)).rejects.toMatchObject({ status: 403 })
  await expect(createSighting(stranger, id)).resolves.toBeDefined()
})

test('a report takes ten anonymous sightings an hour', async ({ server, user }) => {
  const { id } = await createReport(user)
  await Promise.all(Array.from({ length: 10 }, () => createSighting(server.visitor, id)))
  await expect(createSighting(server.visitor, id)).rejects.toMatchObject({ status: 429 })
})

test('a blocked user cannot add a sighting', async ({ server, user, stranger }) => {
  const { id } = await createReport(user)
  await insertBlock(server.database, user.id, stranger.id, new Date())
  await expect(createSighting(stranger, id)).rejects.toMatchObject({ status: 403 })
})

test('a reunited report takes no sighting', async ({ user, stranger }) => {
  const { id } = await createReport(user)
  await changeReportStatus(user, id, 'reunited')
  await expect(createSighting(stranger, id)).rejects.toMatchObject({ code: 'REPORT_NOT_OPEN' })
})

test('the author can remove a sighting', async ({ user, stranger }) => {
  const { id } = await createReport(user)
  const sighting = await createSighting(stranger, id)
  await user.call(sightingsApi.deleteSighting, { params: { id, sightingId: sighting.id } })
  expect(await listSightings(user, id)).toEqual([])
})

test("a sighting cannot be removed through another user's report", async ({ user, stranger }) => {
  const { id } = await createReport(user)
  const sighting = await createSighting(stranger, id)
  const params = { id: (await createReport(stranger)).id, sightingId: sighting.id }
  await stranger.call(sightingsApi.deleteSighting, { params })
  expect(await listSightings(user, id)).toHaveLength(1)
})
