import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { Platform } from 'react-native'
import { App } from '@/App'
import { createMapboxGateway } from '@/components/map/mapbox-gateway'
import { setServerUrl } from '@/lib/server-url'
import { preloadScreensOnFirstInput } from '@/navigation/preload-screens'

// The server hosts the web build, so only the phone builds need its address.
const serverUrl =
  Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_SERVER_URL
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when building the phone app')
setServerUrl(serverUrl)
preloadScreensOnFirstInput()

// Without a token there is no map, and the screens that have one show their lists.
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN
const map = mapboxToken ? createMapboxGateway(mapboxToken) : undefined

// An operator with a push provider passes its PushGateway as the `push` prop.
registerRootComponent(() => createElement(App, { map }))
