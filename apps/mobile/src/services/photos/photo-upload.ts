import { photosApi, type Photo } from '@pulang/shared/contracts/photos'
import { isLocalPhoto, type DraftPhoto, type LocalPhoto } from '@/lib/draft-photo'
import { getErrorCode, RequestError } from '@/lib/request-error'
import { setUploadState, useUploadStore } from '@/store/upload-store'
import { callApi, uploadFile } from '../api-client'
import { getPhotoFileUri } from './photo-files'

// The server deletes photos that stay unattached, so an older upload is verified again.
const UPLOAD_TTL_MS = 3_600_000

const uploads = new Map<string, { promise: Promise<Photo>; expiresAt: number }>()

async function findUploadedPhoto(id: string): Promise<Photo | null> {
  try {
    return await callApi(photosApi.getPhoto, { params: { id } })
  } catch (error) {
    if (getErrorCode(error) === 'NOT_FOUND') return null
    throw error
  }
}

async function sendPhotoFile({ id }: LocalPhoto): Promise<Photo> {
  const uri = await getPhotoFileUri(id)
  if (!uri) throw new RequestError('PHOTO_NOT_OWNED', 403)
  // The server determines the format from the content, not from this name or type.
  const file = { uri, name: 'photo', type: 'application/octet-stream' }
  return uploadFile(photosApi.uploadPhoto, { body: { id } }, file, {
    onUploadProgress: ({ progress = 0 }) => {
      // axios throttles these events, so the last one can follow the response.
      if (useUploadStore.getState()[id]?.status !== 'uploading') return
      setUploadState(id, { status: 'uploading', progress })
    },
  })
}

async function uploadPhoto(photo: LocalPhoto): Promise<Photo> {
  const isFirstAttempt = useUploadStore.getState()[photo.id]?.status === 'new'
  setUploadState(photo.id, { status: 'uploading', progress: 0 })
  try {
    // An earlier attempt may have succeeded, and asking is cheaper than sending the file again.
    const existingPhoto = isFirstAttempt ? null : await findUploadedPhoto(photo.id)
    const uploadedPhoto = existingPhoto ?? (await sendPhotoFile(photo))
    setUploadState(photo.id, { status: 'uploaded', photo: uploadedPhoto })
    return uploadedPhoto
  } catch (error) {
    uploads.delete(photo.id)
    setUploadState(photo.id, { status: 'failed', errorCode: getErrorCode(error) })
    throw error
  }
}

/** Resolves once the server has the photo. Concurrent and repeated calls share one upload. */
export function ensurePhotoUploaded(photo: DraftPhoto): Promise<Photo> {
  if (!isLocalPhoto(photo)) return Promise.resolve(photo)
  const upload = uploads.get(photo.id)
  if (upload && upload.expiresAt > Date.now()) return upload.promise

  const promise = uploadPhoto(photo)
  uploads.set(photo.id, { promise, expiresAt: Date.now() + UPLOAD_TTL_MS })
  return promise
}
