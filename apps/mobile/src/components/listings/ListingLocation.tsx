import type { ListingCard } from '@pulang/shared/contracts/listings'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { JSX } from 'react'
import { useListingDistance } from '@/hooks/use-listing-distance'
import { formatLocality, joinFacts } from '@/lib/format'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface ListingLocationProps {
  readonly listing: ListingCard
  /** Only the town, on one small line. */
  readonly compact?: boolean
}

export function ListingLocation({ listing, compact }: ListingLocationProps): JSX.Element | null {
  const distance = useListingDistance(listing)
  if (!listing.area) return null
  const locality = formatLocality(listing)
  return (
    <Row gap="xs">
      <Icon source={MapPin} tone="secondary" size={compact ? 12 : 16} />
      <Text
        variant={compact ? 'caption' : 'small'}
        tone="secondary"
        numberOfLines={compact ? 1 : undefined}
      >
        {compact ? listing.city || locality : joinFacts([locality, distance])}
      </Text>
    </Row>
  )
}
