import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useUnreadMessageCount } from '@/hooks/api/use-conversations'
import { IconButton } from '../ui/IconButton'

export function InboxButton(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const unreadCount = useUnreadMessageCount()
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  )
}
