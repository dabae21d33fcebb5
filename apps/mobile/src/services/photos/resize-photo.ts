import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { fitWithinMaxEdge, JPEG_QUALITY, type SourceImage } from './source-image'

const MAX_UNCONVERTED_PNG_BYTES = 2 * 1024 * 1024

/** Returns the URI of an upright copy that fits the upload limits. */
export async function resizePhoto(source: SourceImage): Promise<string> {
  // JPEG encoding turns transparent pixels black; the server flattens a PNG onto white.
  const { mimeType, fileSize = Infinity } = source
  if (mimeType === 'image/png' && fileSize <= MAX_UNCONVERTED_PNG_BYTES) return source.uri

  const context = ImageManipulator.manipulate(source.uri)
  // The decoded size is used because the picker's may precede EXIF rotation.
  const original = await context.renderAsync()
  const resized = await context.resize(fitWithinMaxEdge(original)).renderAsync()
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } finally {
    // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
    for (const sharedObject of [context, original, resized]) sharedObject.release()
  }
}
