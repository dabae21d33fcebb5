import { randomUUID } from 'node:crypto'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { placesApi } from '@pulang/shared/contracts/places'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Linking, Platform, Share } from 'react-native'
import type { PushGateway } from '@/gateways/push'
import { getServerUrl } from '@/lib/server-url'
import { callApi } from '@/services/api-client'
import { endSession } from '@/services/session'
import { pressLabel, pressText, renderApp, signInAs } from '../../../test/render-app'

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}))

const openBrowser = jest.mocked(openAuthSessionAsync)

function submitForm(url: string, fields: Record<string, string>) {
  return axios.post(url, String(new URLSearchParams(fields)), {
    maxRedirects: 0,
    validateStatus: null,
  })
}

/** Creates an account on the sign-in page, and returns the URL that the page redirects to. */
async function completeSignInPage(pageUrl: string) {
  const address = `${randomUUID()}@example.com`
  const codePage = await submitForm(pageUrl, { address })
  const [, challenge] = /name="challenge" value="([^"]+)"/.exec(codePage.data)
  const outbox = await axios.get(`${getServerUrl()}/dev/outbox.json`)
  const [code] = /\d{6}/.exec(outbox.data.find(({ to }) => to === address).text)
  return (await submitForm(pageUrl, { address, challenge, code })).headers.location
}

async function startSignIn() {
  renderApp('/sign-in')
  const name = 'Continue with email or mobile'
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

async function fetchSampleListing() {
  const { data } = await callApi(listingsApi.browseListings, { query: { q: 'Oyen' } })
  return callApi(listingsApi.getListing, { params: { id: data[0].id } })
}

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

describe('browser sessions', () => {
  test('the sign-in page signs a new user in', async () => {
    openBrowser.mockImplementation(async (url) => ({
      type: 'success',
      url: await completeSignInPage(url),
    }))
    await startSignIn()
    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
  })

  test('a sign-in completes although the app was killed meanwhile', async () => {
    const browserSession = new Promise((resolve) => {
      openBrowser.mockImplementation(
        (pageUrl) => new Promise((close) => resolve({ pageUrl, close })),
      )
    })
    await startSignIn()
    const { pageUrl, close } = await browserSession
    screen.unmount()

    renderApp(await completeSignInPage(pageUrl))
    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
    close({ type: 'dismiss' })
  })

  if (Platform.OS === 'android') {
    test('a sign-in completes although the user returned to the app meanwhile', async () => {
      openBrowser.mockClear().mockResolvedValue({ type: 'dismiss' })
      await startSignIn()
      await waitFor(() => expect(openBrowser).toHaveBeenCalled())
      const url = await completeSignInPage(openBrowser.mock.lastCall[0])

      const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall
      handleUrl({ url })
      expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
    })
  }

  test("the gateway's redirect opens the order on a cold start", async () => {
    await signInAs('adopter')
    const { data } = await callApi(ordersApi.listOwnOrders, { query: {} })
    renderApp(`/browser-return?orderId=${data[0].id}`)
    expect(await screen.findByText(`Order #${data[0].number}`)).toBeOnTheScreen()
  })

  test('a payment counts even if the browser is dismissed without a redirect', async () => {
    openBrowser.mockImplementation(async (paymentUrl) => {
      await submitForm(paymentUrl, { outcome: 'approve' })
      return { type: 'dismiss' }
    })
    await signInAs('adopter')
    renderApp('/shop')
    for (const text of ['Pulang canvas tote', 'Add to cart', 'View cart', 'Check out']) {
      await pressText(text)
    }
    await screen.findByDisplayValue('47300')
    await pressText('Pay RM35')

    expect(await screen.findByText('Thank you!')).toBeOnTheScreen()
    expect(openBrowser.mock.lastCall[1]).toBe('pulang://browser-return')
  })
})

describe('links', () => {
  test('a share link opens Pet Detail on a cold start', async () => {
    renderApp((await fetchSampleListing()).shareUrl)
    expect(await screen.findByText('About Oyen')).toBeOnTheScreen()
  })

  test('Share passes the public link to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    const { id, shareUrl } = await fetchSampleListing()
    renderApp(`/pets/${id}`)
    await pressLabel('Share')
    expect(share).toHaveBeenCalledWith({ message: `Meet Oyen on Pulang\n${shareUrl}` })
  })

  test.each([
    ['Call', 'tel:0300000001'],
    [
      'Directions',
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=3.1302,101.6722',
        android: 'geo:3.1302,101.6722?q=3.1302,101.6722(Klinik%20Haiwan%20Contoh%20Mesra)',
      }),
    ],
  ])('%s on Place Detail opens %s', async (label, expectedUrl) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    const { data } = await callApi(placesApi.listPlaces, { query: { q: 'Mesra' } })
    renderApp(`/places/${data[0].id}`)
    await pressText(label)
    expect(openURL).toHaveBeenLastCalledWith(expectedUrl)
  })
})

describe('push and the socket', () => {
  beforeEach(() => signInAs('rescuer'))

  test('Enquire continues an existing conversation over the socket', async () => {
    await signInAs('adopter')
    const { id, subjectId } = await fetchSampleConversation('Toby')
    const text = `Sent at ${Date.now()}`
    renderApp(`/pets/${subjectId}`)
    await pressText('Enquire')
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

  test('a sheet does not cover the screen that a push opens', async () => {
    const onReceive = jest.fn(() => () => undefined)
    renderApp('/account', { push: createPushGateway({ onReceive }) })
    await pressText('Language')
    await screen.findByText('Bahasa Melayu')
    const [listener] = onReceive.mock.lastCall
    listener({ title: '', body: '', path: '/inbox', wasOpened: true })
    await screen.findByText('Hafiz Osman')
    expect(screen.queryByText('Bahasa Melayu', { includeHiddenElements: true })).toBeNull()
  })

  test('the device is registered for as long as the session lasts', async () => {
    const push = createPushGateway()
    renderApp('/account', { push })
    await waitFor(() => expect(push.register).toHaveBeenCalledTimes(1))
    await endSession()
    expect(push.unregister).toHaveBeenCalledTimes(1)
  })
})
