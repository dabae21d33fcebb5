import type { NotificationCategory } from '@pulang/shared/contracts/notifications'
import type { LucideIcon } from 'lucide-react-native'
import MapPinned from 'lucide-react-native/icons/map-pinned'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import PawPrint from 'lucide-react-native/icons/paw-print'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { Tone } from '@/theme/colors'

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: LucideIcon; tone: Tone }> = {
  messages: { icon: MessageCircle, tone: 'found' },
  lostFound: { icon: MapPinned, tone: 'lost' },
  adoption: { icon: PawPrint, tone: 'success' },
  orders: { icon: ShoppingBag, tone: 'warning' },
  account: { icon: ShieldCheck, tone: 'neutral' },
}
