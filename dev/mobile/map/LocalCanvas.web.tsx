import 'maplibre-gl/dist/maplibre-gl.css'
import { circle } from '@turf/circle'
import { Map, Marker, type StyleSpecification } from 'maplibre-gl'
import { useCallback, type JSX } from 'react'
import { WebGlCanvas, type WebGlMapOptions } from '@/components/map/WebGlCanvas'
import type { BaseMap, LocalCanvasProps } from './base-map'

function buildStyle(baseMap: BaseMap, palette: LocalCanvasProps['palette']): StyleSpecification {
  const features = baseMap.towns.map(({ lat, lng, radiusKm }) => circle([lng, lat], radiusKm))
  return {
    version: 8,
    sources: {
      boundary: { type: 'geojson', data: baseMap.boundary },
      towns: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    },
    layers: [
      { id: 'outside', type: 'background', paint: { 'background-color': palette.outside } },
      { id: 'land', type: 'fill', source: 'boundary', paint: { 'fill-color': palette.land } },
      { id: 'towns', type: 'fill', source: 'towns', paint: { 'fill-color': palette.town } },
      { id: 'border', type: 'line', source: 'boundary', paint: { 'line-color': palette.border } },
    ],
  }
}

export function LocalCanvas({ baseMap, palette, ...props }: LocalCanvasProps): JSX.Element {
  const createMap = useCallback(
    (options: WebGlMapOptions) =>
      new Map({ ...options, style: buildStyle(baseMap, palette), attributionControl: false }),
    [baseMap, palette],
  )
  return <WebGlCanvas createMap={createMap} Marker={Marker} {...props} />
}
