import { placesApi } from '@pulang/shared/contracts/places'
import type { DirectoryService } from '../services/directory-service'
import type { PlaceService } from '../services/place-service'
import { defineRoute, type Route } from './route'

export function createPlaceRoutes(directory: DirectoryService, places: PlaceService): Route[] {
  return [
    defineRoute(placesApi.listPlaces, ({ query }) => directory.listPlaces(query)),
    defineRoute(placesApi.listPlacePins, ({ query }) => directory.listPins(query)),
    defineRoute(placesApi.getPlace, ({ params }) => directory.getPlace(params.id)),
    defineRoute(placesApi.createPlace, ({ body }) => places.createPlace(body)),
    defineRoute(placesApi.updatePlace, ({ params, body }) => places.updatePlace(params.id, body)),
    defineRoute(placesApi.deletePlace, ({ params }) => places.deletePlace(params.id)),
    defineRoute(placesApi.previewHours, ({ query }) =>
      places.previewHours(query.hours, query.state),
    ),
  ]
}
