import type { Place } from '@pulang/shared/contracts/places'
import { isKnownService, type PlaceType } from '@pulang/shared/rules/places'
import { t } from 'i18next'
import type { LucideIcon } from 'lucide-react-native'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Store from 'lucide-react-native/icons/store'
import type { Tone } from '@/theme/colors'
import type { MapPin } from '../map/MapMarkers'

export const PLACE_APPEARANCES: Record<PlaceType, { icon: LucideIcon; tone: Tone }> = {
  vet: { icon: Stethoscope, tone: 'action' },
  store: { icon: Store, tone: 'found' },
}

export function toPlacePin(place: Pick<Place, 'id' | 'type' | 'name' | 'lat' | 'lng'>): MapPin {
  const { id, type, name, lat, lng } = place
  return { id, lat, lng, label: name, ...PLACE_APPEARANCES[type] }
}

export function formatService(service: string): string {
  return isKnownService(service) ? t(`directory.services.${service}`) : service
}
