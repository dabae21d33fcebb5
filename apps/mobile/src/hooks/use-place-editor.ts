import { placesApi, type Place } from '@pulang/shared/contracts/places'
import { useTranslation } from 'react-i18next'
import { callApi } from '@/services/api-client'
import { PLACE_READ_ENDPOINTS } from './api/use-places'
import { useContentEditor } from './use-content-editor'
import { usePlaceForm, type PlaceFormOutput, type PlaceFormState } from './use-place-form'

interface PlaceEditor {
  form: PlaceFormState
  isSaving: boolean
  savePlace: (values: PlaceFormOutput) => void
  deletePlace: () => void
}

export function usePlaceEditor(place: Place | undefined): PlaceEditor {
  const { t } = useTranslation()
  const form = usePlaceForm(place)
  const { isDirty } = form.formState
  const editor = useContentEditor({ record: place, isDirty, invalidates: PLACE_READ_ENDPOINTS })
  const params = { id: editor.recordId }

  function savePlace({ coordinates, ...otherFields }: PlaceFormOutput): void {
    const fields = { ...otherFields, ...coordinates }
    editor.saveRecord((baseVersion) =>
      place
        ? callApi(placesApi.updatePlace, { params, body: { ...fields, baseVersion } })
        : callApi(placesApi.createPlace, { body: { ...fields, ...params } }),
    )
  }

  function deletePlace(): void {
    const confirmation = {
      title: t('manage.places.deleteTitle'),
      message: t('manage.places.deleteBody'),
      confirmLabel: t('common.delete'),
    }
    void editor.sendIfConfirmed(confirmation, () => callApi(placesApi.deletePlace, { params }))
  }

  return { form, isSaving: editor.isSaving, savePlace, deletePlace }
}
