import { reportsApi } from '@pulang/shared/contracts/reports'
import { sightingsApi, type Sighting } from '@pulang/shared/contracts/sightings'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import { generateId } from '@/lib/id'
import type { ValidSightingForm } from '@/lib/report-form'
import { callApi } from '@/services/api-client'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { invalidateEndpoints } from '@/services/query-client'
import { useApiMutation, useApiPages, type ApiMutation, type PagedQuery } from './use-api'

// Never fresh, because a notification may open the list moments after it was last loaded.
export function useSightings(reportId: string): PagedQuery<Sighting> {
  const input = { params: { id: reportId }, query: { limit: 100 } }
  return useApiPages(sightingsApi.listSightings, input, { staleTime: 0 })
}

/** Sends directly, because the draft queue belongs to an account and a witness may have none. */
export function useCreateSighting(
  reportId: string,
): UseMutationResult<void, Error, ValidSightingForm> {
  const [id] = useState(generateId)
  return useMutation({
    mutationFn: async ({ photos, point, ...values }: ValidSightingForm) => {
      const [photo] = await Promise.all(photos.map(ensurePhotoUploaded))
      const body = { id, ...values, ...point, photoId: photo?.id }
      await callApi(sightingsApi.createSighting, { params: { id: reportId }, body })
    },
    onSuccess: () => void invalidateEndpoints([sightingsApi.listSightings]),
  })
}

export function useDeleteSighting(): ApiMutation<typeof sightingsApi.deleteSighting> {
  return useApiMutation(sightingsApi.deleteSighting, { invalidates: [sightingsApi.listSightings] })
}

export function useUpdateSightingSettings(): ApiMutation<
  typeof sightingsApi.updateSightingSettings
> {
  return useApiMutation(sightingsApi.updateSightingSettings, {
    invalidates: [reportsApi.getReport],
  })
}
