import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** The API runs on the machine that served the bundle. An export is served by the API itself. */
export function findDevServerUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
  )
  const apiPort = process.env.EXPO_PUBLIC_API_PORT
  return apiPort ? `http://${bundleUrl.hostname}:${apiPort}` : bundleUrl.origin
}
