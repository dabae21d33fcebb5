import type { Point } from '@pulang/shared/geo/distance'
import { circle } from '@turf/circle'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useMemo, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { MapCamera, MapGateway, MapMarker } from '@/gateways/map'
import { spacing } from '@/theme/tokens'
import { IconButton } from '../ui/IconButton'
import { clampZoom, computeFittingZoom, type MapSize } from './map-geometry'
import { ClusterMarker, PinMarker, type MapPin } from './MapMarkers'
import { buildPinIndex, listClusters, type PinCluster } from './pin-clusters'

export interface MapContent {
  /** The map frames `radiusKm` around `center`, and again whenever either changes. */
  readonly center: Point
  readonly radiusKm: number
  readonly showsRadius?: boolean
  readonly pins: readonly MapPin[]
  readonly selectedIds?: readonly string[]
  /** Receives one id, the ids of pins that share a point, or none after a tap on the map itself. */
  readonly onSelect?: (pinIds: string[]) => void
  readonly onPressPoint?: (point: Point) => void
}

interface ClusteredMapProps extends MapContent {
  readonly gateway: MapGateway
  readonly size: MapSize
  readonly onLoadError: () => void
}

export function ClusteredMap(props: ClusteredMapProps): JSX.Element {
  const { gateway, size, center, radiusKm, showsRadius, pins, selectedIds, onSelect } = props
  const { lat, lng } = center
  const { t } = useTranslation()
  const index = useMemo(() => buildPinIndex(pins), [pins])
  const area = useMemo(() => circle([lng, lat], radiusKm), [lat, lng, radiusKm])

  const fittingCamera = { lat, lng, zoom: computeFittingZoom(radiusKm, size) }
  const [framedArea, setFramedArea] = useState(area)
  const [targetCamera, setTargetCamera] = useState<MapCamera>(fittingCamera)
  const [camera, setCamera] = useState<MapCamera>(fittingCamera)
  if (framedArea !== area) {
    setFramedArea(area)
    setTargetCamera(fittingCamera)
  }

  function changeZoom(step: number): void {
    setTargetCamera({ ...camera, zoom: clampZoom(camera.zoom + step) })
  }

  function openCluster({ lat, lng, pins, expansionZoom }: PinCluster): void {
    if (expansionZoom === undefined) onSelect?.(pins.map((pin) => pin.id))
    else setTargetCamera({ lat, lng, zoom: clampZoom(expansionZoom + 0.5) })
  }

  function buildMarker(cluster: PinCluster): MapMarker {
    const [pin] = cluster.pins
    const onPress = (): void => openCluster(cluster)
    const content =
      pin && cluster.pins.length === 1 ? (
        <PinMarker
          pin={pin}
          isSelected={selectedIds?.includes(pin.id) ?? false}
          onPress={onSelect && onPress}
        />
      ) : (
        <ClusterMarker pinCount={cluster.pins.length} onPress={onPress} />
      )
    return { id: cluster.id, lat: cluster.lat, lng: cluster.lng, content }
  }

  function handlePress(point: Point): void {
    onSelect?.([])
    props.onPressPoint?.(point)
  }

  return (
    <>
      <gateway.Canvas
        camera={targetCamera}
        markers={listClusters(index, camera, size).map(buildMarker)}
        area={showsRadius ? area : undefined}
        onCameraChange={setCamera}
        onPress={handlePress}
        onLoadError={props.onLoadError}
      />
      <View style={styles.controls}>
        <IconButton
          contained
          icon={Plus}
          label={t('reports.map.zoomIn')}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          contained
          icon={Minus}
          label={t('reports.map.zoomOut')}
          onPress={() => changeZoom(-1)}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: spacing.xs, right: spacing.xs },
})
