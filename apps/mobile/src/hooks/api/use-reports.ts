import type { EndpointInput } from '@pulang/shared/contracts/endpoint'
import { reportsApi, type ReportCard } from '@pulang/shared/contracts/reports'
import { useLocale, useUserLocation } from '@/store/preferences-store'
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from './use-api'

type ReportsQuery = EndpointInput<typeof reportsApi.listReports>['query']

/** The reads that a change to a report makes stale. */
export const REPORT_READ_ENDPOINTS = [
  reportsApi.listReports,
  reportsApi.listOwnReports,
  reportsApi.getReport,
  reportsApi.listMatches,
]

export function useNearbyReports(filters: ReportsQuery): PagedQuery<ReportCard> {
  const { lat, lng } = useUserLocation()
  const query = { ...filters, lat, lng }
  return useApiPages(reportsApi.listReports, { query }, { keepsPreviousData: true })
}

export function useOwnReports(): PagedQuery<ReportCard> {
  return useApiPages(reportsApi.listOwnReports, { query: {} })
}

export function useReport(id: string): ApiQuery<typeof reportsApi.getReport> {
  return useApiQuery(reportsApi.getReport, { params: { id } })
}

// Never fresh, because a notification may open the list moments after it was last loaded.
export function useMatches(id: string): ApiQuery<typeof reportsApi.listMatches> {
  const input = { params: { id }, query: { locale: useLocale() } }
  return useApiQuery(reportsApi.listMatches, input, { staleTime: 0 })
}
