import { useEffect, useRef, useState } from 'react'
import type { DraftPhoto } from '@/lib/draft-photo'
import type { PhotoSource } from '@/services/photos/photo-picker'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { useSessionStore } from '@/store/session-store'
import { useIsOnline } from './use-is-online'
import { usePhotoPicker } from './use-photo-picker'

interface PhotoListOptions {
  value: readonly DraftPhoto[]
  onChange: (photos: DraftPhoto[]) => void
  maxCount: number
}

interface PhotoList {
  /** How many picked photos are still being resized. */
  importingCount: number
  addPhotos: (source: PhotoSource) => void
  movePhoto: (photo: DraftPhoto, targetIndex: number) => void
  removePhoto: (photo: DraftPhoto) => void
}

/** Uploads while the user fills in the rest of the form, so that little is left to send on save. */
function useBackgroundUploads(photos: readonly DraftPhoto[]): void {
  const isOnline = useIsOnline()
  const isSignedIn = useSessionStore(({ token }) => token !== null)
  useEffect(() => {
    if (!isOnline || !isSignedIn) return
    let isCancelled = false
    async function uploadInOrder(): Promise<void> {
      for (const photo of photos) {
        // A failure is shown on the photo's tile, and the queue tries again on save.
        if (!isCancelled) await ensurePhotoUploaded(photo).catch(() => null)
      }
    }
    void uploadInOrder()
    return () => {
      isCancelled = true
    }
  }, [photos, isOnline, isSignedIn])
}

export function usePhotoList({ value, onChange, maxCount }: PhotoListOptions): PhotoList {
  const [importingCount, setImportingCount] = useState(0)
  // Imports finish asynchronously, and must apply to the list as it is by then.
  const latestPhotos = useRef(value)
  useEffect(() => {
    latestPhotos.current = value
  }, [value])
  useBackgroundUploads(value)

  function setPhotos(photos: DraftPhoto[]): void {
    latestPhotos.current = photos
    onChange(photos)
  }

  function listOtherPhotos(photo: DraftPhoto): DraftPhoto[] {
    return latestPhotos.current.filter(({ id }) => id !== photo.id)
  }

  const addPhotos = usePhotoPicker({
    maxCount: maxCount - value.length,
    onProgress: setImportingCount,
    onPhoto: (photo: DraftPhoto) => setPhotos([...latestPhotos.current, photo]),
  })

  return {
    importingCount,
    addPhotos,
    movePhoto: (photo, targetIndex) => {
      const photos = listOtherPhotos(photo)
      photos.splice(targetIndex, 0, photo)
      setPhotos(photos)
    },
    removePhoto: (photo) => setPhotos(listOtherPhotos(photo)),
  }
}
