import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import { listingsApi } from '@pulang/shared/contracts/listings'
import type { Photo } from '@pulang/shared/contracts/photos'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/store/overlay-store'
import { useApiMutation, useApiPages, useApiQuery } from './api/use-api'
import { SHOWCASE_READ_ENDPOINTS, useOwnShowcases } from './api/use-showcases'

// The photos of any further listing are scored from its editor.
const MAX_LISTING_COUNT = 100

export interface PetGallery {
  photos: Photo[]
  isSaving: boolean
  setCover: (photoId: string) => void
}

/** The user's showcase profiles, then their listings. */
export function useOwnPets(): { id: string; name: string }[] {
  const showcases = useOwnShowcases()
  const listings = useApiPages(listingsApi.listOwnListings, { query: { limit: MAX_LISTING_COUNT } })
  return [...(showcases.data ?? []), ...(listings.data ?? [])]
}

/** The photos of the user's showcase profile or listing `petId`, once they have loaded. */
export function usePetGallery(petId: string | undefined): PetGallery | undefined {
  const { t } = useTranslation()
  const showcases = useOwnShowcases().data
  const showcase = showcases?.find(({ id }) => id === petId)
  const listing = useApiQuery(
    listingsApi.getListing,
    { params: { id: petId ?? '' } },
    { enabled: Boolean(petId && showcases && !showcase) },
  ).data
  const update = useApiMutation(
    showcase ? showcasesApi.updateShowcase : listingsApi.updateListing,
    {
      invalidates: showcase ? SHOWCASE_READ_ENDPOINTS : LISTING_READ_ENDPOINTS,
      onSuccess: () => showToast(t('assistant.cuteness.coverSaved')),
    },
  )
  const pet = showcase ?? listing
  // Only the owner's response has a version.
  if (!pet || !('version' in pet)) return undefined

  return {
    photos: pet.photos,
    isSaving: update.isPending,
    setCover: (photoId) => {
      const photoIds = [...new Set([photoId, ...pet.photoIds])]
      const limit = LISTING_LIMITS.maxPhotoCount
      if (photoIds.length > limit) {
        return showToast(t('assistant.cuteness.galleryFull', { name: pet.name, limit }))
      }
      update.mutate({ params: { id: pet.id }, body: { photoIds, baseVersion: pet.version } })
    },
  }
}
