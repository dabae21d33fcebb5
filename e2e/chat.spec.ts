import type { Page, WebSocketRoute } from '@playwright/test'
import {
  createConversation,
  ENQUIRY_TEXT,
  listMessages,
  sendMessage,
  startConversation,
} from '@pulang/backend/test/builders/chat'
import { publishListing } from '@pulang/backend/test/builders/listings'
import { resolveFixturePath } from '@pulang/backend/test/builders/photos'
import { accountApi } from '@pulang/shared/contracts/account'
import { SOCKET_PATH } from '@pulang/shared/contracts/socket'
import { getButton, getVisibleText, uploadFiles } from './support/actions'
import { expect, test as appTest } from './support/fixtures'

/** `conversationId` is an enquiry from `stranger` about a pet of `user`. */
const test = appTest.extend<{ conversationId: string }>({
  conversationId: async ({ user, stranger }, use) =>
    use((await createConversation(user, stranger)).id),
})

function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' })
}

function getMessage(page: Page, text: string) {
  return page.getByRole('log').getByText(text, { exact: true })
}

/** Resolves once the device has registered for pushes. */
function waitForRegistration(page: Page) {
  return page.waitForResponse('**/me/devices')
}

async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text)
  await getButton(page, 'Send').click()
}

test("check 5: Enquire opens a conversation, and the owner's device receives a push", async ({
  page,
  user,
  stranger,
  openApp,
  openSecondDevice,
}) => {
  const listing = await publishListing(user)
  await Promise.all([waitForRegistration(page), openApp('/', { user })])

  const adopterPage = await openSecondDevice(`/pets/${listing.id}`, { user: stranger })
  await getButton(adopterPage, 'Enquire').click()
  const enquiryText = "Hi! I'm interested in adopting Milo. Could we arrange to meet?"
  await expect(getComposer(adopterPage)).toHaveValue(enquiryText)
  const pushArrival = page.waitForEvent('console', (message) =>
    message.text().startsWith('[push] Daniel is asking about Milo'),
  )
  await getButton(adopterPage, 'Send').click()
  await expect(getButton(page, 'Inbox (1)')).toBeVisible()
  await pushArrival

  await page.evaluate('tapLatestPush()')
  await expect(getMessage(page, enquiryText)).toBeVisible()
  await sendText(page, 'Saturday morning?')
  await expect(getMessage(adopterPage, 'Saturday morning?')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Inbox')).toBeVisible()
})

test('an unsent message and typed text survive a restart @offline', async ({
  page,
  context,
  user,
  stranger,
  conversationId,
  openApp,
}) => {
  await openApp(`/chats/${conversationId}`, { user })
  await expect(getMessage(page, ENQUIRY_TEXT)).toBeVisible()

  await context.setOffline(true)
  await expect(getVisibleText(page, "You're offline")).toBeVisible()
  await sendText(page, 'Yes, he is')
  await expect(getVisibleText(page, 'Not sent')).toBeVisible()
  await getComposer(page).fill('When can you')

  await context.setOffline(false)
  await page.reload()
  await expect(getComposer(page)).toHaveValue('When can you')
  await getButton(page, 'Retry').click()
  await expect
    .poll(() => listMessages(stranger, conversationId, { after: 1 }))
    .toMatchObject([{ text: 'Yes, he is' }])
})

test('a reconnect catches up, and a lost acknowledgement doubles nothing', async ({
  page,
  user,
  stranger,
  conversationId,
  openApp,
}) => {
  const sockets: WebSocketRoute[] = []
  await page.routeWebSocket(`**${SOCKET_PATH}`, (socket) => {
    const serverSide = socket.connectToServer()
    // The first socket loses everything that the server sends.
    if (sockets.push(socket) === 1) serverSide.onMessage(() => undefined)
  })
  await openApp(`/chats/${conversationId}`, { user })
  await sendText(page, 'Yes, he is')
  await expect.poll(() => listMessages(stranger, conversationId)).toHaveLength(2)
  await sendMessage(stranger, { conversationId, text: 'On my way' })

  await sockets[0].close()
  await expect(getMessage(page, 'On my way')).toBeVisible()
  await expect(getMessage(page, 'Yes, he is')).toHaveCount(1)
  expect(await listMessages(stranger, conversationId)).toHaveLength(3)
})

test('a refused handshake leads to Sign in', async ({ page, user, openApp }) => {
  await Promise.all([waitForRegistration(page), openApp('/inbox', { user })])
  await user.call(accountApi.deleteSession)
  await expect(getButton(page, 'Continue with email or mobile')).toBeVisible()
})

test('a banner opens the chat, where a photo can be sent', async ({
  page,
  user,
  stranger,
  openApp,
}) => {
  await Promise.all([waitForRegistration(page), openApp('/notifications', { user })])
  const { id } = await createConversation(user, stranger)
  await page.getByRole('status').getByText('Daniel is asking about Milo').click()

  await getButton(page, 'Send a photo').click()
  await uploadFiles(page, /library|Choose/, resolveFixturePath('cat.jpg'))
  await expect(getButton(page, 'Open photo')).toBeVisible()
  expect((await listMessages(stranger, id))[0].photo).not.toBeNull()
})

test('a banner is dismissed when its chat is opened from the inbox', async ({
  page,
  user,
  stranger,
  openApp,
}) => {
  await Promise.all([waitForRegistration(page), openApp('/inbox', { user })])
  await createConversation(user, stranger)
  await getButton(page, 'Dismiss notification').waitFor()

  await getButton(page, /^Daniel.*Needs reply/).click()
  await getComposer(page).waitFor()
  // Not a retrying assertion, which the banner's timeout would satisfy.
  expect(await getButton(page, 'Dismiss notification').count()).toBe(0)
})

test('a request for a deposit shows a warning, and its sender can be blocked', async ({
  page,
  user,
  stranger,
  openApp,
}) => {
  const { id } = await createConversation(stranger, user)
  await sendMessage(stranger, { conversationId: id, text: 'Bayar deposit RM200 dulu' })
  await openApp(`/chats/${id}`, { user })
  await expect(getVisibleText(page, /^Meet the animal first/)).toBeVisible()

  await getButton(page, 'More options').click()
  await getButton(page, 'Block Daniel').click()
  await getButton(page, 'Block').click()
  await expect(getVisibleText(page, /^You blocked Daniel/)).toBeVisible()

  await getButton(page, 'More options').click()
  await getButton(page, 'Blocked people').click()
  await getButton(page, 'Unblock Daniel').click()
  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getComposer(page)).toBeVisible()
})

