import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import IdCard from 'lucide-react-native/icons/id-card'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { MenuButton } from '../ui/MenuButton'

export function InboxMenu(): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const actions = [
    {
      label: t('chat.savedReplies.title'),
      icon: MessageSquareText,
      onPress: () => navigate('SavedReplies'),
    },
    { label: t('chat.card.ownTitle'), icon: IdCard, onPress: () => navigate('AdopterCard') },
    { label: t('chat.blocks.title'), icon: Ban, onPress: () => navigate('BlockedUsers') },
  ]
  return <MenuButton title={t('chat.inbox.title')} actions={actions} />
}
