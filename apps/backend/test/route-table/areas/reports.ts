import { alertsApi } from '@pulang/shared/contracts/alerts'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { sightingsApi } from '@pulang/shared/contracts/sightings'
import { PETALING_JAYA } from '../../builders/points'
import { createReport, createSighting } from '../../builders/reports'
import { defineRow, toIdRequest } from '../row'

// Statuses: visitor, stranger, owner, moderator, admin.
export const REPORT_ROWS = [
  defineRow(reportsApi.listReports, [200, 200, 200, 200, 200], () => ({ query: PETALING_JAYA })),
  defineRow(reportsApi.listOwnReports, [401, 200, 200, 200, 200]),
  defineRow(reportsApi.getReport, [200, 200, 200, 200, 200], ({ report }) => toIdRequest(report)),
  defineRow(reportsApi.getReport, [404, 404, 200, 404, 404], ({ closedReport }) =>
    toIdRequest(closedReport),
  ),
  defineRow(reportsApi.createReport, [401, 403, 201, 403, 403], ({ photo, report }) => ({
    body: {
      kind: 'found',
      species: 'dog',
      photoIds: [photo.id],
      lastSeenAt: report.lastSeenAt,
      ...PETALING_JAYA,
    },
  })),
  defineRow(reportsApi.updateReport, [401, 403, 200, 403, 403], ({ report }) =>
    toIdRequest(report, { petName: 'Oyen' }),
  ),
  defineRow(reportsApi.changeReportStatus, [401, 403, 200, 403, 403], async ({ owner, photo }) =>
    toIdRequest(await createReport(owner, { photoIds: [photo.id] }), { status: 'reunited' }),
  ),
  defineRow(reportsApi.extendReport, [401, 403, 200, 403, 403], ({ report }) =>
    toIdRequest(report),
  ),
  defineRow(reportsApi.listMatches, [401, 403, 200, 403, 403], ({ report }) => toIdRequest(report)),
  // Rendering is slow, so these rows stop at the status check that follows the access check.
  defineRow(reportsApi.downloadPoster, [409, 409, 409, 409, 409], ({ reunitedReport }) =>
    toIdRequest(reunitedReport),
  ),
  defineRow(reportsApi.downloadPoster, [404, 404, 404, 404, 404], ({ closedReport }) =>
    toIdRequest(closedReport),
  ),
  defineRow(reportsApi.downloadCard, [409, 409, 409, 409, 409], ({ reunitedReport }) =>
    toIdRequest(reunitedReport),
  ),
  defineRow(reportsApi.downloadCard, [404, 404, 404, 404, 404], ({ closedReport }) =>
    toIdRequest(closedReport),
  ),

  defineRow('GET /share/reports/:id', [404, 404, 404, 404, 404], ({ closedReport }) =>
    toIdRequest(closedReport),
  ),
  defineRow('GET /share/reports/:id', [200, 200, 200, 200, 200], ({ report }) =>
    toIdRequest(report),
  ),

  defineRow('POST /share/reports/:id', [200, 200, 200, 200, 200], async ({ owner, photo }) =>
    toIdRequest(await createReport(owner, { photoIds: [photo.id] }), {
      id: crypto.randomUUID(),
      seenAt: '2026-01-01T08:00',
      placeLabel: 'Pasar',
      note: 'Limping',
      ...PETALING_JAYA,
    }),
  ),
  defineRow(sightingsApi.createSighting, [201, 201, 201, 201, 201], async ({ owner, photo }) =>
    toIdRequest(await createReport(owner, { photoIds: [photo.id] }), {
      seenAt: '2026-01-01T00:00:00Z',
      ...PETALING_JAYA,
    }),
  ),
  defineRow(sightingsApi.listSightings, [401, 403, 200, 403, 403], ({ report }) =>
    toIdRequest(report),
  ),
  defineRow(sightingsApi.deleteSighting, [401, 403, 200, 403, 403], async ({ server, report }) => ({
    params: {
      id: report.id,
      sightingId: (await createSighting(await server.createUser(), report.id)).id,
    },
  })),
  defineRow(sightingsApi.updateSightingSettings, [401, 403, 200, 403, 403], ({ report }) =>
    toIdRequest(report, { allowsAnonymousSightings: true }),
  ),

  defineRow(alertsApi.getAlertSubscription, [401, 200, 200, 200, 200]),
  defineRow(alertsApi.saveAlertSubscription, [401, 200, 200, 200, 200], () => ({
    body: { ...PETALING_JAYA, radiusKm: 5, species: ['cat'] },
  })),
  defineRow(alertsApi.deleteAlertSubscription, [401, 200, 200, 200, 200]),
]
