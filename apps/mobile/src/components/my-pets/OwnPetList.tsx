import type { OwnListingCard, OwnListingFilters } from '@pulang/shared/contracts/listings'
import { useNavigation } from '@react-navigation/native'
import { useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useListingPrefetch } from '@/hooks/api/use-listing-prefetch'
import { useOwnListings } from '@/hooks/api/use-own-listings'
import type { ListingSelector } from '@/hooks/use-listing-selection'
import type { EmptyStateProps } from '../ui/EmptyState'
import { QueryList } from '../ui/QueryList'
import { Section } from '../ui/Section'
import { ListingActionSheet } from './ListingActionSheet'
import { OwnPetRow } from './OwnPetRow'

/** Returns the id of the first listing of each status. The server sorts by status. */
function findGroupStartIds(listings: OwnListingCard[]): Set<string> {
  const groupStarts = listings.filter(({ status }, index) => status !== listings[index - 1]?.status)
  return new Set(groupStarts.map((listing) => listing.id))
}

interface OwnPetListProps {
  readonly filters: OwnListingFilters
  readonly selector: ListingSelector
  readonly header: ReactNode
  readonly empty: EmptyStateProps
}

export function OwnPetList({ filters, selector, header, empty }: OwnPetListProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useOwnListings(filters)
  useListingPrefetch(query.data)
  // The listing outlives the open sheet, because its actions run after the sheet has closed.
  const [menu, setMenu] = useState<{ listing: OwnListingCard; isOpen: boolean }>()
  const groupStartIds = findGroupStartIds(query.data ?? [])

  function renderListing(listing: OwnListingCard): JSX.Element {
    const { id, status } = listing
    const row = (
      <OwnPetRow
        listing={listing}
        isSelected={selector.isActive ? selector.isSelected(id) : undefined}
        onOpen={() => navigation.navigate(status === 'draft' ? 'PetEditor' : 'PetDetail', { id })}
        onToggle={() => selector.toggleListing(id)}
        onManage={() => setMenu({ listing, isOpen: true })}
      />
    )
    if (filters.status || !groupStartIds.has(id)) return row
    return <Section title={t(`myPets.groups.${status}`)}>{row}</Section>
  }

  return (
    <>
      <QueryList
        query={query}
        renderItem={renderListing}
        scrollResetKey={JSON.stringify(filters)}
        header={header}
        empty={empty}
      />
      {menu && (
        <ListingActionSheet
          visible={menu.isOpen}
          listing={menu.listing}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  )
}
