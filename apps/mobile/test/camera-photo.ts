import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'

/** Stands in for the native modules: a 12-megapixel picture whose resized copy is in the cache. */
export function stubCameraPhoto() {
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
