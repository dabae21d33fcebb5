import type { ListingSelection, OwnListingFilters } from '@pulang/shared/contracts/listings'
import { useState } from 'react'

/** With `includesAll`, `toggledIds` are the exclusions, so unloaded pages can be selected too. */
interface SelectionState {
  includesAll: boolean
  toggledIds: readonly string[]
}

const EMPTY_SELECTION: SelectionState = { includesAll: false, toggledIds: [] }

export interface ListingSelector {
  isActive: boolean
  selectedCount: number
  isEverythingSelected: boolean
  selection: ListingSelection
  isSelected: (listingId: string) => boolean
  toggleListing: (listingId: string) => void
  selectAll: () => void
  selectNone: () => void
  endSelection: () => void
}

/** `totalCount` is the number of listings that match `filters`. New filters clear the selection. */
export function useListingSelection(
  filters: OwnListingFilters,
  totalCount: number,
): ListingSelector {
  const [state, setState] = useState<SelectionState | null>(null)
  const [selectedFilters, setSelectedFilters] = useState(filters)
  if (selectedFilters.status !== filters.status || selectedFilters.q !== filters.q) {
    setSelectedFilters(filters)
    if (state) setState(EMPTY_SELECTION)
  }

  const { includesAll, toggledIds } = state ?? EMPTY_SELECTION
  const selectedCount = includesAll
    ? Math.max(0, totalCount - toggledIds.length)
    : toggledIds.length

  function toggleListing(listingId: string): void {
    const otherIds = toggledIds.filter((id) => id !== listingId)
    const wasToggled = otherIds.length < toggledIds.length
    setState({ includesAll, toggledIds: wasToggled ? otherIds : [...otherIds, listingId] })
  }

  return {
    isActive: state !== null,
    selectedCount,
    isEverythingSelected: selectedCount > 0 && selectedCount >= totalCount,
    selection: includesAll ? { filters, excludedIds: [...toggledIds] } : { ids: [...toggledIds] },
    isSelected: (listingId) => toggledIds.includes(listingId) !== includesAll,
    toggleListing,
    selectAll: () => setState({ includesAll: true, toggledIds: [] }),
    selectNone: () => setState(EMPTY_SELECTION),
    endSelection: () => setState(null),
  }
}
