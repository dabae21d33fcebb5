import type { OwnReport, PublicReport, ReportCard } from '@pulang/shared/contracts/reports'
import type { ReportCardRow } from '../db/report-cards'
import type { ReportRow } from '../db/reports'
import { buildReportPath } from '../lib/app-paths'
import { buildShareUrl } from '../lib/links'
import { addPhotoUrl } from '../lib/photos/photo-url'
import type { Context } from './context'

// Views name each field, so the exact point and the microchip cannot reach a response by accident.

export function toReportCard(row: ReportCardRow): ReportCard {
  return {
    id: row.id,
    status: row.visibleStatus,
    kind: row.kind,
    species: row.species,
    petName: row.petName,
    lastSeenAt: row.lastSeenAt,
    placeLabel: row.placeLabel,
    lat: row.areaLat,
    lng: row.areaLng,
    cover: { key: row.coverKey, placeholder: row.coverPlaceholder },
    createdAt: row.createdAt,
  }
}

export function toPublicReport(row: ReportRow, { settings }: Context): PublicReport {
  return {
    ...toReportCard(row),
    authorId: row.ownerId,
    author: row.author,
    gender: row.gender,
    colours: row.colours,
    custody: row.custody,
    description: row.description,
    state: row.state,
    city: row.city,
    photoIds: row.photoIds,
    photos: row.photos.map((photo) => addPhotoUrl(settings.PUBLIC_URL, photo)),
    allowsAnonymousSightings: row.allowsAnonymousSightings,
    shareUrl: buildShareUrl(settings.PUBLIC_URL, buildReportPath(row.id)),
  }
}

export function toOwnReport(row: ReportRow, context: Context): OwnReport {
  const { lat, lng, microchip, version, closesAt, alertStatus, alertedCount } = row
  const privateFields = { lat, lng, microchip, version, closesAt, alertStatus, alertedCount }
  return { ...toPublicReport(row, context), ...privateFields }
}
