import type { Place } from '@pulang/shared/contracts/places'
import { OSM_SOURCE_PREFIX } from '@pulang/shared/rules/places'
import { openURL } from 'expo-linking'
import { t } from 'i18next'
import { Platform } from 'react-native'
import { showToast } from '@/store/overlay-store'

const OPENSTREETMAP_URL = 'https://www.openstreetmap.org'

// A tablet may have no dialler, and a phone may have no maps app.
function openExternalApp(url: string): void {
  openURL(url).catch(() => showToast(t('directory.noApp')))
}

export function callPhoneNumber(phoneNumber: string): void {
  openExternalApp(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`)
}

/** On Android the geo: scheme lets the user choose between Waze, Google Maps and others. */
export function openDirections({ name, lat, lng }: Place): void {
  const label = encodeURIComponent(name.replace(/[()]/g, ''))
  openExternalApp(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    }),
  )
}

export function openOsmCopyright(): void {
  openExternalApp(`${OPENSTREETMAP_URL}/copyright`)
}

export function openOsmElement(sourceRef: string): void {
  openExternalApp(`${OPENSTREETMAP_URL}/${sourceRef.slice(OSM_SOURCE_PREFIX.length)}`)
}
