import AsyncStorage from '@react-native-async-storage/async-storage'
import { DevSettings, Platform } from 'react-native'
import type { PushGateway, ReceivedPush } from '@/gateways/push'
import { generateId } from '@/lib/id'
import { getServerUrl } from '@/lib/server-url'

const TOKEN_KEY = 'dev.push-token'
const POLL_INTERVAL_MS = 2000

type SentPush = Omit<ReceivedPush, 'wasOpened'>

const listeners = new Set<(push: ReceivedPush) => void>()
let pollTimer: ReturnType<typeof setInterval> | undefined

function emitPush({ title, body, path }: SentPush, wasOpened: boolean): void {
  for (const listener of listeners) listener({ title, body, path, wasOpened })
}

/** Returns what the dev server has pushed to `deviceToken`, oldest first. */
async function fetchPushes(deviceToken: string): Promise<SentPush[]> {
  const response = await fetch(`${getServerUrl()}/dev/push/${deviceToken}`)
  return response.json()
}

async function startPolling(deviceToken: string): Promise<void> {
  let emittedCount = (await fetchPushes(deviceToken)).length
  clearInterval(pollTimer)
  pollTimer = setInterval(async () => {
    const pushes = await fetchPushes(deviceToken).catch(() => undefined)
    if (!pushes) return
    for (const push of pushes.slice(emittedCount)) {
      console.info(`[push] ${push.title}: ${push.body} (call tapLatestPush() to open it)`)
      emitPush(push, false)
    }
    emittedCount = pushes.length
  }, POLL_INTERVAL_MS)
}

async function tapLatestPush(): Promise<void> {
  const deviceToken = await AsyncStorage.getItem(TOKEN_KEY)
  const latestPush = deviceToken ? (await fetchPushes(deviceToken)).at(-1) : undefined
  if (latestPush) emitPush(latestPush, true)
  else console.info('[push] Nothing has been pushed to this device')
}

// There is no notification tray, so a push is tapped from the console or the phone's dev menu.
Object.assign(globalThis, { tapLatestPush })
if (Platform.OS !== 'web') DevSettings.addMenuItem('Tap latest push', tapLatestPush)

export const localPushGateway: PushGateway = {
  register: async () => {
    const deviceToken = (await AsyncStorage.getItem(TOKEN_KEY)) ?? generateId()
    await AsyncStorage.setItem(TOKEN_KEY, deviceToken)
    await startPolling(deviceToken)
    console.info(`[push] Registered ${deviceToken}`)
    return deviceToken
  },
  onReceive: (listener) => {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },
  unregister: async () => {
    clearInterval(pollTimer)
    await AsyncStorage.removeItem(TOKEN_KEY)
    console.info('[push] Unregistered')
  },
}
