import { CommonActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { deleteUnreferencedPhotos } from '@/services/photos/local-photos'
import { prunePhotoCache } from '@/services/photos/photo-cache'
import { revokeSignedOutTokens } from '@/services/sign-out'
import { usePickerStore } from '@/store/draft-store'
import { useFavouritesSync } from './api/use-favourites'
import { useDraftQueueSync } from './use-draft-queue-sync'
import { useIsOnline } from './use-is-online'

// Keeps file system work out of the app's start.
const CLEANUP_DELAY_MS = 20_000

/** Android may kill the app while the camera is open. This reopens the editor that launched it. */
function useEditorRecovery(): void {
  const navigation = useNavigation()
  useEffect(() => {
    const { route } = usePickerStore.getState()
    if (Platform.OS !== 'android' || !route) return
    usePickerStore.setState({ route: null })
    navigation.dispatch(CommonActions.navigate(route.name, route.params))
  }, [navigation])
}

/** The background work behind offline reading and writing. */
export function useOfflineSupport(): void {
  const isOnline = useIsOnline()
  useDraftQueueSync()
  useFavouritesSync()
  useEditorRecovery()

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
