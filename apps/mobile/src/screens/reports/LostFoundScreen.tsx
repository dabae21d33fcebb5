import { DEFAULT_RADIUS_KM } from '@pulang/shared/rules/reports'
import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { FloatingControls } from '@/components/map/FloatingControls'
import { ReportFilterBar, type ReportFilters } from '@/components/reports/ReportFilterBar'
import { ReportKindButtons } from '@/components/reports/ReportKindButtons'
import { ReportList } from '@/components/reports/ReportList'
import { ReportMap } from '@/components/reports/ReportMap'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { Sheet } from '@/components/ui/Sheet'
import { useGateways } from '@/gateways/gateways'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'

export function LostFoundScreen(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
  const hasMap = useGateways().map !== undefined
  const [filters, setFilters] = useState<ReportFilters>({ radiusKm: DEFAULT_RADIUS_KM })
  const [showsMap, setShowsMap] = useState(false)
  const [isKindSheetOpen, setIsKindSheetOpen] = useState(false)
  const closeKindSheet = (): void => setIsKindSheetOpen(false)

  const list = (
    <ReportList
      filters={filters}
      onChangeFilters={setFilters}
      header={
        <>
          {showsMap && <Notice tone="warning" message={t('reports.map.loadFailed')} />}
          <PendingWrites kind="report" />
        </>
      }
    />
  )

  return (
    <Screen
      isRoot
      width="wide"
      title={t('common.tabs.lostFound')}
      toolbar={<ReportFilterBar filters={filters} onChange={setFilters} />}
      actions={
        <IconButton
          icon={ClipboardList}
          label={t('reports.mine.title')}
          onPress={() => requireSignIn(() => navigation.navigate('MyReports'))}
        />
      }
    >
      {showsMap ? <ReportMap filters={filters} fallback={list} /> : list}
      <FloatingControls
        isMapAvailable={hasMap}
        showsMap={showsMap}
        onToggleMap={() => setShowsMap(!showsMap)}
        action={{
          icon: Plus,
          label: t('reports.start.action'),
          onPress: () => setIsKindSheetOpen(true),
        }}
      />
      <Sheet visible={isKindSheetOpen} title={t('reports.start.title')} onClose={closeKindSheet}>
        <ReportKindButtons onSelect={closeKindSheet} />
      </Sheet>
    </Screen>
  )
}
