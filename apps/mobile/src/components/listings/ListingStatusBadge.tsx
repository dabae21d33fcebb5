import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import type { LucideIcon } from 'lucide-react-native'
import Archive from 'lucide-react-native/icons/archive'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import EyeOff from 'lucide-react-native/icons/eye-off'
import House from 'lucide-react-native/icons/house'
import Pencil from 'lucide-react-native/icons/pencil'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { Tone } from '@/theme/colors'
import { Badge } from '../ui/Badge'

const STATUS_STYLES: Record<ListingStatus, { tone: Tone; icon: LucideIcon }> = {
  draft: { tone: 'neutral', icon: Pencil },
  available: { tone: 'success', icon: CircleCheck },
  reserved: { tone: 'warning', icon: Clock },
  adopted: { tone: 'success', icon: House },
  archived: { tone: 'neutral', icon: Archive },
  hidden: { tone: 'danger', icon: EyeOff },
}

export function ListingStatusBadge({ status }: { readonly status: ListingStatus }): JSX.Element {
  const { t } = useTranslation()
  return <Badge label={t(`listings.status.${status}`)} {...STATUS_STYLES[status]} />
}
