import { importsApi } from '@pulang/shared/contracts/imports'
import { IMPORT_LIMITS } from '@pulang/shared/rules/imports'
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { Platform } from 'react-native'
import { RequestError } from '@/lib/request-error'
import { uploadFile } from './api-client'
import type { LocalFile } from './form-file'
import { resizePhoto } from './photos/resize-photo'

export type PhotoFile = DocumentPickerAsset

// The server determines a file's format from its content.
const BINARY_TYPE = 'application/octet-stream'

/** Accepts any type, since file managers and messengers label CSV files inconsistently. */
export async function pickSpreadsheet(): Promise<LocalFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? []
  if ((asset?.size ?? 0) > IMPORT_LIMITS.maxFileBytes) {
    throw new RequestError('PAYLOAD_TOO_LARGE', 413)
  }
  return asset && { uri: asset.uri, name: asset.name, type: BINARY_TYPE }
}

/** Uses the document picker because Android's photo picker replaces file names with numbers. */
export async function pickPhotoFiles(): Promise<PhotoFile[]> {
  // iOS may delete its temporary copies before the upload starts; Android's URIs stay readable.
  const options = { type: 'image/*', multiple: true, copyToCacheDirectory: Platform.OS === 'ios' }
  return (await getDocumentAsync(options)).assets ?? []
}

export async function addPhotoFile(listingId: string, file: PhotoFile): Promise<void> {
  const uri = await resizePhoto({ ...file, fileSize: file.size }).catch(() => {
    throw new RequestError('PHOTO_UNREADABLE', 415)
  })
  const resizedFile = { uri, name: 'photo', type: BINARY_TYPE }
  await uploadFile(importsApi.addPhoto, { params: { id: listingId } }, resizedFile)
}
