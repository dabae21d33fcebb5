import type { StateName } from '@pulang/shared/geo/states'
import { onlineManager, useMutation } from '@tanstack/react-query'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState, type JSX } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTowns } from '@/hooks/api/use-platform'
import { formatLocality } from '@/lib/format'
import type { ListingForm } from '@/lib/listing-form'
import {
  applyCity,
  applyPoint,
  applyState,
  suggestTowns,
  type ListingLocation,
} from '@/lib/listing-location'
import { locateDevice, readDevicePoint } from '@/services/device-location'
import { SelectField } from '../form/SelectField'
import { TextField } from '../form/TextField'
import { buildStateOptions } from '../form/common-options'
import { LocationProblemNotice } from '../location/LocationProblemNotice'
import { Button } from '../ui/Button'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'

const LOCATION_FIELDS = ['state', 'city', 'lat', 'lng'] as const

interface LocationFieldsProps {
  readonly form: ListingForm
  readonly error: string | undefined
  /** Lets the screen scroll the suggestions clear of the keyboard. */
  readonly onSuggestionsShown: () => void
}

export function LocationFields({
  form,
  error,
  onSuggestionsShown,
}: LocationFieldsProps): JSX.Element {
  const { t } = useTranslation()
  const { data: towns = [] } = useTowns()
  const [state, city, lat, lng] = useWatch({ control: form.control, name: LOCATION_FIELDS })
  const {
    field: { ref: cityRef },
    fieldState: { error: cityError },
  } = useController({ control: form.control, name: 'city' })
  const [isTyping, setIsTyping] = useState(false)
  // Offline, the check that the point is in Malaysia waits until the listing is sent.
  const gps = useMutation({
    mutationFn: async () => (onlineManager.isOnline() ? locateDevice() : readDevicePoint()),
  })
  const location = { state, city, lat, lng }
  const suggestions = isTyping ? suggestTowns(location, towns) : []

  function setLocation(nextLocation: ListingLocation): void {
    // Resetting drops the callback of a pending fix, so that it cannot undo this change.
    gps.reset()
    setIsTyping(false)
    for (const name of LOCATION_FIELDS) {
      form.setValue(name, nextLocation[name], { shouldValidate: cityError !== undefined })
    }
  }

  function typeCity(text: string): void {
    setLocation(applyCity(location, text, towns))
    setIsTyping(true)
  }

  function requestFix(): void {
    gps.mutate(undefined, {
      onSuccess: (fix) => {
        if (typeof fix === 'string') return
        setLocation(applyPoint({ ...location, ...fix }, { lat: fix.lat, lng: fix.lng }, towns))
      },
    })
  }

  return (
    <>
      <TextField
        ref={cityRef}
        label={t('listingEditor.location.city')}
        error={cityError?.message}
        autoCapitalize="words"
        autoCorrect={false}
        value={city}
        onChangeText={typeCity}
      />
      {suggestions.length > 0 && (
        <View onLayout={onSuggestionsShown}>
          <ListGroup>
            {suggestions.map((town) => (
              <ListRow
                key={`${town.city} ${town.lat}`}
                icon={MapPin}
                title={formatLocality(town)}
                trailing={null}
                onPress={() => setLocation(town)}
              />
            ))}
          </ListGroup>
        </View>
      )}
      <SelectField<StateName | null>
        label={t('pets.fields.state')}
        error={error}
        options={buildStateOptions()}
        value={state}
        onChange={(nextState) => setLocation(applyState(location, nextState, towns))}
      />
      <Button
        variant="tonal"
        icon={LocateFixed}
        label={t('common.location.useGps')}
        loading={gps.isPending}
        onPress={requestFix}
      />
      {typeof gps.data === 'string' && <LocationProblemNotice problem={gps.data} />}
      <Notice icon={ShieldCheck} message={t('listingEditor.location.privacy')} />
    </>
  )
}
