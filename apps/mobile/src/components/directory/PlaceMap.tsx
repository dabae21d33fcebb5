import type { Place, PlacePinsQuery } from '@pulang/shared/contracts/places'
import { computeDistanceKm, type Point } from '@pulang/shared/geo/distance'
import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { usePlace, usePlacePins } from '@/hooks/api/use-places'
import { spacing } from '@/theme/tokens'
import { MapCards } from '../map/MapCards'
import { PinMap } from '../map/PinMap'
import { Badge } from '../ui/Badge'
import { toPlacePin } from './place-appearance'
import { PlaceCard } from './PlaceCard'

const FRAMED_RADIUS_KM = 5
const MAX_CARD_COUNT = 8

interface PlaceMapProps {
  readonly query: PlacePinsQuery & Point
  /** The first results, nearest first. Their cards are shown while no pin is selected. */
  readonly nearestPlaces: readonly Place[]
  readonly fallback: ReactNode
}

function SelectedPlaceCard({ id }: { readonly id: string }): ReactNode {
  const { data: place } = usePlace(id)
  return place && <PlaceCard place={place} />
}

export function PlaceMap({ query, nearestPlaces, fallback }: PlaceMapProps): ReactNode {
  const { t } = useTranslation()
  const { data: placePins, isError } = usePlacePins(query)
  const [tappedIds, setTappedIds] = useState<string[]>([])
  const pins = useMemo(() => placePins?.map(toPlacePin) ?? [], [placePins])
  if (isError) return fallback

  const selectedIds = tappedIds.filter((id) => pins.some((pin) => pin.id === id))
  // A search or a state filter may have its results far from the user.
  const [nearestPlace = query] = nearestPlaces
  const center = computeDistanceKm(query, nearestPlace) > FRAMED_RADIUS_KM ? nearestPlace : query
  const cards =
    selectedIds.length > 0
      ? selectedIds.map((id) => <SelectedPlaceCard key={id} id={id} />)
      : nearestPlaces.map((place) => <PlaceCard key={place.id} place={place} />)

  return (
    <PinMap
      fill
      center={center}
      radiusKm={FRAMED_RADIUS_KM}
      pins={pins}
      selectedIds={selectedIds}
      onSelect={setTappedIds}
      fallback={fallback}
    >
      <Badge label={t('directory.osmCredit')} style={styles.credit} />
      <MapCards key={cards[0]?.key}>{cards.slice(0, MAX_CARD_COUNT)}</MapCards>
    </PinMap>
  )
}

const styles = StyleSheet.create({
  credit: { position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '80%' },
})
