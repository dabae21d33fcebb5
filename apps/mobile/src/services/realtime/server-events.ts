import { conversationsApi } from '@pulang/shared/contracts/conversations'
import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { notificationsApi, type NotificationCategory } from '@pulang/shared/contracts/notifications'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { sightingsApi } from '@pulang/shared/contracts/sightings'
import type { ServerEvent } from '@pulang/shared/contracts/socket'
import { buildChatPath } from '@pulang/shared/rules/chat'
import { useChatActivityStore } from '@/store/chat-store'
import { showBanner, type Banner } from '@/store/overlay-store'
import { buildQueryKey, invalidateEndpoints, queryClient } from '../query-client'
import { receiveMessage } from './message-cache'

const INVALIDATION_DELAY_MS = 250

export const INBOX_ENDPOINTS = [
  conversationsApi.listConversations,
  conversationsApi.listConversationGroups,
]
const NOTIFICATION_ENDPOINTS = [
  notificationsApi.listNotifications,
  notificationsApi.countUnreadNotifications,
]
const LOST_FOUND_ENDPOINTS = [
  reportsApi.listReports,
  reportsApi.listMatches,
  sightingsApi.listSightings,
]

const staleEndpoints = new Set<Endpoint>()

/** One message causes up to three events, which should cause one request per list. */
function scheduleInvalidation(endpoints: Endpoint[]): void {
  if (staleEndpoints.size === 0) {
    setTimeout(() => {
      void invalidateEndpoints([...staleEndpoints])
      staleEndpoints.clear()
    }, INVALIDATION_DELAY_MS)
  }
  for (const endpoint of endpoints) staleEndpoints.add(endpoint)
}

/** Refetches everything that events keep current, after a time in which some may have been missed. */
export function refreshLiveData(): void {
  scheduleInvalidation([
    ...INBOX_ENDPOINTS,
    ...NOTIFICATION_ENDPOINTS,
    conversationsApi.countUnreadMessages,
    conversationsApi.getConversation,
    conversationsApi.listMessages,
  ])
}

/** Refetches what a notification may be about. */
function refreshSubjects(category: NotificationCategory): void {
  if (category === 'lostFound') scheduleInvalidation(LOST_FOUND_ENDPOINTS)
  // These are rare and go to few users, so refetching everything is cheap.
  if (category === 'account' || category === 'orders') void queryClient.invalidateQueries()
}

export function announceNotification(notification: Banner): void {
  const { openConversationId } = useChatActivityStore.getState()
  const isOnScreen = openConversationId && notification.path === buildChatPath(openConversationId)
  if (!isOnScreen) showBanner(notification)
}

export function applyServerEvent(event: ServerEvent): void {
  switch (event.type) {
    case 'message.new':
      void receiveMessage(event.message)
      return scheduleInvalidation(INBOX_ENDPOINTS)
    case 'unread.count':
      queryClient.setQueryData(buildQueryKey(conversationsApi.countUnreadMessages), {
        count: event.count,
      })
      // Reading a chat, on any device, also reads its notification.
      return scheduleInvalidation([...INBOX_ENDPOINTS, ...NOTIFICATION_ENDPOINTS])
    case 'notification.new':
      announceNotification(event.notification)
      refreshSubjects(event.notification.category)
      return scheduleInvalidation(NOTIFICATION_ENDPOINTS)
    case 'sync.required':
      return refreshLiveData()
  }
}
