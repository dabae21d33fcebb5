import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import {
  listingsApi,
  type Enquirer,
  type ListingCard,
  type ListingStatusChange,
  type OwnListingCard,
  type OwnListingFilters,
} from '@pulang/shared/contracts/listings'
import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import { t } from 'i18next'
import { buildRequest } from '@/lib/queued-write'
import { enqueueWrite, waitForWrite } from '@/services/queue/draft-queue'
import { showToast } from '@/store/overlay-store'
import { usePendingPreview } from '../use-pending-writes'
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from './use-api'

export type OwnerStatusChange = ListingStatusChange & { status: Exclude<ListingStatus, 'draft'> }

// Always stale, because enquirers and moderators change what My Pets shows.
const MY_PETS_OPTIONS = { keepsPreviousData: true, staleTime: 0 }

export function useOwnListings(query: OwnListingFilters): PagedQuery<OwnListingCard> {
  return useApiPages(listingsApi.listOwnListings, { query }, MY_PETS_OPTIONS)
}

export function useOwnListingCounts(q?: string): ApiQuery<typeof listingsApi.countOwnListings> {
  return useApiQuery(listingsApi.countOwnListings, { query: { q } }, MY_PETS_OPTIONS)
}

export function useEnquirers(id: string): PagedQuery<Enquirer> {
  return useApiPages(listingsApi.listEnquirers, { params: { id }, query: {} }, { staleTime: 0 })
}

// Publishing takes about a second per thousand pets.
const BULK_CHANGE_TIMEOUT_MS = 120_000

export function useBulkStatusChange(): ApiMutation<typeof listingsApi.changeListingStatuses> {
  return useApiMutation(listingsApi.changeListingStatuses, {
    invalidates: LISTING_READ_ENDPOINTS,
    timeoutMs: BULK_CHANGE_TIMEOUT_MS,
  })
}

export function useConfirmAvailability(): ApiMutation<typeof listingsApi.confirmAvailability> {
  return useApiMutation(listingsApi.confirmAvailability, {
    invalidates: [listingsApi.listOwnListings, listingsApi.countOwnListings],
    onSuccess: () => showToast(t('myPets.quiet.confirmed')),
  })
}

/** The listing's status, or the one that a change in the draft queue will give it. */
export function usePendingStatus({
  id,
  status,
}: Pick<ListingCard, 'id' | 'status'>): ListingStatus {
  return usePendingPreview<ListingStatus>('listing', id) ?? status
}

/** The queue itself reports a refusal. */
export async function enqueueStatusChange(
  { id, name, cover }: Pick<ListingCard, 'id' | 'name' | 'cover'>,
  change: OwnerStatusChange,
): Promise<void> {
  const writeId = await enqueueWrite({
    kind: 'listing',
    recordId: id,
    title: name,
    cover,
    subtitle: t('myPets.pendingStatus', { status: t(`listings.status.${change.status}`) }),
    requests: [buildRequest(listingsApi.changeListingStatus, { params: { id }, body: change })],
    invalidates: LISTING_READ_ENDPOINTS,
    preview: change.status,
  })
  const outcome = writeId && (await waitForWrite(writeId))
  if (outcome === 'waiting') showToast(t('myPets.queued'))
  if (outcome === 'sent') showToast(t(`myPets.changed.${change.status}`, { name }))
}

export function useDeleteListing(
  onDeleted?: () => void,
): ApiMutation<typeof listingsApi.deleteListing> {
  return useApiMutation(listingsApi.deleteListing, {
    invalidates: LISTING_READ_ENDPOINTS,
    onSuccess: () => {
      showToast(t('myPets.deleted'))
      onDeleted?.()
    },
  })
}
