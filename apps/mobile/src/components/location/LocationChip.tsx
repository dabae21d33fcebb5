import ChevronDown from 'lucide-react-native/icons/chevron-down'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { setUserLocation, useUserLocation } from '@/store/preferences-store'
import { Chip } from '../ui/Chip'
import { LocationSheet } from './LocationSheet'

/** Shows and changes the location that every "nearby" list is measured from. */
export function LocationChip(): JSX.Element {
  const { t } = useTranslation()
  const { city } = useUserLocation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Chip
        label={city}
        aria-label={t('common.location.change', { name: city })}
        icon={MapPin}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <LocationSheet visible={isOpen} onClose={() => setIsOpen(false)} onSelect={setUserLocation} />
    </>
  )
}
