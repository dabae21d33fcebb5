import { notificationsApi, type Notification } from '@pulang/shared/contracts/notifications'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { queryClient } from '@/services/query-client'
import { useIsOnline } from '../use-is-online'
import { useApiMutation, useApiPages, useApiQuery, type PagedQuery } from './use-api'

export function useUnreadNotificationCount(): number {
  return useApiQuery(notificationsApi.countUnreadNotifications, {}).data?.count ?? 0
}

export function useNotifications(): PagedQuery<Notification> {
  return useApiPages(notificationsApi.listNotifications, { query: {} })
}

// The list is not refetched now, so that what was new stays highlighted during this visit.
function markListStale(): void {
  const queryKey = [notificationsApi.listNotifications.path]
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' })
}

/** Marks the notifications created up to `until` as read while the screen is focused. */
export function useMarkNotificationsRead(until: string | undefined): void {
  const isOnline = useIsOnline()
  const { mutate: markRead } = useApiMutation(notificationsApi.markNotificationsRead, {
    invalidates: [notificationsApi.countUnreadNotifications],
    onSuccess: markListStale,
    // The badge stays, and the next visit tries again.
    onError: () => undefined,
  })
  useFocusEffect(
    useCallback(() => {
      if (until && isOnline) markRead({ body: { until } })
    }, [until, isOnline, markRead]),
  )
}
