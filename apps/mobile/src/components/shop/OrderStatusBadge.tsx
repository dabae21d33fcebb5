import type { OrderStatus } from '@pulang/shared/rules/shop'
import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Truck from 'lucide-react-native/icons/truck'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { Tone } from '@/theme/colors'
import { Badge } from '../ui/Badge'

const APPEARANCES: Record<OrderStatus, { tone: Tone; icon: LucideIcon }> = {
  pending: { tone: 'warning', icon: Clock },
  paid: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleAlert },
  shipped: { tone: 'found', icon: Truck },
  cancelled: { tone: 'neutral', icon: Ban },
}

export function OrderStatusBadge({ status }: { readonly status: OrderStatus }): JSX.Element {
  const { t } = useTranslation()
  return <Badge label={t(`shop.status.${status}`)} {...APPEARANCES[status]} />
}
