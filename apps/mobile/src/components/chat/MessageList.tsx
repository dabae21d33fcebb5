import type { Enquiry } from '@pulang/shared/contracts/conversations'
import { useEffect, useMemo, useRef, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useLoadOlderMessages, useMessageHistory } from '@/hooks/api/use-conversations'
import { useReadTracking } from '@/hooks/use-read-tracking'
import { buildTimeline } from '@/lib/chat/timeline'
import { buildChatKey, useOutboxStore } from '@/store/chat-store'
import { spacing } from '@/theme/tokens'
import { Button } from '../ui/Button'
import { Column } from '../ui/Layout'
import { QueryFallback } from '../ui/QueryView'
import { useScreenLayout } from '../ui/screen-layout'
import { ChatIntroduction } from './ChatIntroduction'
import { ChatSkeleton } from './ChatSkeleton'
import { MessageRow } from './MessageRow'
import { OutgoingMessageRow } from './OutgoingMessageRow'

// A new message scrolls into view unless the user has scrolled up to read earlier ones.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 }

export function MessageList({ chat }: { readonly chat: Enquiry }): JSX.Element {
  const { t } = useTranslation()
  const { gutter } = useScreenLayout()
  const listRef = useRef<FlatList>(null)
  const historyQuery = useMessageHistory(chat.id)
  const olderMessages = useLoadOlderMessages()
  const history = historyQuery.data
  useReadTracking(chat, history)

  const timeline = useMemo(
    () => buildTimeline(history?.data ?? [], chat.peer.id),
    [history, chat.peer.id],
  )
  const outgoingMessages = useOutboxStore((outbox) => outbox.messages).filter(
    ({ id, chatKey }) =>
      chatKey === buildChatKey(chat) && !history?.data.some((message) => message.id === id),
  )

  const lastOutgoingId = outgoingMessages.at(-1)?.id
  useEffect(() => {
    if (lastOutgoingId) listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [lastOutgoingId])

  function loadOlderMessages(): void {
    if (chat.id && history?.nextCursor && !olderMessages.isPending) olderMessages.mutate(chat.id)
  }

  function renderHistoryStart(): ReactNode {
    if (chat.id && !history)
      return <QueryFallback query={historyQuery} skeleton={<ChatSkeleton />} />
    if (!history?.nextCursor) return <ChatIntroduction chat={chat} />
    return (
      <Button
        variant="text"
        label={t('chat.message.loadEarlier')}
        loading={olderMessages.isPending}
        onPress={loadOlderMessages}
      />
    )
  }

  // FlashList has no inverted mode, which is what keeps the newest message above the keyboard.
  return (
    <FlatList
      ref={listRef}
      inverted
      role="log"
      aria-label={t('chat.message.list')}
      tabIndex={0}
      data={timeline}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => <MessageRow peerName={chat.peer.displayName} {...item} />}
      initialNumToRender={20}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadOlderMessages}
      contentContainerStyle={[styles.stretch, { paddingHorizontal: gutter }]}
      ListFooterComponentStyle={styles.stretch}
      ListHeaderComponent={
        <Column gap="none">
          {outgoingMessages.map((message) => (
            <OutgoingMessageRow key={message.id} message={message} conversationId={chat.id} />
          ))}
        </Column>
      }
      ListFooterComponent={<Column style={styles.historyStart}>{renderHistoryStart()}</Column>}
    />
  )
}

const styles = StyleSheet.create({
  // In a short chat, the introduction stays at the top and the messages at the bottom.
  stretch: { flexGrow: 1 },
  historyStart: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
})
