import type { Page } from '@playwright/test'
import { PETALING_JAYA, SINGAPORE } from '@pulang/backend/test/builders/points'
import {
  createReport,
  createSighting,
  listSightings,
  moveNorth,
} from '@pulang/backend/test/builders/reports'
import type { TestUser } from '@pulang/backend/test/test-server'
import { reportsApi } from '@pulang/shared/contracts/reports'
import type { Point } from '@pulang/shared/geo/distance'
import sharp from 'sharp'
import { getButton, getVisibleText, setDevicePoint, signInThroughPopup } from './support/actions'
import { expect, test as appTest } from './support/fixtures'
import { disconnectFromServer } from './support/network'
import { addPhotos } from './support/pet-editor'

/** `openEditor` starts a lost report as `user`, whose device is at `point`. */
const test = appTest.extend<{ openEditor: (point: Point) => Promise<void> }>({
  openEditor: ({ page, user, openApp }, use) =>
    use(async (point) => {
      await setDevicePoint(page, point)
      await openApp('/report?kind=lost', { user })
      // The GPS fix is shown as a town or, abroad, as coordinates.
      await getVisibleText(page, /^Near |^\d\.\d{4}, /).waitFor()
    }),
})

async function describeOrangeCat(page: Page) {
  await addPhotos(page, [64])
  await page.getByRole('radio', { name: 'Cat', exact: true }).click()
  await page.getByRole('checkbox', { name: 'Orange' }).click()
}

async function reportOrangeCat(page: Page, startLabel: string) {
  await setDevicePoint(page, PETALING_JAYA)
  await getButton(page, startLabel).click()
  await describeOrangeCat(page)
  await expect(getVisibleText(page, 'Near Petaling Jaya, Selangor')).toBeVisible()
  await getButton(page, 'Save report').click()
}

async function listOwnReports(user: TestUser) {
  return (await user.call(reportsApi.listOwnReports, { query: {} })).data
}

test('check 4: a report pinned in a neighbouring country is rejected', async ({
  page,
  user,
  openEditor,
}) => {
  const causeway = { lat: 1.457, lng: 103.766 }
  await openEditor(causeway)
  await describeOrangeCat(page)
  await expect(page.getByRole('img', { name: /^Near .*Johor$/ })).toBeVisible()

  // South-east of the pin, across the Johor Strait.
  await page.getByTestId('map').click({ position: { x: 310, y: 190 } })
  await getButton(page, 'Save report').click()

  await expect(
    getVisibleText(page, /Lost cat.*Only pets in Malaysia can be listed\./),
  ).toBeVisible()
  expect(await listOwnReports(user)).toEqual([])
})

test('a rejected report is published once its pin is corrected', async ({
  page,
  user,
  openEditor,
}) => {
  await openEditor(SINGAPORE)
  await describeOrangeCat(page)
  await expect(getVisibleText(page, 'Only pets in Malaysia can be listed.')).toBeVisible()
  await Promise.all([page.waitForResponse('**/reports'), getButton(page, 'Save report').click()])

  await getButton(page, 'Choose a town').click()
  await getButton(page, 'Johor').click()
  await getButton(page, 'Save report').click()

  await expect(getButton(page, 'View my report')).toBeVisible()
  expect(await listOwnReports(user)).toMatchObject([{ placeLabel: 'Johor Bahru' }])
})

test('a report started as lost can be saved as found', async ({ page, user, openEditor }) => {
  await openEditor(PETALING_JAYA)
  await describeOrangeCat(page)
  await page.getByRole('radio', { name: 'Found' }).click()
  await getButton(page, 'Save report').click()

  await expect(getButton(page, 'View my report')).toBeVisible()
  expect(await listOwnReports(user)).toMatchObject([{ kind: 'found' }])
})

test('a lost pet comes home through an alert, a found report, a match and a chat', async ({
  page,
  server,
  user,
  stranger,
  openApp,
  openSecondDevice,
}) => {
  test.slow()
  const neighbourPage = await openSecondDevice('/alerts', { user: stranger })
  await getButton(neighbourPage, 'Turn on alerts').click()
  await expect(getButton(neighbourPage, 'I found a pet')).toBeVisible()

  await test.step('the owner reports the loss and is told to call the pound', async () => {
    await openApp('/', { user })
    await reportOrangeCat(page, 'I lost a pet')
    await expect(page.getByRole('checkbox').first()).toContainText('Call the council pound')
    await getButton(page, 'View my report').click()
  })

  await test.step('the neighbour opens the alert', async () => {
    await getButton(neighbourPage, 'Notifications (1)').click()
    await getButton(neighbourPage, /Lost cat near Petaling Jaya/)
      .first()
      .click()
    await expect(getButton(neighbourPage, 'Message owner')).toBeVisible()
  })

  await test.step('the neighbour reports a found cat', async () => {
    await neighbourPage.goto(server.url)
    await reportOrangeCat(neighbourPage, 'I found a pet')
    await expect(getButton(neighbourPage, /^Possible matches.*1 strong/)).toBeVisible()
  })

  await test.step('the owner follows the match into a chat', async () => {
    await expect
      .poll(() => user.listPushes())
      .toMatchObject([{ title: 'Possible match · Lost cat' }])
    await getButton(page, /^Possible matches/).click()
    await getButton(page, /Strong match.*Both orange/).click()
    await getButton(page, 'Message finder').click()
    await getButton(page, 'Send').click()
    await neighbourPage.goto(`${server.url}/inbox`)
    await expect(getVisibleText(neighbourPage, /may be mine/).first()).toBeVisible()
  })

  await test.step('the owner marks the pet reunited', async () => {
    await page.goto('/account/reports')
    await getButton(page, /Lost cat/).click()
    await getButton(page, 'Mark reunited').click()
    await getButton(page, 'Yes, reunited').click()
    await expect(getVisibleText(page, 'Home again!')).toBeVisible()
    await expect.poll(() => listOwnReports(user)).toMatchObject([{ status: 'reunited' }])
  })
})

