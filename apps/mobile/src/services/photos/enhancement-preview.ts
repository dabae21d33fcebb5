import { assistantApi, type Enhancement, type Region } from '@pulang/shared/contracts/assistant'
import type { Photo } from '@pulang/shared/contracts/photos'
import { buildPhotoPath } from '@pulang/shared/rules/photos'
import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import type { DraftPhoto } from '@/lib/draft-photo'
import { getServerUrl } from '@/lib/server-url'
import { callApi } from '../api-client'
import { ensurePhotoUploaded } from './photo-upload'

// Allows for a full detector queue on the server.
const ENHANCE_TIMEOUT_MS = 60_000

export type EnhancementPreview =
  | { outcome: 'enhanced'; enhancement: Enhancement; beforeUri: string }
  | { outcome: 'unchanged'; photo: Photo }
  | { outcome: 'alreadyEnhanced'; original: Photo }

/** Crops the original like the enhanced copy, so that the two line up under the slider. */
async function renderBeforeImage(photo: Photo, crop: Region | null): Promise<string> {
  const uri = `${getServerUrl()}${buildPhotoPath(photo.key, 'large')}`
  if (!crop) return uri
  // The manipulator reads only local images, and expo-image reports sizes in points, not pixels.
  const image = await ImageManipulator.manipulate(await Image.loadAsync({ uri })).renderAsync()
  const croppedImage = await ImageManipulator.manipulate(image)
    .crop({
      originX: Math.floor(crop.left * image.width),
      originY: Math.floor(crop.top * image.height),
      width: Math.floor(crop.width * image.width),
      height: Math.floor(crop.height * image.height),
    })
    .renderAsync()
  return (await croppedImage.saveAsync()).uri
}

export async function createEnhancementPreview(
  draftPhoto: DraftPhoto,
  allowsCrop: boolean,
): Promise<EnhancementPreview> {
  const photo = await ensurePhotoUploaded(draftPhoto)
  const params = { id: photo.id }
  const original = await callApi(assistantApi.getOriginalPhoto, { params })
  if (original) return { outcome: 'alreadyEnhanced', original }

  const enhancement = await callApi(
    assistantApi.enhancePhoto,
    { params, body: { allowsCrop } },
    { timeout: ENHANCE_TIMEOUT_MS },
  )
  const { crop, isToneAdjusted } = enhancement
  if (!crop && !isToneAdjusted) return { outcome: 'unchanged', photo }
  return { outcome: 'enhanced', enhancement, beforeUri: await renderBeforeImage(photo, crop) }
}
