import type { ReportCard as Report } from '@pulang/shared/contracts/reports'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import { useNavigation } from '@react-navigation/native'
import { memo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReportStatus } from '@/hooks/use-report-status'
import { formatDistance, joinFacts } from '@/lib/format'
import { formatReportName, formatSeenAgo } from '@/lib/report-text'
import { useUserLocation } from '@/store/preferences-store'
import { spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { PressableCard } from '../ui/Card'
import { Column } from '../ui/Layout'
import { Text } from '../ui/Text'
import { ReportBadge } from './ReportBadge'

interface ReportCardProps {
  readonly report: Report
  readonly layout: 'grid' | 'row'
}

export const ReportCard = memo(function ReportCard({
  report,
  layout,
}: ReportCardProps): JSX.Element {
  const navigation = useNavigation()
  const status = useReportStatus(report)
  const distance = formatDistance(computeDistanceKm(useUserLocation(), report))
  const isGrid = layout === 'grid'
  const detailVariant = isGrid ? 'caption' : 'small'

  return (
    <PressableCard
      flush
      style={isGrid ? undefined : styles.row}
      onPress={() => navigation.navigate('ReportDetail', { id: report.id })}
    >
      <PhotoImage
        photo={status === 'hidden' ? null : report.cover}
        style={isGrid ? styles.gridPhoto : styles.rowPhoto}
      />
      {isGrid && (
        <View style={styles.photoBadge}>
          <ReportBadge kind={report.kind} status={status} />
        </View>
      )}
      <Column fill={!isGrid} style={styles.details}>
        {!isGrid && <ReportBadge kind={report.kind} status={status} />}
        <Text variant="strong" numberOfLines={2}>
          {formatReportName(report)}
        </Text>
        <Text variant={detailVariant} numberOfLines={2}>
          {joinFacts([distance, report.placeLabel])}
        </Text>
        <Text variant={detailVariant} tone="secondary">
          {formatSeenAgo(report)}
        </Text>
      </Column>
    </PressableCard>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  gridPhoto: { aspectRatio: 4 / 3 },
  rowPhoto: { width: 112 },
  photoBadge: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  details: { gap: spacing.xs, padding: spacing.md },
})
