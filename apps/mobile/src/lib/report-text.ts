import type { ReportCard } from '@pulang/shared/contracts/reports'
import { t } from 'i18next'
import { formatTimeAgo } from './format'

type ReportSubject = Pick<ReportCard, 'kind' | 'species' | 'petName'>

/** For example, "Lost cat". */
export function formatReportHeadline({ kind, species }: ReportSubject): string {
  return t(`reports.headline.${kind}`, { species: t(`reports.species.${species}`) })
}

export function formatReportName(report: ReportSubject): string {
  return report.petName || formatReportHeadline(report)
}

export function formatSeenAgo({ kind, lastSeenAt }: ReportCard): string {
  return t(`reports.seenAgo.${kind}`, { timeAgo: formatTimeAgo(lastSeenAt) })
}
