import type { Conversation } from '@pulang/shared/contracts/conversations'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatSubjectName } from '@/lib/chat/format'
import { buildChatKey, useChatDraftStore, useUnsentMessage } from '@/store/chat-store'
import { Avatar } from '../ui/Avatar'
import { Text } from '../ui/Text'
import { InboxCard } from './InboxCard'

interface ConversationCardProps {
  readonly conversation: Conversation
  /** False in a list of one pet's conversations. */
  readonly showsSubject: boolean
}

/** An unsent message or a draft takes the place of the last message, so it is not forgotten. */
function MessagePreview({
  conversation,
}: Pick<ConversationCardProps, 'conversation'>): JSX.Element {
  const { t } = useTranslation()
  const chatKey = buildChatKey(conversation)
  const draftText = useChatDraftStore(({ texts }) => texts[chatKey])
  const unsentMessage = useUnsentMessage((message) => message.chatKey === chatKey)

  if (unsentMessage || draftText) {
    return (
      <Text variant="small" tone="secondary" numberOfLines={1}>
        <Text variant="label" tone={unsentMessage ? 'danger' : 'neutral'}>
          {t(unsentMessage ? 'chat.message.notSent' : 'chat.draft')}
        </Text>
        {' · '}
        {unsentMessage ? (unsentMessage.text ?? t('chat.photo')) : draftText}
      </Text>
    )
  }

  const text = conversation.lastText?.replace(/\s+/g, ' ') ?? t('chat.photo')
  const isUnread = conversation.unreadCount > 0
  return (
    <Text
      variant={isUnread ? 'label' : 'small'}
      tone={isUnread ? 'neutral' : 'secondary'}
      numberOfLines={1}
    >
      {conversation.isLastFromPeer ? text : t('chat.ownPreview', { text })}
    </Text>
  )
}

export function ConversationCard({
  conversation,
  showsSubject,
}: ConversationCardProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, peer, subject, needsReply } = conversation
  return (
    <InboxCard
      item={conversation}
      title={peer.displayName}
      leading={showsSubject ? undefined : <Avatar name={peer.displayName} />}
      onPress={() => navigation.navigate('Chat', { id })}
    >
      {(showsSubject || needsReply) && (
        <Text variant="small" numberOfLines={1}>
          {needsReply && (
            <Text variant="small" tone="warning">
              {t('chat.inbox.needsReply')}
            </Text>
          )}
          {showsSubject && needsReply && ' · '}
          {showsSubject && formatSubjectName(subject)}
        </Text>
      )}
      <MessagePreview conversation={conversation} />
    </InboxCard>
  )
}
