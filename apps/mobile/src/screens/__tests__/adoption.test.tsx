import { listingsApi } from '@pulang/shared/contracts/listings'
import { fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { callApi } from '@/services/api-client'
import { renderApp, signInAs } from '../../../test/render-app'

async function fetchSampleListing() {
  const { data } = await callApi(listingsApi.browseListings, { query: { q: 'Oyen' } })
  return callApi(listingsApi.getListing, { params: { id: data[0].id } })
}

test.each([
  ['/', "Who's coming home with you?"],
  ['/pets', 'Just adopted'],
  ['/favourites', 'Sign in to see this'],
  ['/account', 'Shop & Save Lives'],
  ['/sign-in', 'Continue with email or mobile'],
  ['/unknown/path', 'This is no longer here'],
])('%s renders for a visitor', async (path, expectedText) => {
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['/favourites', 'No favourites yet'],
  ['/account', 'Sign out'],
  ['/account/profile', 'Your name'],
  ['/account/notifications', 'Push notifications'],
])('%s renders when signed in', async (path, expectedText) => {
  await signInAs('moderator')
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('a share link opens Pet Detail on a cold start', async () => {
  renderApp((await fetchSampleListing()).shareUrl)
  expect(await screen.findByText('About Oyen')).toBeOnTheScreen()
})

test('Share passes the public link to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const { id, shareUrl } = await fetchSampleListing()
  renderApp(`/pets/${id}`)
  fireEvent.press(await screen.findByLabelText('Share'))
  expect(share).toHaveBeenCalledWith({ message: `Meet Oyen on Pulang\n${shareUrl}` })
})
