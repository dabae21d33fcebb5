import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import IdCard from 'lucide-react-native/icons/id-card'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionSheet } from '../ui/ActionSheet'
import { IconButton } from '../ui/IconButton'

export function InboxMenu(): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const [isOpen, setIsOpen] = useState(false)
  const actions = [
    {
      label: t('chat.savedReplies.title'),
      icon: MessageSquareText,
      onPress: () => navigate('SavedReplies'),
    },
    { label: t('chat.card.ownTitle'), icon: IdCard, onPress: () => navigate('AdopterCard') },
    { label: t('chat.blocks.title'), icon: Ban, onPress: () => navigate('BlockedUsers') },
  ]
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('chat.inbox.title')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
