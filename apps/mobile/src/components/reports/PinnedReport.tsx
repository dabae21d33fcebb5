import type { ReportCard } from '@pulang/shared/contracts/reports'
import type { JSX } from 'react'
import { formatReportName } from '@/lib/report-text'
import { PinnedSubject } from '../chat/PinnedSubject'

/** Shows which open report a screen is about. */
export function PinnedReport({ report }: { readonly report?: ReportCard }): JSX.Element | null {
  if (report?.status !== 'open') return null
  const subject = { status: report.kind, name: formatReportName(report), cover: report.cover }
  return <PinnedSubject chat={{ subjectType: 'report', subjectId: report.id, subject }} />
}
