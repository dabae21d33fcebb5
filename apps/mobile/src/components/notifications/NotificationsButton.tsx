import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useUnreadNotificationCount } from '@/hooks/api/use-notifications'
import { useCurrentUser } from '@/store/session-store'
import { IconButton } from '../ui/IconButton'

export function NotificationsButton(): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const unreadCount = useUnreadNotificationCount()
  if (!useCurrentUser()) return null
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}
