import { reportsApi, type OwnReport } from '@pulang/shared/contracts/reports'
import { REPORT_LIMITS, type ReportOutcome } from '@pulang/shared/rules/reports'
import { t } from 'i18next'
import { buildRequest, type WriteContent } from '@/lib/queued-write'
import { formatReportName } from '@/lib/report-text'
import { enqueueWrite, waitForWrite } from '@/services/queue/draft-queue'
import { requestConfirmation, showToast } from '@/store/overlay-store'
import { REPORT_READ_ENDPOINTS } from './use-reports'

function enqueueReportWrite(
  report: OwnReport,
  content: Pick<WriteContent, 'subtitle' | 'requests' | 'preview'>,
): Promise<string | null> {
  return enqueueWrite({
    kind: 'report',
    recordId: report.id,
    title: formatReportName(report),
    photos: report.photos,
    invalidates: REPORT_READ_ENDPOINTS,
    ...content,
  })
}

/** Asks first, because a report cannot be reopened. */
export async function endReport(report: OwnReport, status: ReportOutcome): Promise<void> {
  const label = t(`reports.outcome.${status}.action`)
  const isConfirmed = await requestConfirmation({
    title: t(`reports.outcome.${status}.title`),
    message: t(`reports.outcome.${status}.body`),
    confirmLabel: t(`reports.outcome.${status}.confirm`),
    isDestructive: status === 'closed',
  })
  if (!isConfirmed) return
  const input = { params: { id: report.id }, body: { status } }
  const requests = [buildRequest(reportsApi.changeReportStatus, input)]
  await enqueueReportWrite(report, { subtitle: label, requests, preview: status })
}

export async function extendReport(report: OwnReport): Promise<void> {
  const writeId = await enqueueReportWrite(report, {
    subtitle: t(`reports.extend.${report.kind}`),
    requests: [buildRequest(reportsApi.extendReport, { params: { id: report.id } })],
  })
  if (writeId && (await waitForWrite(writeId)) === 'sent') {
    showToast(t('reports.extend.done', { days: REPORT_LIMITS.openDays }))
  }
}
