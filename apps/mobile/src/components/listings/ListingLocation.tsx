import type { ListingCard } from '@pulang/shared/contracts/listings'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDistance, formatLocality, joinFacts } from '@/lib/format'
import { useUserLocation } from '@/store/preferences-store'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

// A listing's point is the centre of a 2 km cell, so smaller distances carry no information.
const NEARBY_KM = 2
const NO_BREAK_SPACE = '\u00A0'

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
  const locality = compact ? listing.city : formatLocality(listing)
  return (
    <Row gap="xs">
      <Icon source={MapPin} tone="secondary" size={compact ? 12 : 16} />
      <Text variant={compact ? 'caption' : 'small'} tone="secondary">
        {joinFacts([
          locality,
          userLocation.source !== 'default' && distance.replace(' ', NO_BREAK_SPACE),
        ])}
      </Text>
    </Row>
  )
}
