import { savedSearchesApi } from '@pulang/shared/contracts/saved-searches'
import type { SavedSearchService } from '../services/saved-search-service'
import { defineRoute, type Route } from './route'

export function createSavedSearchRoutes(searches: SavedSearchService): Route[] {
  return [
    defineRoute(savedSearchesApi.listSavedSearches, ({ actor }) => searches.listSearches(actor)),
    defineRoute(savedSearchesApi.createSavedSearch, ({ actor, body }) =>
      searches.createSearch(actor, body),
    ),
    defineRoute(savedSearchesApi.markSavedSearchViewed, ({ actor, params }) =>
      searches.markViewed(actor, params.id),
    ),
    defineRoute(savedSearchesApi.deleteSavedSearch, ({ actor, params }) =>
      searches.deleteSearch(actor, params.id),
    ),
  ]
}