test('a report filled in signed out is published after sign-in', async ({
  page,
  server,
  user,
  openApp,
}) => {
  await openApp('/')
  await reportOrangeCat(page, 'I lost a pet')
  await signInThroughPopup(page, server, user.email)

  await expect(getButton(page, 'View my report')).toBeVisible()
  expect(await listOwnReports(user)).toHaveLength(1)
})

test("a sighting from the public page appears on the author's map", async ({
  page,
  user,
  openApp,
}) => {
  const { id, shareUrl } = await createReport(user)
  await setDevicePoint(page, moveNorth(PETALING_JAYA, 1))
  await page.goto(shareUrl)
  await page.getByLabel('Where?').fill('The surau')
  await getButton(page, 'Add my current location').click()
  await expect(getButton(page, /^Location added/)).toBeVisible()
  await getButton(page, 'Send sighting').click()
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible()

  await openApp(`/reports/${id}/sightings`, { user })
  await expect(page.getByTestId('map').getByRole('button', { name: /^The surau/ })).toBeVisible()
})

test('the map paints the town, and opens a cluster down to a report', async ({
  page,
  stranger,
  openApp,
}) => {
  await createReport(stranger, { petName: 'Oyen' })
  await createReport(stranger, moveNorth(PETALING_JAYA, 0.5))
  await openApp('/lost-found')
  await getButton(page, 'Map').click()
  await expect(getButton(page, '2 pins here')).toBeVisible()

  // Pins are drawn even over a blank canvas, which has far less entropy than a painted one.
  const canvas = page.getByRole('region', { name: 'Map' })
  const measureEntropy = async () => (await sharp(await canvas.screenshot()).stats()).entropy
  await expect.poll(measureEntropy).toBeGreaterThan(2)

  await getButton(page, '2 pins here').click()
  await getButton(page, 'Lost cat · Oyen · Petaling Jaya').click()
  await getButton(page, /^Lost Oyen/).click()
  await expect(getButton(page, 'I saw this pet')).toBeVisible()
})

test('the list is shown when the map fails to load', async ({ page, stranger, openApp }) => {
  await createReport(stranger, { petName: 'Oyen' })
  await page.route('**/dev/map/*', (route) => route.abort())
  await openApp('/lost-found')
  await getButton(page, 'Map').click()

  await expect(getVisibleText(page, /^The map could not load/)).toBeVisible()
  await expect(getButton(page, /^Lost Oyen/)).toBeVisible()
})

test('a report written offline survives a restart and is published once @offline', async ({
  page,
  user,
  openEditor,
}) => {
  await openEditor(PETALING_JAYA)
  const reconnect = await disconnectFromServer(page)
  await describeOrangeCat(page)
  await getButton(page, 'Save report').click()
  await expect(getVisibleText(page, 'Call the council pound today')).toBeVisible()
  await page.reload()
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible()

  await reconnect()
  await expect(getButton(page, 'View my report')).toBeVisible()
  expect(await listOwnReports(user)).toMatchObject([{ placeLabel: 'Petaling Jaya' }])
})

test("a visitor's sighting written offline survives a restart and is sent once @offline", async ({
  page,
  user,
  openApp,
}) => {
  const { id } = await createReport(user)
  await openApp('/lost-found')
  await getButton(page, /Lost cat/).waitFor()
  const reconnect = await disconnectFromServer(page)
  await getButton(page, /Lost cat/).click()
  await getButton(page, 'I saw this pet').click()
  await page.getByRole('textbox', { name: 'Landmark' }).fill('The surau')
  await getButton(page, 'Send sighting').click()
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible()
  await page.reload()
  await getButton(page, '1 unsent').click()

  await reconnect()
  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible()
  expect(await listSightings(user, id)).toMatchObject([{ placeLabel: 'The surau' }])
})

test("a sighting appears on its author's open report", async ({
  page,
  user,
  stranger,
  openApp,
}) => {
  const { id } = await createReport(user)
  // The device registers once its socket is open.
  await Promise.all([page.waitForResponse('**/me/devices'), openApp(`/reports/${id}`, { user })])
  await getButton(page, /^Sightings.*None yet/).waitFor()

  await createSighting(stranger, id, { placeLabel: 'The surau' })
  await expect(getButton(page, /^Sightings.*The surau/)).toBeVisible()
})
