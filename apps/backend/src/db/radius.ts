import { EARTH_RADIUS_KM, type Point } from '@pulang/shared/geo/distance'
import sql, { type Sql } from 'sql-template-tag'

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180
// A degree of longitude is at most 1% shorter than a degree of latitude in Malaysia.
const LONGITUDE_MARGIN = 1.01

/**
 * Whether `(area_lat, area_lng)` is within a great-circle radius of `origin`. The bounding box
 * for `maxRadiusKm` lets an index do the search; `radiusKm` may be a smaller value of the row's own.
 */
export function buildRadiusCondition(
  { lat, lng }: Point,
  maxRadiusKm: number,
  radiusKm: Sql = sql`${maxRadiusKm}::float8`,
): Sql {
  const latSpan = maxRadiusKm / KM_PER_DEGREE
  const lngSpan = latSpan * LONGITUDE_MARGIN
  return sql`
    area_lat BETWEEN ${lat - latSpan} AND ${lat + latSpan}
    AND area_lng BETWEEN ${lng - lngSpan} AND ${lng + lngSpan}
    AND sind((area_lat - ${lat}) / 2) ^ 2
      + cosd(area_lat) * cosd(${lat}) * sind((area_lng - ${lng}) / 2) ^ 2
      <= sin(${radiusKm} / ${2 * EARTH_RADIUS_KM}::float8) ^ 2`
}
