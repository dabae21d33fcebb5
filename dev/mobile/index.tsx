import { isRunningInExpoGo, registerRootComponent } from 'expo'
import { App } from '@/App'
import { createMapboxGateway } from '@/components/map/mapbox-gateway'
import { setServerUrl } from '@/lib/server-url'
import { preloadScreensOnFirstInput } from '@/navigation/preload-screens'
import { findDevServerUrl } from './dev-server-url'
import { localPushGateway } from './local-push'
import { localMapGateway } from './map/local-map'

// Expo Go lacks Mapbox's native module, and importing the library there is a fatal error.
const mapboxToken = isRunningInExpoGo() ? undefined : process.env.EXPO_PUBLIC_MAPBOX_TOKEN
const map = mapboxToken ? createMapboxGateway(mapboxToken) : localMapGateway

setServerUrl(findDevServerUrl())
// Metro's server builds each screen on request, so preloading all of them would block it.
if (!process.env.EXPO_PUBLIC_API_PORT) preloadScreensOnFirstInput()
registerRootComponent(() => <App push={localPushGateway} map={map} />)
