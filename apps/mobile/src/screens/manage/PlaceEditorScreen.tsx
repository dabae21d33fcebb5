import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { PlaceForm } from '@/components/manage/PlaceForm'
import { useLatestPlace } from '@/hooks/api/use-places'
import type { ScreenProps } from '@/lib/navigation'

function ExistingPlaceEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('manage.places.edit')} query={useLatestPlace(id)}>
      {(place) => <PlaceForm place={place} />}
    </EditorLoader>
  )
}

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): JSX.Element {
  const id = route.params?.id
  return id ? <ExistingPlaceEditor key={id} id={id} /> : <PlaceForm />
}
