import { addEventListener, configure } from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { getServerUrl } from '@/lib/server-url'

/** Feeds react-query's managers, which the rest of the app reads. Returns the cleanup. */
export function monitorConnectivity(): () => void {
  // The default probe and Android's own use Google's address; our server is what matters.
  configure({
    useNativeReachability: false,
    reachabilityUrl: `${getServerUrl()}/healthz`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  })
  const unsubscribe = addEventListener(({ isConnected, isInternetReachable }) => {
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false)
  })
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active')
  })
  return () => {
    unsubscribe()
    appStateSubscription.remove()
  }
}
