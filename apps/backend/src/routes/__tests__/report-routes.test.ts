import { randomUUID } from 'node:crypto'
import type { ApiClient } from '@pulang/dev-backend/api-client'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import { toCellCentre } from '@pulang/shared/geo/grid'
import { STATE_CAPITALS } from '@pulang/shared/geo/states'
import { RADII_KM } from '@pulang/shared/rules/reports'
import { addHours } from 'date-fns/addHours'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { test } from '../../../test/api-test'
import { uploadPhoto } from '../../../test/builders/photos'
import { GEORGE_TOWN, PETALING_JAYA, SINGAPORE } from '../../../test/builders/points'
import {
  changeReportStatus,
  createReport,
  getReport,
  updateReport,
} from '../../../test/builders/reports'

const MICROCHIP = '458098500123456'

async function listReportIds(client: ApiClient, query: object) {
  return (await client.call(reportsApi.listReports, { query })).data.map(({ id }) => id)
}

describe('creating', () => {
  test('a pin outside Malaysia is rejected', async ({ user }) => {
    await expect(createReport(user, SINGAPORE)).rejects.toMatchObject({
      status: 422,
      message: 'Only pets in Malaysia can be listed.',
    })
  })

  test('a last-seen time in the future is rejected', async ({ user }) => {
    const lastSeenAt = addHours(new Date(), 1).toISOString()
    await expect(createReport(user, { lastSeenAt })).rejects.toMatchObject({
      code: 'TIME_IN_FUTURE',
    })
  })

  test.for([0, 6])('%i photos are rejected', async (length, { user }) => {
    const photoIds = Array.from({ length }, () => randomUUID())
    await expect(createReport(user, { photoIds })).rejects.toMatchObject({ status: 400 })
  })

  test("another user's photo is rejected", async ({ user, stranger }) => {
    const photoIds = [(await uploadPhoto(stranger)).id]
    await expect(createReport(user, { photoIds })).rejects.toMatchObject({
      code: 'PHOTO_NOT_OWNED',
    })
  })

  test('concurrent requests with one id create one report', async ({ user }) => {
    const id = randomUUID()
    await Promise.all([createReport(user, { id }), createReport(user, { id })])
    expect((await user.call(reportsApi.listOwnReports, { query: {} })).data).toHaveLength(1)
  })

  test("another user's id is a conflict", async ({ user, stranger }) => {
    const { id } = await createReport(user)
    await expect(createReport(stranger, { id })).rejects.toMatchObject({ code: 'ID_CONFLICT' })
  })
})

