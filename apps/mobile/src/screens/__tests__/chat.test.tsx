import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { PushGateway } from '@/gateways/push'
import { callApi } from '@/services/api-client'
import { endSession } from '@/services/session'
import { renderApp, signInAs } from '../../../test/render-app'

async function fetchSampleConversation(petName: string) {
  const { data } = await callApi(conversationsApi.listConversations, { query: {} })
  return data.find(({ subject }) => subject.name === petName)
}

function createPushGateway(overrides: Partial<PushGateway> = {}) {
  return {
    register: jest.fn().mockResolvedValue('device-token'),
    onReceive: () => () => undefined,
    unregister: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  }
}

beforeEach(() => signInAs('rescuer'))

test.each([
  ['/inbox', 'Hafiz Osman'],
  ['/inbox/replies', /who lives with you/],
  ['/inbox/replies/edit', 'Reply'],
  ['/account/adopter-card', 'Willing to neuter'],
  ['/account/blocked', "You haven't blocked anyone"],
  ['/notifications', 'Kavitha Nair is asking about Momo'],
])('%s renders', async (path, expectedText) => {
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('Enquire continues an existing conversation over the socket', async () => {
  await signInAs('adopter')
  const { id, subjectId } = await fetchSampleConversation('Toby')
  const text = `Sent at ${Date.now()}`
  renderApp(`/pets/${subjectId}`)
  fireEvent.press(await screen.findByText('Enquire'))
  fireEvent.changeText(await screen.findByLabelText('Message'), text)
  fireEvent.press(screen.getByLabelText('Send'))
  await waitFor(async () => {
    const { data } = await callApi(conversationsApi.listMessages, { params: { id }, query: {} })
    expect(data.map((message) => message.text)).toContain(text)
  })
})

test('the push that launched the app opens its chat', async () => {
  const { id } = await fetchSampleConversation('Momo')
  const push = createPushGateway({
    onReceive: (listener) => {
      listener({ title: '', body: '', path: `/chats/${id}`, wasOpened: true })
      return () => undefined
    },
  })
  renderApp('/', { push })
  expect(await screen.findByText('About Kavitha Nair')).toBeOnTheScreen()
})

test('the device is registered for as long as the session lasts', async () => {
  const push = createPushGateway()
  renderApp('/account', { push })
  await waitFor(() => expect(push.register).toHaveBeenCalledTimes(1))
  await endSession({ hasExpired: false })
  expect(push.unregister).toHaveBeenCalledTimes(1)
})
