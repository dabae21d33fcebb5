import type { PlaceFilters } from '@pulang/shared/contracts/places'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PlaceFilterChips } from '@/components/directory/PlaceFilterChips'
import { PlaceList } from '@/components/directory/PlaceList'
import { PlaceMap } from '@/components/directory/PlaceMap'
import { LocationChip } from '@/components/location/LocationChip'
import { FloatingControls, FloatingControlsSpacer } from '@/components/map/FloatingControls'
import type { EmptyStateProps } from '@/components/ui/EmptyState'
import { Row } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { Text } from '@/components/ui/Text'
import { useGateways } from '@/gateways/gateways'
import { usePlaces } from '@/hooks/api/use-places'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import { useIsOnline } from '@/hooks/use-is-online'
import { useUserLocation } from '@/store/preferences-store'

export function DirectoryScreen(): JSX.Element {
  const { t } = useTranslation()
  const { lat, lng, source } = useUserLocation()
  const isOnline = useIsOnline()
  const hasMap = useGateways().map !== undefined
  const [prefersMap, setPrefersMap] = useState(source === 'gps')
  const [filters, setFilters] = useState<PlaceFilters>({})
  const changeFilters = (changes: PlaceFilters): void => setFilters({ ...filters, ...changes })

  const q = useDebouncedValue(filters.q?.trim() || undefined)
  const query = { ...filters, q, lat, lng }
  const places = usePlaces(query)
  // The list explains an error or an empty result; a bare map would not.
  const isMapAvailable = hasMap && isOnline && !places.isError && places.data?.length !== 0
  const showsMap = isMapAvailable && prefersMap

  const emptyState: EmptyStateProps = Object.values({ ...filters, q }).some(Boolean)
    ? {
        illustration: 'search',
        title: t('directory.noMatchTitle'),
        message: t('directory.noMatchBody'),
        action: { label: t('listings.browse.clearFilters'), onPress: () => setFilters({}) },
      }
    : {
        illustration: 'directory',
        title: t('directory.emptyTitle'),
        message: t('directory.emptyBody'),
      }
  const listHeader = (
    <>
      {showsMap && <Notice tone="warning" message={t('reports.map.loadFailed')} />}
      <Row wrap>
        <Text variant="small" tone="secondary">
          {t('directory.nearestTo')}
        </Text>
        <LocationChip />
      </Row>
    </>
  )
  const list = (
    <PlaceList
      query={places}
      header={listHeader}
      footer={isMapAvailable && <FloatingControlsSpacer />}
      empty={emptyState}
      scrollResetKey={JSON.stringify(query)}
    />
  )

  const toolbar = (
    <>
      <SearchField
        label={t('directory.search')}
        value={filters.q ?? ''}
        onChange={(text) => changeFilters({ q: text })}
      />
      <PlaceFilterChips filters={filters} onChange={changeFilters} />
    </>
  )

  return (
    <Screen isRoot width="wide" title={t('common.tabs.directory')} toolbar={toolbar}>
      {showsMap ? (
        <PlaceMap query={query} nearestPlaces={places.data ?? []} fallback={list} />
      ) : (
        list
      )}
      <FloatingControls
        isMapAvailable={isMapAvailable}
        showsMap={showsMap}
        onToggleMap={() => setPrefersMap(!prefersMap)}
      />
    </Screen>
  )
}
