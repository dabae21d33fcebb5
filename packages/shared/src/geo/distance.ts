export interface Point {
  lat: number
  lng: number
}

export const EARTH_RADIUS_KM = 6371.0088

const RADIANS_PER_DEGREE = Math.PI / 180
const MAX_MERCATOR_LATITUDE = 85

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Point, to: Point): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE)
  const haversine = Math.min(1, latitudeTerm + cosines * longitudeTerm)
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine))
}

/** Mercator metres. Across Malaysia, planar distance is within 1% of great-circle distance. */
export function projectToMercator({ lat, lng }: Point): { x: number; y: number } {
  const radiusMetres = EARTH_RADIUS_KM * 1000
  const latitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat))
  return {
    x: radiusMetres * lng * RADIANS_PER_DEGREE,
    y: radiusMetres * Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)),
  }
}
