import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useAccountSync } from '@/hooks/api/use-account'
import { useLaunchLink } from '@/hooks/use-launch-link'
import { useOfflineSupport } from '@/hooks/use-offline-support'
import { useRealtime } from '@/hooks/use-realtime'
import { useSessionExpiry } from '@/hooks/use-session-expiry'
import { monitorConnectivity } from '@/services/connectivity'
import { refreshUserLocation } from '@/services/device-location'

/** The work that runs for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks(): null {
  useEffect(() => monitorConnectivity(), [])
  useAccountSync()
  useSessionExpiry()
  useLaunchLink()
  useRealtime()
  useOfflineSupport()

  useEffect(() => {
    void refreshUserLocation()
    return focusManager.subscribe((isFocused) => isFocused && void refreshUserLocation())
  }, [])

  return null
}
