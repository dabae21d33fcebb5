import { sightingsApi, type Sighting } from '@pulang/shared/contracts/sightings'
import { useApiPages, type PagedQuery } from './use-api'

// Never fresh, because a notification may open the list moments after it was last loaded.
export function useSightings(reportId: string): PagedQuery<Sighting> {
  const input = { params: { id: reportId }, query: { limit: 100 } }
  return useApiPages(sightingsApi.listSightings, input, { staleTime: 0 })
}