describe('privacy', () => {
  test('a visitor receives the centre of the grid cell', async ({ server, user }) => {
    const { id } = await createReport(user)
    expect(await getReport(server.visitor, id)).toMatchObject(toCellCentre(PETALING_JAYA, 'report'))
  })

  test('moving the pin within its cell changes no public reply', async ({ user, stranger }) => {
    const cell = toCellCentre(STATE_CAPITALS.Perlis, 'report')
    const { id, shareUrl } = await createReport(user, { ...cell, lat: cell.lat - 0.002 })
    const found = await createReport(stranger, { ...cell, kind: 'found' })
    const readPublicReplies = () =>
      Promise.all([
        getReport(stranger, id),
        stranger.call(reportsApi.listReports, { query: { ...cell, radiusKm: 1 } }),
        stranger.call(reportsApi.listMatches, { params: found, query: {} }),
        fetch(shareUrl).then(async (page) => (await page.text()).replace(/ value="[^"]*"/g, '')),
      ])
    const repliesBefore = await readPublicReplies()

    await updateReport(user, id, { lat: cell.lat + 0.002, lng: cell.lng + 0.002 })
    expect(await readPublicReplies()).toEqual(repliesBefore)
  })

  test('the author receives the microchip number, without separators', async ({ user }) => {
    const report = await createReport(user, { microchip: '458 098-500.123 456' })
    expect(report.microchip).toBe(MICROCHIP)
  })

  test('a stranger does not receive the microchip number', async ({ user, stranger }) => {
    const { id } = await createReport(user, { microchip: MICROCHIP })
    expect(JSON.stringify(await getReport(stranger, id))).not.toContain(MICROCHIP)
  })

  test.for([
    ['hidden', (id: string) => sql`UPDATE reports SET is_hidden = true WHERE owner_id = ${id}`],
    ['closed', (id: string) => sql`UPDATE reports SET status = 'closed' WHERE owner_id = ${id}`],
    [
      "suspended author's",
      (id: string) => sql`UPDATE users SET suspended_at = now() WHERE id = ${id}`,
    ],
  ] as const)(
    'a %s report has no detail, page or poster',
    async ([, buildUpdate], { server, user }) => {
      const { id, shareUrl } = await createReport(user)
      await server.database.execute(buildUpdate(user.id))
      const responses = await Promise.all([
        server.visitor.sendRequest(reportsApi.getReport, { params: { id } }),
        server.visitor.sendRequest(reportsApi.downloadPoster, { params: { id } }),
        fetch(shareUrl),
      ])
      expect(responses.map(({ status }) => status)).toEqual([404, 404, 404])
    },
  )
})

describe('searching', () => {
  test('each radius holds exactly the pins within that distance', async ({ server, user }) => {
    const { lat, lng } = STATE_CAPITALS.Perak
    const reports = await Promise.all(
      [0.003, 0.009, 0.028, 0.036, 0.06, 0.068, 0.155, 0.165].map((offset) =>
        createReport(user, { lat: lat + offset, lng: lng + offset }),
      ),
    )
    for (const radiusKm of RADII_KM) {
      const expectedIds = reports
        .filter(
          (report) => computeDistanceKm({ lat, lng }, toCellCentre(report, 'report')) <= radiusKm,
        )
        .map(({ id }) => id)
      const ids = await listReportIds(server.visitor, { lat, lng, radiusKm })
      expect(ids.toSorted()).toEqual(expectedIds.toSorted())
    }
  })

  test('kind and species narrow the list', async ({ user }) => {
    const point = STATE_CAPITALS.Sabah
    await createReport(user, { ...point, kind: 'lost', species: 'dog' })
    await createReport(user, { ...point, kind: 'found', species: 'cat' })
    const { id } = await createReport(user, { ...point, kind: 'found', species: 'dog' })
    expect(await listReportIds(user, { ...point, kind: 'found', species: 'dog' })).toEqual([id])
  })

  test('the cursor continues with older reports', async ({ user }) => {
    const point = STATE_CAPITALS.Sarawak
    const older = await createReport(user, point)
    await createReport(user, point)
    const { nextCursor } = await user.call(reportsApi.listReports, {
      query: { ...point, limit: 1 },
    })
    expect(await listReportIds(user, { ...point, cursor: nextCursor })).toEqual([older.id])
  })

  test('a reunited report leaves the list', async ({ user }) => {
    const { id } = await createReport(user, STATE_CAPITALS.Melaka)
    await changeReportStatus(user, id, 'reunited')
    expect(await listReportIds(user, STATE_CAPITALS.Melaka)).toEqual([])
  })

  test.for([{ lat: 3 }, { radiusKm: 26 }, { cursor: 'x' }])(
    '%j is rejected',
    async (query, { server }) => {
      await expect(listReportIds(server.visitor, query)).rejects.toMatchObject({ status: 400 })
    },
  )
})

describe('changing', () => {
  test('a default place label follows the pin', async ({ user }) => {
    const { id } = await createReport(user)
    expect((await updateReport(user, id, GEORGE_TOWN)).placeLabel).toBe('George Town')
  })

  test('an edit against an older version is a conflict', async ({ user }) => {
    const { id } = await createReport(user)
    await updateReport(user, id, { petName: 'Oyen' })
    await expect(updateReport(user, id, { petName: 'Milo', baseVersion: 1 })).rejects.toMatchObject(
      {
        code: 'VERSION_CONFLICT',
      },
    )
  })

  test('a repeated edit succeeds without a new version', async ({ user }) => {
    const { id } = await createReport(user)
    const changes = { lastSeenAt: '2020-01-01T08:00:00+08:00', petName: '', baseVersion: 1 }
    await updateReport(user, id, changes)
    expect((await updateReport(user, id, changes)).version).toBe(2)
  })

  test('only the author can mark a report reunited', async ({ user, stranger }) => {
    const { id } = await createReport(user)
    await expect(changeReportStatus(stranger, id, 'reunited')).rejects.toMatchObject({
      status: 403,
    })
  })

  test('a repeated status change succeeds', async ({ user }) => {
    const { id } = await createReport(user)
    await changeReportStatus(user, id, 'reunited')
    expect((await changeReportStatus(user, id, 'reunited')).status).toBe('reunited')
  })

  test('a closed report cannot be edited', async ({ user }) => {
    const { id } = await createReport(user)
    await changeReportStatus(user, id, 'closed')
    await expect(updateReport(user, id, { petName: 'Oyen' })).rejects.toMatchObject({
      code: 'REPORT_NOT_OPEN',
    })
  })

  test('the author cannot change the status of a hidden report', async ({ server, user }) => {
    const { id } = await createReport(user)
    await server.database.execute(sql`UPDATE reports SET is_hidden = true WHERE id = ${id}`)
    await expect(changeReportStatus(user, id, 'reunited')).rejects.toMatchObject({
      code: 'ITEM_HIDDEN',
    })
  })
})
