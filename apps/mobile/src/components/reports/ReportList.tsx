import { MAX_RADIUS_KM } from '@pulang/shared/rules/reports'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useNearbyReports } from '@/hooks/api/use-reports'
import { formatDistance } from '@/lib/format'
import { PetGridSkeleton } from '../listings/PetGrid'
import { FloatingControlsSpacer } from '../map/FloatingControls'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'
import { AlertsPrompt } from './AlertsPrompt'
import { ReportCard } from './ReportCard'
import type { ReportFilters } from './ReportFilterBar'

const MIN_COLUMN_WIDTH = 220

interface ReportListProps {
  readonly filters: ReportFilters
  readonly header: ReactNode
  readonly onChangeFilters: (filters: ReportFilters) => void
}

export function ReportList({ filters, header, onChangeFilters }: ReportListProps): JSX.Element {
  const { t } = useTranslation()
  const query = useNearbyReports(filters)
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 2)
  // An empty or failed list explains itself first, clear of the floating controls.
  const showsCards = query.isLoading || Boolean(query.data?.length)
  const canWiden = filters.radiusKm < MAX_RADIUS_KM || Boolean(filters.kind ?? filters.species)
  const widenAction = {
    label: t('reports.list.widen', { radius: formatDistance(MAX_RADIUS_KM) }),
    variant: 'tonal',
    onPress: (): void => onChangeFilters({ radiusKm: MAX_RADIUS_KM }),
  } as const

  return (
    <QueryList
      query={query}
      columnCount={columnCount}
      scrollResetKey={JSON.stringify(filters)}
      renderItem={(report) => <ReportCard report={report} layout="grid" />}
      skeleton={<PetGridSkeleton rowCount={3} columnCount={columnCount} />}
      empty={{
        illustration: 'lost',
        title: t('reports.list.emptyTitle', { radius: formatDistance(filters.radiusKm) }),
        message: t('reports.list.emptyBody'),
        action: canWiden ? widenAction : undefined,
      }}
      header={
        <>
          {header}
          {showsCards && <AlertsPrompt />}
        </>
      }
      footer={
        <>
          {!showsCards && <AlertsPrompt />}
          <FloatingControlsSpacer />
        </>
      }
    />
  )
}
