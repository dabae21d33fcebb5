import type { PublicReport } from '@pulang/shared/contracts/reports'
import type { Sighting } from '@pulang/shared/contracts/sightings'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import Eye from 'lucide-react-native/icons/eye'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { SwitchField } from '@/components/form/SwitchField'
import type { MapPin } from '@/components/map/MapMarkers'
import { PinMap } from '@/components/map/PinMap'
import { PosterSheet } from '@/components/reports/PosterSheet'
import { toReportPin } from '@/components/reports/ReportMap'
import { SightingItem } from '@/components/reports/SightingItem'
import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useReport } from '@/hooks/api/use-reports'
import { useSightings, useUpdateSightingSettings } from '@/hooks/api/use-sightings'
import { formatTimeAgo, joinFacts } from '@/lib/format'
import type { ScreenProps } from '@/lib/navigation'

const MIN_MAP_RADIUS_KM = 0.5

function toSightingPins({ id, lat, lng, placeLabel, seenAt }: Sighting): MapPin[] {
  if (lat === null || lng === null) return []
  const label = joinFacts([placeLabel, formatTimeAgo(seenAt)])
  return [{ id, lat, lng, label, icon: Eye, tone: 'success' }]
}

function AnonymousSightingsSwitch({ report }: { readonly report: PublicReport }): JSX.Element {
  const { t } = useTranslation()
  const { mutate, variables, isError } = useUpdateSightingSettings()
  // The switch shows its new position at once, and returns if the request fails.
  const { allowsAnonymousSightings } = variables && !isError ? variables.body : report
  return (
    <Card>
      <SwitchField
        label={t('reports.sightings.allowAnonymous')}
        hint={t('reports.sightings.allowAnonymousHint')}
        value={allowsAnonymousSightings}
        onChange={(isAllowed) =>
          mutate({ params: { id: report.id }, body: { allowsAnonymousSightings: isAllowed } })
        }
      />
    </Card>
  )
}

export function ReportSightingsScreen({
  route,
  navigation,
}: ScreenProps<'ReportSightings'>): JSX.Element {
  const { t } = useTranslation()
  const { id } = route.params
  const { data: report } = useReport(id)
  const query = useSightings(id)
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const [isPosterOpen, setIsPosterOpen] = useState(false)
  const pins = query.data?.flatMap(toSightingPins) ?? []
  const canManage = report?.status === 'open' && 'version' in report

  const map = report && pins.length > 0 && (
    <PinMap
      center={report}
      radiusKm={Math.max(MIN_MAP_RADIUS_KM, ...pins.map((pin) => computeDistanceKm(report, pin)))}
      pins={[toReportPin(report), ...pins]}
      selectedIds={selectedIds}
      onSelect={setSelectedIds}
    />
  )
  const addButton = canManage && (
    <IconButton
      icon={Plus}
      label={t('reports.sightings.add')}
      onPress={() => navigation.navigate('SightingEditor', { id })}
    />
  )

  return (
    <Screen title={t('reports.sightings.title')} actions={addButton}>
      <QueryList
        query={query}
        header={map}
        renderItem={(sighting) => (
          <SightingItem
            reportId={id}
            sighting={sighting}
            isSelected={selectedIds.includes(sighting.id)}
          />
        )}
        footer={canManage && <AnonymousSightingsSwitch report={report} />}
        empty={{
          illustration: 'lost',
          title: t('reports.sightings.emptyTitle'),
          message: t('reports.sightings.emptyBody'),
          action: canManage
            ? { label: t('reports.sightings.sharePoster'), onPress: () => setIsPosterOpen(true) }
            : undefined,
        }}
      />
      <PosterSheet reportId={id} visible={isPosterOpen} onClose={() => setIsPosterOpen(false)} />
    </Screen>
  )
}
