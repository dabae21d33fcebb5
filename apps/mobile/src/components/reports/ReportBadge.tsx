import type { ReportKind, ReportStatus } from '@pulang/shared/rules/reports'
import Archive from 'lucide-react-native/icons/archive'
import EyeOff from 'lucide-react-native/icons/eye-off'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../ui/Badge'
import { KIND_ICONS } from './report-options'

const BADGES = {
  lost: { tone: 'lost', icon: KIND_ICONS.lost },
  found: { tone: 'found', icon: KIND_ICONS.found },
  reunited: { tone: 'success', icon: HouseHeart },
  closed: { tone: 'neutral', icon: Archive },
  hidden: { tone: 'warning', icon: EyeOff },
} as const

interface ReportBadgeProps {
  readonly kind: ReportKind
  readonly status: ReportStatus
}

/** Shows the kind while a report is open, and the status afterwards. */
export function ReportBadge({ kind, status }: ReportBadgeProps): JSX.Element {
  const { t } = useTranslation()
  const name = status === 'open' ? kind : status
  return <Badge label={t(`reports.badge.${name}`)} {...BADGES[name]} />
}
