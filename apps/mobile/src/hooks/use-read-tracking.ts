import { conversationsApi, type Enquiry } from '@pulang/shared/contracts/conversations'
import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { focusManager } from '@tanstack/react-query'
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react'
import { getLastSequence, type MessageHistory } from '@/lib/chat/message-history'
import { callApi } from '@/services/api-client'
import { useChatActivityStore } from '@/store/chat-store'

/** While a chat is on screen, its messages are marked as read and show no banner. */
export function useReadTracking({ id, peer }: Enquiry, history: MessageHistory | undefined): void {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
  const isVisible = useIsFocused() && isAppActive
  const isSocketOpen = useChatActivityStore((activity) => activity.isSocketOpen)
  const lastReceivedId = history?.data.find(({ senderId }) => senderId === peer.id)?.id

  useFocusEffect(
    useCallback(() => {
      useChatActivityStore.setState({ openConversationId: id })
      return () => {
        // The next chat may have gained focus before this one loses it.
        if (useChatActivityStore.getState().openConversationId !== id) return
        useChatActivityStore.setState({ openConversationId: null })
      }
    }, [id]),
  )

  // The server answers with `unread.count`. A failure is retried when the socket reopens.
  const markRead = useEffectEvent((conversationId: string) => {
    const input = { params: { id: conversationId }, body: { sequence: getLastSequence(history) } }
    callApi(conversationsApi.markConversationRead, input).catch(() => undefined)
  })
  useEffect(() => {
    if (id && lastReceivedId && isVisible && isSocketOpen) markRead(id)
  }, [id, lastReceivedId, isVisible, isSocketOpen])
}
