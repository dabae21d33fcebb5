import type { OwnReport } from '@pulang/shared/contracts/reports'
import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { endReport, extendReport } from '@/hooks/api/report-writes'
import { formatReportName } from '@/lib/report-text'
import { ActionSheet, type SheetAction } from '../ui/ActionSheet'
import { IconButton } from '../ui/IconButton'

export function ReportMenu({ report }: { readonly report: OwnReport }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isOpen, setIsOpen] = useState(false)
  const actions: SheetAction[] = [
    {
      icon: Pencil,
      label: t('reports.editor.editTitle'),
      onPress: () => navigation.navigate('ReportEditor', { id: report.id }),
    },
    {
      icon: CalendarClock,
      label: t(`reports.extend.${report.kind}`),
      onPress: () => extendReport(report),
    },
    {
      icon: Archive,
      label: t('reports.outcome.closed.action'),
      isDestructive: true,
      onPress: () => endReport(report, 'closed'),
    },
  ]
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={formatReportName(report)}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
