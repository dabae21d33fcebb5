import type { Point } from '@pulang/shared/geo/distance'
import type { Feature, FeatureCollection } from 'geojson'
import { useEffect, useEffectEvent, useRef, useState, type JSX } from 'react'
import { createPortal } from 'react-dom'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import type { MapCanvasProps, MapMarker } from '@/gateways/map'
import { useColors } from '@/theme/theme'
import { AREA_FILL_OPACITY, AREA_LINE_WIDTH } from './map-geometry'

export interface WebGlMapOptions {
  container: HTMLElement
  center: Point
  zoom: number
  dragRotate: boolean
  maxPitch: number
  locale: { 'Map.Title': string }
}

// The part of the API that Mapbox GL JS and its forks have in common.
interface WebGlMap {
  on(type: 'click', listener: (event: ClickEvent) => void): unknown
  on(type: 'load' | 'error' | 'moveend', listener: () => void): unknown
  getCenter(): Point
  getZoom(): number
  getSource(id: string): unknown
  addSource(id: string, source: { type: 'geojson'; data: FeatureCollection }): unknown
  addLayer(layer: object): unknown
  easeTo(camera: { center: Point; zoom: number }): unknown
  touchZoomRotate: { disableRotation(): void }
  remove(): void
}

interface ClickEvent {
  lngLat: { wrap(): Point }
  originalEvent: Event
}

interface WebGlMarker<Map> {
  setLngLat(point: Point): this
  addTo(map: Map): this
  remove(): unknown
}

interface GeoJsonSource {
  setData(data: Feature | FeatureCollection): unknown
}

interface WebGlCanvasProps<Map> extends MapCanvasProps {
  /** The map is rebuilt when this function changes. */
  readonly createMap: (options: WebGlMapOptions) => Map
  readonly Marker: new (options: { element: HTMLElement }) => WebGlMarker<Map>
}

const NO_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] }

function addAreaLayers(map: WebGlMap, color: string): void {
  const fillPaint = { 'fill-color': color, 'fill-opacity': AREA_FILL_OPACITY }
  const linePaint = { 'line-color': color, 'line-width': AREA_LINE_WIDTH }
  map.addSource('area', { type: 'geojson', data: NO_FEATURES })
  map.addLayer({ id: 'area-fill', type: 'fill', source: 'area', paint: fillPaint })
  map.addLayer({ id: 'area-line', type: 'line', source: 'area', paint: linePaint })
}

type MarkerPortalProps<Map> = MapMarker & Pick<WebGlCanvasProps<Map>, 'Marker'> & { map: Map }

function MarkerPortal<Map>(props: MarkerPortalProps<Map>): JSX.Element {
  const { map, Marker, lat, lng, content } = props
  const [element] = useState(() => document.createElement('div'))
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lng }).addTo(map)
    // The library gives the wrapper a role and a label, which would hide those of the content.
    element.removeAttribute('role')
    element.removeAttribute('aria-label')
    return () => void marker.remove()
  }, [map, Marker, element, lat, lng])
  return createPortal(content, element)
}

export function WebGlCanvas<Map extends WebGlMap>(props: WebGlCanvasProps<Map>): JSX.Element {
  const { createMap, Marker, camera, markers, area } = props
  const { t } = useTranslation()
  const areaColor = useColors().action
  const containerRef = useRef<HTMLDivElement>(null)
  const [loadedMap, setLoadedMap] = useState<Map>()
  const onPress = useEffectEvent(props.onPress)
  const onCameraChange = useEffectEvent(props.onCameraChange)
  const onLoadError = useEffectEvent(props.onLoadError)
  const buildOptions = useEffectEvent((container: HTMLElement) => ({
    container,
    center: camera,
    zoom: camera.zoom,
    dragRotate: false,
    maxPitch: 0,
    locale: { 'Map.Title': t('reports.map.title') },
  }))

  useEffect(() => {
    if (!containerRef.current) return
    const map = createMap(buildOptions(containerRef.current))
    let isLoaded = false
    map.touchZoomRotate.disableRotation()
    map.on('load', () => {
      isLoaded = true
      addAreaLayers(map, areaColor)
      setLoadedMap(map)
    })
    // Once the map has loaded, an error is only a missing tile.
    map.on('error', () => {
      if (!isLoaded) onLoadError()
    })
    map.on('moveend', () => onCameraChange({ ...map.getCenter(), zoom: map.getZoom() }))
    map.on('click', ({ lngLat, originalEvent: { target } }) => {
      const isOnButton = target instanceof Element && target.closest('button') !== null
      if (!isOnButton) onPress({ ...lngLat.wrap() })
    })
    return () => {
      setLoadedMap(undefined)
      map.remove()
    }
  }, [createMap, areaColor])

  useEffect(() => {
    loadedMap?.easeTo({ center: camera, zoom: camera.zoom })
  }, [loadedMap, camera])

  useEffect(() => {
    const source = loadedMap?.getSource('area') as GeoJsonSource | undefined
    source?.setData(area ?? NO_FEATURES)
  }, [loadedMap, area])

  return (
    <>
      <div ref={containerRef} aria-busy={!loadedMap} style={{ flex: 1 }} />
      {!loadedMap && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={areaColor}
          style={styles.spinner}
        />
      )}
      {loadedMap &&
        markers.map((marker) => (
          <MarkerPortal key={marker.id} map={loadedMap} Marker={Marker} {...marker} />
        ))}
    </>
  )
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})
