import { readFileSync } from 'node:fs'
import type { Town } from '@pulang/shared/contracts/geo'
import { computeDistanceKm, type Point } from '@pulang/shared/geo/distance'
import { STATE_CAPITALS, type StateName } from '@pulang/shared/geo/states'
import Papa from 'papaparse'
import whichPolygon from 'which-polygon'
import { resolveContentPath } from '../../paths'
import { ApiError } from '../api-error'

interface TownRow extends Point {
  name: string
  state: StateName
  population: number | null
}

type BoundaryFeature = Parameters<typeof whichPolygon>[0]['features'][number]

const MIN_KM_PER_DEGREE_OF_LATITUDE = 111

function readGeoFile(fileName: string): string {
  return readFileSync(resolveContentPath('geo', fileName), 'utf8')
}

const findPolygon = whichPolygon({
  type: 'FeatureCollection',
  features: [JSON.parse(readGeoFile('malaysia.geojson')) as BoundaryFeature],
})

const townRows = Papa.parse<TownRow>(readGeoFile('towns.csv'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
}).data

export const TOWNS: Town[] = townRows
  .toSorted((first, second) => (second.population ?? 0) - (first.population ?? 0))
  .map(({ name, state, lat, lng }) => ({ city: name, state, lat, lng }))

export function isInMalaysia({ lat, lng }: Point): boolean {
  return Boolean(findPolygon([lng, lat]))
}

export function assertInMalaysia(point: Point): void {
  if (!isInMalaysia(point)) throw new ApiError('OUTSIDE_MALAYSIA')
}

export function findNearestTown(point: Point): Town {
  let nearestTown = TOWNS[0] as Town
  let nearestKm = Infinity
  for (const town of TOWNS) {
    // The latitude alone rules out most towns, without any trigonometry.
    if (Math.abs(town.lat - point.lat) * MIN_KM_PER_DEGREE_OF_LATITUDE > nearestKm) continue
    const distanceKm = computeDistanceKm(point, town)
    if (distanceKm < nearestKm) {
      nearestTown = town
      nearestKm = distanceKm
    }
  }
  return nearestTown
}

const townsByName = new Map(TOWNS.map((town) => [`${town.state}/${town.city.toLowerCase()}`, town]))

export function findTownOrCapital(state: StateName, city: string): Town {
  return townsByName.get(`${state}/${city.toLowerCase()}`) ?? { state, ...STATE_CAPITALS[state] }
}
