import type { Page } from '@pulang/shared/contracts/endpoint'
import { pointSchema, type PageQuery } from '@pulang/shared/contracts/fields'
import type {
  OwnReport,
  PublicReport,
  ReportCard,
  ReportsQuery,
} from '@pulang/shared/contracts/reports'
import { listOpenReportCards, listOwnReportCards, type ReportCardRow } from '../db/report-cards'
import { findReport } from '../db/reports'
import { parseInput } from '../lib/api-error'
import { buildPage, decodeCursor, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { requirePublicReport } from './report-access'
import { toOwnReport, toPublicReport, toReportCard } from './report-views'

function toCardPage(rows: ReportCardRow[], limit: number): Page<ReportCard> {
  return buildPage(rows, limit, {
    getCursor: (row) => [row.createdAt, row.id],
    toItem: toReportCard,
  })
}

/** Reads of lost and found reports. */
export class ReportSearchService {
  constructor(private readonly context: Context) {}

  async listReports(query: ReportsQuery): Promise<Page<ReportCard>> {
    const hasOrigin = query.lat !== undefined || query.lng !== undefined
    const filters = { ...query, origin: hasOrigin ? parseInput(pointSchema, query) : undefined }
    const cursor = decodeCursor(query.cursor, timeCursorSchema)
    const rows = await listOpenReportCards(this.context.database, filters, cursor, query.limit + 1)
    return toCardPage(rows, query.limit)
  }

  async listOwnReports(actor: Actor, query: PageQuery): Promise<Page<ReportCard>> {
    const cursor = decodeCursor(query.cursor, timeCursorSchema)
    const rows = await listOwnReportCards(this.context.database, actor.id, cursor, query.limit + 1)
    return toCardPage(rows, query.limit)
  }

  async getReport(actor: Actor | undefined, reportId: string): Promise<OwnReport | PublicReport> {
    const row = await findReport(this.context.database, reportId)
    if (row && row.ownerId === actor?.id) return toOwnReport(row, this.context)
    return toPublicReport(requirePublicReport(row), this.context)
  }
}
