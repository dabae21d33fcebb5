import type { OwnReport } from '@pulang/shared/contracts/reports'
import { REPORT_LIMITS } from '@pulang/shared/rules/reports'
import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Pencil from 'lucide-react-native/icons/pencil'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { endReport, extendReport } from '@/hooks/api/report-writes'
import { formatReportName } from '@/lib/report-text'
import type { SheetAction } from '../ui/ActionSheet'
import { MenuButton } from '../ui/MenuButton'

export function ReportMenu({ report }: { readonly report: OwnReport }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const actions: SheetAction[] = [
    {
      icon: Pencil,
      label: t('reports.editor.editTitle'),
      onPress: () => navigation.navigate('ReportEditor', { id: report.id }),
    },
    {
      icon: CalendarClock,
      label: t('reports.extend.action', { days: REPORT_LIMITS.openDays }),
      onPress: () => extendReport(report),
    },
    {
      icon: Archive,
      label: t('reports.outcome.closed.action'),
      isDestructive: true,
      onPress: () => endReport(report, 'closed'),
    },
  ]
  return <MenuButton title={formatReportName(report)} actions={actions} />
}
