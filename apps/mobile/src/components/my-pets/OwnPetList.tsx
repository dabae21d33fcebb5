import type { OwnListingCard, OwnListingFilters } from '@pulang/shared/contracts/listings'
import { useNavigation } from '@react-navigation/native'
import { useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useListingPrefetch } from '@/hooks/api/use-listing-prefetch'
import { useOwnListings } from '@/hooks/api/use-own-listings'
import type { ListingSelector } from '@/hooks/use-listing-selection'
import { buildListingRows, type ListingRow } from '@/lib/listing-rows'
import type { EmptyStateProps } from '../ui/EmptyState'
import { Grid } from '../ui/Grid'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'
import { Section } from '../ui/Section'
import { RowsSkeleton } from '../ui/Skeleton'
import { ListingActionSheet } from './ListingActionSheet'
import { OwnPetCard } from './OwnPetCard'

const MIN_COLUMN_WIDTH = 340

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
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH)
  const rows = query.data && buildListingRows(query.data, columnCount)

  function renderListing(listing: OwnListingCard, columnIndex: number): JSX.Element {
    const { id, status } = listing
    return (
      <OwnPetCard
        // A key from the listing would stop the list from recycling its rows.
        key={columnIndex}
        listing={listing}
        isSelected={selector.isActive ? selector.isSelected(id) : undefined}
        onOpen={() => navigation.navigate(status === 'draft' ? 'PetEditor' : 'PetDetail', { id })}
        onToggle={() => selector.toggleListing(listing)}
        onManage={() => setMenu({ listing, isOpen: true })}
      />
    )
  }

  function renderRow({
    status,
    isFirstOfStatus,
    listings,
  }: ListingRow<OwnListingCard>): JSX.Element {
    const row = <Grid columnCount={columnCount}>{listings.map(renderListing)}</Grid>
    if (filters.status || !isFirstOfStatus) return row
    return <Section title={t(`myPets.groups.${status}`)}>{row}</Section>
  }

  return (
    <>
      <QueryList
        query={{ ...query, data: rows }}
        renderItem={renderRow}
        skeleton={
          <Grid columnCount={columnCount}>
            {Array.from({ length: columnCount }, (_unused, index) => (
              <RowsSkeleton key={index} />
            ))}
          </Grid>
        }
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
