import { createStore, del, get, keys, set } from 'idb-keyval'

const photoStore = createStore('pulang-draft-photos', 'files')
const objectUrls = new Map<string, string>()

export async function savePhotoFile(photoId: string, sourceUri: string): Promise<void> {
  const response = await fetch(sourceUri)
  await set(photoId, await response.blob(), photoStore)
  objectUrls.set(photoId, sourceUri)
}

/** Returns null if the file no longer exists. */
export async function getPhotoFileUri(photoId: string): Promise<string | null> {
  if (!objectUrls.has(photoId)) {
    const blob = await get<Blob>(photoId, photoStore)
    if (blob) objectUrls.set(photoId, URL.createObjectURL(blob))
  }
  return objectUrls.get(photoId) ?? null
}

export function listPhotoFileIds(): Promise<string[]> {
  return keys<string>(photoStore)
}

export async function deletePhotoFile(photoId: string): Promise<void> {
  await del(photoId, photoStore)
  const objectUrl = objectUrls.get(photoId)
  if (objectUrl) URL.revokeObjectURL(objectUrl)
  objectUrls.delete(photoId)
}
