import type { Photo } from '@pulang/shared/contracts/photos'
import { useMutation } from '@tanstack/react-query'
import type { LocalPhoto } from '@/lib/draft-photo'
import { pickPhotos, type PhotoSource } from '@/services/photos/photo-picker'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { showErrorToast } from '@/store/overlay-store'
import { useUploadStore } from '@/store/upload-store'

interface PhotoUpload {
  pickAndUpload: (source: PhotoSource) => void
  /** The photo that was picked last, for a preview. */
  localPhoto: LocalPhoto | undefined
  isUploading: boolean
  /** From 0 to 1. */
  progress: number
  error: Error | null
  retryUpload: () => void
}

/** Picks one photo and uploads it at once, outside the draft queue. A failure shows a toast. */
export function usePhotoUpload(onUploaded: (photo: Photo) => void): PhotoUpload {
  const { mutate, variables, isPending, error } = useMutation<Photo, Error, LocalPhoto>({
    mutationFn: ensurePhotoUploaded,
    onSuccess: (photo) => onUploaded(photo),
    onError: showErrorToast,
  })
  const upload = useUploadStore((uploads) => variables && uploads[variables.id])
  return {
    pickAndUpload: (source) => void pickPhotos(source, { onPhoto: mutate }),
    localPhoto: variables,
    isUploading: isPending,
    progress: upload?.status === 'uploading' ? upload.progress : 0,
    error,
    retryUpload: () => variables && mutate(variables),
  }
}
