import { capabilitiesApi } from '@pulang/shared/contracts/capabilities'
import { geoApi } from '@pulang/shared/contracts/geo'
import type { Point } from '@pulang/shared/geo/distance'
import { useApiQuery, type ApiQuery } from './use-api'

const STALE_TIME_MS = 3_600_000

export function useCapabilities(): ApiQuery<typeof capabilitiesApi.getCapabilities> {
  return useApiQuery(capabilitiesApi.getCapabilities, {}, { staleTime: STALE_TIME_MS })
}

export function useTowns(): ApiQuery<typeof geoApi.listTowns> {
  return useApiQuery(geoApi.listTowns, {}, { staleTime: STALE_TIME_MS })
}

/** The town and state that contain a point. */
export function useLocality(
  { lat, lng }: Point,
  options: { enabled: boolean },
): ApiQuery<typeof geoApi.locatePoint> {
  return useApiQuery(geoApi.locatePoint, { query: { lat, lng } }, options)
}
