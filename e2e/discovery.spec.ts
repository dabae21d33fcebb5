import { publishListing } from '@pulang/backend/test/builders/listings'
import { getButton, getVisibleText } from './support/actions'
import { expect, test } from './support/fixtures'

test("Pet Detail leads to the lister's other pets", async ({ page, user, stranger, openApp }) => {
  const { id } = await publishListing(user, { name: 'Milo' })
  await publishListing(user, { name: 'Oyen' })
  await publishListing(stranger, { name: 'Bobo' })
  await openApp(`/pets/${id}`)
  await getButton(page, /See all their pets/).click()
  await expect(getVisibleText(page, 'Oyen')).toBeVisible()
  await expect(getVisibleText(page, 'Bobo')).toBeHidden()
})

test('a saved search counts a new match and opens it in Browse', async ({
  page,
  user,
  stranger,
  openApp,
}) => {
  await openApp('/pets?species=rabbit', { user })
  await getButton(page, 'Save this search').click()
  await expect(getButton(page, 'Save this search')).toBeHidden()

  await publishListing(stranger, { name: 'Lobak', species: 'rabbit' })
  await publishListing(stranger, { name: 'Milo', species: 'cat' })
  await getButton(page, /^Saved searches/).click()
  await getButton(page, 'Rabbit 1 new').click()
  await expect(getVisibleText(page, 'Lobak')).toBeVisible()
})
