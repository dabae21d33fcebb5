import type { Position } from 'geojson'
import { useEffect, useEffectEvent, useMemo, useRef, useState, type JSX } from 'react'
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { AREA_FILL_OPACITY, AREA_LINE_WIDTH, type MapSize } from '@/components/map/map-geometry'
import type { MapCamera } from '@/gateways/map'
import { useColors } from '@/theme/theme'
import {
  computePointsPerKm,
  GRID_LINES,
  MIN_GRID_ZOOM,
  projectPoint,
  unprojectOffset,
  type LocalCanvasProps,
  type Offset,
} from './base-map'

const MAX_TAP_DISTANCE = 8
const MARKER_SLOT_SIZE = 160

// Vertices outside the view collapse onto a frame around it, which keeps the path short.
function buildPath(rings: Position[][], camera: MapCamera, { width, height }: MapSize): string {
  const clamp = (value: number, limit: number): number =>
    Math.round(Math.max(-limit, Math.min(limit, value)))
  const subpaths = rings.map((ring) => {
    const vertices = ring.map(([lng = 0, lat = 0]) => {
      const { x, y } = projectPoint({ lat, lng }, camera)
      return `${clamp(x, width)} ${clamp(y, height)}`
    })
    return `M${vertices.filter((vertex, index) => vertex !== vertices[index - 1]).join('L')}Z`
  })
  return [...new Set(subpaths)].join('')
}

function BaseLayers(props: LocalCanvasProps & { readonly size: MapSize }): JSX.Element {
  const { baseMap, palette, area, camera, size } = props
  const { width, height } = size
  const landPath = useMemo(
    () => buildPath(baseMap.boundary.geometry.coordinates.flat(), camera, size),
    [baseMap, camera, size],
  )
  const townDiscs = baseMap.towns
    .map((town) => ({
      ...projectPoint(town, camera),
      radius: town.radiusKm * computePointsPerKm(camera.zoom),
    }))
    .filter(({ x, y, radius }) => radius > 1 && Math.hypot(x, y) < radius + height)

  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Path d={landPath} fill={palette.land} fillRule="evenodd" stroke={palette.border} />
      {townDiscs.map(({ x, y, radius }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={palette.town} />
      ))}
      {camera.zoom >= MIN_GRID_ZOOM && (
        <Path d={buildPath(GRID_LINES, camera, size)} stroke={palette.grid} />
      )}
      {area && <AreaPath path={buildPath(area.geometry.coordinates, camera, size)} />}
    </Svg>
  )
}

function AreaPath({ path }: { readonly path: string }): JSX.Element {
  const color = useColors().action
  return (
    <Path
      d={path}
      fill={color}
      fillOpacity={AREA_FILL_OPACITY}
      stroke={color}
      strokeWidth={AREA_LINE_WIDTH}
    />
  )
}

/** Draws with react-native-svg, since Expo Go has no map module. Drag pans; the buttons zoom. */
export function LocalCanvas(props: LocalCanvasProps): JSX.Element {
  const { camera: targetCamera, currentCamera: camera, markers, palette } = props
  const [size, setSize] = useState<MapSize>({ width: 1, height: 1 })
  const [dragOffset] = useState(() => new Animated.ValueXY())
  const touchStart = useRef<Offset>({ x: 0, y: 0 })
  const onCameraChange = useEffectEvent(props.onCameraChange)

  useEffect(() => onCameraChange(targetCamera), [targetCamera])
  useEffect(() => dragOffset.setValue({ x: 0, y: 0 }), [dragOffset, camera])

  function measureDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Offset {
    return { x: pageX - touchStart.current.x, y: pageY - touchStart.current.y }
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): boolean {
    touchStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY }
    // Keeps a parent scroll view from taking over the drag.
    return true
  }

  function handleRelease(event: GestureResponderEvent): void {
    const { x, y } = measureDrag(event)
    if (Math.hypot(x, y) > MAX_TAP_DISTANCE) {
      return props.onCameraChange({ ...camera, ...unprojectOffset({ x: -x, y: -y }, camera) })
    }
    const { locationX, locationY } = event.nativeEvent
    const tapOffset = { x: locationX - size.width / 2, y: locationY - size.height / 2 }
    props.onPress(unprojectOffset(tapOffset, camera))
  }

  return (
    <View
      style={[styles.fill, { backgroundColor: palette.outside }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => dragOffset.setValue(measureDrag(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => dragOffset.setValue({ x: 0, y: 0 })}
    >
      <Animated.View style={[styles.layers, { transform: dragOffset.getTranslateTransform() }]}>
        <View style={styles.base}>
          <BaseLayers {...props} camera={camera} size={size} />
        </View>
        {markers.map((marker) => {
          const { x, y } = projectPoint(marker, camera)
          const position = { left: size.width / 2 + x, top: size.height / 2 + y }
          return (
            <View key={marker.id} style={[styles.markerSlot, position]}>
              {marker.content}
            </View>
          )
        })}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layers: { flex: 1, pointerEvents: 'box-none' },
  base: { pointerEvents: 'none' },
  markerSlot: {
    position: 'absolute',
    width: MARKER_SLOT_SIZE,
    height: MARKER_SLOT_SIZE,
    margin: -MARKER_SLOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
})
