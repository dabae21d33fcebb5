import { File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { createPrivateStore } from '@/store/private-store'
import { useUploadStore } from '@/store/upload-store'
import { stubCameraPhoto } from '../../../../test/camera-photo'
import { beginSession } from '../../session'
import { signOut } from '../../sign-out'
import { createLocalPhoto, deleteUnreferencedPhotos } from '../local-photos'
import { resolvePhotoSource, retainPhoto } from '../photo-cache'
import { getPhotoFileUri, listPhotoFileIds } from '../photo-files'

const draftStore = createPrivateStore('test-photos', 1, { photo: null })

beforeEach(() => beginSession({ token: 'token', user: { id: 'aina' }, isNewUser: false }))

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
  await draftStore.setState({ photo })
  useUploadStore.setState({}, true)
  await deleteUnreferencedPhotos()
  expect(await listPhotoFileIds()).toEqual([photo.id])
})

test("sign-out deletes the photos of the account's drafts", async () => {
  await draftStore.setState({ photo: await createLocalPhoto(stubCameraPhoto().asset) })
  await signOut()
  expect(await listPhotoFileIds()).toEqual([])
})

test("on iOS, a photo that was shown outlives expo-image's cache", async () => {
  const photoUrl = 'https://pulang.example/media/key/card.webp'
  const { cacheFile } = stubCameraPhoto()
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(cacheFile.uri.replace('file://', ''))
  await retainPhoto(photoUrl)
  cacheFile.delete()
  expect(await new File(resolvePhotoSource(photoUrl)).text()).toBe('pixels')
})
