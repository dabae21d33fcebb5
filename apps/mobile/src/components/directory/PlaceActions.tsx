import type { Place } from '@pulang/shared/contracts/places'
import { listPhoneNumbers } from '@pulang/shared/rules/places'
import Navigation from 'lucide-react-native/icons/navigation'
import Phone from 'lucide-react-native/icons/phone'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { callPhoneNumber, openDirections } from '@/services/place-links'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'

export function PlaceActions({ place }: { readonly place: Place }): JSX.Element {
  const { t } = useTranslation()
  const [phoneNumber] = listPhoneNumbers(place.phone)
  return (
    <ButtonRow>
      {phoneNumber !== undefined && (
        <Button
          icon={Phone}
          label={t('directory.call')}
          onPress={() => callPhoneNumber(phoneNumber)}
        />
      )}
      <Button
        variant={phoneNumber ? 'tonal' : 'filled'}
        icon={Navigation}
        label={t('directory.directions')}
        onPress={() => openDirections(place)}
      />
    </ButtonRow>
  )
}
