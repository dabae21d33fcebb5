import type { LocalPhoto } from '@/lib/draft-photo'
import { generateId } from '@/lib/id'
import { readAllPrivateData } from '@/store/private-store'
import { setUploadState, useUploadStore } from '@/store/upload-store'
import { deletePhotoFile, listPhotoFileIds, savePhotoFile } from './photo-files'
import { resizePhoto } from './resize-photo'
import type { SourceImage } from './source-image'

/** Resizes an image and copies it to durable storage. */
export async function createLocalPhoto(source: SourceImage): Promise<LocalPhoto> {
  const id = generateId()
  setUploadState(id, { status: 'new' })
  await savePhotoFile(id, await resizePhoto(source))
  return { id, fileName: source.fileName ?? 'photo.jpg' }
}

/** Deletes the files that neither a private store nor this process refers to. */
export async function deleteUnreferencedPhotos(): Promise<void> {
  const photoIds = await listPhotoFileIds()
  const privateData = await readAllPrivateData()
  const uploads = useUploadStore.getState()
  const unreferencedIds = photoIds.filter((id) => !(id in uploads) && !privateData.includes(id))
  await Promise.all(unreferencedIds.map(deletePhotoFile))
}
