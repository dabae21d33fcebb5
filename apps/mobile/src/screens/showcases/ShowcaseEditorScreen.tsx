import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ShowcaseEditor } from '@/components/showcases/ShowcaseEditor'
import { EmptyState } from '@/components/ui/EmptyState'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { FormSkeleton } from '@/components/ui/Skeleton'
import { useShowcase } from '@/hooks/api/use-showcases'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

interface StoredShowcaseEditorProps {
  readonly id: string
  readonly onSaved: () => void
}

function StoredShowcaseEditor({ id, onSaved }: StoredShowcaseEditorProps): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const query = useShowcase(id)
  const title = t('showcase.edit')
  if (query.data && query.data.ownerId === user?.id) {
    return <ShowcaseEditor title={title} showcase={query.data} onSaved={onSaved} />
  }
  return (
    <ScrollScreen title={title}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            illustration="shield"
            title={t('showcase.notOwner.title')}
            message={t('showcase.notOwner.body')}
          />
        )}
      </QueryView>
    </ScrollScreen>
  )
}

export function ShowcaseEditorScreen({
  route,
  navigation,
}: ScreenProps<'ShowcaseEditor'>): JSX.Element {
  const { t } = useTranslation()
  const id = route.params?.id
  if (!id) {
    return (
      <ShowcaseEditor title={t('showcase.add')} onSaved={() => navigation.popTo('Showcases')} />
    )
  }
  return (
    <StoredShowcaseEditor key={id} id={id} onSaved={() => navigation.popTo('Showcase', { id })} />
  )
}
