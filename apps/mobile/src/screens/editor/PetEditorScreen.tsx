import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ListingEditor } from '@/components/listing-editor/ListingEditor'
import { EmptyState } from '@/components/ui/EmptyState'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { FormSkeleton } from '@/components/ui/Skeleton'
import { useListing } from '@/hooks/api/use-listings'
import type { ScreenProps } from '@/lib/navigation'

interface StoredListingEditorProps {
  readonly listingId: string
  readonly isCopy: boolean
  readonly title: string
  readonly onSaved: () => void
}

function StoredListingEditor({
  listingId,
  isCopy,
  ...editorProps
}: StoredListingEditorProps): JSX.Element {
  const { t } = useTranslation()
  const query = useListing(listingId)
  // Only the owner's response has a version.
  if (query.data && 'version' in query.data) {
    const source = isCopy ? { template: query.data } : { listing: query.data }
    return <ListingEditor {...source} {...editorProps} />
  }
  return (
    <ScrollScreen title={editorProps.title}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            illustration="shield"
            title={t('listingEditor.notOwner.title')}
            message={t('listingEditor.notOwner.body')}
          />
        )}
      </QueryView>
    </ScrollScreen>
  )
}

export function PetEditorScreen({ route, navigation }: ScreenProps<'PetEditor'>): JSX.Element {
  const { t } = useTranslation()
  const { id, copyOf } = route.params ?? {}
  const listingId = id ?? copyOf
  const editorProps = {
    title: t(id ? 'listings.detail.edit' : 'listings.listPet'),
    onSaved: () => navigation.popTo('MyPets'),
  }
  if (!listingId) return <ListingEditor {...editorProps} />
  return <StoredListingEditor key={listingId} listingId={listingId} isCopy={!id} {...editorProps} />
}