test("a rescuer answers one pet's waiting enquiry with a saved reply", async ({
  page,
  server,
  user,
  stranger,
  openApp,
}) => {
  const listing = await publishListing(user)
  const answered = await startConversation(await server.createUser({ displayName: 'Wei' }), listing)
  await sendMessage(user, { conversationId: answered.id, text: 'Yes' })
  await startConversation(stranger, listing)

  await openApp('/inbox', { user })
  await getVisibleText(page, 'By pet').click()
  await getButton(page, /Milo.*2 chats.*1 to answer/).click()
  await expect(getButton(page, /^Wei/)).toBeVisible()
  await page.getByRole('radio', { name: 'Needs reply' }).click()
  await expect(getButton(page, /^Wei/)).toBeHidden()
  await getButton(page, /^Daniel/).click()

  await getButton(page, 'Saved replies').click()
  await getButton(page, 'New saved reply').click()
  await page.getByRole('textbox', { name: 'Reply' }).fill('Hi {name}, come and meet !')
  await page.keyboard.press('ArrowLeft')
  await getButton(page, "Pet's name").click()
  await getButton(page, 'Save').click()
  await getButton(page, 'Saved replies').click()
  await getButton(page, 'Hi Daniel, come and meet Milo!').click()
  await getComposer(page).press('Enter')
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, "You're all caught up")).toBeVisible()
})

test("an adopter's card is shown in the lister's language", async ({
  page,
  user,
  stranger,
  conversationId,
  openApp,
  openSecondDevice,
}) => {
  await openApp(`/chats/${conversationId}`, { user: stranger })
  await getButton(page, 'Fill in your card').click()
  for (const name of ['Flat or condo', 'First pet', 'Yes'])
    await page.getByRole('radio', { name }).click()
  await getButton(page, 'Save').click()
  await expect(getMessage(page, 'Flat or condo')).toBeVisible()

  const listerPage = await openSecondDevice(`/chats/${conversationId}`, {
    user,
    preferences: { locale: 'ms' },
  })
  await expect(getVisibleText(listerPage, 'Pangsapuri atau kondo')).toBeVisible()
})
