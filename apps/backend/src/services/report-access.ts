import { isPublicReportStatus, type ReportStatus } from '@pulang/shared/rules/reports'
import type { ReportRow } from '../db/reports'
import { ApiError } from '../lib/api-error'
import { requireOwned } from '../lib/ownership'
import type { Actor } from './context'

export function requirePublicReport(row: ReportRow | undefined): ReportRow {
  if (!row || !isPublicReportStatus(row.visibleStatus)) throw new ApiError('NOT_FOUND')
  return row
}

export function requireOwnReport(row: ReportRow | undefined, actor: Actor): ReportRow {
  return requireOwned(row, actor.id, ({ visibleStatus }) => isPublicReportStatus(visibleStatus))
}

export function assertReportOpen(status: ReportStatus): void {
  if (status === 'hidden') throw new ApiError('ITEM_HIDDEN')
  if (status !== 'open') throw new ApiError('REPORT_NOT_OPEN')
}
