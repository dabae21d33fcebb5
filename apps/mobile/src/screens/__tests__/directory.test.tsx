import { placesApi } from '@pulang/shared/contracts/places'
import { fireEvent, screen } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'
import { callApi } from '@/services/api-client'
import { renderApp, signInAs } from '../../../test/render-app'

async function fetchSamplePlace() {
  const { data } = await callApi(placesApi.listPlaces, { query: { q: 'Mesra' } })
  return data[0]
}

test.each([
  ['/directory', 'Sample Paws Pet Supplies'],
  ['/nearest-vet', 'Example 24-Hour Animal Hospital'],
])('%s renders for a visitor', async (path, expectedText) => {
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['/manage', 'Admins and moderators'],
  ['/manage/places', 'Example 24-Hour Animal Hospital'],
  ['/manage/places/edit', 'Coordinates'],
  ['/manage/roles', 'Moderator · moderator@pulang.example'],
  ['/import', 'Download a template'],
  ['/import/photos', 'Choose photos'],
])('%s renders for an admin', async (path, expectedText) => {
  await signInAs('admin')
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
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
  renderApp(`/places/${(await fetchSamplePlace()).id}`)
  fireEvent.press(await screen.findByText(label))
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl)
})
