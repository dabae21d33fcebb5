import type { ReportCard } from '@pulang/shared/contracts/reports'
import type { ReportStatus } from '@pulang/shared/rules/reports'
import { usePendingPreview } from './use-pending-writes'

/** Includes a change of status that is still in the queue. */
export function useReportStatus({ id, status }: ReportCard): ReportStatus {
  return usePendingPreview<ReportStatus>('report', id) ?? status
}
