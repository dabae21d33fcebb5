import { createAdoption, createShowcase } from '@pulang/backend/test/builders/assistant'
import { uploadPhoto } from '@pulang/backend/test/builders/photos'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { getButton, getVisibleText } from './support/actions'
import { expect, test } from './support/fixtures'
import { addPhotos } from './support/pet-editor'

test('a profile written offline is sent on reconnect and can then be shared', async ({
  page,
  context,
  openApp,
  user,
}) => {
  await openApp('/showcases', { user })
  await getButton(page, 'Add a pet').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Kaya')
  await context.setOffline(true)
  await addPhotos(page, [64])
  await page.getByRole('radio', { name: 'Cat' }).click()
  await page.getByLabel('Birthday', { exact: true }).fill('2023-03-14')
  await getButton(page, 'Save').click()
  await expect(getVisibleText(page, 'Kaya')).toBeVisible()

  await context.setOffline(false)
  await getButton(page, /^Kaya.*Only you/).click()
  await page.getByRole('switch', { name: 'Public share page' }).click()
  await expect(getButton(page, 'Share')).toBeVisible()

  const [{ shareUrl }] = await user.call(showcasesApi.listOwnShowcases)
  await page.goto(shareUrl)
  await expect(page.getByText('Born 14 March 2023')).toBeVisible()
})

test('Report as lost fills in a report from the profile', async ({ page, openApp, user }) => {
  const { id } = await createShowcase(user, { photoIds: [(await uploadPhoto(user)).id] })
  await openApp(`/showcases/${id}`, { user })
  await getButton(page, /^Report as lost/).click()

  await expect(page.getByRole('textbox', { name: 'Name (optional)' })).toHaveValue('Kaya')
  await expect(page.getByRole('radio', { name: 'Cat' })).toBeChecked()
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible()
})

test('an adopter turns the adopted listing into a profile', async ({
  page,
  openApp,
  user,
  stranger,
}) => {
  const listing = await createAdoption(stranger, user)
  await openApp(`/showcases/adopted/${listing.id}`, { user })
  await expect(getVisibleText(page, 'Welcome home, Milo!')).toBeVisible()
  await getButton(page, 'Create profile').click()

  await expect(getButton(page, 'Edit profile')).toBeVisible()
})
