import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { useLinkTo } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef } from 'react'
import { Platform } from 'react-native'
import { useGateways } from '@/gateways/gateways'
import type { PushGateway, ReceivedPush } from '@/gateways/push'
import { callApi } from '@/services/api-client'
import { announceNotification, refreshLiveData } from '@/services/realtime/server-events'
import { useChatActivityStore } from '@/store/chat-store'
import { useCurrentUser, useSessionStore } from '@/store/session-store'

async function registerDevice(push: PushGateway): Promise<void> {
  const token = await push.register()
  const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const)
  if (token) await callApi(notificationsApi.registerDevice, { body: { token, platform } })
}

/** Registers once per launch and session, and unregisters when the session ends. */
export function usePushRegistration(): void {
  const { push } = useGateways()
  const sessionToken = useSessionStore((session) => session.token)
  const user = useCurrentUser()
  const acceptsPush = user?.pushOptIn && !user.deletionRequestedAt
  // An open socket shows that the server is reachable, so each reconnect retries a failure.
  const isSocketOpen = useChatActivityStore((activity) => activity.isSocketOpen)
  const registeredSessionToken = useRef<string>(null)

  useEffect(() => {
    if (!push || !sessionToken || !acceptsPush || !isSocketOpen) return
    if (registeredSessionToken.current === sessionToken) return
    registeredSessionToken.current = sessionToken
    registerDevice(push).catch(() => (registeredSessionToken.current = null))
  }, [push, sessionToken, acceptsPush, isSocketOpen])

  useEffect(
    () =>
      useSessionStore.subscribe(({ token }, previous) => {
        // The server also forgets the device with its session, so a failure here needs no retry.
        if (previous.token && !token) push?.unregister().catch(() => undefined)
      }),
    [push],
  )
}

export function usePushReception(): void {
  const { push } = useGateways()
  const openPath = useLinkTo()

  const handlePush = useEffectEvent((receivedPush: ReceivedPush) => {
    const { isSocketOpen } = useChatActivityStore.getState()
    // An open socket has already delivered the same notification.
    if (isSocketOpen && !receivedPush.wasOpened) return
    refreshLiveData()
    if (receivedPush.wasOpened) openPath(receivedPush.path)
    else announceNotification(receivedPush)
  })
  useEffect(() => push?.onReceive((receivedPush) => handlePush(receivedPush)), [push])
}
