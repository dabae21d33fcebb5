import { GEORGE_TOWN, SINGAPORE } from '@pulang/backend/test/builders/points'
import { getButton, getVisibleText, setDevicePoint } from './support/actions'
import { expect, test } from './support/fixtures'

test('allowing location sets the nearest town', async ({ page, openApp }) => {
  await setDevicePoint(page, GEORGE_TOWN)
  await openApp('/', { preferences: null })
  await getButton(page, 'Use my location').click()
  await getButton(page, 'Browse all').click()
  await expect(getButton(page, 'Change location: George Town')).toBeVisible()
})

test('a GPS fix abroad falls back to the town picker', async ({ page, openApp }) => {
  await setDevicePoint(page, SINGAPORE)
  await openApp('/', { preferences: null })
  await getButton(page, 'Use my location').click()
  await expect(getVisibleText(page, /outside Malaysia/)).toBeVisible()

  await page.getByLabel('Search for a town').fill('kluang')
  await getButton(page, /^Kluang/).click()
  await getButton(page, 'Browse all').click()
  await expect(getButton(page, 'Change location: Kluang')).toBeVisible()
})

test('the chosen language survives a restart', async ({ page, openApp }) => {
  await openApp('/', { preferences: null })
  await page.getByRole('radio', { name: '中文' }).click()
  await getButton(page, '选择州属或城镇').click()
  await getButton(page, '槟城').click()
  await page.reload()
  await expect(getVisibleText(page, '谁会跟你回家？')).toBeVisible()
})

test('the last button is in view on a small phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openApp('/', { preferences: null })
  await expect(getButton(page, 'Choose a state or town')).toBeInViewport({ ratio: 1 })
})
