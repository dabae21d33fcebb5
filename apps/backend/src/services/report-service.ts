import { randomUUID } from 'node:crypto'
import type { NewReport, OwnReport, ReportChanges } from '@pulang/shared/contracts/reports'
import {
  isPublicReportStatus,
  REPORT_LIMITS,
  type ReportOutcome,
} from '@pulang/shared/rules/reports'
import { addDays } from 'date-fns/addDays'
import { subDays } from 'date-fns/subDays'
import { countAlertingReports } from '../db/alerts'
import type { Transaction } from '../db/database'
import { enqueueJob } from '../db/job-queue'
import { acquireLock } from '../db/locks'
import { updatePhotoVisibility } from '../db/photos'
import {
  findReport,
  insertReport,
  lockReport,
  updateClosingTime,
  updateReport,
  updateReportStatus,
  type ReportRow,
} from '../db/reports'
import { ApiError, requireFound } from '../lib/api-error'
import { buildReportRecord, DEFAULT_REPORT_FIELDS } from '../lib/reports/report-record'
import { hasEffectiveChanges } from '../lib/versioning'
import { SEND_ALERTS_JOB } from './alert-service'
import { enqueuePhotoDescriptions } from './appearance-service'
import type { Actor, Context } from './context'
import { ANNOUNCE_MATCHES_JOB } from './match-service'
import type { PhotoService } from './photo-service'
import { assertReportOpen, requireOwnReport } from './report-access'
import { toOwnReport } from './report-views'

/** The author's changes to a report. Each is idempotent, so a client can safely retry it. */
export class ReportService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
  ) {}

  createReport(actor: Actor, { id = randomUUID(), ...input }: NewReport): Promise<OwnReport> {
    return this.context.database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `report:${id}`)
      const row =
        (await findReport(transaction, id)) ??
        (await this.publishReport(transaction, actor, id, input))
      if (row.ownerId !== actor.id) throw new ApiError('ID_CONFLICT')
      return toOwnReport(row, this.context)
    })
  }

  updateReport(
    actor: Actor,
    reportId: string,
    { baseVersion, ...changes }: ReportChanges,
  ): Promise<OwnReport> {
    return this.modifyReport(actor, reportId, async (transaction, row) => {
      assertReportOpen(row.visibleStatus)
      const now = this.context.clock.now()
      const record = buildReportRecord({ ...row, ...changes }, now)
      const versions = { version: row.version, baseVersion }
      if (!hasEffectiveChanges(buildReportRecord(row, now), record, versions)) return

      await this.attachPhotos(transaction, actor, reportId, record.photoIds)
      await updateReport(transaction, reportId, record)
      await enqueueJob(transaction, ANNOUNCE_MATCHES_JOB, { subjectIds: [reportId] })
    })
  }

  changeStatus(actor: Actor, reportId: string, status: ReportOutcome): Promise<OwnReport> {
    return this.modifyReport(actor, reportId, async (transaction, row) => {
      if (row.visibleStatus === status) return
      assertReportOpen(row.visibleStatus)
      const visibility = isPublicReportStatus(status) ? 'public' : 'private'
      await updateReportStatus(transaction, reportId, status)
      await updatePhotoVisibility(transaction, { type: 'report', id: reportId }, visibility)
    })
  }

  extendReport(actor: Actor, reportId: string): Promise<OwnReport> {
    return this.modifyReport(actor, reportId, async (transaction, row) => {
      assertReportOpen(row.visibleStatus)
      const closesAt = addDays(this.context.clock.now(), REPORT_LIMITS.openDays)
      await updateClosingTime(transaction, reportId, closesAt)
    })
  }

  private async publishReport(
    transaction: Transaction,
    actor: Actor,
    reportId: string,
    input: NewReport,
  ): Promise<ReportRow> {
    const now = this.context.clock.now()
    const record = buildReportRecord({ ...DEFAULT_REPORT_FIELDS, ...input }, now)
    await this.attachPhotos(transaction, actor, reportId, record.photoIds)

    await acquireLock(transaction, `author-alerts:${actor.id}`)
    const alertCount = await countAlertingReports(transaction, actor.id, subDays(now, 1))
    const sendsAlerts = alertCount < REPORT_LIMITS.maxAlertsPerAuthorPerDay
    const report = {
      id: reportId,
      ownerId: actor.id,
      alertStatus: sendsAlerts ? 'pending' : 'skipped',
      createdAt: now,
      closesAt: addDays(now, REPORT_LIMITS.openDays),
    } as const
    await insertReport(transaction, report, record)

    if (sendsAlerts) await enqueueJob(transaction, SEND_ALERTS_JOB, { reportId })
    await enqueueJob(transaction, ANNOUNCE_MATCHES_JOB, { subjectIds: [reportId] })
    return requireFound(await findReport(transaction, reportId))
  }

  private modifyReport(
    actor: Actor,
    reportId: string,
    modify: (transaction: Transaction, row: ReportRow) => Promise<void>,
  ): Promise<OwnReport> {
    return this.context.database.runTransaction(async (transaction) => {
      await modify(transaction, requireOwnReport(await lockReport(transaction, reportId), actor))
      return toOwnReport(requireFound(await findReport(transaction, reportId)), this.context)
    })
  }

  private async attachPhotos(
    transaction: Transaction,
    author: Actor,
    reportId: string,
    photoIds: string[],
  ): Promise<void> {
    await this.photos.attachPhotos(transaction, {
      ownerId: author.id,
      subject: { type: 'report', id: reportId },
      photoIds,
      visibility: 'public',
    })
    await enqueuePhotoDescriptions(transaction, photoIds)
  }
}
