import type { ListingFields } from '@pulang/shared/contracts/listings'
import { toCellCentre } from '@pulang/shared/geo/grid'
import { ApiError } from '../api-error'
import { assertInMalaysia, findNearestTown, findTownOrCapital } from '../geo/malaysia'

type Location = Pick<ListingFields, 'state' | 'city' | 'lat' | 'lng'>

/** Applies `changes`, deriving the town from a new point, or the point from a new town. */
export function resolveLocation(current: Location, changes: Partial<Location>): Location {
  const { lat, lng } = { ...current, ...changes }
  if (typeof changes.lat === 'number' || typeof changes.lng === 'number') {
    if (lat === null || lng === null) {
      throw new ApiError('VALIDATION_FAILED', { fields: { lat: 'Expected both lat and lng' } })
    }
    assertInMalaysia({ lat, lng })
    // The town is public, so it must depend on the grid cell and not on the exact point.
    const town = findNearestTown(toCellCentre({ lat, lng }, 'listing'))
    return { lat, lng, state: changes.state ?? town.state, city: changes.city || town.city }
  }

  const state = changes.state ?? current.state
  const city = changes.city ?? (state === current.state ? current.city : '')
  const keepsPoint = changes.lat !== null && state === current.state && city === current.city
  if (state === null || keepsPoint) {
    return { state, city, lat: current.lat, lng: current.lng }
  }
  const town = findTownOrCapital(state, city)
  return { state, city: city || town.city, lat: town.lat, lng: town.lng }
}
