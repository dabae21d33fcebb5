import { listingsApi } from '@pulang/shared/contracts/listings'
import { screen } from '@testing-library/react-native'
import { getPendingResultAsync } from 'expo-image-picker'
import { Platform } from 'react-native'
import { callApi } from '@/services/api-client'
import { usePickerStore } from '@/store/draft-store'
import { stubCameraPhoto } from '../../../test/camera-photo'
import { pressText, renderApp, signInAs } from '../../../test/render-app'

jest.mock('expo-image-picker')

test('an adopted pet leads to the available pets of its species', async () => {
  const listings = await callApi(listingsApi.listJustAdopted, {})
  renderApp(`/pets/${listings.find(({ species }) => species === 'dog').id}`)
  await pressText('See pets still waiting')
  expect(await screen.findByLabelText('Remove Dog')).toBeOnTheScreen()
})

if (Platform.OS === 'android') {
  describe('a camera result that outlives the app', () => {
    beforeEach(async () => {
      await signInAs('owner')
      const assets = [stubCameraPhoto().asset]
      jest.mocked(getPendingResultAsync).mockReset().mockResolvedValue({ assets })
    })

    test('goes to the screen that opened the camera', async () => {
      usePickerStore.setState({ route: { name: 'CutenessMeter' } })
      renderApp('/')
      expect(await screen.findByText('Score another photo')).toBeOnTheScreen()
    })

    test('is not taken by another screen', async () => {
      renderApp('/pet-editor')
      await screen.findByText('Take a photo')
      expect(getPendingResultAsync).not.toHaveBeenCalled()
    })
  })
}
