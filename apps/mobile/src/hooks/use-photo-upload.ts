import type { Photo } from '@pulang/shared/contracts/photos'
import { useMutation } from '@tanstack/react-query'
import type { LocalPhoto } from '@/lib/draft-photo'
import { pickPhotos, type PhotoSource } from '@/services/photos/photo-picker'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { showErrorToast } from '@/store/overlay-store'

interface PhotoUpload {
  pickAndUpload: (source: PhotoSource) => void
  isUploading: boolean
}

/** Picks one photo and uploads it at once, outside the draft queue. A failure shows a toast. */
export function usePhotoUpload(onUploaded: (photo: Photo) => void): PhotoUpload {
  const { mutate, isPending } = useMutation<Photo, Error, LocalPhoto>({
    mutationFn: ensurePhotoUploaded,
    onSuccess: (photo) => onUploaded(photo),
    onError: showErrorToast,
  })
  return {
    pickAndUpload: (source) => void pickPhotos(source, { onPhoto: mutate }),
    isUploading: isPending,
  }
}
