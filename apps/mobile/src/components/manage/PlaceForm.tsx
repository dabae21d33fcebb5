import type { Place } from '@pulang/shared/contracts/places'
import { KNOWN_SERVICES, PLACE_LIMITS, PLACE_TYPES } from '@pulang/shared/rules/places'
import { StackActions, useNavigation } from '@react-navigation/native'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCreatePlace, useDeletePlace, useUpdatePlace } from '@/hooks/api/use-places'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { usePlaceForm } from '@/hooks/use-place-form'
import { generateId } from '@/lib/id'
import { confirmDeletion, showToast } from '@/store/overlay-store'
import { formatService } from '../directory/place-appearance'
import { MultiChoiceField } from '../form/ChoiceField'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { buildOptions } from '../ui/option'
import { ScrollScreen } from '../ui/Screen'
import { PlaceHoursField } from './PlaceHoursField'
import { PlaceLocationFields } from './PlaceLocationFields'

/** Edits `place`, or adds a place when it is absent. */
export function PlaceForm({ place }: { readonly place?: Place }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [id] = useState(() => place?.id ?? generateId())
  const [baseVersion] = useState(place?.version)
  const form = usePlaceForm(place)
  const { control } = form
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty)
  const createPlace = useCreatePlace()
  const updatePlace = useUpdatePlace()
  const deletePlace = useDeletePlace()
  const services = [...new Set([...KNOWN_SERVICES, ...(place?.services ?? [])])]

  const savePlace = form.handleSubmit(({ coordinates, ...otherFields }) => {
    const fields = { ...otherFields, ...coordinates }
    const onSuccess = (): void => {
      showToast(t('common.saved'))
      leaveWithoutPrompt(navigation.goBack)
    }
    if (place)
      updatePlace.mutate({ params: { id }, body: { ...fields, baseVersion } }, { onSuccess })
    else createPlace.mutate({ body: { ...fields, id } }, { onSuccess })
  })

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('manage.places.deleteTitle'),
      t('manage.places.deleteBody'),
    )
    const returnToList = (): void => navigation.dispatch(StackActions.popTo('ManagePlaces'))
    if (isConfirmed) {
      deletePlace.mutate({ params: { id } }, { onSuccess: () => leaveWithoutPrompt(returnToList) })
    }
  }

  const isSaving = createPlace.isPending || updatePlace.isPending
  return (
    <ScrollScreen
      title={t(place ? 'manage.places.edit' : 'manage.places.add')}
      footer={<Button label={t('common.save')} loading={isSaving} onPress={savePlace} />}
    >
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
      <PlaceLocationFields form={form} />
      <PlaceHoursField form={form} />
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
      {place && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('manage.places.delete')}
          loading={deletePlace.isPending}
          onPress={handleDelete}
        />
      )}
    </ScrollScreen>
  )
}
