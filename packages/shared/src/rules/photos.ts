export const MAX_PHOTO_BYTES = 10 * 1024 * 1024
export const MAX_PHOTO_EDGE = 2048

export const PHOTO_FILE_NAMES = {
  card: 'card.webp',
  large: 'large.webp',
  full: 'full.jpg',
} as const
export type PhotoSize = keyof typeof PHOTO_FILE_NAMES

export function buildPhotoPath(key: string, size: PhotoSize): string {
  return `/media/${key}/${PHOTO_FILE_NAMES[size]}`
}
