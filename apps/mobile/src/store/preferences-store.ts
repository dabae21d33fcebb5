import type { Town } from '@pulang/shared/contracts/geo'
import { STATE_CAPITALS } from '@pulang/shared/geo/states'
import type { Locale } from '@pulang/shared/rules/locale'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { detectDeviceLocale } from '@/i18n/i18n'
import { createPersistOptions } from './persistence'

/** Where "nearby" is measured from. The source is `default` until onboarding is complete. */
export interface UserLocation extends Town {
  source: 'gps' | 'town' | 'default'
}

interface Preferences {
  locale: Locale
  location: UserLocation
  browseLayout: 'grid' | 'list'
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      locale: detectDeviceLocale(),
      location: { state: 'Kuala Lumpur', ...STATE_CAPITALS['Kuala Lumpur'], source: 'default' },
      browseLayout: 'grid',
    }),
    createPersistOptions('preferences', 1),
  ),
)

export function useLocale(): Locale {
  return usePreferencesStore((preferences) => preferences.locale)
}

export function useUserLocation(): UserLocation {
  return usePreferencesStore((preferences) => preferences.location)
}

export function setUserLocation(location: UserLocation): void {
  usePreferencesStore.setState({ location })
}
