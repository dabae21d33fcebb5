import type { Town } from '@pulang/shared/contracts/geo'
import { EARTH_RADIUS_KM, projectToMercator, type Point } from '@pulang/shared/geo/distance'
import type { Feature, MultiPolygon, Position } from 'geojson'
import { WORLD_SIZE, type MapCamera, type MapCanvasProps } from '@/gateways/map'

export const MAP_PALETTES = {
  light: {
    outside: '#CFE3EE',
    land: '#DDEBD0',
    town: '#EFE8DB',
    border: '#9DB8A8',
    grid: '#FFFFFF',
  },
  dark: {
    outside: '#0E1A26',
    land: '#18241E',
    town: '#2A2F37',
    border: '#3D5248',
    grid: '#39404A',
  },
}

const GRID_STEP_DEGREES = 0.01
const GRID_BOUNDS = { west: 99.5, south: 0.8, east: 119.5, north: 7.5 }

function listGridValues(start: number, end: number): number[] {
  const length = (end - start) / GRID_STEP_DEGREES
  return Array.from({ length }, (_unused, index) => start + index * GRID_STEP_DEGREES)
}

function buildGridLines({ west, south, east, north }: typeof GRID_BOUNDS): Position[][] {
  return [
    ...listGridValues(west, east).map((lng) => [south, north].map((lat) => [lng, lat])),
    ...listGridValues(south, north).map((lat) => [west, east].map((lng) => [lng, lat])),
  ]
}

/** There are no streets in the data, so a graticule of about 1 km gives close views a scale. */
export const GRID_LINES = buildGridLines(GRID_BOUNDS)
export const MIN_GRID_ZOOM = 10

export interface SizedTown extends Town {
  radiusKm: number
}

export interface BaseMap {
  /** Malaysia with its territorial sea. */
  boundary: Feature<MultiPolygon>
  /** Most populous first. */
  towns: SizedTown[]
}

export interface LocalCanvasProps extends MapCanvasProps {
  readonly baseMap: BaseMap
  /** The camera last passed to `onCameraChange`. */
  readonly currentCamera: MapCamera
  readonly palette: typeof MAP_PALETTES.light
}

export interface Offset {
  x: number
  y: number
}

/** A town's built-up area is not in the data, so it is suggested from its rank by population. */
export function estimateTownSizes(towns: Town[]): SizedTown[] {
  return towns.map((town, rank) => ({ ...town, radiusKm: 1 + 5 / Math.sqrt(rank + 1) }))
}

export function computePointsPerKm(zoom: number): number {
  return (WORLD_SIZE * 2 ** zoom) / (2 * Math.PI * EARTH_RADIUS_KM)
}

/** Returns the screen offset of `point` from the centre of the view. */
export function projectPoint(point: Point, camera: MapCamera): Offset {
  const pointsPerMetre = computePointsPerKm(camera.zoom) / 1000
  const [target, center] = [projectToMercator(point), projectToMercator(camera)]
  return { x: (target.x - center.x) * pointsPerMetre, y: (center.y - target.y) * pointsPerMetre }
}

export function unprojectOffset({ x, y }: Offset, camera: MapCamera): Point {
  const radiansPerPoint = 1 / (computePointsPerKm(camera.zoom) * EARTH_RADIUS_KM)
  const mercatorY = projectToMercator(camera).y / (EARTH_RADIUS_KM * 1000) - y * radiansPerPoint
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: camera.lng + (x * radiansPerPoint * 180) / Math.PI,
  }
}
