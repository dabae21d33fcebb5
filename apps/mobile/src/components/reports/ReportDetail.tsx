import type { OwnReport, PublicReport } from '@pulang/shared/contracts/reports'
import { isPublicReportStatus } from '@pulang/shared/rules/reports'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import type { JSX, PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { endReport } from '@/hooks/api/report-writes'
import { useReportStatus } from '@/hooks/use-report-status'
import { joinFacts } from '@/lib/format'
import { formatReportHeadline, formatReportName, formatSeenAgo } from '@/lib/report-text'
import { OpenChatButton } from '../chat/OpenChatButton'
import { PhotoCarousel } from '../photos/PhotoCarousel'
import { PendingWrites } from '../sync/PendingWrites'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { DetailLayout } from '../ui/DetailLayout'
import { Column } from '../ui/Layout'
import { ScrollScreen } from '../ui/Screen'
import { ShareButton } from '../ui/ShareButton'
import { Text } from '../ui/Text'
import { AddSightingButton } from './AddSightingButton'
import { AuthorTools } from './AuthorTools'
import { PendingSightings } from './PendingSightings'
import { ReportBadge } from './ReportBadge'
import { ReportMenu } from './ReportMenu'
import { ReportOutcome } from './ReportOutcome'
import { ReportProfile } from './ReportProfile'
import { VisitorTools } from './VisitorTools'

interface ReportProps {
  readonly report: PublicReport | OwnReport
}

function MainActions({ report }: ReportProps): JSX.Element {
  const { t } = useTranslation()
  const { id, kind } = report
  if ('version' in report) {
    return (
      <Button
        icon={HouseHeart}
        label={t('reports.outcome.reunited.action')}
        onPress={() => endReport(report, 'reunited')}
      />
    )
  }
  return (
    <ButtonRow>
      {report.custody !== 'with_finder' && <AddSightingButton reportId={id} />}
      <OpenChatButton subjectType="report" id={id} label={t(`reports.chat.${kind}`)} />
    </ButtonRow>
  )
}

/** The loaded Report Detail screen. Children are drawn above the report. */
export function ReportDetail({ report, children }: PropsWithChildren<ReportProps>): JSX.Element {
  const status = useReportStatus(report)
  const isOpen = status === 'open'
  // Only the author's response has a version.
  const isAuthor = 'version' in report
  const shareMessage = joinFacts([formatReportHeadline(report), report.petName, report.placeLabel])
  const actions = (
    <>
      {isPublicReportStatus(status) && <ShareButton message={shareMessage} url={report.shareUrl} />}
      {isOpen && isAuthor && <ReportMenu report={report} />}
    </>
  )

  return (
    <ScrollScreen
      // A new status starts again at the top, where its outcome is shown.
      key={status}
      width="wide"
      title={formatReportHeadline(report)}
      actions={actions}
      footer={isOpen && <MainActions report={report} />}
    >
      {children}
      <PendingWrites kind="report" recordId={report.id} />
      <PendingSightings reportId={report.id} />
      {!isOpen && <ReportOutcome status={status} isAuthor={isAuthor} />}
      <DetailLayout
        leading={<PhotoCarousel photos={status === 'hidden' ? [] : report.photos} />}
        aside={!isAuthor && <VisitorTools report={report} />}
      >
        <Column gap="xs">
          <ReportBadge kind={report.kind} status={status} />
          <Text variant="display" role="heading" aria-level={2}>
            {formatReportName(report)}
          </Text>
          <Text tone="secondary">{joinFacts([report.placeLabel, formatSeenAgo(report)])}</Text>
        </Column>
        {isOpen && isAuthor && <AuthorTools report={report} />}
        <ReportProfile report={report} isAuthor={isAuthor} />
      </DetailLayout>
    </ScrollScreen>
  )
}
