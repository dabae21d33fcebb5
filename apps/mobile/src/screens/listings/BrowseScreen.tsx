import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import LayoutList from 'lucide-react-native/icons/layout-list'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import X from 'lucide-react-native/icons/x'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { listFilterLabels } from '@/components/listings/filter-labels'
import { FilterSheet } from '@/components/listings/FilterSheet'
import { JustAdoptedStrip } from '@/components/listings/JustAdoptedStrip'
import { PetGrid } from '@/components/listings/PetGrid'
import { SavedSearchesButton } from '@/components/listings/SavedSearchesButton'
import { SaveSearchNotice } from '@/components/listings/SaveSearchNotice'
import { LocationChip } from '@/components/location/LocationChip'
import { Carousel } from '@/components/ui/Carousel'
import { Chip } from '@/components/ui/Chip'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { buildOptions } from '@/components/ui/option'
import { useBrowseListings } from '@/hooks/api/use-listings'
import { useBrowseFilters } from '@/hooks/use-browse-filters'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import type { ScreenProps } from '@/lib/navigation'
import { usePreferencesStore, useUserLocation } from '@/store/preferences-store'

const SORT_ORDERS = ['newest', 'nearest'] as const

const LAYOUT_TOGGLES = {
  grid: { nextLayout: 'list', icon: LayoutList, labelKey: 'listings.browse.showList' },
  list: { nextLayout: 'grid', icon: LayoutGrid, labelKey: 'listings.browse.showGrid' },
} as const

export function BrowseScreen({ route }: ScreenProps<'Browse'>): JSX.Element {
  const { t } = useTranslation()
  const { lat, lng } = useUserLocation()
  const layout = usePreferencesStore((preferences) => preferences.browseLayout)
  const { filters, changeFilters, clearFilters } = useBrowseFilters(route.params)
  const [sort, setSort] = useState<(typeof SORT_ORDERS)[number]>('newest')
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false)

  const q = useDebouncedValue(filters.q?.trim() || undefined)
  const browseQuery = { ...filters, q, sort, ...(sort === 'nearest' && { lat, lng }) }
  const listings = useBrowseListings(browseQuery)
  const filterLabels = listFilterLabels(filters)
  const isFiltered = q !== undefined || filterLabels.length > 0
  const layoutToggle = LAYOUT_TOGGLES[layout]
  // With no results the notice follows the empty state, so "Clear filters" fits a small screen.
  const isEmpty = listings.data?.length === 0
  const saveSearchNotice = <SaveSearchNotice filters={{ ...filters, q }} />

  const toolbar = (
    <>
      <SearchField
        label={t('listings.browse.search')}
        value={filters.q ?? ''}
        onChange={(text) => changeFilters({ q: text })}
        autoFocus={route.params?.focus === 'search'}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            label={t('listings.browse.filters')}
            badgeCount={filterLabels.length}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        }
      />
      <Carousel gap="sm">
        {filterLabels.map(({ name, label }) => (
          <Chip
            key={name}
            selected
            label={label}
            aria-label={t('common.removeItem', { name: label })}
            trailingIcon={X}
            onPress={() => changeFilters({ [name]: undefined })}
          />
        ))}
        <ChipGroup
          label={t('listings.browse.sort')}
          options={buildOptions(SORT_ORDERS, (order) => t(`listings.browse.${order}`))}
          value={sort}
          onChange={setSort}
        />
        <LocationChip />
      </Carousel>
    </>
  )

  return (
    <Screen
      width="wide"
      title={t('listings.browse.title')}
      toolbar={toolbar}
      actions={
        <>
          <SavedSearchesButton />
          <IconButton
            icon={layoutToggle.icon}
            label={t(layoutToggle.labelKey)}
            onPress={() => usePreferencesStore.setState({ browseLayout: layoutToggle.nextLayout })}
          />
        </>
      }
    >
      <PetGrid
        query={listings}
        scrollResetKey={JSON.stringify(browseQuery)}
        layout={layout}
        header={isFiltered ? !isEmpty && saveSearchNotice : <JustAdoptedStrip />}
        footer={isFiltered && isEmpty && saveSearchNotice}
        empty={{
          illustration: 'search',
          title: t('listings.browse.emptyTitle'),
          message: t('listings.browse.emptyBody'),
          action: { label: t('listings.browse.clearFilters'), onPress: clearFilters },
        }}
      />
      <FilterSheet
        visible={isFilterSheetOpen}
        filters={filters}
        onChange={changeFilters}
        onClear={clearFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  )
}
