import { assistantApi } from '@pulang/shared/contracts/assistant'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import AsyncStorage from '@react-native-async-storage/async-storage'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import '@rnmapbox/maps/setup-jest'
import { MapView } from '@rnmapbox/maps'
import { onlineManager } from '@tanstack/react-query'
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import * as ImagePicker from 'expo-image-picker'
import { openSettings } from 'expo-linking'
import { Alert, DeviceEventEmitter, Modal, NativeModules, Platform } from 'react-native'
import { MapboxCanvas } from '@/components/map/MapboxCanvas'
import type { MapGateway } from '@/gateways/map'
import * as favouriteHooks from '@/hooks/api/use-favourites'
import { callAiEndpoint } from '@/services/ai-calls'
import { callApi } from '@/services/api-client'
import { queryClient } from '@/services/query-client'
import { useAutosaveStore, usePickerStore, useQueueStore } from '@/store/draft-store'
import { confirmDeletion, showToast } from '@/store/overlay-store'
import { LocalMap } from '../../../../../dev/mobile/map/LocalMap'
import { stubCameraPhoto } from '../../../test/camera-photo'
import { pressLabel, pressText, renderApp, signInAs } from '../../../test/render-app'

jest.mock('expo-image-picker')

const MAP_LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } }
const picker = jest.mocked(ImagePicker)

async function openMap(map: MapGateway) {
  renderApp('/lost-found', { map })
  await pressText('Map')
  fireEvent(await screen.findByTestId('map'), 'layout', MAP_LAYOUT_EVENT)
}

describe('editors', () => {
  test('a listing saved offline waits in My Pets', async () => {
    await signInAs('rescuer')
    renderApp('/pet-editor')
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Comel')
    onlineManager.setOnline(false)
    fireEvent.press(screen.getByText('Save draft'))
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen()
    expect(useAutosaveStore.getState().drafts).toEqual({})
  })

  test('a save that cannot be stored keeps the form open', async () => {
    await signInAs('rescuer')
    renderApp('/pet-editor')
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Comel')
    const setItem = jest.mocked(AsyncStorage.setItem)
    await setItem.withImplementation(
      async (key) => {
        if (key.includes('draft-queue')) throw new Error('SQLITE_FULL')
      },
      async () => {
        fireEvent.press(screen.getByText('Save draft'))
        await screen.findByText(/could not be saved on your device/)
      },
    )
    expect(screen.getByDisplayValue('Comel')).toBeOnTheScreen()
    expect(useQueueStore.getState().writes).toEqual([])
  })

  test('Write with AI gives an editable draft', async () => {
    await signInAs('rescuer')
    renderApp('/pet-editor')
    await pressText('Write with AI')
    fireEvent.changeText(await screen.findByLabelText('Keywords'), 'loves boxes')
    fireEvent.press(screen.getByText('Write a draft'))
    expect(await screen.findByLabelText('Draft')).toHaveDisplayValue(/loves boxes/)
  })

  test('a showcase profile fills in the editor', async () => {
    await signInAs('owner')
    const [showcase] = await callApi(showcasesApi.listOwnShowcases, {})
    renderApp(`/report?showcaseId=${showcase.id}`)
    expect(await screen.findByDisplayValue(showcase.name)).toBeOnTheScreen()
  })

  test("the system's picker sets the last-seen time", async () => {
    const pickedDate = new Date(2020, 2, 1, 8, 30)
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, pickedDate))
    renderApp('/report?kind=lost')
    await pressLabel(/^Date and time: /)
    if (Platform.OS === 'ios') {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate)
      fireEvent.press(screen.getByText('Choose'))
    }
    expect(await screen.findByText('1 Mar 2020, 08:30')).toBeOnTheScreen()
  })
})

describe('photos', () => {
  test('a denied camera is explained, with a link to settings', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
    renderApp('/pet-editor')
    await pressText('Take a photo')
    expect(await screen.findByText('The camera is turned off')).toBeOnTheScreen()
    fireEvent.press(screen.getByText('Open settings'))
    await waitFor(() => expect(openSettings).toHaveBeenCalled())
  })

  test('a denied photo library is explained', async () => {
    const error = Object.assign(new Error('Denied'), { code: 'ERR_USER_REJECTED_PERMISSIONS' })
    picker.launchImageLibraryAsync.mockRejectedValueOnce(error)
    renderApp('/pet-editor')
    await pressText('Add photos')
    expect(await screen.findByText('Photo access is turned off')).toBeOnTheScreen()
  })

  test('the gauge shows the latest score', async () => {
    await signInAs('owner')
    const showcases = await callApi(showcasesApi.listOwnShowcases, {})
    const [photoId] = showcases.find(({ name }) => name === 'Chelsea').photoIds
    const { score } = await callAiEndpoint(assistantApi.scoreCuteness, { body: { photoId } })
    renderApp('/cuteness')
    expect(await screen.findByLabelText(`Cuteness score ${score} out of 100`)).toBeOnTheScreen()
  })

  if (Platform.OS === 'android') {
    test('a kill while the camera is open loses neither the text nor the photo', async () => {
      picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
      picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}))
      renderApp('/pet-editor')
      fireEvent.changeText(await screen.findByLabelText('Name'), 'Comel')
      fireEvent.press(screen.getByText('Take a photo'))
      await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled())
      screen.unmount()

      picker.getPendingResultAsync.mockResolvedValueOnce({ assets: [stubCameraPhoto().asset] })
      renderApp('/')
      expect(await screen.findByDisplayValue('Comel')).toBeOnTheScreen()
      expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen()
      expect(usePickerStore.getState().route).toBeNull()
    })
  }
})

