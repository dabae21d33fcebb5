import { CommonActions, useNavigation, useRoute } from '@react-navigation/native'
import { hashKey } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import { create } from 'zustand'
import {
  pickPhotos,
  recoverPendingPhotos,
  type PhotoSource,
  type PickOptions,
} from '@/services/photos/photo-picker'
import { usePickerStore } from '@/store/draft-store'

/** Identifies the reopened screen until it has taken the picker's result. */
const useRecoveryStore = create<{ routeHash: string | null }>(() => ({ routeHash: null }))

/** Android may kill the app while the camera is open. This reopens the screen that launched it. */
export function usePickerRecovery(): void {
  const navigation = useNavigation()
  useEffect(() => {
    const { route } = usePickerStore.getState()
    if (Platform.OS !== 'android' || !route) return
    usePickerStore.setState({ route: null })
    useRecoveryStore.setState({ routeHash: hashKey([route.name, route.params]) })
    navigation.dispatch(CommonActions.navigate(route.name, route.params))
  }, [navigation])
}

/**
 * Returns a function that opens the camera or the library. A result that outlives the app goes only
 * to the screen that asked for it, so a photo for one chat is never sent to another.
 */
export function usePhotoPicker(options: PickOptions): (source: PhotoSource) => void {
  const { name, params } = useRoute()
  const isReopened = useRecoveryStore(({ routeHash }) => routeHash === hashKey([name, params]))
  const recoverPhotos = useEffectEvent(() => {
    useRecoveryStore.setState({ routeHash: null })
    void recoverPendingPhotos(options)
  })
  useEffect(() => {
    if (isReopened) recoverPhotos()
  }, [isReopened])

  async function openPicker(source: PhotoSource): Promise<void> {
    usePickerStore.setState({ route: { name, params } })
    await pickPhotos(source, options)
    usePickerStore.setState({ route: null })
  }

  return (source) => void openPicker(source)
}
