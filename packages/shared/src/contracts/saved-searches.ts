import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { idParamsSchema, idSchema } from './fields'
import { listingFiltersSchema, type ListingFilters } from './listings'

export const MAX_SAVED_SEARCH_COUNT = 10

/** Counting stops here, so a broad search costs no more than a narrow one. */
export const MAX_NEW_MATCH_COUNT = 100

export function isSameSearch(first: ListingFilters, second: ListingFilters): boolean {
  return listingFiltersSchema.keyof().options.every((name) => first[name] === second[name])
}

const savedSearchSchema = z.object({
  id: idSchema,
  filters: listingFiltersSchema,
  newCount: z.int().max(MAX_NEW_MATCH_COUNT).describe('Matches published since it was last opened'),
})
export type SavedSearch = z.output<typeof savedSearchSchema>

export const savedSearchesApi = {
  listSavedSearches: defineEndpoint({
    method: 'get',
    path: '/me/saved-searches',
    summary: 'List saved searches, newest first',
    access: 'member',
    data: z.array(savedSearchSchema),
  }),
  createSavedSearch: defineEndpoint({
    method: 'post',
    path: '/me/saved-searches',
    summary: 'Save Browse filters; saving the same filters again returns the first search',
    access: 'member',
    body: z.object({ id: idSchema.optional(), filters: listingFiltersSchema }),
    data: savedSearchSchema,
    status: 201,
  }),
  markSavedSearchViewed: defineEndpoint({
    method: 'post',
    path: '/me/saved-searches/:id/view',
    summary: 'Reset the count of new matches',
    access: 'member',
    params: idParamsSchema,
  }),
  deleteSavedSearch: defineEndpoint({
    method: 'delete',
    path: '/me/saved-searches/:id',
    summary: 'Delete a saved search',
    access: 'member',
    params: idParamsSchema,
  }),
}
