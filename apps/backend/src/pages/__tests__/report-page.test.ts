import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { changeReportStatus, createReport, listSightings } from '../../../test/builders/reports'

async function fetchText(url: string) {
  return (await fetch(url)).text()
}

function submitForm(url: string, fields: Record<string, string> = {}) {
  const defaults = { placeLabel: 'The surau', seenAt: '2020-03-01T08:30', lat: '', lng: '' }
  return fetch(url, { method: 'POST', body: new URLSearchParams({ ...defaults, ...fields }) })
}

test('the link preview names the pet', async ({ user }) => {
  const { shareUrl } = await createReport(user, { petName: 'Oyen' })
  expect(await fetchText(shareUrl)).toContain('property="og:title" content="Lost cat: Oyen"')
})

test('markup in a report stays text', async ({ user }) => {
  const markup = '"></title><b>'
  const report = await createReport(user, {
    petName: markup,
    placeLabel: markup,
    description: markup,
  })
  expect(await fetchText(report.shareUrl)).not.toContain('<b>')
})

test('the page omits the microchip number', async ({ user }) => {
  const { shareUrl, microchip } = await createReport(user, { microchip: '458098500123456' })
  expect(await fetchText(shareUrl)).not.toContain(microchip)
})

test('the form adds a sighting in Malaysian time', async ({ user }) => {
  const { id, shareUrl } = await createReport(user)
  await submitForm(shareUrl)
  expect(await listSightings(user, id)).toMatchObject([
    { placeLabel: 'The surau', seenAt: '2020-03-01T00:30:00.000Z', witnessName: null },
  ])
})

test('a refused form keeps its input', async ({ user }) => {
  const { shareUrl } = await createReport(user)
  const response = await submitForm(shareUrl, { seenAt: '2999-01-01T00:00', note: 'Went north' })
  expect(await response.text()).toMatch(/That time is in the future.*The surau.*Went north/s)
})

test.for([{ seenAt: 'yesterday' }, { lat: 'north' }, { note: '\0' }, { id: 'x' }])(
  'the form rejects %j',
  async (fields, { user }) => {
    expect((await submitForm((await createReport(user)).shareUrl, fields)).status).toBe(400)
  },
)

test('a reunited report shows the news in place of the form', async ({ user }) => {
  const { shareUrl } = await changeReportStatus(user, (await createReport(user)).id, 'reunited')
  const page = await fetchText(shareUrl)
  expect(page).toContain('Back home')
  expect(page).not.toContain('<form')
})
