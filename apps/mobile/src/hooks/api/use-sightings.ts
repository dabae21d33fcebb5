import { reportsApi } from '@pulang/shared/contracts/reports'
import { sightingsApi, type Sighting } from '@pulang/shared/contracts/sightings'
import { useApiMutation, useApiPages, type ApiMutation, type PagedQuery } from './use-api'

// Never fresh, because a notification may open the list moments after it was last loaded.
export function useSightings(reportId: string): PagedQuery<Sighting> {
  const input = { params: { id: reportId }, query: { limit: 100 } }
  return useApiPages(sightingsApi.listSightings, input, { staleTime: 0 })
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
