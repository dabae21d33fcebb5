import 'mapbox-gl/dist/mapbox-gl.css'
import mapboxgl from 'mapbox-gl'
import { useCallback, type JSX } from 'react'
import { useColorScheme } from 'react-native'
import type { MapCanvasProps } from '@/gateways/map'
import { WebGlCanvas, type WebGlMapOptions } from './WebGlCanvas'

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/streets-v12'
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11'

export async function setMapboxToken(accessToken: string): Promise<void> {
  mapboxgl.accessToken = accessToken
}

export function MapboxCanvas(props: MapCanvasProps): JSX.Element {
  const style = useColorScheme() === 'dark' ? DARK_STYLE_URL : LIGHT_STYLE_URL
  const createMap = useCallback(
    (options: WebGlMapOptions) => new mapboxgl.Map({ ...options, style, projection: 'mercator' }),
    [style],
  )
  return <WebGlCanvas createMap={createMap} Marker={mapboxgl.Marker} {...props} />
}
