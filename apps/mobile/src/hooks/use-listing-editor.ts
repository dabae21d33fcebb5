import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import { listingsApi, type ListingFields, type OwnListing } from '@pulang/shared/contracts/listings'
import {
  findMissingRequirements,
  isPublicStatus,
  type PublishRequirement,
} from '@pulang/shared/rules/listing-lifecycle'
import { t } from 'i18next'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { listingFormSchema, toListingFormValues, type ListingFormValues } from '@/lib/listing-form'
import { buildRequest } from '@/lib/queued-write'
import { waitForWrite } from '@/services/queue/draft-queue'
import { showToast } from '@/store/overlay-store'
import { useUserLocation } from '@/store/preferences-store'
import { useCurrentUser } from '@/store/session-store'
import { useDraftForm, type DraftForm } from './use-draft-form'
import { useRequireSignIn } from './use-require-sign-in'

type SubmitAction = 'save' | 'publish'

export interface ListingEditorSource {
  /** The listing to edit. */
  listing?: OwnListing
  /** The listing that a new one is copied from. */
  template?: OwnListing
}

interface ListingEditorOptions extends ListingEditorSource {
  onSaved: () => void
  onIncomplete: (firstMissingRequirement: PublishRequirement) => void
}

interface ListingEditor {
  draft: DraftForm<ListingFormValues, ListingFields>
  /** Empty until the user first tries to publish; from then on it follows their input. */
  missingRequirements: PublishRequirement[]
  submitListing: (action: SubmitAction) => void
}

function useDefaultLocation(): Partial<ListingFields> {
  const location = useUserLocation()
  const user = useCurrentUser()
  return location.source === 'default' ? { state: user?.state ?? null } : location
}

export function useListingEditor({
  listing,
  template,
  onSaved,
  onIncomplete,
}: ListingEditorOptions): ListingEditor {
  const requireSignIn = useRequireSignIn()
  const defaultLocation = useDefaultLocation()
  const [showsRequirements, setShowsRequirements] = useState(false)
  const draft = useDraftForm({
    kind: 'listing',
    schema: listingFormSchema,
    defaultValues: toListingFormValues(listing ?? template ?? defaultLocation),
    record: listing,
    variant: template && `copy-of-${template.id}`,
  })
  const missingRequirements = useWatch({
    control: draft.form.control,
    compute: (values: ListingFormValues) =>
      findMissingRequirements({ ...values, photoIds: values.photos.map(({ id }) => id) }),
  })

  async function enqueueListing(fields: ListingFields, action: SubmitAction): Promise<void> {
    const params = { id: draft.recordId }
    const body = { status: 'available' } as const
    const title = fields.name || t('listings.unnamed')
    const writeId = await draft.enqueueDraft({
      title,
      photos: draft.form.getValues('photos'),
      create: buildRequest(listingsApi.createListing, { body: { ...params, ...fields } }),
      update: buildRequest(listingsApi.updateListing, { params, body: fields }),
      followUps:
        action === 'publish'
          ? [buildRequest(listingsApi.changeListingStatus, { params, body })]
          : [],
      invalidates: LISTING_READ_ENDPOINTS,
    })
    if (!writeId) return
    onSaved()
    // My Pets shows a write that is still waiting, and the queue reports a refusal.
    if ((await waitForWrite(writeId)) === 'sent') {
      showToast(t(`listingEditor.done.${action}`, { name: title }))
    }
  }

  function submitListing(action: SubmitAction): void {
    const mustBeComplete = action === 'publish' || isPublicStatus(listing?.status ?? 'draft')
    const [missingRequirement] = mustBeComplete ? missingRequirements : []
    setShowsRequirements(mustBeComplete)
    void draft.form.handleSubmit((fields) => {
      if (missingRequirement) onIncomplete(missingRequirement)
      else requireSignIn(() => void enqueueListing(fields, action))
    })()
  }

  return { draft, missingRequirements: showsRequirements ? missingRequirements : [], submitListing }
}
