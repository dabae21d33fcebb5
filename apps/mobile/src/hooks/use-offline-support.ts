import { useEffect } from 'react'
import { deleteUnreferencedPhotos } from '@/services/photos/local-photos'
import { prunePhotoCache } from '@/services/photos/photo-cache'
import { revokeSignedOutTokens } from '@/services/sign-out'
import { useFavouritesSync } from './api/use-favourites'
import { useDraftQueueSync } from './use-draft-queue-sync'
import { useIsOnline } from './use-is-online'
import { usePickerRecovery } from './use-photo-picker'

// Keeps file system work out of the app's start.
const CLEANUP_DELAY_MS = 20_000

/** The background work behind offline reading and writing. */
export function useOfflineSupport(): void {
  const isOnline = useIsOnline()
  useDraftQueueSync()
  useFavouritesSync()
  usePickerRecovery()

  useEffect(() => {
    if (isOnline) void revokeSignedOutTokens()
  }, [isOnline])

  useEffect(() => {
    const timer = setTimeout(() => {
      prunePhotoCache()
      void deleteUnreferencedPhotos()
    }, CLEANUP_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
}
