import type {
  ListingSelection,
  OwnListingCard,
  OwnListingCounts,
  OwnListingFilters,
} from '@pulang/shared/contracts/listings'
import {
  canChangeInBulk,
  LISTING_STATUSES,
  type LifecycleStatus,
  type ListingStatus,
} from '@pulang/shared/rules/listing-lifecycle'
import { useState } from 'react'

/** With `includesAll`, `toggledListings` are the exclusions, so unloaded pages can be selected too. */
interface SelectionState {
  includesAll: boolean
  toggledListings: readonly OwnListingCard[]
}

const EMPTY_SELECTION: SelectionState = { includesAll: false, toggledListings: [] }

export interface ListingSelector {
  isActive: boolean
  selectedCount: number
  isEverythingSelected: boolean
  selection: ListingSelection
  isSelected: (listingId: string) => boolean
  /** Counts the selected listings that a bulk change to `status` applies to. */
  countChangeable: (status: LifecycleStatus) => number
  toggleListing: (listing: OwnListingCard) => void
  selectAll: () => void
  selectNone: () => void
  endSelection: () => void
}

/** Counts the listings that match `filters` and have one of `statuses`. */
function countMatches(
  counts: OwnListingCounts,
  { status: group }: OwnListingFilters,
  statuses: readonly ListingStatus[],
): number {
  if (!group) return statuses.reduce((total, status) => total + (counts[status] ?? 0), 0)
  return statuses.includes(group === 'quiet' ? 'available' : group) ? (counts[group] ?? 0) : 0
}

/** `counts` are those of the listings that match `filters.q`. New filters clear the selection. */
export function useListingSelection(
  filters: OwnListingFilters,
  counts: OwnListingCounts,
): ListingSelector {
  const [state, setState] = useState<SelectionState | null>(null)
  const [selectedFilters, setSelectedFilters] = useState(filters)
  if (selectedFilters.status !== filters.status || selectedFilters.q !== filters.q) {
    setSelectedFilters(filters)
    if (state) setState(EMPTY_SELECTION)
  }

  const { includesAll, toggledListings } = state ?? EMPTY_SELECTION
  const toggledIds = toggledListings.map(({ id }) => id)

  function countSelected(statuses: readonly ListingStatus[]): number {
    const toggledCount = toggledListings.filter(({ status }) => statuses.includes(status)).length
    if (!includesAll) return toggledCount
    return Math.max(0, countMatches(counts, filters, statuses) - toggledCount)
  }

  function toggleListing(listing: OwnListingCard): void {
    const otherListings = toggledListings.filter(({ id }) => id !== listing.id)
    const wasToggled = otherListings.length < toggledListings.length
    setState({
      includesAll,
      toggledListings: wasToggled ? otherListings : [...otherListings, listing],
    })
  }

  const selectedCount = countSelected(LISTING_STATUSES)
  const totalCount = countMatches(counts, filters, LISTING_STATUSES)
  return {
    isActive: state !== null,
    selectedCount,
    isEverythingSelected: selectedCount > 0 && selectedCount >= totalCount,
    selection: includesAll ? { filters, excludedIds: toggledIds } : { ids: toggledIds },
    isSelected: (listingId) => toggledIds.includes(listingId) !== includesAll,
    countChangeable: (status) =>
      countSelected(LISTING_STATUSES.filter((from) => canChangeInBulk(from, status))),
    toggleListing,
    selectAll: () => setState({ includesAll: true, toggledListings: [] }),
    selectNone: () => setState(EMPTY_SELECTION),
    endSelection: () => setState(null),
  }
}
