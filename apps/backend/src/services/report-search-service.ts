import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type {
  OwnReport,
  PublicReport,
  ReportCard,
  ReportsQuery,
} from '@pulang/shared/contracts/reports'
import { listOpenReportCards, listOwnReportCards } from '../db/report-cards'
import { findReport } from '../db/reports'
import { parseOptionalPoint } from '../lib/geo/optional-point'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { requirePublicReport } from './report-access'
import { toOwnReport, toPublicReport, toReportCard } from './report-views'

/** Reads of lost and found reports. */
export class ReportSearchService {
  constructor(private readonly context: Context) {}

  async listReports(query: ReportsQuery): Promise<Page<ReportCard>> {
    const filters = { ...query, origin: parseOptionalPoint(query) }
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listOpenReportCards(this.context.database, filters, range),
      getCursor: (row) => [row.createdAt, row.id],
    })
    return mapPage(page, toReportCard)
  }

  async listOwnReports(actor: Actor, query: PageQuery): Promise<Page<ReportCard>> {
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listOwnReportCards(this.context.database, actor.id, range),
      getCursor: (row) => [row.createdAt, row.id],
    })
    return mapPage(page, toReportCard)
  }

  async getReport(actor: Actor | undefined, reportId: string): Promise<OwnReport | PublicReport> {
    const row = await findReport(this.context.database, reportId)
    if (row && row.ownerId === actor?.id) return toOwnReport(row, this.context)
    return toPublicReport(requirePublicReport(row), this.context)
  }
}
