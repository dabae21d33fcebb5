import { ordersApi } from '@pulang/shared/contracts/orders'
import { fireEvent, screen } from '@testing-library/react-native'
import axios from 'axios'
import { openAuthSessionAsync } from 'expo-web-browser'
import { callApi } from '@/services/api-client'
import { renderApp, signInAs } from '../../../test/render-app'

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}))

async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text))
}

test.each([
  ['/cart', 'adopter', 'Your cart is empty'],
  ['/orders', 'adopter', 'Order #1001'],
  ['/manage/products', 'admin', 'Pulang canvas tote'],
  ['/manage/products/edit', 'admin', 'Price (RM)'],
  ['/manage/orders', 'admin', 'Order #1002'],
])('%s renders for the %s', async (path, accountName, expectedText) => {
  await signInAs(accountName)
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test("the gateway's redirect opens the order on a cold start", async () => {
  await signInAs('adopter')
  const { data } = await callApi(ordersApi.listOwnOrders, { query: {} })
  renderApp(`/browser-return?orderId=${data[0].id}`)
  expect(await screen.findByText(`Order #${data[0].number}`)).toBeOnTheScreen()
})

test('an admin can ship a paid order', async () => {
  await signInAs('admin')
  const { data } = await callApi(ordersApi.listManagedOrders, { query: { view: 'paid' } })
  renderApp(`/manage/orders/${data[0].id}`)
  await pressText('Ship order')
  expect(await screen.findByLabelText('Tracking number')).toBeOnTheScreen()
})

test('a payment counts even if the browser is dismissed without a redirect', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (paymentUrl) => {
    await axios.post(paymentUrl, 'outcome=approve', { maxRedirects: 0, validateStatus: null })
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
  expect(jest.mocked(openAuthSessionAsync).mock.calls[0][1]).toBe('pulang://browser-return')
})
