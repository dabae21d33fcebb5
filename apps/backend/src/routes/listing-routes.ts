import { listingsApi } from '@pulang/shared/contracts/listings'
import type { AdoptionService } from '../services/adoption-service'
import type { CatalogueService } from '../services/catalogue-service'
import type { ListingService } from '../services/listing-service'
import { defineRoute, type Route } from './route'

export function createListingRoutes(
  catalogue: CatalogueService,
  listings: ListingService,
  adoptions: AdoptionService,
): Route[] {
  return [
    defineRoute(listingsApi.browseListings, ({ query }) => catalogue.browseListings(query)),
    defineRoute(listingsApi.listJustAdopted, () => catalogue.listJustAdopted()),
    defineRoute(listingsApi.getListing, ({ actor, params }) =>
      catalogue.getListing(actor, params.id),
    ),
    defineRoute(listingsApi.createListing, ({ actor, body }) =>
      listings.createListing(actor, body),
    ),
    defineRoute(listingsApi.updateListing, ({ actor, params, body }) =>
      listings.updateListing(actor, params.id, body),
    ),
    defineRoute(listingsApi.changeListingStatus, ({ actor, params, body }) =>
      listings.changeStatus(actor, params.id, body),
    ),
    defineRoute(listingsApi.deleteListing, ({ actor, params }) =>
      listings.deleteListing(actor, params.id),
    ),
    defineRoute(listingsApi.listEnquirers, ({ actor, params, query }) =>
      adoptions.listEnquirers(actor, params.id, query),
    ),
  ]
}
