import type { Photo, PhotoReference } from '@pulang/shared/contracts/photos'

/** A photo whose file is stored on this device. It is uploaded under the same `id`. */
export interface LocalPhoto {
  id: string
  /** The name of the file that the user picked. */
  fileName: string
}

/** A photo in a form: picked on this device, or already on the server. */
export type DraftPhoto = LocalPhoto | Photo

export function isLocalPhoto(photo: LocalPhoto | PhotoReference): photo is LocalPhoto {
  return !('key' in photo)
}
