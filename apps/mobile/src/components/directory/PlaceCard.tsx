import type { Place } from '@pulang/shared/contracts/places'
import type { JSX } from 'react'
import { useOpenPlace } from '@/hooks/api/use-places'
import { PressableCard } from '../ui/Card'
import { PlaceSummary } from './PlaceSummary'

export function PlaceCard({ place }: { readonly place: Place }): JSX.Element {
  const openPlace = useOpenPlace()
  return (
    <PressableCard onPress={() => openPlace(place)}>
      <PlaceSummary place={place} />
    </PressableCard>
  )
}
