import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import Bell from 'lucide-react-native/icons/bell'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Bookmark from 'lucide-react-native/icons/bookmark'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Flag from 'lucide-react-native/icons/flag'
import Heart from 'lucide-react-native/icons/heart'
import IdCard from 'lucide-react-native/icons/id-card'
import MapPinned from 'lucide-react-native/icons/map-pinned'
import PawPrint from 'lucide-react-native/icons/paw-print'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Settings2 from 'lucide-react-native/icons/settings-2'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Star from 'lucide-react-native/icons/star'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../ui/ListRow'

const MENU_ITEMS = {
  MyPets: { titleKey: 'account.menu.myPets', icon: PawPrint, tone: 'action' },
  Favourites: { titleKey: 'account.menu.favourites', icon: Heart, tone: 'action' },
  AdopterCard: { titleKey: 'chat.card.title', icon: IdCard, tone: 'action' },
  MyReports: { titleKey: 'account.menu.myReports', icon: MapPinned, tone: 'action' },
  Showcases: { titleKey: 'account.menu.showcases', icon: Star, tone: 'action' },
  Orders: { titleKey: 'shop.orders.title', icon: ReceiptText, tone: 'action' },
  Unsent: { titleKey: 'sync.unsent.title', icon: CloudUpload, tone: 'warning' },
  ModerationQueue: { titleKey: 'account.menu.moderation', icon: Flag, tone: 'found' },
  Manage: { titleKey: 'account.menu.manage', icon: Settings2, tone: 'found' },
  NotificationSettings: {
    titleKey: 'account.menu.notificationSettings',
    icon: Bell,
    tone: 'neutral',
  },
  AlertSettings: { titleKey: 'reports.alerts.title', icon: BellRing, tone: 'neutral' },
  SavedSearches: { titleKey: 'listings.savedSearches.title', icon: Bookmark, tone: 'neutral' },
  BlockedUsers: { titleKey: 'chat.blocks.title', icon: Ban, tone: 'neutral' },
  Privacy: { titleKey: 'account.menu.privacy', icon: ShieldCheck, tone: 'neutral' },
} as const

/** A list row that opens `screen`. */
export function MenuRow({ screen }: { readonly screen: keyof typeof MENU_ITEMS }): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { titleKey, icon, tone } = MENU_ITEMS[screen]
  return (
    <ListRow icon={icon} iconTone={tone} title={t(titleKey)} onPress={() => navigate(screen)} />
  )
}
