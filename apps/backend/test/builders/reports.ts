import type { ApiClient } from '@pulang/dev-backend/api-client'
import { alertsApi, type AlertSettings } from '@pulang/shared/contracts/alerts'
import { reportsApi, type NewReport, type ReportChanges } from '@pulang/shared/contracts/reports'
import { sightingsApi, type NewSighting } from '@pulang/shared/contracts/sightings'
import type { Point } from '@pulang/shared/geo/distance'
import type { ReportOutcome } from '@pulang/shared/rules/reports'
import { uploadPhoto } from './photos'
import { PETALING_JAYA } from './points'

const KM_PER_DEGREE = 111.195

export function moveNorth({ lat, lng }: Point, distanceKm: number) {
  return { lat: lat + distanceKm / KM_PER_DEGREE, lng }
}

/** By default, a cat lost just now in Petaling Jaya. */
export async function createReport(author: ApiClient, fields: Partial<NewReport> = {}) {
  const photoIds = fields.photoIds ?? [(await uploadPhoto(author)).id]
  const defaults = { kind: 'lost', species: 'cat', lastSeenAt: new Date().toISOString() } as const
  const body = { ...defaults, ...PETALING_JAYA, photoIds, ...fields }
  return author.call(reportsApi.createReport, { body })
}

export function getReport(client: ApiClient, id: string) {
  return client.call(reportsApi.getReport, { params: { id } })
}

export function updateReport(author: ApiClient, id: string, body: ReportChanges) {
  return author.call(reportsApi.updateReport, { params: { id }, body })
}

export function changeReportStatus(author: ApiClient, id: string, status: ReportOutcome) {
  return author.call(reportsApi.changeReportStatus, { params: { id }, body: { status } })
}

export function createSighting(witness: ApiClient, id: string, fields: Partial<NewSighting> = {}) {
  const body = { seenAt: new Date().toISOString(), ...PETALING_JAYA, ...fields }
  return witness.call(sightingsApi.createSighting, { params: { id }, body })
}

export async function listSightings(author: ApiClient, id: string) {
  return (await author.call(sightingsApi.listSightings, { params: { id }, query: {} })).data
}

/** By default, cats within 5 km of Petaling Jaya. */
export function subscribeToAlerts(user: ApiClient, settings: Partial<AlertSettings> = {}) {
  return user.call(alertsApi.saveAlertSubscription, {
    body: { ...PETALING_JAYA, radiusKm: 5, species: ['cat'], ...settings },
  })
}
