import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type { NewSighting, Sighting } from '@pulang/shared/contracts/sightings'
import { subHours } from 'date-fns/subHours'
import { findRestriction } from '../db/blocks'
import type { Transaction } from '../db/database'
import { detachPhotos } from '../db/photos'
import { findReport, lockReport, type ReportRow } from '../db/reports'
import {
  countSightings,
  deleteSighting,
  findSightingSource,
  insertSighting,
  listSightings,
  updateAnonymousSightings,
} from '../db/sightings'
import { translateReport } from '../i18n/reports'
import { ApiError } from '../lib/api-error'
import { buildReportPath } from '../lib/app-paths'
import { assertInMalaysia, findNearestTown } from '../lib/geo/malaysia'
import { parseOptionalPoint } from '../lib/geo/optional-point'
import { loadPage, timeCursorSchema } from '../lib/pagination'
import { resolveSeenTime } from '../lib/reports/report-record'
import { formatReportTitle, formatSeenTime } from '../lib/reports/report-text'
import type { Actor, Context } from './context'
import type { NotificationService } from './notification-service'
import type { PhotoService } from './photo-service'
import { assertReportOpen, requireOwnReport, requirePublicReport } from './report-access'

// For each account, and for all visitors together, so that changing address does not lift it.
const MAX_HOURLY_SIGHTINGS_PER_REPORT = 10

function resolvePlaceLabel({ lat, lng, placeLabel }: NewSighting): string {
  const point = parseOptionalPoint({ lat, lng })
  if (!point) {
    if (placeLabel) return placeLabel
    const fields = { placeLabel: 'Expected placeLabel, or lat and lng' }
    throw new ApiError('VALIDATION_FAILED', { fields })
  }
  assertInMalaysia(point)
  return placeLabel || findNearestTown(point).city
}

export class SightingService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
    private readonly notifications: NotificationService,
  ) {}

  createSighting(
    actor: Actor | undefined,
    reportId: string,
    { id = randomUUID(), ...input }: NewSighting,
  ): Promise<{ id: string }> {
    const { database, clock } = this.context
    const source = { reportId, userId: actor?.id ?? null }

    return database.runTransaction(async (transaction) => {
      const report = requirePublicReport(await lockReport(transaction, reportId))
      if (isDeepStrictEqual(await findSightingSource(transaction, id), source)) return { id }
      await this.assertMayAdd(transaction, actor, report, input)

      const seenAt = resolveSeenTime(input.seenAt, clock.now())
      const sighting = { ...input, ...source, id, seenAt, placeLabel: resolvePlaceLabel(input) }
      if (actor && input.photoId) {
        await this.photos.attachPhotos(transaction, {
          ownerId: actor.id,
          subject: { type: 'sighting', id },
          photoIds: [input.photoId],
          visibility: 'private',
        })
      }
      const isInserted = await insertSighting(transaction, sighting, clock.now())
      if (!isInserted) throw new ApiError('ID_CONFLICT')
      if (actor?.id !== report.ownerId)
        await this.notifyAuthor(transaction, actor, report, sighting)
      return { id }
    })
  }

  async listSightings(actor: Actor, reportId: string, query: PageQuery): Promise<Page<Sighting>> {
    const { database } = this.context
    requireOwnReport(await findReport(database, reportId), actor)
    return loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listSightings(database, reportId, range),
      getCursor: (row) => [row.seenAt, row.id],
    })
  }

  deleteSighting(actor: Actor, reportId: string, sightingId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      requireOwnReport(await findReport(transaction, reportId), actor)
      if (await deleteSighting(transaction, reportId, sightingId)) {
        await detachPhotos(transaction, { type: 'sighting', id: sightingId })
      }
    })
  }

  async setAnonymousSightings(actor: Actor, reportId: string, isAllowed: boolean): Promise<void> {
    const { database } = this.context
    requireOwnReport(await findReport(database, reportId), actor)
    await updateAnonymousSightings(database, reportId, isAllowed)
  }

  private async assertMayAdd(
    transaction: Transaction,
    actor: Actor | undefined,
    report: ReportRow,
    { photoId }: NewSighting,
  ): Promise<void> {
    assertReportOpen(report.visibleStatus)
    if (!actor && (photoId || !report.allowsAnonymousSightings)) {
      throw new ApiError('SIGHTING_NEEDS_ACCOUNT')
    }
    if (actor && (await findRestriction(transaction, actor.id, report.ownerId))) {
      throw new ApiError('FORBIDDEN')
    }
    const source = { reportId: report.id, userId: actor?.id ?? null }
    const recentCount = await countSightings(
      transaction,
      source,
      subHours(this.context.clock.now(), 1),
    )
    if (recentCount >= MAX_HOURLY_SIGHTINGS_PER_REPORT) throw new ApiError('RATE_LIMITED')
  }

  private notifyAuthor(
    transaction: Transaction,
    witness: Actor | undefined,
    report: ReportRow,
    { placeLabel, seenAt }: NewSighting,
  ): Promise<void> {
    return this.notifications.notifyUsers(transaction, {
      userIds: [report.ownerId],
      category: 'lostFound',
      path: `${buildReportPath(report.id)}/sightings`,
      sourceUserId: witness?.id,
      collapseKey: `sightings:${report.id}`,
      renderText: (locale) => ({
        title: translateReport(locale, 'sighting.title', {
          title: formatReportTitle(locale, report),
        }),
        body: `${placeLabel} · ${formatSeenTime(locale, seenAt)}`,
      }),
    })
  }
}
