import { DEFAULT_RADIUS_KM, REPORT_KINDS } from '@pulang/shared/rules/reports'
import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { FloatingControls, FloatingControlsSpacer } from '@/components/map/FloatingControls'
import { AlertsPrompt } from '@/components/reports/AlertsPrompt'
import { KIND_ICONS } from '@/components/reports/report-options'
import { ReportFilterBar, type ReportFilters } from '@/components/reports/ReportFilterBar'
import { ReportList } from '@/components/reports/ReportList'
import { ReportMap } from '@/components/reports/ReportMap'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { ActionSheet } from '@/components/ui/ActionSheet'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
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

  const list = (
    <ReportList
      filters={filters}
      onChangeFilters={setFilters}
      header={
        <>
          {showsMap && <Notice tone="warning" message={t('reports.list.mapFailed')} />}
          <PendingWrites kind="report" />
          <AlertsPrompt />
        </>
      }
      footer={<FloatingControlsSpacer />}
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
      <ActionSheet
        visible={isKindSheetOpen}
        title={t('reports.start.title')}
        actions={REPORT_KINDS.map((kind) => ({
          icon: KIND_ICONS[kind],
          label: t(`reports.start.${kind}`),
          onPress: () => navigation.navigate('ReportEditor', { kind }),
        }))}
        onClose={() => setIsKindSheetOpen(false)}
      />
    </Screen>
  )
}
