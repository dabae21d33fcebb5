import { geoApi, type Town } from '@pulang/shared/contracts/geo'
import { useEffect, useEffectEvent, useState, type JSX } from 'react'
import { StyleSheet, useColorScheme, useWindowDimensions, type ScaledSize } from 'react-native'
import { Text } from '@/components/ui/Text'
import type { MapCamera, MapCanvasProps, MapMarker } from '@/gateways/map'
import { callApi, sendRequest } from '@/services/api-client'
import { spacing } from '@/theme/tokens'
import { estimateTownSizes, MAP_PALETTES, projectPoint, type BaseMap } from './base-map'
import { LocalCanvas } from './LocalCanvas'

const LABEL_SPACING = { x: 96, y: 30 }

async function fetchBaseMap(): Promise<BaseMap> {
  const [boundary, towns] = await Promise.all([
    sendRequest<BaseMap['boundary']>({ url: '/dev/map/malaysia.geojson' }),
    callApi(geoApi.listTowns, {}),
  ])
  return { boundary, towns: estimateTownSizes(towns) }
}

/** Labels the largest towns in view whose names would cover neither a pin nor each other. */
function buildTownLabels(
  towns: Town[],
  pins: readonly MapMarker[],
  camera: MapCamera,
  { width, height }: ScaledSize,
): MapMarker[] {
  const occupiedOffsets = pins.map((pin) => projectPoint(pin, camera))
  return towns.flatMap(({ city, lat, lng }) => {
    const { x, y } = projectPoint({ lat, lng }, camera)
    if (Math.abs(x) > width / 2 || Math.abs(y) > height / 2) return []
    const isCovered = occupiedOffsets.some(
      (other) => Math.abs(other.x - x) < LABEL_SPACING.x && Math.abs(other.y - y) < LABEL_SPACING.y,
    )
    if (isCovered) return []

    occupiedOffsets.push({ x, y })
    const content = (
      <Text aria-hidden variant="caption" selectable={false} style={styles.label}>
        {city}
      </Text>
    )
    return { id: `${city} ${lat}`, lat, lng, content }
  })
}

export function LocalMap(props: MapCanvasProps): JSX.Element | null {
  const palette = MAP_PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light']
  const windowSize = useWindowDimensions()
  const [baseMap, setBaseMap] = useState<BaseMap>()
  const [camera, setCamera] = useState(props.camera)
  const onLoadError = useEffectEvent(props.onLoadError)

  useEffect(() => {
    fetchBaseMap().then(setBaseMap, () => onLoadError())
  }, [])

  function handleCameraChange(nextCamera: MapCamera): void {
    setCamera(nextCamera)
    props.onCameraChange(nextCamera)
  }

  if (!baseMap) return null
  const townLabels = buildTownLabels(baseMap.towns, props.markers, camera, windowSize)
  return (
    <>
      <LocalCanvas
        {...props}
        baseMap={baseMap}
        palette={palette}
        currentCamera={camera}
        markers={[...townLabels, ...props.markers]}
        onCameraChange={handleCameraChange}
      />
      <Text variant="tab" style={styles.credit}>
        © OpenStreetMap, GeoNames
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  label: { opacity: 0.8, pointerEvents: 'none' },
  credit: { position: 'absolute', right: spacing.sm, bottom: 2, fontWeight: '400', opacity: 0.8 },
})