describe('lists', () => {
  test('a favourite re-renders one card', async () => {
    // The two platforms' runs share a server, so each changes another account's favourites.
    await signInAs(Platform.select({ ios: 'shelter', android: 'admin' }))
    const useIsFavourite = jest.spyOn(favouriteHooks, 'useIsFavourite')
    const listRenderedIds = () => [...new Set(useIsFavourite.mock.calls.flat())]
    renderApp('/pets')
    const [heart] = await screen.findAllByLabelText(/^Add .+ to favourites$/)
    await waitFor(() => expect(queryClient.isFetching()).toBe(0))
    await screen.findByText('Just adopted')
    // The list may still mount further cards, whose first render does not count.
    const mountedIds = listRenderedIds()
    useIsFavourite.mockClear()
    fireEvent.press(heart)
    const [{ recordId }] = useQueueStore.getState().writes
    await waitFor(() => expect(useQueueStore.getState().writes).toEqual([]))
    expect(listRenderedIds().filter((id) => mountedIds.includes(id))).toEqual([recordId])
  })

  test('a long press starts a selection', async () => {
    await signInAs('rescuer')
    renderApp('/my-pets')
    fireEvent(await screen.findByText('Bandung'), 'longPress')
    expect(await screen.findByText('1 selected')).toBeOnTheScreen()
  })

  if (Platform.OS === 'android') {
    test('the back button ends a selection instead of leaving My Pets', async () => {
      await signInAs('rescuer')
      renderApp('/my-pets')
      await pressText('Select')
      await screen.findByText('0 selected')
      DeviceEventEmitter.emit('hardwareBackPress')
      expect(await screen.findByText('Select')).toBeOnTheScreen()
    })
  }
})

describe('sheets', () => {
  test('a toast is drawn inside the open sheet, which would otherwise cover it', async () => {
    renderApp('/account')
    await pressText('Language')
    showToast('Saved')
    await screen.findByText('Saved')
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen()
  })

  test('dragging the header down closes a sheet', async () => {
    renderApp('/account')
    await pressText('Language')
    const header = await screen.findByTestId('sheet-header')
    fireEvent(header, 'responderGrant', { nativeEvent: { pageY: 500 } })
    fireEvent(header, 'responderRelease', { nativeEvent: { pageY: 700 } })
    expect(screen.queryByText('Bahasa Melayu')).toBeNull()
  })

  if (Platform.OS === 'ios') {
    test('a confirmation above an open sheet is a system alert', async () => {
      const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined)
      renderApp('/account')
      await pressText('Language')
      const confirmation = confirmDeletion('Delete Oyen?', '')
      const [, , buttons] = alert.mock.lastCall
      buttons.find(({ text }) => text === 'Delete').onPress()
      expect(await confirmation).toBe(true)
    })

    test('the camera opens only after its action sheet has been dismissed', async () => {
      picker.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: false })
      await signInAs('moderator')
      renderApp('/cuteness')
      await pressText('Score a photo')
      const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible)
      await pressText('Take a photo')
      expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled()
      fireEvent(sheet, 'dismiss')
      expect(picker.requestCameraPermissionsAsync).toHaveBeenCalled()
    })
  }
})

describe('maps', () => {
  test('with no map gateway only the list is offered', async () => {
    renderApp('/lost-found')
    await screen.findByText('Comot')
    expect(screen.queryByText('Map')).toBeNull()
  })

  test('the stand-in map draws pins without a native map module', async () => {
    await openMap({ Canvas: LocalMap })
    expect(await screen.findByLabelText('Lost cat · Comot · Kampung Baru')).toBeOnTheScreen()
  })

  test('a Mapbox load error shows the list', async () => {
    // The library's own mock lacks this constant.
    NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError'
    await openMap({ Canvas: MapboxCanvas })
    await screen.findByLabelText('Zoom in')
    fireEvent(screen.UNSAFE_getByType(MapView), 'mapLoadingError')
    expect(await screen.findByText('Comot')).toBeOnTheScreen()
  })
})
