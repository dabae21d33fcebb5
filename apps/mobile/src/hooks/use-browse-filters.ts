import { listingFiltersSchema, type ListingFilters } from '@pulang/shared/contracts/listings'
import { useState } from 'react'

interface BrowseFilters {
  filters: ListingFilters
  changeFilters: (changes: ListingFilters) => void
  clearFilters: () => void
}

// Route parameters can come from a link, so they are validated like any other input.
function parseFilters(routeParams: object | undefined): ListingFilters {
  return listingFiltersSchema.safeParse(routeParams).data ?? {}
}

/** The filters start from the route parameters, and start over when the screen receives new ones. */
export function useBrowseFilters(routeParams: object | undefined): BrowseFilters {
  const [edit, setEdit] = useState<{ routeParams: object | undefined; filters: ListingFilters }>()
  const filters =
    edit && edit.routeParams === routeParams ? edit.filters : parseFilters(routeParams)
  return {
    filters,
    changeFilters: (changes) => setEdit({ routeParams, filters: { ...filters, ...changes } }),
    clearFilters: () => setEdit({ routeParams, filters: {} }),
  }
}
