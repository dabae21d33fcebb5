import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PlaceForm } from '@/components/manage/PlaceForm'
import { QueryFallback } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { useLatestPlace } from '@/hooks/api/use-places'
import type { ScreenProps } from '@/lib/navigation'

function ExistingPlaceEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  const query = useLatestPlace(id)
  // A form started from a cached version could never be saved.
  if (query.data && query.isFetchedAfterMount) return <PlaceForm place={query.data} />
  return (
    <ScrollScreen title={t('manage.places.edit')}>
      <QueryFallback query={query} skeleton={<RowsSkeleton />} />
    </ScrollScreen>
  )
}

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): JSX.Element {
  const id = route.params?.id
  return id ? <ExistingPlaceEditor key={id} id={id} /> : <PlaceForm />
}
