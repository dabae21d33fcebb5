import { EARTH_RADIUS_KM } from '@pulang/shared/geo/distance'
import { WORLD_SIZE, type MapCamera } from '@/gateways/map'

const MIN_ZOOM = 3
export const MAX_ZOOM = 17
export const AREA_FILL_OPACITY = 0.08
export const AREA_LINE_WIDTH = 1.5

const EQUATOR_KM = 2 * Math.PI * EARTH_RADIUS_KM
const FIT_PADDING = 24

export interface MapSize {
  width: number
  height: number
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom))
}

// Both functions ignore Mercator stretching, which is under 1% across Malaysia.

/** Returns the zoom at which a circle of `radiusKm` fits in `size`. */
export function computeFittingZoom(radiusKm: number, { width, height }: MapSize): number {
  const diameter = Math.max(FIT_PADDING, Math.min(width, height) - 2 * FIT_PADDING)
  return clampZoom(Math.log2((diameter * EQUATOR_KM) / (2 * radiusKm * WORLD_SIZE)))
}

/** Returns west, south, east and north, with half a view of margin so that a drag finds pins. */
export function computePaddedBounds(
  { lat, lng, zoom }: MapCamera,
  { width, height }: MapSize,
): [number, number, number, number] {
  const degreesPerPoint = 360 / (WORLD_SIZE * 2 ** zoom)
  const [lngSpan, latSpan] = [width * degreesPerPoint, height * degreesPerPoint]
  return [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan]
}
