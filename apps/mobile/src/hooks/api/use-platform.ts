import { capabilitiesApi } from '@pulang/shared/contracts/capabilities'
import { geoApi } from '@pulang/shared/contracts/geo'
import { useApiQuery, type ApiQuery } from './use-api'

const STALE_TIME_MS = 3_600_000

export function useCapabilities(): ApiQuery<typeof capabilitiesApi.getCapabilities> {
  return useApiQuery(capabilitiesApi.getCapabilities, {}, { staleTime: STALE_TIME_MS })
}

export function useTowns(): ApiQuery<typeof geoApi.listTowns> {
  return useApiQuery(geoApi.listTowns, {}, { staleTime: STALE_TIME_MS })
}
