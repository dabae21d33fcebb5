import type { ListingCard } from '@pulang/shared/contracts/listings'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { formatDistance, formatLocality, joinFacts } from '@/lib/format'
import { useUserLocation } from '@/store/preferences-store'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

// A listing's point is the centre of a 2 km cell, so smaller distances carry no information.
const NEARBY_KM = 2
const MAX_ONE_LINE_FONT_SCALE = 1.15

interface ListingLocationProps {
  readonly listing: ListingCard
  /** Smaller, and without the state. */
  readonly compact?: boolean
}

export function ListingLocation({ listing, compact }: ListingLocationProps): JSX.Element | null {
  const { t } = useTranslation()
  const userLocation = useUserLocation()
  const { fontScale } = useWindowDimensions()
  if (!listing.area) return null
  const distanceKm = Math.round(computeDistanceKm(userLocation, listing.area))
  const distance = distanceKm < NEARBY_KM ? t('listings.nearby') : formatDistance(distanceKm)
  const distanceLabel = userLocation.source !== 'default' && distance
  if (!compact) {
    return (
      <Row gap="xs">
        <Icon source={MapPin} tone="secondary" size={16} />
        <Text variant="small" tone="secondary">
          {joinFacts([formatLocality(listing), distanceLabel])}
        </Text>
      </Row>
    )
  }
  return (
    <Row gap="xs" wrap={fontScale > MAX_ONE_LINE_FONT_SCALE}>
      <Row gap="xs" style={styles.town}>
        <Icon source={MapPin} tone="secondary" size={12} />
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {listing.city || formatLocality(listing)}
        </Text>
      </Row>
      <Text variant="caption" tone="secondary" style={styles.distance}>
        {distanceLabel}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  town: { flexGrow: 1, flexShrink: 1 },
  distance: { flexShrink: 0 },
})
