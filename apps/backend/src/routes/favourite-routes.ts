import { favouritesApi } from '@pulang/shared/contracts/favourites'
import type { FavouriteService } from '../services/favourite-service'
import { defineRoute, type Route } from './route'

export function createFavouriteRoutes(favourites: FavouriteService): Route[] {
  return [
    defineRoute(favouritesApi.listFavourites, ({ actor, query }) =>
      favourites.listFavourites(actor, query),
    ),
    defineRoute(favouritesApi.listFavouriteIds, ({ actor }) => favourites.listFavouriteIds(actor)),
    defineRoute(favouritesApi.addFavourite, ({ actor, body }) =>
      favourites.addFavourite(actor, body.listingId),
    ),
    defineRoute(favouritesApi.removeFavourite, ({ actor, params }) =>
      favourites.removeFavourite(actor, params.listingId),
    ),
  ]
}
