import { isRunningInExpoGo, registerRootComponent } from 'expo'
import { App } from '@/App'
import { createMapboxGateway } from '@/components/map/mapbox-gateway'
import { setServerUrl } from '@/lib/server-url'
import { findDevServerUrl } from './dev-server-url'
import { localPushGateway } from './local-push'
import { localMapGateway } from './map/local-map'

// Expo Go lacks Mapbox's native module, and importing the library there is a fatal error.
const mapboxToken = isRunningInExpoGo() ? undefined : process.env.EXPO_PUBLIC_MAPBOX_TOKEN
const map = mapboxToken ? createMapboxGateway(mapboxToken) : localMapGateway

setServerUrl(findDevServerUrl())
registerRootComponent(() => <App push={localPushGateway} map={map} />)
