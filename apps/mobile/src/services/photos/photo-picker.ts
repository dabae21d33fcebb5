import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker'
import { t } from 'i18next'
import type { LocalPhoto } from '@/lib/draft-photo'
import { showToast } from '@/store/overlay-store'
import { explainDeniedPermission } from '../permissions'
import { createLocalPhoto } from './local-photos'

export type PhotoSource = 'camera' | 'library'

export interface PickOptions {
  maxCount?: number
  /** Reports how many of the selected photos have yet to be resized. */
  onProgress?: (remainingCount: number) => void
  /** Called as each photo becomes ready. */
  onPhoto?: (photo: LocalPhoto) => void
}

let activeImportCount = 0

/** Whether selected photos are still being resized, and so are not in their form yet. */
export function isImportingPhotos(): boolean {
  return activeImportCount > 0
}

async function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerAsset[]> {
  if (source === 'library') {
    // The system picker grants access to the selection, so no permission is requested first.
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    })
    return assets ?? []
  }
  if ((await requestCameraPermissionsAsync()).granted) {
    return (await launchCameraAsync()).assets ?? []
  }
  void explainDeniedPermission('camera')
  return []
}

function explainPickerError(source: PhotoSource, error: unknown): void {
  const isDenied = error instanceof Error && 'code' in error && /PERMISSION/.test(`${error.code}`)
  if (isDenied) void explainDeniedPermission(source === 'camera' ? 'camera' : 'photos')
  else showToast(t(source === 'camera' ? 'photos.cameraUnavailable' : 'errors.PHOTO_UNREADABLE'))
}

// One at a time, so that only one decoded bitmap is in memory.
async function importAssets(
  assets: ImagePickerAsset[],
  { maxCount = 1, onProgress, onPhoto }: PickOptions,
): Promise<LocalPhoto[]> {
  // Browsers and some Android galleries ignore `selectionLimit`.
  if (assets.length > maxCount) showToast(t('photos.tooMany', { limit: maxCount }))
  const acceptedAssets = assets.slice(0, maxCount)

  const photos: LocalPhoto[] = []
  activeImportCount += 1
  for (const [index, asset] of acceptedAssets.entries()) {
    onProgress?.(acceptedAssets.length - index)
    try {
      const photo = await createLocalPhoto(asset)
      photos.push(photo)
      onPhoto?.(photo)
    } catch {
      showToast(t('photos.importFailed', { name: asset.fileName ?? t('photos.photo') }))
    }
  }
  activeImportCount -= 1
  onProgress?.(0)
  return photos
}

/** Never rejects: a failure is explained to the user, and gives fewer photos or none. */
export async function pickPhotos(
  source: PhotoSource,
  options: PickOptions = {},
): Promise<LocalPhoto[]> {
  try {
    return await importAssets(await launchPicker(source, options.maxCount ?? 1), options)
  } catch (error) {
    explainPickerError(source, error)
    return []
  }
}

/** Imports the result of a picker that was open when Android destroyed the app's activity. */
export async function recoverPendingPhotos(options: PickOptions): Promise<void> {
  const result = await getPendingResultAsync()
  if (result && 'assets' in result && result.assets) await importAssets(result.assets, options)
}
