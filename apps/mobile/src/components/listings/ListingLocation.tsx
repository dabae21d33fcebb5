import type { ListingCard } from '@pulang/shared/contracts/listings'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatDistance, formatLocality } from '@/lib/format'
import { useUserLocation } from '@/store/preferences-store'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

// A listing's point is the centre of a 2 km cell, so smaller distances carry no information.
const NEARBY_KM = 2

interface ListingLocationProps {
  readonly listing: ListingCard
  /** One line, without the state. */
  readonly compact?: boolean
}

export function ListingLocation({ listing, compact }: ListingLocationProps): JSX.Element | null {
  const { t } = useTranslation()
  const userLocation = useUserLocation()
  if (!listing.area) return null
  const distanceKm = Math.round(computeDistanceKm(userLocation, listing.area))
  const variant = compact ? 'caption' : 'small'
  return (
    <Row gap="xs">
      <Icon source={MapPin} tone="secondary" size={compact ? 12 : 16} />
      <Text variant={variant} tone="secondary" numberOfLines={compact ? 1 : undefined}>
        {compact ? listing.city : formatLocality(listing)}
      </Text>
      {userLocation.source !== 'default' && (
        <Text variant={variant} tone="secondary" style={styles.distance}>
          · {distanceKm < NEARBY_KM ? t('listings.nearby') : formatDistance(distanceKm)}
        </Text>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  distance: { flexShrink: 0 },
})
