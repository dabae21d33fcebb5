import type { Photo } from '@pulang/shared/contracts/photos'
import { create } from 'zustand'
import type { RequestErrorCode } from '@/lib/request-error'

export type UploadState =
  /** Picked in this process and never sent. */
  | { status: 'new' }
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded'; photo: Photo }
  | { status: 'failed'; errorCode: RequestErrorCode }

/** By photo id. A photo from before a restart has no entry. */
export const useUploadStore = create<Record<string, UploadState>>(() => ({}))

export function setUploadState(photoId: string, state: UploadState): void {
  useUploadStore.setState({ [photoId]: state })
}
