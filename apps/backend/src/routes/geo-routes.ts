import { geoApi } from '@pulang/shared/contracts/geo'
import { assertInMalaysia, findNearestTown, TOWNS } from '../lib/geo/malaysia'
import { defineRoute, type Route } from './route'

export function createGeoRoutes(): Route[] {
  return [
    defineRoute(geoApi.locatePoint, ({ query }) => {
      assertInMalaysia(query)
      const { state, city } = findNearestTown(query)
      return { state, city }
    }),
    defineRoute(geoApi.listTowns, () => TOWNS),
  ]
}
