import type { FlagReason } from '@pulang/shared/rules/moderation'
import type { LucideIcon } from 'lucide-react-native'
import Banknote from 'lucide-react-native/icons/banknote'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Flag from 'lucide-react-native/icons/flag'
import HeartCrack from 'lucide-react-native/icons/heart-crack'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'

export const REASON_ICONS: Record<FlagReason, LucideIcon> = {
  scam: Banknote,
  wrong_info: CircleAlert,
  abuse: HeartCrack,
  outside_malaysia: MapPinOff,
  other: Flag,
}
