import { listingsApi } from '@pulang/shared/contracts/listings'
import type { AvailabilityService } from '../services/availability-service'
import type { OwnListingService } from '../services/own-listing-service'
import { defineRoute, type Route } from './route'

export function createOwnListingRoutes(
  ownListings: OwnListingService,
  availability: AvailabilityService,
): Route[] {
  return [
    defineRoute(listingsApi.listOwnListings, ({ actor, query }) =>
      ownListings.listListings(actor, query),
    ),
    defineRoute(listingsApi.countOwnListings, ({ actor, query }) =>
      ownListings.countListings(actor, query),
    ),
    defineRoute(listingsApi.changeListingStatuses, ({ actor, body }) =>
      ownListings.changeStatuses(actor, body),
    ),
    defineRoute(listingsApi.confirmAvailability, ({ actor, body }) =>
      availability.confirmAvailability(actor, body.selection),
    ),
  ]
}
