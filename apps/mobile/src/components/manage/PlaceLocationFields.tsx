import { useEffect, type JSX } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useLocality } from '@/hooks/api/use-platform'
import { formatCoordinates, parseCoordinates, type PlaceFormState } from '@/hooks/use-place-form'
import { useUserLocation } from '@/store/preferences-store'
import { FormStateField } from '../form/FormStateField'
import { FormTextField } from '../form/FormTextField'
import { PinField } from '../map/PinField'

export function PlaceLocationFields({ form }: { readonly form: PlaceFormState }): JSX.Element {
  const { t } = useTranslation()
  const { control, getFieldState, setValue } = form
  const userLocation = useUserLocation()
  const coordinates = useController({ control, name: 'coordinates' })
  const point = parseCoordinates(coordinates.field.value)
  const hasMoved = point !== null && coordinates.fieldState.isDirty
  const { data: locality } = useLocality(point ?? userLocation, { enabled: hasMoved })

  // The town and state follow the pin until they are edited by hand.
  useEffect(() => {
    if (!hasMoved || !locality) return
    for (const name of ['city', 'state'] as const) {
      if (!getFieldState(name).isDirty) setValue(name, locality[name], { shouldValidate: true })
    }
  }, [hasMoved, locality, getFieldState, setValue])

  return (
    <>
      <PinField
        label={t('manage.places.pin')}
        value={point}
        onChange={(nextPoint) => coordinates.field.onChange(formatCoordinates(nextPoint))}
      />
      <FormTextField
        control={control}
        name="coordinates"
        label={t('manage.places.coordinates')}
        hint={t('manage.places.coordinatesHint')}
        invalidMessage={t('manage.places.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('manage.places.address')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="city"
        label={t('manage.places.city')}
        autoCapitalize="words"
      />
      <FormStateField control={control} name="state" />
    </>
  )
}
