import type { Enquiry } from '@pulang/shared/contracts/conversations'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import { useIsOnline } from '@/hooks/use-is-online'
import { useChatActivityStore } from '@/store/chat-store'
import { getVisibleData, QueryFallback, type QueryState } from '../ui/QueryView'
import { Screen, ScrollScreen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { ChatMenu } from './ChatMenu'
import { ChatSkeleton } from './ChatSkeleton'
import { Composer } from './Composer'
import { MessageList } from './MessageList'
import { PinnedSubject } from './PinnedSubject'
import { RestrictionNotice } from './RestrictionNotice'

// A reconnect that succeeds at once needs no notice.
const RECONNECT_NOTICE_DELAY_MS = 3000

function ReconnectingNotice(): JSX.Element | null {
  const { t } = useTranslation()
  const isSocketOpen = useChatActivityStore((activity) => activity.isSocketOpen)
  const isReconnecting = useIsOnline() && !isSocketOpen
  const isShown = useDebouncedValue(
    isReconnecting,
    isReconnecting ? RECONNECT_NOTICE_DELAY_MS : 0,
    false,
  )
  if (!isShown) return null
  return (
    <Text variant="caption" tone="secondary" role="status" centered>
      {t('chat.connecting')}
    </Text>
  )
}

export function ChatView({ query }: { readonly query: QueryState<Enquiry> }): JSX.Element {
  const { t } = useTranslation()
  const chat = getVisibleData(query)
  if (!chat) {
    return (
      <ScrollScreen title={t('chat.title')}>
        <QueryFallback query={query} skeleton={<ChatSkeleton />} />
      </ScrollScreen>
    )
  }

  const { peer, restriction } = chat
  return (
    <Screen
      title={peer.displayName}
      actions={<ChatMenu chat={chat} />}
      toolbar={
        <>
          <PinnedSubject chat={chat} />
          <ReconnectingNotice />
        </>
      }
      footer={
        restriction ? (
          <RestrictionNotice restriction={restriction} peer={peer} />
        ) : (
          <Composer chat={chat} />
        )
      }
    >
      <MessageList chat={chat} />
    </Screen>
  )
}
