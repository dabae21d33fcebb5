import { importsApi, type PhotoMatch } from '@pulang/shared/contracts/imports'
import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import { IMPORT_LIMITS } from '@pulang/shared/rules/imports'
import { useMutation } from '@tanstack/react-query'
import { t } from 'i18next'
import { useState } from 'react'
import { getErrorCode, RequestError, type RequestErrorCode } from '@/lib/request-error'
import { callApi } from '@/services/api-client'
import { addPhotoFile, pickPhotoFiles, type PhotoFile } from '@/services/import-files'
import { invalidateEndpoints } from '@/services/query-client'
import { showErrorToast, showToast } from '@/store/overlay-store'

// Each upload decodes a full-size photo, so more would exhaust a cheap phone's memory.
const CONCURRENT_UPLOAD_COUNT = 2

export interface ImportedPhoto extends PhotoMatch {
  id: string
  file: PhotoFile
  /** Absent until the server has added or refused the photo. */
  outcome?: 'added' | RequestErrorCode
}

interface PhotoImport {
  photos: ImportedPhoto[]
  /** The matched photos that have not been sent yet. */
  pendingCount: number
  isMatching: boolean
  isUploading: boolean
  choosePhotos: () => void
  uploadPhotos: () => void
}

async function matchFiles(files: PhotoFile[]): Promise<ImportedPhoto[]> {
  const fileNames = files.map(({ name }) => name)
  const matches = await callApi(importsApi.matchPhotos, { body: { fileNames } })
  return files.flatMap((file, index) => {
    const match = matches[index]
    return match ? { ...match, id: file.uri, file } : []
  })
}

/** Shorter names come first, so "C1.jpg" becomes the cover and "C1-2" precedes "C1-10". */
function groupByListing(photos: ImportedPhoto[]): [listingId: string, photos: ImportedPhoto[]][] {
  const sortedPhotos = [...photos].sort(
    ({ fileName: first }, { fileName: second }) =>
      first.length - second.length || first.localeCompare(second),
  )
  const groups = new Map<string, ImportedPhoto[]>()
  for (const photo of sortedPhotos) {
    if (photo.listing)
      groups.set(photo.listing.id, [...(groups.get(photo.listing.id) ?? []), photo])
  }
  return [...groups]
}

export function usePhotoImport(): PhotoImport {
  const [photos, setPhotos] = useState<ImportedPhoto[]>([])
  const pendingPhotos = photos.filter(({ listing, outcome }) => listing && !outcome)

  async function uploadPhoto(listingId: string, { id, file }: ImportedPhoto): Promise<void> {
    let outcome: ImportedPhoto['outcome'] = 'added'
    try {
      await addPhotoFile(listingId, file)
    } catch (error) {
      // The photo stays pending, so the next attempt resumes with it.
      if (error instanceof RequestError && error.isTransient) throw error
      outcome = getErrorCode(error)
    }
    setPhotos((current) =>
      current.map((photo) => (photo.id === id ? { ...photo, outcome } : photo)),
    )
  }

  async function uploadPendingPhotos(): Promise<void> {
    const queue = groupByListing(pendingPhotos)
    const drainQueue = async (): Promise<void> => {
      for (let group = queue.shift(); group; group = queue.shift()) {
        const [listingId, listingPhotos] = group
        for (const photo of listingPhotos) await uploadPhoto(listingId, photo)
      }
    }
    await Promise.all(
      Array.from({ length: CONCURRENT_UPLOAD_COUNT }, () => drainQueue().catch(showErrorToast)),
    )
    void invalidateEndpoints(LISTING_READ_ENDPOINTS)
  }

  const match = useMutation({
    mutationFn: matchFiles,
    onSuccess: (matched) => setPhotos(matched),
    onError: showErrorToast,
  })
  const upload = useMutation({ mutationFn: uploadPendingPhotos })

  function matchChosenFiles(files: PhotoFile[]): void {
    const limit = IMPORT_LIMITS.maxPhotoCountPerBatch
    if (files.length > limit) showToast(t('imports.photos.tooMany', { limit }))
    else if (files.length > 0) match.mutate(files)
  }

  return {
    photos,
    pendingCount: pendingPhotos.length,
    isMatching: match.isPending,
    isUploading: upload.isPending,
    choosePhotos: () => void pickPhotoFiles().then(matchChosenFiles, showErrorToast),
    uploadPhotos: upload.mutate,
  }
}
