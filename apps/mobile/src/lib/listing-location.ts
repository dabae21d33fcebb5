import type { Town } from '@pulang/shared/contracts/geo'
import type { ListingFields } from '@pulang/shared/contracts/listings'
import { computeDistanceKm, type Point } from '@pulang/shared/geo/distance'
import { toCellCentre } from '@pulang/shared/geo/grid'
import type { StateName } from '@pulang/shared/geo/states'

const NEARBY_TOWN_KM = 25
const MAX_SUGGESTION_COUNT = 4

export type ListingLocation = Pick<ListingFields, 'state' | 'city' | 'lat' | 'lng'>

function isNearTown({ lat, lng }: ListingLocation, town: Town): boolean {
  return lat !== null && lng !== null && computeDistanceKm({ lat, lng }, town) <= NEARBY_TOWN_KM
}

/** Names a GPS fix without the network. The town is public, so it depends on the grid cell only. */
export function applyPoint(
  location: ListingLocation,
  point: Point,
  towns: readonly Town[],
): ListingLocation {
  const cell = toCellCentre(point, 'listing')
  const [nearest] = towns
    .map((town) => ({ ...town, distanceKm: computeDistanceKm(cell, town) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
  return { ...point, state: nearest?.state ?? location.state, city: nearest?.city ?? '' }
}

/** Near a border this corrects the state of the same point; elsewhere it starts a new location. */
export function applyState(
  location: ListingLocation,
  state: StateName | null,
  towns: readonly Town[],
): ListingLocation {
  const isSameLocation =
    state === location.state ||
    towns.some((town) => town.state === state && isNearTown(location, town))
  return isSameLocation ? { ...location, state } : { state, city: '', lat: null, lng: null }
}

/** Any name is allowed. The point moves only if the name is that of a distant town in the state. */
export function applyCity(
  location: ListingLocation,
  city: string,
  towns: readonly Town[],
): ListingLocation {
  const name = city.trim().toLowerCase()
  const town = towns.find(
    (town) => town.state === location.state && town.city.toLowerCase() === name,
  )
  return { ...(town && !isNearTown(location, town) ? town : location), city }
}

/** Towns whose name contains the typed text, those of the chosen state first. */
export function suggestTowns({ city, state }: ListingLocation, towns: readonly Town[]): Town[] {
  const text = city.trim().toLowerCase()
  if (text === '') return []
  return towns
    .filter((town) => town.city.toLowerCase().includes(text))
    .sort((first, second) => Number(second.state === state) - Number(first.state === state))
    .slice(0, MAX_SUGGESTION_COUNT)
}
