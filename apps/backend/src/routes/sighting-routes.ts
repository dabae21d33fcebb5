import { sightingsApi } from '@pulang/shared/contracts/sightings'
import type { SightingService } from '../services/sighting-service'
import { defineRoute, type Route } from './route'

export function createSightingRoutes(sightings: SightingService): Route[] {
  return [
    defineRoute(sightingsApi.createSighting, ({ actor, params, body }) =>
      sightings.createSighting(actor, params.id, body),
    ),
    defineRoute(sightingsApi.listSightings, ({ actor, params, query }) =>
      sightings.listSightings(actor, params.id, query),
    ),
    defineRoute(sightingsApi.deleteSighting, ({ actor, params }) =>
      sightings.deleteSighting(actor, params.id, params.sightingId),
    ),
    defineRoute(sightingsApi.updateSightingSettings, ({ actor, params, body }) =>
      sightings.setAnonymousSightings(actor, params.id, body.allowsAnonymousSightings),
    ),
  ]
}
