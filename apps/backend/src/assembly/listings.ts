import { createListingPage } from '../pages/listing-page'
import { createFavouriteRoutes } from '../routes/favourite-routes'
import { createListingRoutes } from '../routes/listing-routes'
import { CatalogueService } from '../services/catalogue-service'
import { FavouriteService } from '../services/favourite-service'
import { ListingService } from '../services/listing-service'
import type { Core, Feature } from './feature'

export function assembleListings({ context, photos }: Core): Feature {
  const catalogue = new CatalogueService(context)
  return {
    routes: [
      ...createListingRoutes(catalogue, new ListingService(context, photos)),
      ...createFavouriteRoutes(new FavouriteService(context)),
    ],
    routers: [createListingPage(context.settings.PUBLIC_URL, catalogue)],
  }
}
