import type { Enhancement } from '@pulang/shared/contracts/assistant'
import sharp from 'sharp'
import { openRegion, renderBitmap } from '../lib/vision/bitmap'
import { correctTone } from '../lib/vision/correct-tone'
import { describeAppearance } from '../lib/vision/describe-appearance'
import { detectAnimals } from '../lib/vision/detect-animals'
import { measurePhoto, type PhotoMeasurements } from '../lib/vision/measure-photo'
import { planCrop } from '../lib/vision/plan-crop'
import { encloseRegions, FULL_FRAME } from '../lib/vision/region'

// Each task takes a stored JPEG, which is always upright sRGB.

export interface EnhancedImage extends Omit<Enhancement, 'photo'> {
  content: Uint8Array
}

/** Returns undefined if the photo shows no animal. */
export async function measureAnimals(content: Uint8Array): Promise<PhotoMeasurements | undefined> {
  const photo = await renderBitmap(sharp(content))
  const animals = await detectAnimals(photo)
  return animals.length > 0 ? measurePhoto(photo, animals) : undefined
}

export async function enhanceImage(task: {
  content: Uint8Array
  allowsCrop: boolean
}): Promise<EnhancedImage> {
  const photo = await renderBitmap(sharp(task.content))
  const animals = task.allowsCrop ? await detectAnimals(photo) : []
  const crop = animals.length > 0 ? planCrop(encloseRegions(animals), photo) : null
  const cropped = crop ? await renderBitmap(openRegion(photo, crop)) : photo
  const corrected = await correctTone(cropped)
  // Lossless and uncompressed, because the photo service encodes it again.
  const image = openRegion(corrected ?? cropped).png({ compressionLevel: 0 })
  return { content: await image.toBuffer(), crop, isToneAdjusted: corrected !== undefined }
}

/** A report photo is known to show an animal, so the whole frame is used if none is detected. */
export async function describeAnimal(content: Uint8Array): Promise<Int8Array> {
  const photo = await renderBitmap(sharp(content))
  const [animal = FULL_FRAME] = await detectAnimals(photo)
  return describeAppearance(photo, animal)
}
