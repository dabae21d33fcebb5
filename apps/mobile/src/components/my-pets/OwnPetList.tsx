import type { OwnListingCard, OwnListingFilters } from '@pulang/shared/contracts/listings'
import { useNavigation } from '@react-navigation/native'
import { useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useListingPrefetch } from '@/hooks/api/use-listing-prefetch'
import { useOwnListings } from '@/hooks/api/use-own-listings'
import type { ListingSelector } from '@/hooks/use-listing-selection'
import { buildListingRows, type ListingRow } from '@/lib/listing-rows'
import type { EmptyStateProps } from '../ui/EmptyState'
import { Column, Row } from '../ui/Layout'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'
import { Section } from '../ui/Section'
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

  function renderListing(listing: OwnListingCard): JSX.Element {
    const { id, status } = listing
    return (
      <OwnPetCard
        listing={listing}
        isSelected={selector.isActive ? selector.isSelected(id) : undefined}
        onOpen={() => navigation.navigate(status === 'draft' ? 'PetEditor' : 'PetDetail', { id })}
        onToggle={() => selector.toggleListing(id)}
        onManage={() => setMenu({ listing, isOpen: true })}
      />
    )
  }

  function renderRow({
    status,
    isFirstOfStatus,
    listings,
  }: ListingRow<OwnListingCard>): JSX.Element {
    const row = (
      <Row gap="md" align="stretch">
        {Array.from({ length: columnCount }, (_unused, index) => (
          <Column key={index} fill>
            {listings[index] && renderListing(listings[index])}
          </Column>
        ))}
      </Row>
    )
    if (filters.status || !isFirstOfStatus) return row
    return <Section title={t(`myPets.groups.${status}`)}>{row}</Section>
  }

  return (
    <>
      <QueryList
        query={{ ...query, data: rows }}
        renderItem={renderRow}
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
