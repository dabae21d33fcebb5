import { useNavigation } from '@react-navigation/native'
import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useAccountSync } from '@/hooks/api/use-account'
import { useOfflineSupport } from '@/hooks/use-offline-support'
import { useRealtime } from '@/hooks/use-realtime'
import { monitorConnectivity } from '@/services/connectivity'
import { refreshUserLocation } from '@/services/device-location'
import { resumeSignIn } from '@/services/sign-in'
import { showErrorToast } from '@/store/overlay-store'
import { useSessionStore } from '@/store/session-store'

/** The work that runs for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks(): null {
  const navigation = useNavigation()
  const hasSessionExpired = useSessionStore((session) => session.hasExpired)

  useEffect(() => monitorConnectivity(), [])
  useAccountSync()
  useRealtime()
  useOfflineSupport()

  useEffect(() => {
    void refreshUserLocation()
    return focusManager.subscribe((isFocused) => isFocused && void refreshUserLocation())
  }, [])

  useEffect(() => {
    resumeSignIn().then((session) => {
      if (session?.user.deletionRequestedAt) navigation.navigate('PendingDeletion')
      else if (session?.isNewUser) navigation.navigate('Profile')
    }, showErrorToast)
  }, [navigation])

  useEffect(() => {
    if (hasSessionExpired) navigation.navigate('SignIn')
  }, [hasSessionExpired, navigation])

  return null
}
