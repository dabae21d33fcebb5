import { adopterCardApi, type AdopterCard } from '@pulang/shared/contracts/adopter-card'
import { blocksApi } from '@pulang/shared/contracts/blocks'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { expect } from 'vitest'
import { test as apiTest } from '../../../test/api-test'
import { createConversation } from '../../../test/builders/chat'
import type { TestUser } from '../../../test/test-server'

const CARD: AdopterCard = {
  home: 'landed',
  otherPets: ['cat'],
  experience: 'some',
  willNeuter: true,
}

const test = apiTest.extend<{ adopter: TestUser }>({
  adopter: async ({ stranger }, use) => {
    await stranger.call(adopterCardApi.saveAdopterCard, { body: CARD })
    await use(stranger)
  },
})

async function getShownCard(reader: TestUser, { id }: { id: string }) {
  return (await reader.call(conversationsApi.getConversation, { params: { id } })).adopterCard
}

test("the lister sees the enquirer's card", async ({ user, adopter }) => {
  expect(await getShownCard(user, await createConversation(user, adopter))).toEqual(CARD)
})

test("an enquirer does not see the lister's card", async ({ user, adopter }) => {
  expect(await getShownCard(user, await createConversation(adopter, user))).toBeNull()
})

test('a removed card leaves earlier conversations', async ({ user, adopter }) => {
  const conversation = await createConversation(user, adopter)
  await adopter.call(adopterCardApi.deleteAdopterCard)
  expect(await getShownCard(user, conversation)).toBeNull()
})

test('a blocked lister no longer sees the card', async ({ user, adopter }) => {
  const conversation = await createConversation(user, adopter)
  await adopter.call(blocksApi.blockUser, { body: { userId: user.id } })
  expect(await getShownCard(user, conversation)).toBeNull()
})

test('a blocked lister cannot regain the card by blocking back', async ({ user, adopter }) => {
  const conversation = await createConversation(user, adopter)
  await adopter.call(blocksApi.blockUser, { body: { userId: user.id } })
  await user.call(blocksApi.blockUser, { body: { userId: adopter.id } })
  expect(await getShownCard(user, conversation)).toBeNull()
})
