import type { PushGateway, ReceivedPush } from '@/gateways/push'
import { generateId } from '@/lib/id'

const listeners = new Set<(push: ReceivedPush) => void>()

export const localPushGateway: PushGateway = {
  register: () => Promise.resolve(generateId()),
  onReceive: (listener) => {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },
  unregister: () => Promise.resolve(),
}
