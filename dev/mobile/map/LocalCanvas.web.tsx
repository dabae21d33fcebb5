import 'maplibre-gl/dist/maplibre-gl.css'
import { circle } from '@turf/circle'
import { Map, Marker, type StyleSpecification } from 'maplibre-gl'
import { useCallback, type JSX } from 'react'
import { WebGlCanvas, type WebGlMapOptions } from '@/components/map/WebGlCanvas'
import { GRID_LINES, MIN_GRID_ZOOM, type BaseMap, type LocalCanvasProps } from './base-map'

function buildStyle(baseMap: BaseMap, palette: LocalCanvasProps['palette']): StyleSpecification {
  const features = baseMap.towns.map(({ lat, lng, radiusKm }) => circle([lng, lat], radiusKm))
  return {
    version: 8,
    sources: {
      boundary: { type: 'geojson', data: baseMap.boundary },
      grid: { type: 'geojson', data: { type: 'MultiLineString', coordinates: GRID_LINES } },
      towns: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    },
    layers: [
      { id: 'outside', type: 'background', paint: { 'background-color': palette.outside } },
      { id: 'land', type: 'fill', source: 'boundary', paint: { 'fill-color': palette.land } },
      { id: 'towns', type: 'fill', source: 'towns', paint: { 'fill-color': palette.town } },
      {
        id: 'grid',
        type: 'line',
        source: 'grid',
        minzoom: MIN_GRID_ZOOM,
        paint: { 'line-color': palette.grid },
      },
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
