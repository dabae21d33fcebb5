import type { Enquiry } from '@pulang/shared/contracts/conversations'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useEffect, useMemo, useRef, useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useLoadOlderMessages, useMessageHistory } from '@/hooks/api/use-conversations'
import { useReadTracking } from '@/hooks/use-read-tracking'
import { getLastSequence } from '@/lib/chat/message-history'
import { buildTimeline } from '@/lib/chat/timeline'
import { buildChatKey, useOutboxStore } from '@/store/chat-store'
import { radii, spacing } from '@/theme/tokens'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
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
  // The last sequence number when the user scrolled up; null while the newest message is in view.
  const [seenSequence, setSeenSequence] = useState<number | null>(null)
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

  function trackScroll(offset: number): void {
    const isScrolledUp = offset > SCROLL_ANCHORING.autoscrollToTopThreshold
    setSeenSequence(isScrolledUp ? (seenSequence ?? getLastSequence(history)) : null)
  }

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
    <>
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
        // Android clips by default, which stops the text of a message from being selected.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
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
      {seenSequence !== null && (
        <Card flush style={[styles.latestButton, { right: gutter }]}>
          <IconButton
            icon={ChevronDown}
            label={t('chat.message.showLatest')}
            badgeCount={getLastSequence(history) - seenSequence}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </Card>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // In a short chat, the introduction stays at the top and the messages at the bottom.
  stretch: { flexGrow: 1 },
  latestButton: {
    position: 'absolute',
    bottom: spacing.md,
    borderRadius: radii.round,
    overflow: 'visible',
  },
  historyStart: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
})
