import type { ListingCard } from '@pulang/shared/contracts/listings'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatDistance, formatLocality, joinFacts } from '@/lib/format'
import { useUserLocation } from '@/store/preferences-store'
import { spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

// A listing's point is the centre of a 2 km cell, so smaller distances carry no information.
const NEARBY_KM = 2

interface ListingLocationProps {
  readonly listing: ListingCard
  /** Smaller, and without the state. */
  readonly compact?: boolean
}

export function ListingLocation({ listing, compact }: ListingLocationProps): JSX.Element | null {
  const { t } = useTranslation()
  const userLocation = useUserLocation()
  if (!listing.area) return null
  const distanceKm = Math.round(computeDistanceKm(userLocation, listing.area))
  const distance = distanceKm < NEARBY_KM ? t('listings.nearby') : formatDistance(distanceKm)
  const distanceLabel = userLocation.source !== 'default' && distance
  const variant = compact ? 'caption' : 'small'
  return (
    <Row wrap justify="space-between" style={styles.line}>
      <Row gap="xs" style={styles.locality}>
        <Icon source={MapPin} tone="secondary" size={compact ? 12 : 16} />
        <Text variant={variant} tone="secondary" numberOfLines={compact ? 1 : undefined}>
          {compact
            ? listing.city || formatLocality(listing)
            : joinFacts([formatLocality(listing), distanceLabel])}
        </Text>
      </Row>
      {compact && distanceLabel && (
        <Text variant={variant} tone="secondary">
          {distanceLabel}
        </Text>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  line: { columnGap: spacing.xs, rowGap: 0 },
  locality: { maxWidth: '100%' },
})
