import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { openSettings } from 'expo-linking'
import { Platform } from 'react-native'
import * as favouriteHooks from '@/hooks/api/use-favourites'
import { createLocalPhoto, deleteUnreferencedPhotos } from '@/services/photos/local-photos'
import { resolvePhotoSource, retainPhoto } from '@/services/photos/photo-cache'
import { getPhotoFileUri, listPhotoFileIds } from '@/services/photos/photo-files'
import { queryClient } from '@/services/query-client'
import { signOut } from '@/services/sign-out'
import { useAutosaveStore, usePickerStore, useQueueStore } from '@/store/draft-store'
import { createPrivateStore, erasePrivateData } from '@/store/private-store'
import { useUploadStore } from '@/store/upload-store'
import { renderApp, signInAs } from '../../../test/render-app'

jest.mock('expo-image-picker')
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>

/** Stands in for the native modules: a 12-megapixel picture whose resized copy is in the cache. */
function stubCameraPhoto() {
  const cacheFile = new File(Paths.cache, 'resized.jpg')
  cacheFile.create({ overwrite: true })
  cacheFile.write('pixels')
  const image = { width: 3000, height: 4000, saveAsync: async () => cacheFile, release: jest.fn() }
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)
  const asset = { uri: 'file:///camera/IMG_0001.HEIC', fileName: 'IMG_0001.HEIC' }
  return { asset, cacheFile, context }
}

beforeEach(async () => {
  onlineManager.setOnline(true)
  await erasePrivateData()
})

test.each([
  ['/pet-editor', 'Where is the pet?'],
  ['/unsent', 'Everything is sent'],
])('%s renders', async (path, expectedText) => {
  await signInAs('rescuer')
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('a photo is resized to a long edge of 2048 pixels', async () => {
  const { asset, context } = stubCameraPhoto()
  await createLocalPhoto(asset)
  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 })
})

test("a photo outlives the system's cache", async () => {
  const { asset, cacheFile } = stubCameraPhoto()
  const { id } = await createLocalPhoto(asset)
  cacheFile.delete()
  const uri = await getPhotoFileUri(id)
  expect(uri).toContain(Paths.document.uri)
  expect(await new File(uri).text()).toBe('pixels')
})

test('cleanup after a restart keeps only the photos that a stored draft refers to', async () => {
  const { asset } = stubCameraPhoto()
  const [photo] = [await createLocalPhoto(asset), await createLocalPhoto(asset)]
  await createPrivateStore('test-photos', 1, { photo: null }).setState({ photo })
  useUploadStore.setState({}, true)
  await deleteUnreferencedPhotos()
  expect(await listPhotoFileIds()).toEqual([photo.id])
})

test('sign-out deletes local photos', async () => {
  await createLocalPhoto(stubCameraPhoto().asset)
  await signOut()
  expect(await listPhotoFileIds()).toEqual([])
})

test('state stored under an earlier version is kept', async () => {
  await createPrivateStore('test-versions', 1, { name: '' }).setState({ name: 'Oyen' })
  const updatedStore = createPrivateStore('test-versions', 2, { name: '', breed: 'unknown' })
  await updatedStore.persist.rehydrate()
  expect(updatedStore.getState()).toEqual({ name: 'Oyen', breed: 'unknown' })
})

test('a denied camera is explained, with a link to settings', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  renderApp('/pet-editor')
  fireEvent.press(await screen.findByText('Take a photo'))
  expect(await screen.findByText('The camera is turned off')).toBeOnTheScreen()
  fireEvent.press(screen.getByText('Open settings'))
  await waitFor(() => expect(openSettings).toHaveBeenCalled())
})

test('a denied photo library is explained', async () => {
  const error = Object.assign(new Error('Denied'), { code: 'ERR_USER_REJECTED_PERMISSIONS' })
  picker.launchImageLibraryAsync.mockRejectedValueOnce(error)
  renderApp('/pet-editor')
  fireEvent.press(await screen.findByText('Add photos'))
  expect(await screen.findByText('Photo access is turned off')).toBeOnTheScreen()
  fireEvent.press(screen.getByText('Cancel'))
})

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

test('a favourite re-renders one card', async () => {
  await signInAs('shelter')
  renderApp('/pets')
  const [heart] = await screen.findAllByLabelText(/^Add .+ to favourites$/)
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  await screen.findByText('Just adopted')
  const useIsFavourite = jest.spyOn(favouriteHooks, 'useIsFavourite')
  fireEvent.press(heart)
  const [{ recordId }] = useQueueStore.getState().writes
  await waitFor(() => expect(useQueueStore.getState().writes).toEqual([]))
  expect(new Set(useIsFavourite.mock.calls.flat())).toEqual(new Set([recordId]))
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

if (Platform.OS === 'ios') {
  test("a photo that was shown outlives expo-image's cache", async () => {
    const photoUrl = 'https://pulang.example/media/key/card.webp'
    const { cacheFile } = stubCameraPhoto()
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(cacheFile.uri.replace('file://', ''))
    await retainPhoto(photoUrl)
    cacheFile.delete()
    expect(await new File(resolvePhotoSource(photoUrl)).text()).toBe('pixels')
  })
}
