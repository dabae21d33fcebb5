import Mapbox, {
  Camera,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps'
import type { Point } from '@pulang/shared/geo/distance'
import type { Position } from 'geojson'
import { useEffect, useRef, useState, type JSX } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import type { MapCamera, MapCanvasProps } from '@/gateways/map'
import { useColors } from '@/theme/theme'
import { durations } from '@/theme/tokens'
import { AREA_FILL_OPACITY, AREA_LINE_WIDTH } from './map-geometry'

export async function setMapboxToken(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken)
  Mapbox.setTelemetryEnabled(false)
}

function toPoint([lng = 0, lat = 0]: Position): Point {
  return { lat, lng }
}

function toCameraStop(camera: MapCamera): { centerCoordinate: Position; zoomLevel: number } {
  return { centerCoordinate: [camera.lng, camera.lat], zoomLevel: camera.zoom }
}

export function MapboxCanvas(props: MapCanvasProps): JSX.Element {
  const { camera, markers, area, onCameraChange, onPress, onLoadError } = props
  const areaColor = useColors().action
  const styleUrl = useColorScheme() === 'dark' ? StyleURL.Dark : StyleURL.Street
  const animationDuration = useReducedMotion() ? 0 : durations.slow
  const cameraRef = useRef<Camera>(null)
  const [initialStop] = useState(toCameraStop(camera))
  const [isStyleLoaded, setIsStyleLoaded] = useState(false)

  useEffect(() => {
    cameraRef.current?.setCamera({ ...toCameraStop(camera), animationDuration })
  }, [camera, animationDuration])

  return (
    <MapView
      style={styles.map}
      styleURL={styleUrl}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // On Android, a surface view cannot be clipped, and a parent scroll view takes vertical drags.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onPress={({ geometry }) => onPress(toPoint(geometry.coordinates))}
      onMapIdle={({ properties: { center, zoom } }) => onCameraChange({ ...toPoint(center), zoom })}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      // Once the style has loaded, an error is only a missing tile.
      onMapLoadingError={isStyleLoaded ? undefined : onLoadError}
    >
      <Camera ref={cameraRef} defaultSettings={initialStop} />
      {area && (
        <ShapeSource id="area" shape={area}>
          <FillLayer
            id="area-fill"
            style={{ fillColor: areaColor, fillOpacity: AREA_FILL_OPACITY }}
          />
          <LineLayer id="area-line" style={{ lineColor: areaColor, lineWidth: AREA_LINE_WIDTH }} />
        </ShapeSource>
      )}
      {markers.map(({ id, lat, lng, content }) => (
        <MarkerView key={id} coordinate={[lng, lat]} allowOverlap>
          {content}
        </MarkerView>
      ))}
    </MapView>
  )
}

const styles = StyleSheet.create({
  map: { flex: 1 },
})
