import type { ListingCard } from '@pulang/shared/contracts/listings'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import { useTranslation } from 'react-i18next'
import { formatDistance } from '@/lib/format'
import { useUserLocation } from '@/store/preferences-store'

// A listing's point is the centre of a 2 km cell, so smaller distances carry no information.
const NEARBY_KM = 2

/** Returns the distance from the user as text, or null if either location is unknown. */
export function useListingDistance({ area }: ListingCard): string | null {
  const { t } = useTranslation()
  const userLocation = useUserLocation()
  if (!area || userLocation.source === 'default') return null
  const distanceKm = Math.round(computeDistanceKm(userLocation, area))
  return distanceKm < NEARBY_KM ? t('listings.nearby') : formatDistance(distanceKm)
}
