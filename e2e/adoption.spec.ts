import type { Page } from '@playwright/test'
import { LISTING_DESCRIPTION } from '@pulang/backend/test/builders/listings'
import { resolveFixturePath } from '@pulang/backend/test/builders/photos'
import { getButton, getVisibleText, signInThroughPopup, uploadFiles } from './support/actions'
import { expect, test } from './support/fixtures'
import { getNameField } from './support/pet-editor'

/** The local push gateway logs each push that reaches the device. */
function waitForPush(page: Page, title: string) {
  return page.waitForEvent('console', (message) => message.text().startsWith(`[push] ${title}`))
}

test('a pet goes from a new listing to its adoption', async ({
  page: rescuerPage,
  server,
  stranger: adopter,
  openApp,
  openSecondDevice,
}) => {
  await test.step('the rescuer signs in and publishes a photo of a cat', async () => {
    await openApp('/')
    await getButton(rescuerPage, 'Rehome a pet').click()
    await signInThroughPopup(rescuerPage, server, 'aina@example.com')
    await rescuerPage.getByLabel('Your name').fill('Aina')
    await getButton(rescuerPage, 'Continue').click()

    await uploadFiles(rescuerPage, 'Add photos', resolveFixturePath('cat.jpg'))
    await getButton(rescuerPage, 'Photo 1 of 1').waitFor()
    await getNameField(rescuerPage).fill('Oyen')
    await rescuerPage.getByRole('radio', { name: 'Cat' }).click()
    await rescuerPage.getByRole('textbox', { name: 'Description' }).fill(LISTING_DESCRIPTION)
    await getButton(rescuerPage, 'Publish').click()
    await expect(rescuerPage.getByRole('heading', { name: 'Available' })).toBeVisible()
  })

  const adopterPage = await openSecondDevice('/pets', { user: adopter })

  await test.step('the adopter finds the cat and favourites it', async () => {
    await adopterPage.getByRole('searchbox').fill('kucing')
    await getButton(adopterPage, 'Save this search').waitFor()
    const card = getButton(adopterPage, /^Oyen/)
    await expect(card.locator('img[src*="/media/"]')).not.toHaveJSProperty('naturalWidth', 0)
    await card.click()
    await expect(getVisibleText(adopterPage, 'About Oyen')).toBeVisible()
    await getButton(adopterPage, 'Add Oyen to favourites').click()
  })

  await test.step('the enquiry reaches the rescuer as a push that opens the chat', async () => {
    await getButton(adopterPage, 'Enquire').click()
    await Promise.all([
      waitForPush(rescuerPage, 'Daniel is asking about Oyen'),
      getButton(adopterPage, 'Send').click(),
    ])
    await rescuerPage.evaluate('tapLatestPush()')
    await expect(rescuerPage.getByRole('log')).toContainText("I'm interested in adopting Oyen")
  })

  await test.step('the rescuer replies', async () => {
    await rescuerPage.getByRole('textbox', { name: 'Message' }).fill('Saturday morning?')
    await getButton(rescuerPage, 'Send').click()
    await expect(adopterPage.getByRole('log')).toContainText('Saturday morning?')
  })

  await test.step('the rescuer marks the cat adopted', async () => {
    await getButton(rescuerPage, 'Back').click()
    await expect(getButton(rescuerPage, /^Oyen.*1 enquiry 1 favourite$/)).toBeVisible()
    await getButton(rescuerPage, 'Manage Oyen').click()
    await getButton(rescuerPage, 'Mark adopted').click()
    await rescuerPage.getByRole('radio', { name: 'Daniel' }).click()
    await Promise.all([
      waitForPush(adopterPage, 'Oyen is going home with you'),
      getButton(rescuerPage, 'Mark adopted').click(),
    ])
    await expect(rescuerPage.getByRole('heading', { name: 'Adopted', exact: true })).toBeVisible()
  })

  await test.step("the adopter's Favourites shows the cat as adopted", async () => {
    await adopterPage.goto(`${server.url}/favourites`)
    await expect(getButton(adopterPage, /^Adopted Oyen/)).toBeVisible()
  })
})
