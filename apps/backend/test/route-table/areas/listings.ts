import { ApiClient } from '@pulang/dev-backend/api-client'
import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { listersApi } from '@pulang/shared/contracts/listers'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { savedSearchesApi } from '@pulang/shared/contracts/saved-searches'
import { createDraft, publishListing } from '../../builders/listings'
import { PETALING_JAYA } from '../../builders/points'
import { defineIsolatedRow, defineRow, toIdRequest } from '../row'

function createSavedSearch(owner: ApiClient) {
  return owner.call(savedSearchesApi.createSavedSearch, { body: { filters: { species: 'cat' } } })
}

// Statuses: visitor, stranger, owner, moderator, admin.
export const LISTING_ROWS = [
  defineRow(listingsApi.browseListings, [200, 200, 200, 200, 200]),
  defineRow(listingsApi.browseListings, [200, 200, 200, 200, 200], () => ({
    query: { sort: 'nearest', ...PETALING_JAYA },
  })),
  defineRow(listingsApi.listJustAdopted, [200, 200, 200, 200, 200]),
  defineRow(listingsApi.getListing, [200, 200, 200, 200, 200], ({ listing }) =>
    toIdRequest(listing),
  ),
  defineRow(listingsApi.getListing, [404, 404, 200, 404, 404], ({ draft }) => toIdRequest(draft)),
  defineRow('GET /share/pets/:id', [200, 200, 200, 200, 200], ({ listing }) =>
    toIdRequest(listing),
  ),
  defineRow('GET /share/pets/:id', [404, 404, 404, 404, 404], ({ draft }) => toIdRequest(draft)),
  defineRow(listingsApi.createListing, [401, 201, 201, 201, 201], () => ({
    body: { name: 'Milo', ...PETALING_JAYA },
  })),
  defineRow(listingsApi.updateListing, [401, 403, 200, 403, 403], ({ listing }) =>
    toIdRequest(listing, { name: 'Oyen' }),
  ),
  defineRow(listingsApi.changeListingStatus, [401, 403, 200, 403, 403], ({ listing }) =>
    toIdRequest(listing, { status: 'available' }),
  ),
  defineRow(listingsApi.changeListingStatus, [401, 404, 200, 404, 404], async ({ owner }) =>
    toIdRequest(await createDraft(owner), { status: 'available' }),
  ),
  defineRow(listingsApi.deleteListing, [401, 403, 200, 403, 403], async ({ owner }) =>
    toIdRequest(await publishListing(owner)),
  ),
  defineRow(listingsApi.listEnquirers, [401, 403, 200, 403, 403], ({ listing }) =>
    toIdRequest(listing),
  ),

  defineRow(listingsApi.listOwnListings, [401, 200, 200, 200, 200]),
  defineRow(listingsApi.countOwnListings, [401, 200, 200, 200, 200]),
  defineRow(listingsApi.changeListingStatuses, [401, 200, 200, 200, 200], ({ listing }) => ({
    body: { status: 'available', selection: { ids: [listing.id] } },
  })),
  defineRow(listingsApi.confirmAvailability, [401, 200, 200, 200, 200], () => ({
    body: { selection: { filters: {}, excludedIds: [] } },
  })),

  defineRow(listersApi.getLister, [200, 200, 200, 200, 200], ({ owner }) => toIdRequest(owner)),
  defineRow(listersApi.listListerListings, [200, 200, 200, 200, 200], ({ owner }) =>
    toIdRequest(owner),
  ),
  defineRow('GET /share/listers/:id', [200, 200, 200, 200, 200], ({ owner }) => ({
    ...toIdRequest(owner),
    query: { limit: 20 },
  })),

  defineRow(favouritesApi.listFavourites, [401, 200, 200, 200, 200]),
  defineRow(favouritesApi.listFavouriteIds, [401, 200, 200, 200, 200]),
  defineRow(favouritesApi.addFavourite, [401, 201, 201, 201, 201], ({ listing }) => ({
    body: { listingId: listing.id },
  })),
  defineRow(favouritesApi.addFavourite, [401, 404, 404, 404, 404], ({ draft }) => ({
    body: { listingId: draft.id },
  })),
  defineRow(favouritesApi.removeFavourite, [401, 200, 200, 200, 200], ({ listing }) => ({
    params: { listingId: listing.id },
  })),

  defineRow(savedSearchesApi.listSavedSearches, [401, 200, 200, 200, 200]),
  defineIsolatedRow(savedSearchesApi.createSavedSearch, [401, 201, 201, 201, 201], () => ({
    body: { filters: { species: 'dog' } },
  })),
  // These two match only the caller's own searches, so another user's id succeeds with no effect.
  defineRow(savedSearchesApi.markSavedSearchViewed, [401, 200, 200, 200, 200], async ({ owner }) =>
    toIdRequest(await createSavedSearch(owner)),
  ),
  defineRow(savedSearchesApi.deleteSavedSearch, [401, 200, 200, 200, 200], async ({ owner }) =>
    toIdRequest(await createSavedSearch(owner)),
  ),
]
