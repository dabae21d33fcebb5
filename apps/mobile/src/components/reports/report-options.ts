import { RADII_KM, type RadiusKm, type ReportKind } from '@pulang/shared/rules/reports'
import type { LucideIcon } from 'lucide-react-native'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import Siren from 'lucide-react-native/icons/siren'
import { formatDistance } from '@/lib/format'
import { buildOptions, type Option } from '../ui/option'

export const KIND_ICONS: Record<ReportKind, LucideIcon> = { lost: Siren, found: HandHeart }

export function buildRadiusOptions(): Option<RadiusKm>[] {
  return buildOptions(RADII_KM, formatDistance)
}
