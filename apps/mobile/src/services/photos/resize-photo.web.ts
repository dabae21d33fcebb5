import { lightColors } from '@/theme/colors'
import { fitWithinMaxEdge, JPEG_QUALITY, type SourceImage } from './source-image'

const HEIC_MIME_TYPE = /^image\/hei[cf]/

async function encodeJpeg(bitmap: ImageBitmap): Promise<Blob> {
  const { width, height } = fitWithinMaxEdge(bitmap)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')
  if (!context) throw new Error(`No 2D context for a canvas of ${width}x${height}`)
  // JPEG has no alpha channel, so transparent pixels are flattened onto white.
  context.fillStyle = lightColors.card
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, width, height)
  bitmap.close()
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
}

/** Uses the canvas directly: expo-image-manipulator resamples in JavaScript on the main thread. */
export async function resizePhoto({ uri }: SourceImage): Promise<string> {
  const original = await (await fetch(uri)).blob()
  try {
    const resized = await encodeJpeg(await createImageBitmap(original))
    return URL.createObjectURL(resized)
  } catch (error) {
    // Only Safari decodes HEIC. Other browsers send the original, which the server decodes.
    if (HEIC_MIME_TYPE.test(original.type)) return uri
    throw error
  }
}
