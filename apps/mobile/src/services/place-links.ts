import type { Place } from '@pulang/shared/contracts/places'
import { OSM_SOURCE_PREFIX } from '@pulang/shared/rules/places'
import { Platform } from 'react-native'
import { openLink } from './open-link'

const OPENSTREETMAP_URL = 'https://www.openstreetmap.org'

export function callPhoneNumber(phoneNumber: string): void {
  openLink(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`)
}

/** On Android the geo: scheme lets the user choose between Waze, Google Maps and others. */
export function openDirections({ name, lat, lng }: Pick<Place, 'name' | 'lat' | 'lng'>): void {
  const label = encodeURIComponent(name.replace(/[()]/g, ''))
  openLink(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    }),
  )
}

export function openMapSearch(searchText: string): void {
  const query = encodeURIComponent(searchText)
  openLink(
    Platform.select({
      ios: `https://maps.apple.com/?q=${query}`,
      android: `geo:0,0?q=${query}`,
      default: `https://www.google.com/maps/search/?api=1&query=${query}`,
    }),
  )
}

export function openOsmCopyright(): void {
  openLink(`${OPENSTREETMAP_URL}/copyright`)
}

export function openOsmElement(sourceRef: string): void {
  openLink(`${OPENSTREETMAP_URL}/${sourceRef.slice(OSM_SOURCE_PREFIX.length)}`)
}
