import type { Place } from '@pulang/shared/contracts/places'
import { KNOWN_SERVICES, PLACE_LIMITS, PLACE_TYPES } from '@pulang/shared/rules/places'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { usePlaceEditor } from '@/hooks/use-place-editor'
import { formatService } from '../directory/place-appearance'
import { MultiChoiceField } from '../form/ChoiceField'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { DetailLayout } from '../ui/DetailLayout'
import { buildOptions } from '../ui/option'
import { ScrollScreen } from '../ui/Screen'
import { PlaceHoursField } from './PlaceHoursField'
import { PlaceLocationFields } from './PlaceLocationFields'

/** Edits `place`, or adds a place when it is absent. */
export function PlaceForm({ place }: { readonly place?: Place }): JSX.Element {
  const { t } = useTranslation()
  const { form, isSaving, savePlace, deletePlace } = usePlaceEditor(place)
  const { control } = form
  const services = [...new Set([...KNOWN_SERVICES, ...(place?.services ?? [])])]

  const identityFields = (
    <Card>
      <FormChoiceField
        control={control}
        name="type"
        label={t('manage.places.type')}
        options={buildOptions(PLACE_TYPES, (type) => t(`directory.types.${type}`))}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('manage.places.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('manage.places.phone')}
        hint={t('manage.places.phoneHint')}
        keyboardType="numbers-and-punctuation"
      />
    </Card>
  )
  const visitFields = (
    <>
      <PlaceHoursField form={form} />
      <Card>
        <Controller
          control={control}
          name="services"
          render={({ field }) => (
            <MultiChoiceField
              label={t('directory.servicesTitle')}
              options={buildOptions(services, formatService)}
              values={field.value}
              maxCount={PLACE_LIMITS.maxServiceCount}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {place && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('manage.places.delete')}
          onPress={deletePlace}
        />
      )}
    </>
  )

  return (
    <ScrollScreen
      width="wide"
      title={t(place ? 'manage.places.edit' : 'manage.places.add')}
      footer={
        <Button
          label={t('common.save')}
          loading={isSaving}
          onPress={form.handleSubmit(savePlace)}
        />
      }
    >
      <DetailLayout leading={identityFields} aside={visitFields}>
        <Card>
          <PlaceLocationFields form={form} />
        </Card>
      </DetailLayout>
    </ScrollScreen>
  )
}
