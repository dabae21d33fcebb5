import { defineScheduledJob } from '../jobs/job'
import { createListerPage } from '../pages/lister-page'
import { createListingPage } from '../pages/listing-page'
import { createFavouriteRoutes } from '../routes/favourite-routes'
import { createListerRoutes } from '../routes/lister-routes'
import { createListingRoutes } from '../routes/listing-routes'
import { createOwnListingRoutes } from '../routes/own-listing-routes'
import { createSavedSearchRoutes } from '../routes/saved-search-routes'
import { AdoptionService } from '../services/adoption-service'
import { AvailabilityService } from '../services/availability-service'
import { CatalogueService } from '../services/catalogue-service'
import { FavouriteService } from '../services/favourite-service'
import { ListerService } from '../services/lister-service'
import { ListingService } from '../services/listing-service'
import { OwnListingService } from '../services/own-listing-service'
import { SavedSearchService } from '../services/saved-search-service'
import { SearchDigestService } from '../services/search-digest-service'
import type { Core, Feature } from './feature'

// 10:00 and 18:00 in Malaysia.
const REMINDER_SCHEDULE = '0 2 * * *'
const DIGEST_SCHEDULE = '0 10 * * *'

export function assembleListings({ context, photos, notifications }: Core): Feature {
  const { PUBLIC_URL } = context.settings
  const catalogue = new CatalogueService(context)
  const adoptions = new AdoptionService(context, notifications)
  const listers = new ListerService(context)
  const availability = new AvailabilityService(context, notifications)
  const digests = new SearchDigestService(context, notifications)
  return {
    routes: [
      ...createListingRoutes(catalogue, new ListingService(context, photos, adoptions), adoptions),
      ...createOwnListingRoutes(new OwnListingService(context), availability),
      ...createFavouriteRoutes(new FavouriteService(context)),
      ...createListerRoutes(listers),
      ...createSavedSearchRoutes(new SavedSearchService(context)),
    ],
    routers: [createListingPage(PUBLIC_URL, catalogue), createListerPage(PUBLIC_URL, listers)],
    jobs: [
      defineScheduledJob('send_availability_reminders', REMINDER_SCHEDULE, () =>
        availability.sendReminders(),
      ),
      defineScheduledJob('send_search_digests', DIGEST_SCHEDULE, () => digests.sendDigests()),
    ],
  }
}
