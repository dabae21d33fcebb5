import type { Point } from '@pulang/shared/geo/distance'
import Supercluster from 'supercluster'
import type { MapCamera } from '@/gateways/map'
import { computePaddedBounds, MAX_ZOOM, type MapSize } from './map-geometry'
import type { MapPin } from './MapMarkers'

const CLUSTER_RADIUS = 36

type PinIndex = Supercluster<MapPin>

export interface PinCluster extends Point {
  id: string
  pins: MapPin[]
  /** The zoom at which the pins separate; undefined if they never do. */
  expansionZoom?: number
}

export function buildPinIndex(pins: readonly MapPin[]): PinIndex {
  return new Supercluster<MapPin>({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: pin,
    })),
  )
}

/** Returns the clusters in and around the view. A pin on its own is a cluster of one. */
export function listClusters(index: PinIndex, camera: MapCamera, size: MapSize): PinCluster[] {
  const features = index.getClusters(computePaddedBounds(camera, size), camera.zoom)
  return features.map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates
    if (!('cluster_id' in properties)) return { id: properties.id, lat, lng, pins: [properties] }

    const clusterId = properties.cluster_id
    const expansionZoom = index.getClusterExpansionZoom(clusterId)
    return {
      id: `cluster-${clusterId}`,
      lat,
      lng,
      pins: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties),
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : undefined,
    }
  })
}
