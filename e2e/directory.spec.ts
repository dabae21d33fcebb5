import { createPlace } from '@pulang/backend/test/builders/places'
import { KUALA_LUMPUR, PETALING_JAYA } from '@pulang/backend/test/builders/points'
import { moveNorth } from '@pulang/backend/test/builders/reports'
import type { TestUser } from '@pulang/backend/test/test-server'
import { getButton, getVisibleText, setDevicePoint } from './support/actions'
import { expect, test as appTest } from './support/fixtures'

const test = appTest.extend<{ admin: TestUser }>({
  admin: async ({ server }, use) =>
    use(await server.createUser({ role: 'admin', displayName: 'Hafiz' })),
})

test('check 10: a vet 2 km away appears with its distance', async ({ page, admin, openApp }) => {
  await createPlace(admin, { name: 'Klinik Mesra', ...moveNorth(PETALING_JAYA, 2) })
  await createPlace(admin, { name: 'Kedai Comel', type: 'store' })
  await setDevicePoint(page, PETALING_JAYA)
  await openApp('/', { preferences: null })
  await getButton(page, 'Use my location').click()
  await page.getByRole('tab', { name: 'Directory' }).click()
  await page.getByRole('checkbox', { name: 'Vets' }).click()

  await expect(page.getByTestId('map').getByLabel('Klinik Mesra')).toBeVisible()
  await expect(getButton(page, / km /)).toHaveText([/^Klinik Mesra2 km/])
  await getButton(page, 'List').click()
  await expect(getButton(page, / km /)).toHaveText([/^Klinik Mesra2 km/])
})

test('without location, a misspelled search leads from the list to the detail', async ({
  page,
  admin,
  openApp,
}) => {
  await createPlace(admin, { name: 'Klinik Mesra', address: '12, Jalan Contoh' })
  await createPlace(admin, { name: 'Klinik Bayu' })
  await openApp('/directory')
  await page.getByRole('searchbox').fill('mesar')
  await expect(getButton(page, /^Klinik/)).toHaveText([/Mesra/])
  await expect(page.getByTestId('map')).toHaveCount(0)

  await getButton(page, /^Klinik Mesra/).click()
  await expect(getVisibleText(page, '12, Jalan Contoh')).toBeVisible()
})

test('"Nearest open vet" passes over a closer vet that is closed', async ({
  page,
  admin,
  openApp,
}) => {
  await createPlace(admin, { name: 'Klinik Tutup', hours: 'off' })
  await createPlace(admin, {
    name: 'Klinik Buka',
    hours: '24/7',
    phone: '03-0000 0001',
    ...KUALA_LUMPUR,
  })
  await openApp('/')
  await getButton(page, 'Nearest open vet').click()

  await expect(page.getByRole('heading', { name: 'Klinik Buka' })).toBeVisible()
  await expect(getButton(page, 'Call')).toBeVisible()
})

test('an admin adds, edits and deletes a place', async ({ page, admin, openApp }) => {
  await openApp('/manage', { user: admin })
  await getButton(page, /^Places/).click()
  await getButton(page, 'Add a place').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Klinik Kinta')
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('4.5841, 101.0829')
  await page.getByRole('textbox', { name: 'Opening hours' }).fill('24/7')
  await expect(page.getByRole('textbox', { name: 'Town' })).toHaveValue('Ipoh')
  await getButton(page, 'Save').click()

  await getButton(page, /^Klinik Kinta.*Ipoh, Perak.*Open/).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Klinik Baharu')
  await getButton(page, 'Save').click()

  await getButton(page, /^Klinik Baharu/).click()
  await getButton(page, 'Delete place').click()
  await getButton(page, 'Delete').click()
  await expect(getVisibleText(page, 'No places listed yet')).toBeVisible()
})

test('an admin appoints a moderator but cannot resign as the last admin', async ({
  page,
  admin,
  user,
  openApp,
}) => {
  await openApp('/manage/roles', { user: admin })
  await page.getByLabel('Email or mobile number').fill(user.email)
  await getButton(page, 'Add to team').click()
  await expect(getButton(page, /^Aina · Moderator/)).toBeVisible()

  await getButton(page, /^Hafiz/).click()
  await getButton(page, 'Remove from team').click()
  await expect(getVisibleText(page, 'Change the role of Hafiz?')).toBeVisible()
  await getButton(page, 'Remove from team').click()
  await expect(getVisibleText(page, /needs at least one admin/)).toBeVisible()
})
