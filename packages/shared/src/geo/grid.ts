import type { Point } from './distance'

/** Cell sizes in degrees. Listings are coarser, because animals get dumped at rescuers' homes. */
const CELL_DEGREES = {
  report: 0.0045, // about 500 m
  listing: 0.018, // about 2 km
} as const

/** Returns the centre of the fixed grid cell that contains `point`. */
export function toCellCentre(point: Point, grid: keyof typeof CELL_DEGREES): Point {
  const cellDegrees = CELL_DEGREES[grid]
  const snapCoordinate = (degrees: number): number =>
    Number(((Math.floor(degrees / cellDegrees) + 0.5) * cellDegrees).toFixed(5))
  return { lat: snapCoordinate(point.lat), lng: snapCoordinate(point.lng) }
}
