import type { ReportCard as Report } from '@pulang/shared/contracts/reports'
import { useMemo, useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useNearbyReports } from '@/hooks/api/use-reports'
import { formatDistance, joinFacts } from '@/lib/format'
import { formatReportHeadline } from '@/lib/report-text'
import { useUserLocation } from '@/store/preferences-store'
import { spacing } from '@/theme/tokens'
import { SPECIES_ICONS } from '../listings/pet-options'
import { MapCards } from '../map/MapCards'
import type { MapPin } from '../map/MapMarkers'
import { PinMap } from '../map/PinMap'
import { Badge } from '../ui/Badge'
import { Chip } from '../ui/Chip'
import { getVisibleData, QueryFallback } from '../ui/QueryView'
import { ReportCard } from './ReportCard'
import type { ReportFilters } from './ReportFilterBar'

const PAGE_SIZE = 100

interface ReportMapProps {
  readonly filters: ReportFilters
  readonly fallback: ReactNode
}

export function toReportPin(report: Report): MapPin {
  const { id, lat, lng, kind, species, petName, placeLabel } = report
  const label = joinFacts([formatReportHeadline(report), petName, placeLabel])
  return { id, lat, lng, label, tone: kind, icon: SPECIES_ICONS[species] }
}

export function ReportMap({ filters, fallback }: ReportMapProps): JSX.Element {
  const { t } = useTranslation()
  const center = useUserLocation()
  const query = useNearbyReports({ ...filters, limit: PAGE_SIZE })
  const reports = getVisibleData(query)
  const pins = useMemo(() => reports?.map(toReportPin) ?? [], [reports])
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const selectedReports = reports?.filter(({ id }) => selectedIds.includes(id)) ?? []

  // A map without pins would wrongly say that nothing has been reported.
  if (!reports && !query.isFetching) return <QueryFallback query={query} skeleton={null} />
  return (
    <PinMap
      fill
      showsRadius
      center={center}
      radiusKm={filters.radiusKm}
      pins={pins}
      selectedIds={selectedIds}
      onSelect={setSelectedIds}
      fallback={fallback}
    >
      <View style={styles.status}>
        {reports?.length === 0 && (
          <Badge
            label={t('reports.list.emptyTitle', { radius: formatDistance(filters.radiusKm) })}
          />
        )}
        {query.hasNextPage && (
          <Chip
            label={t('reports.list.showOlder')}
            disabled={query.isFetching}
            onPress={query.fetchNextPage}
          />
        )}
      </View>
      <MapCards>
        {selectedReports.map((report) => (
          <ReportCard key={report.id} report={report} layout="row" />
        ))}
      </MapCards>
    </PinMap>
  )
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: spacing.sm, left: spacing.lg, maxWidth: '75%' },
})
