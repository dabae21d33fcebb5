import { listingsApi } from '@pulang/shared/contracts/listings'
import { fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { callApi } from '@/services/api-client'
import { renderApp, signInAs } from '../../../test/render-app'

test.each([
  ['/my-pets', 'rescuer', 'Needs a photo'],
  ['/my-pets?status=quiet', 'shelter', 'Yes, still available'],
  ['/my-pets', 'moderator', 'No pets listed yet'],
  ['/saved-searches', 'adopter', 'Cat · Selangor'],
])('%s renders for the %s', async (path, accountName, expectedText) => {
  await signInAs(accountName)
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('a long press starts a selection', async () => {
  await signInAs('rescuer')
  renderApp('/my-pets')
  fireEvent(await screen.findByText('Bandung'), 'longPress')
  expect(await screen.findByText('1 selected')).toBeOnTheScreen()
})

test("a lister's page shares its public link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const { data } = await callApi(listingsApi.browseListings, { query: {} })
  const { ownerId } = await callApi(listingsApi.getListing, { params: { id: data[0].id } })
  renderApp(`/listers/${ownerId}`)
  fireEvent.press(await screen.findByLabelText('Share'))
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`/share/listers/${ownerId}`),
  })
})
